import eSeries from '../assets/data/e-series.json';
import {removeNoise} from './formatValue';
import {scaleDecimal} from './parseValue';

export type CodeScheme =
  | 'currentSense'
  | 'digits'
  | 'eia96'
  | 'electrolytic'
  | 'fractionalDigits'
  | 'letter'
  | 'plainMicrofarads'
  | 'plainPicofarads'
  | 'upsideDown';

export interface Tolerance {
  plus: number;
  minus: number;
  unit: '%' | 'pF';
}

export interface CodeReading {
  /** In ohms or farads. */
  value: number;
  scheme: CodeScheme;
  tolerance: Tolerance | null;
}

const PICO_EXPONENT = -12;
const EIA96_EXPONENTS: Partial<Record<string, number>> = {
  Z: -3,
  Y: -2,
  R: -2,
  X: -1,
  S: -1,
  A: 0,
  B: 1,
  H: 1,
  C: 2,
  D: 3,
  E: 4,
  F: 5,
};
const SEPARATOR_EXPONENTS: Record<string, number> = {L: -3, R: 0, K: 3, M: 6};
const CAPACITOR_SEPARATOR_EXPONENTS: Record<string, number> = {
  R: -12,
  P: -12,
  N: -9,
  U: -6,
};
const FRACTIONAL_EXPONENTS: Partial<Record<string, number>> = {8: -2, 9: -1};

const CAPACITOR_TOLERANCES: Partial<Record<string, Tolerance>> = {
  B: {plus: 0.1, minus: 0.1, unit: 'pF'},
  C: {plus: 0.25, minus: 0.25, unit: 'pF'},
  D: {plus: 0.5, minus: 0.5, unit: 'pF'},
  F: {plus: 1, minus: 1, unit: '%'},
  G: {plus: 2, minus: 2, unit: '%'},
  J: {plus: 5, minus: 5, unit: '%'},
  K: {plus: 10, minus: 10, unit: '%'},
  M: {plus: 20, minus: 20, unit: '%'},
  Z: {plus: 80, minus: 20, unit: '%'},
};

function createReading(value: number, scheme: CodeScheme): CodeReading {
  return {value, scheme, tolerance: null};
}

/** Reads significant digits followed by a power of ten: 472 is 47 × 10². */
function readDigits(code: string, exponentOffset = 0): number {
  return scaleDecimal(code.slice(0, -1), Number(code.at(-1)) + exponentOffset);
}

function readResistorDigits(code: string): CodeReading[] {
  if (/^0{1,4}$/.test(code)) {
    return [createReading(0, 'digits')];
  }
  if (!/^[1-9]\d{2,3}$/.test(code)) {
    return [];
  }
  const readings = [createReading(readDigits(code), 'digits')];
  const fractionalExponent = FRACTIONAL_EXPONENTS[code.slice(-1)];
  if (fractionalExponent) {
    readings.unshift(
      createReading(
        scaleDecimal(code.slice(0, -1), fractionalExponent),
        'fractionalDigits',
      ),
    );
  }
  const rotatedCode = [...code]
    .reverse()
    .join('')
    .replace(/[69]/g, digit => (digit === '6' ? '9' : '6'));
  if (rotatedCode !== code && /^[1689][01689]+[016]$/.test(rotatedCode)) {
    readings.push(createReading(readDigits(rotatedCode), 'upsideDown'));
  }
  return readings;
}

function readResistorLetter(code: string): CodeReading[] {
  const [, whole, letter, fraction] =
    /^(?=.{2,5}$)(\d*)([LRKM])(\d*)$/.exec(code) ?? [];
  if (!letter || (/^0\d/.test(whole) && fraction === '')) {
    return [];
  }
  const mantissa = `${whole}.${fraction}`;
  const readings = [
    createReading(
      scaleDecimal(mantissa, SEPARATOR_EXPONENTS[letter]),
      'letter',
    ),
  ];
  if (letter === 'M') {
    readings.push(
      createReading(
        scaleDecimal(mantissa, SEPARATOR_EXPONENTS.L),
        'currentSense',
      ),
    );
  }
  return readings;
}

function readEia96(code: string): CodeReading[] {
  const [, position, letter] = /^(\d\d)([A-Z])$/.exec(code) ?? [];
  const base = eSeries.E96[Number(position) - 1];
  const exponent = EIA96_EXPONENTS[letter];
  if (base === undefined || exponent === undefined) {
    return [];
  }
  return [
    createReading(scaleDecimal(removeNoise(base * 100), exponent), 'eia96'),
  ];
}

/** Returns every reading of an SMD resistor's marking, the most likely first. */
export function decodeResistorCode(text: string): CodeReading[] {
  const code = text.replace(/\s/g, '').toUpperCase();
  return [
    ...readResistorDigits(code),
    ...readResistorLetter(code),
    ...readEia96(code),
  ];
}

function readCapacitance(code: string): CodeReading[] {
  const plainReading = createReading(
    scaleDecimal(code, PICO_EXPONENT),
    'plainPicofarads',
  );
  if (/^[1-9]\d?$/.test(code)) {
    return [plainReading];
  }
  if (/^[1-9]\d\d$/.test(code)) {
    const lastDigit = code[2];
    const exponent = FRACTIONAL_EXPONENTS[lastDigit] ?? Number(lastDigit);
    return [
      createReading(
        scaleDecimal(code.slice(0, 2), exponent + PICO_EXPONENT),
        'digits',
      ),
      ...(lastDigit === '0' ? [plainReading] : []),
      ...(lastDigit === '8'
        ? [createReading(readDigits(code, PICO_EXPONENT), 'electrolytic')]
        : []),
    ];
  }
  const [, whole, letter, fraction] =
    /^(?=.*[1-9])(\d{0,3})([RPNU])(\d{0,2})$/.exec(code) ?? [];
  return letter
    ? [
        createReading(
          scaleDecimal(
            `${whole}.${fraction}`,
            CAPACITOR_SEPARATOR_EXPONENTS[letter],
          ),
          'letter',
        ),
      ]
    : [];
}

/** Returns every reading of a ceramic capacitor's marking, the most likely first. */
export function decodeCapacitorCode(text: string): CodeReading[] {
  const code = text
    .replace(/\s/g, '')
    .replace(/[\u00b5\u03bc]/, 'u')
    .toUpperCase()
    // A voltage code comes first in 2A104J, and the F of 100nF is no tolerance.
    .replace(/^\d[A-HJK](?=\d{3})/, '')
    .replace(/(?<=[PNU])F/, '');
  if (/^0?[.,]\d*[1-9]\d*$/.test(code)) {
    return [
      createReading(
        scaleDecimal(code.replace(',', '.'), CAPACITOR_SEPARATOR_EXPONENTS.U),
        'plainMicrofarads',
      ),
    ];
  }
  const tolerance = CAPACITOR_TOLERANCES[code.slice(-1)] ?? null;
  return readCapacitance(tolerance ? code.slice(0, -1) : code).map(reading => ({
    ...reading,
    tolerance,
  }));
}
