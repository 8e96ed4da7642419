import {calculateEquivalent} from '../../src/calculators/combinations';
import {formatValue} from '../../src/calculators/formatValue';
import {OHMS_LAW_UNITS, solveOhmsLaw} from '../../src/calculators/ohmsLaw';
import {
  calculateOhmsPerMeter,
  calculateVoltageDrop,
  filterGauges,
} from '../../src/calculators/wireGauge';
import {expectRelativelyClose, loadVectors} from '../support/vectors';

describe("Ohm's Law", () => {
  const {accepted, rejected} = loadVectors('ohmsLaw');

  test.each(accepted)(
    '$id computes the other two quantities',
    ({input, expected}) => {
      const results = solveOhmsLaw(input);

      expect(Object.keys(results)).toEqual(Object.keys(expected));
      for (const [quantity, {value}] of Object.entries(results)) {
        expectRelativelyClose(value, expected[quantity].value);
        expect(formatValue(value, OHMS_LAW_UNITS[quantity], 'en')).toBe(
          expected[quantity].text,
        );
      }
    },
  );

  test.each(rejected)('$id has no result', ({input}) => {
    expect(solveOhmsLaw(input)).toEqual({});
  });
});

describe('combinations', () => {
  const {accepted, rejected} = loadVectors('combinations');

  test.each(accepted)(
    '$id gives $expected.text',
    ({input: {component, connection, values}, expected}) => {
      const value = calculateEquivalent(component, connection, values);

      expectRelativelyClose(value, expected.value);
      expect(
        formatValue(value, component === 'resistor' ? 'Ω' : 'F', 'en'),
      ).toBe(expected.text);
    },
  );

  test.each(rejected)(
    '$id has no result',
    ({input: {component, connection, values}}) => {
      expect(calculateEquivalent(component, connection, values)).toBeNull();
    },
  );
});

describe('wire gauges', () => {
  test('lists all 44 gauges without a filter', () => {
    expect(filterGauges('')).toHaveLength(44);
  });

  test.each([
    ['12', ['12']],
    ['AWG 12', ['12']],
    ['0000', ['0000']],
    ['4/0', ['0000']],
    ['0', ['0', '0000', '000', '00']],
    ['4', ['4', '0000', '40']],
    ['99', []],
  ])('the filter "%s" gives %j', (filter, expected) => {
    expect(filterGauges(filter).map(row => row.awg)).toEqual(expected);
  });

  test.each([
    ['12', '5.211 mΩ'],
    ['0000', '160.8 µΩ'],
  ])('a meter of AWG %s has %s', (awg, expected) => {
    expect(formatValue(calculateOhmsPerMeter(awg), 'Ω', 'en')).toBe(expected);
  });

  test('the voltage drop counts both wires', () => {
    expect(calculateVoltageDrop('12', 5, 10)).toBeCloseTo(0.521, 3);
  });
});
