import type {Unit} from '../models/units';

const PREFIX_EXPONENTS: Record<string, number> = {
  '': 0,
  p: -12,
  P: -12,
  n: -9,
  N: -9,
  u: -6,
  U: -6,
  '\u00b5': -6,
  '\u03bc': -6,
  m: -3,
  k: 3,
  K: 3,
  M: 6,
  G: 9,
};

export const PREFIX_PATTERN = `[${Object.keys(PREFIX_EXPONENTS).join('')}]`;
export const OHM_PATTERN = '(?:[\u03a9\u2126\u03c9]|[oO][hH][mM][sS]?)';
export const UNIT_PATTERN = `(?:${OHM_PATTERN}|[RrVvAaWwFfHh])`;

// 4.7k, 4,7 kΩ, .1 uF, 470R
const DECIMAL_NOTATION = new RegExp(
  `^(\\d+(?:[.,]\\d*)?|[.,]\\d+)\\s*(${PREFIX_PATTERN})?\\s*(${UNIT_PATTERN})?$`,
);
// The RKM code, where a letter replaces the decimal separator: 4k7, R47, 3V3
const RKM_NOTATION = new RegExp(
  `^(\\d*)(?:(${PREFIX_PATTERN})|([RrVv]))(\\d+)\\s*(${UNIT_PATTERN})?$`,
);
// 1/4W
const FRACTION_NOTATION = /^(\d{1,2})\/([1-9]\d?)\s*[Ww]$/;

/** A value as it was written, before its prefix is applied. */
export interface ValueNotation {
  /** Decimal digits with a point as the separator. */
  mantissa: string;
  prefix: string;
  unit: Unit | null;
}

function readUnit(symbol: string | undefined): Unit | null {
  if (!symbol) {
    return null;
  }
  return /^[VAWFH]$/i.test(symbol) ? (symbol.toUpperCase() as Unit) : 'Ω';
}

/** Reads the whole of `text`, or returns null. */
export function readNotation(text: string): ValueNotation | null {
  const decimal = DECIMAL_NOTATION.exec(text);
  if (decimal) {
    const [, digits, prefix = '', unit] = decimal;
    return {mantissa: digits.replace(',', '.'), prefix, unit: readUnit(unit)};
  }

  const rkm = RKM_NOTATION.exec(text);
  if (rkm) {
    const [, whole, prefix = '', infixUnit, fraction, suffixUnit] = rkm;
    return {
      mantissa: `${whole}.${fraction}`,
      prefix,
      unit: readUnit(suffixUnit ?? infixUnit),
    };
  }

  const ratio = FRACTION_NOTATION.exec(text);
  if (ratio) {
    const watts = Number(ratio[1]) / Number(ratio[2]);
    return {mantissa: String(watts), prefix: '', unit: 'W'};
  }
  return null;
}

export function getPrefixExponent(prefix: string): number {
  return PREFIX_EXPONENTS[prefix];
}

/**
 * Scales in decimal, so that equal values give the same number:
 * `0.1 * 1e-6 !== 100 * 1e-9`, but `0.1e-6 === 100e-9`.
 */
export function scaleDecimal(
  mantissa: string | number,
  exponent: number,
): number {
  return Number(`${mantissa}e${exponent}`);
}

/** Returns the value in `unit`, or null if `text` is not a value in that unit. */
export function parseValue(text: string, unit: Unit): number | null {
  // In a length, a final m is the unit and not the prefix milli.
  const notation = readNotation(
    unit === 'm' ? text.trim().replace(/\s*m$/, '') : text.trim(),
  );
  if (!notation) {
    return null;
  }
  // Inductors are marked in microhenries: 22 is 22 µH and 4R7 is 4.7 µH.
  if (unit === 'H' && /^[\d.,Rr]+$/.test(text.trim())) {
    return scaleDecimal(notation.mantissa, PREFIX_EXPONENTS.u);
  }
  if (notation.unit !== null && notation.unit !== unit) {
    return null;
  }
  return scaleDecimal(notation.mantissa, getPrefixExponent(notation.prefix));
}
