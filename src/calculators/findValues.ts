import type {Unit} from '../models/units';
import {
  getPrefixExponent,
  OHM_PATTERN,
  PREFIX_PATTERN,
  readNotation,
  scaleDecimal,
  UNIT_PATTERN,
  type ValueNotation,
} from './parseValue';

const WORD_CHARACTER =
  '[A-Za-z0-9\u00b5\u00c0-\u00d6\u00d8-\u024f\u0370-\u03ff\u2126]';
const NUMBER = '(?:\\d{1,3},\\d+|\\d+(?:\\.\\d+)?|\\.\\d+)';
const SUFFIX = `(?:${PREFIX_PATTERN}(?:\\s?${OHM_PATTERN}|${UNIT_PATTERN})?|${UNIT_PATTERN})`;
const RKM_CODE = `\\d+(?:${PREFIX_PATTERN}|[RrVv])\\d{1,3}${UNIT_PATTERN}?`;
/** Joins a capacitance to its voltage: 1000uFx16V. */
const TIMES_SIGN = `${PREFIX_PATTERN}[Ff][xX]`;
const VALUE_TOKEN = new RegExp(
  `(?=[\\d.])(?:(?<!${WORD_CHARACTER}|\\d\\.)|(?<=${TIMES_SIGN}))` +
    `(?:\\d+/\\d+\\s?[Ww]|${RKM_CODE}|${NUMBER}\\s?${SUFFIX})` +
    `(?:(?!${WORD_CHARACTER})|(?<=[Ff])(?=[xX]\\d))`,
  'g',
);

/** Tokens that have the form of a value but mean something else. */
const NON_VALUE_TOKEN = new RegExp(
  [
    '^0\\d', // Package sizes and part numbers: 0805 K, 0710K
    '^\\d+[nN]\\d{2,}', // Device numbers: 2N60, 1N4148
    '^\\d+P\\d*$', // Pin and pole counts: 4P, 1P2
    '\\s[amrRfhNPUG]$', // Words and initials: 2 a 5, 10 m, 2 N-channel
    'MOHM|\\sM\\sOHM', // Milliohms or megohms, whereas "1M OHM" is megohms
    'M[Ff]$', // MF stands for both microfarads and millifarads
  ].join('|'),
);

/** 1,000 and 4.700 may have a thousands separator or a decimal one. */
const GROUPED_MANTISSA = /^[1-9]\d{0,2}\.\d00$/;

export interface ValueToken {
  text: string;
  index: number;
  /** In base units. A second entry is the other reading of `4,700`. */
  values: number[];
  /** The written unit, or the units that a bare prefix can stand for. */
  units: Unit[];
  hasUnit: boolean;
  exponent: number;
}

function getExponent({prefix, unit}: ValueNotation): number {
  // Distributors write in capitals, and no part is rated in MW, MA, MV or MH.
  const isCapitalizedMilli = prefix === 'M' && unit !== null && unit !== 'Ω';
  return getPrefixExponent(isCapitalizedMilli ? 'm' : prefix);
}

function inferUnits(exponent: number): Unit[] {
  if (exponent > 0) {
    return ['Ω'];
  }
  return exponent === getPrefixExponent('m') ? ['Ω', 'H'] : ['F', 'H'];
}

/** Finds the electrical values in free text such as a description. */
export function findValues(text: string): ValueToken[] {
  const tokens: ValueToken[] = [];
  for (const match of text.matchAll(VALUE_TOKEN)) {
    const notation = NON_VALUE_TOKEN.test(match[0])
      ? null
      : readNotation(match[0]);
    if (!notation) {
      continue;
    }
    const exponent = getExponent(notation);
    const exponents = GROUPED_MANTISSA.test(notation.mantissa)
      ? [exponent, exponent + 3]
      : [exponent];
    tokens.push({
      text: match[0],
      index: match.index,
      values: exponents.map(power => scaleDecimal(notation.mantissa, power)),
      units: notation.unit ? [notation.unit] : inferUnits(exponent),
      hasUnit: notation.unit !== null,
      exponent,
    });
  }
  return tokens;
}

/** Returns the text before, between and after `tokens`: one more part than tokens. */
export function splitAroundValues(
  text: string,
  tokens: ValueToken[],
): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const token of tokens) {
    parts.push(text.slice(start, token.index));
    start = token.index + token.text.length;
  }
  parts.push(text.slice(start));
  return parts;
}
