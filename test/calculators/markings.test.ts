import fc from 'fast-check';
import {
  adaptBands,
  BAND_ROLES,
  decodeBands,
  encodeBands,
  listBandOptions,
} from '../../src/calculators/colorBands';
import {formatValue} from '../../src/calculators/formatValue';
import {
  decodeCapacitorCode,
  decodeResistorCode,
} from '../../src/calculators/printedCodes';
import {expectRelativelyClose, loadVectors} from '../support/vectors';

const BAND_LAYOUTS = [
  ['resistor', 4],
  ['resistor', 5],
  ['resistor', 6],
  ['inductor', 4],
];

function generateBands(component, bandCount) {
  return fc.tuple(
    ...BAND_ROLES[bandCount].map(role =>
      fc.constantFrom(
        ...listBandOptions(component, role).map(option => option.color),
      ),
    ),
  );
}

describe('color bands', () => {
  const resistors = loadVectors('resistorBands');
  const inductors = loadVectors('inductorBands');

  test.each(resistors.accepted)(
    '$id reads $expected.text',
    ({input, expected: {text, ...expected}}) => {
      const reading = decodeBands('resistor', input.bands);

      expect(reading).toMatchObject(expected);
      expect(formatValue(reading.value, 'Ω', 'en')).toBe(text);
    },
  );

  test.each(inductors.accepted)(
    '$id reads $expected.microhenries µH',
    ({input, expected}) => {
      const reading = decodeBands('inductor', input.bands);

      expectRelativelyClose(reading.value, expected.microhenries * 1e-6);
      expect(reading.tolerancePct).toBe(expected.tolerancePct);
    },
  );

  test.each(resistors.rejected)('$id has no reading', ({input}) => {
    expect(decodeBands('resistor', input.bands)).toBeNull();
  });

  test.each(inductors.rejected)('$id has no reading', ({input}) => {
    expect(decodeBands('inductor', input.bands)).toBeNull();
  });

  test.each(BAND_LAYOUTS)(
    'value to bands to value returns the input for a %s with %d bands',
    (component, bandCount) => {
      fc.assert(
        fc.property(
          generateBands(component, bandCount),
          generateBands(component, bandCount),
          (colors, previousColors) => {
            const {value} = decodeBands(component, colors);
            expect(
              decodeBands(
                component,
                encodeBands(component, previousColors, value),
              ).value,
            ).toBe(value);
          },
        ),
      );
    },
  );

  test.each([4990, 0.001, 1e12])('four bands cannot express %d Ω', value => {
    expect(
      encodeBands('resistor', ['brown', 'black', 'red', 'gold'], value),
    ).toBeNull();
  });

  test.each(BAND_LAYOUTS)(
    'changing to a %s with %d bands leaves a valid selection',
    (component, bandCount) => {
      fc.assert(
        fc.property(
          fc.oneof(generateBands('resistor', 4), generateBands('resistor', 6)),
          colors => {
            expect(
              decodeBands(component, adaptBands(colors, component, bandCount)),
            ).not.toBeNull();
          },
        ),
      );
    },
  );
});

describe('printed codes', () => {
  const resistors = loadVectors('smdCodes');
  const capacitors = loadVectors('capacitorCodes');

  test.each(resistors.accepted)(
    '$id reads $input.code',
    ({input, expected}) => {
      expect(
        decodeResistorCode(input.code).map(reading => reading.value),
      ).toEqual([expected.value]);
    },
  );

  test.each(capacitors.accepted)(
    '$id reads $input.code',
    ({input, expected}) => {
      const readings = decodeCapacitorCode(input.code);

      expect(
        readings.map(({value, tolerance}) => [
          formatValue(value, 'F', 'en'),
          tolerance,
        ]),
      ).toEqual([[expected.text, expected.tolerance]]);
      expectRelativelyClose(readings[0].value, expected.picofarads * 1e-12);
    },
  );

  test.each(resistors.rejected)('$id has no reading', ({input}) => {
    expect(decodeResistorCode(input.code)).toEqual([]);
  });

  test.each(capacitors.rejected)('$id has no reading', ({input}) => {
    expect(decodeCapacitorCode(input.code)).toEqual([]);
  });

  test.each([
    ['000', [0]],
    ['10R', [10, 1.24]],
    ['47r', [47, 3.01]],
    ['2M2', [2.2e6, 0.0022]],
    ['106', [1e7, 900]],
  ])('the resistor marking %s reads as %j', (code, expected) => {
    expect(decodeResistorCode(code).map(reading => reading.value)).toEqual(
      expected,
    );
  });

  test('the F of a unit is not read as a tolerance', () => {
    expect(decodeCapacitorCode('100nF')).toMatchObject([
      {value: 1e-7, tolerance: null},
    ]);
  });

  test.each([
    ['470', [47e-12, 470e-12]],
    ['108', [0.1e-12, 0.001]],
    ['4n7', [4.7e-9]],
    ['2A104J', [1e-7]],
    ['.01', [1e-8]],
  ])('the capacitor marking %s reads as %j', (code, expected) => {
    expect(decodeCapacitorCode(code).map(reading => reading.value)).toEqual(
      expected,
    );
  });
});
