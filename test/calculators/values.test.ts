import fc from 'fast-check';
import {applyPrefixKey} from '../../src/calculators/applyPrefixKey';
import {findValues} from '../../src/calculators/findValues';
import {
  formatSignedPercent,
  formatValue,
} from '../../src/calculators/formatValue';
import {parseValue} from '../../src/calculators/parseValue';
import {readInput} from '../../src/calculators/readInput';
import {loadVectors} from '../support/vectors';

describe('reading a value', () => {
  const {accepted, rejected} = loadVectors('parseValue');

  test.each(accepted)('$id reads $input.text', ({input, expected}) => {
    expect(readInput(input.text, input.unit).value).toBe(expected.value);
  });

  test.each(rejected)('$id gives no value for "$input.text"', ({input}) => {
    expect(readInput(input.text, input.unit).value).toBeNull();
  });

  test.each([
    ['4,7 k', 'Ω', 4700],
    ['R47', 'Ω', 0.47],
    ['100n', 'F', 1e-7],
    ['10uF', 'F', 1e-5],
    ['10\u00b5F', 'F', 1e-5],
    ['10\u03bcF', 'F', 1e-5],
    ['22\u2126', 'Ω', 22],
    ['22 ohms', 'Ω', 22],
    ['3V3', 'V', 3.3],
    ['1/4W', 'W', 0.25],
    ['0', 'Ω', 0],
    ['22', 'H', 22e-6],
    ['4R7', 'H', 4.7e-6],
    ['1m', 'H', 0.001],
    ['5m', 'm', 5],
    ['5 mm', 'm', 0.005],
  ])('parses %s in %s as %d', (text, unit, expected) => {
    expect(parseValue(text, unit)).toBe(expected);
  });

  test.each([
    ['12abc', 'notANumber'],
    ['12 A', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['9999G', 'outOfRange'],
    ['0.00001p', 'outOfRange'],
  ])('refuses the voltage %s as %s', (text, problem) => {
    expect(readInput(text, 'V')).toEqual({value: null, problem});
  });
});

describe('formatting a value', () => {
  test.each(loadVectors('formatValue').accepted)(
    '$id shows $expected.text',
    ({input, expected}) => {
      expect(formatValue(input.value, input.unit, 'en')).toBe(expected.text);
    },
  );

  test.each([
    [0, '0 V'],
    [33 * 0.1, '3.3 V'],
    [1.0005, '1.001 V'],
    [4.7e-13, '0.47 pV'],
    [1.5e18, '1.5×10¹⁸ V'],
    [2e-20, '2×10⁻²⁰ V'],
  ])('shows %d as %s', (value, expected) => {
    expect(formatValue(value, 'V', 'en')).toBe(expected);
  });

  test('uses a decimal comma in Portuguese', () => {
    expect(formatValue(4700, 'Ω', 'pt')).toBe('4,7 kΩ');
  });

  test.each([
    [2.0408, '+2.04%'],
    [-3.7433, '−3.74%'],
    [-1e-14, '0%'],
  ])('shows the error %d as %s', (percent, expected) => {
    expect(formatSignedPercent(percent, 'en')).toBe(expected);
  });

  test('produces text that parses back to the same four figures', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1000, max: 9999}),
        fc.integer({min: -15, max: 8}),
        fc.constantFrom('en', 'pt'),
        (digits, exponent, language) => {
          const value = Number(`${digits}e${exponent}`);
          expect(parseValue(formatValue(value, 'F', language), 'F')).toBe(
            value,
          );
        },
      ),
    );
  });
});

describe('finding values in text', () => {
  test.each([
    ['CAP CER 0.1UF 50V X7R 0603', [1e-7, 50]],
    ['22UH 500MA', [22e-6, 0.5]],
    ['R-4K7', [4700]],
    ['RES 4.7M OHM', [4.7e6]],
    ['1000uFx16V', [0.001, 16]],
    ['R1,10k', [10_000]],
    ['5V/12V', [5, 12]],
    ['10k A taper', [10_000]],
    ['1,000uF', [1e-6, 1e-3]],
  ])('reads "%s"', (text, expected) => {
    expect(findValues(text).flatMap(token => token.values)).toEqual(expected);
  });

  test.each([
    'R1',
    'R47',
    '2N60',
    '2n7000',
    '1N4148',
    '10 MOHM',
    '8MHz',
    '4P header',
    '2 N-channel',
    'RC0603FR-0710K',
    '10 m cable',
  ])('finds no value in "%s"', text => {
    expect(findValues(text)).toEqual([]);
  });
});

test.each([
  ['4.7', 'k', '4.7k'],
  ['4.7k', 'M', '4.7M'],
  ['4.7k', 'k', '4.7'],
  ['4k7', 'M', '4M7'],
  ['4k7', 'k', '4.7'],
  ['4R7', 'k', '4k7'],
  ['10uF', 'n', '10nF'],
  ['', 'k', ''],
])('a prefix key turns "%s" with %s into "%s"', (text, prefix, expected) => {
  expect(applyPrefixKey(text, prefix)).toBe(expected);
});
