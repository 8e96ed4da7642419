import type {Language} from '../models/settings';
import type {Unit} from '../models/units';
import {scaleDecimal} from './parseValue';

const SIGNIFICANT_FIGURES = 4;
const PREFIXES = ['p', 'n', '\u00b5', 'm', '', 'k', 'M', 'G'];
const SMALLEST_PREFIX_EXPONENT = -12;
const LARGEST_PREFIX_EXPONENT = 9;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Removes the error of binary arithmetic: 33 * 0.1 becomes 3.3. */
export function removeNoise(value: number): number {
  return Number(value.toPrecision(12));
}

/** Rounds half up in decimal; `toPrecision` would round 1.0005 down. */
function roundToScientific(value: number): {
  mantissa: number;
  exponent: number;
} {
  const [digits, exponent] = value.toExponential(11).split('e');
  const shift = SIGNIFICANT_FIGURES - 1;
  const mantissa = scaleDecimal(
    Math.round(scaleDecimal(digits, shift)),
    -shift,
  );
  return mantissa === 10
    ? {mantissa: 1, exponent: Number(exponent) + 1}
    : {mantissa, exponent: Number(exponent)};
}

/** Rounds to the figures that formatValue shows. */
export function roundToDisplayed(value: number): number {
  const {mantissa, exponent} = roundToScientific(value);
  return scaleDecimal(mantissa, exponent);
}

function formatPowerOfTen(exponent: number): string {
  const superscript = String(exponent)
    .replace('-', '⁻')
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)]);
  return `×10${superscript}`;
}

/** Never groups digits, because 1,000 and 1.000 read as decimals too. */
export function localizeDecimal(
  decimal: string | number,
  language: Language,
): string {
  return language === 'pt'
    ? String(decimal).replace('.', ',')
    : String(decimal);
}

/** Formats with 4 significant figures and no prefix. */
export function formatNumber(value: number, language: Language): string {
  const {mantissa, exponent} = roundToScientific(value);
  if (exponent < -6 || exponent > LARGEST_PREFIX_EXPONENT) {
    return localizeDecimal(mantissa, language) + formatPowerOfTen(exponent);
  }
  return localizeDecimal(scaleDecimal(mantissa, exponent), language);
}

/** Formats with 4 significant figures and an SI prefix: `4.7 kΩ`. */
export function formatValue(
  value: number,
  unit: Unit | '',
  language: Language,
): string {
  const {mantissa, exponent} = roundToScientific(value);
  const prefixExponent = Math.max(
    Math.floor(exponent / 3) * 3,
    SMALLEST_PREFIX_EXPONENT,
  );
  if (
    prefixExponent > LARGEST_PREFIX_EXPONENT ||
    exponent < prefixExponent - 3
  ) {
    return `${formatNumber(value, language)} ${unit}`;
  }
  const digits = scaleDecimal(mantissa, exponent - prefixExponent);
  const prefix = PREFIXES[(prefixExponent - SMALLEST_PREFIX_EXPONENT) / 3];
  return `${localizeDecimal(digits, language)} ${prefix}${unit}`;
}

/** Formats a deviation with its sign and two decimals: `−3.74%`. */
export function formatSignedPercent(
  percent: number,
  language: Language,
): string {
  const magnitude = Math.abs(percent);
  if (magnitude < 0.005) {
    return '0%';
  }
  const digits =
    magnitude < 1000
      ? localizeDecimal(magnitude.toFixed(2), language)
      : formatNumber(magnitude, language);
  return `${percent < 0 ? '−' : '+'}${digits}%`;
}
