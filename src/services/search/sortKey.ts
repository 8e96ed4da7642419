import {splitAroundValues, type ValueToken} from '../../calculators/findValues';
import {foldText} from '../../utils/text';

const EXPONENT_OFFSET = 500;
const PLAIN_NUMBER = /\d+(?:\.\d+)?/g;

/** Encodes a number as text whose byte order is the numeric order. */
function encodeNumber(value: number): string {
  if (value === 0) {
    return '#000 ';
  }
  const [digits, exponent] = value.toExponential().split('e');
  return `#${Number(exponent) + EXPONENT_OFFSET}${digits.replace('.', '')} `;
}

function encodeWords(text: string): string {
  return foldText(text).replace(PLAIN_NUMBER, digits =>
    encodeNumber(Number(digits)),
  );
}

/** Sorts naturally (R2 before R10) and by value (470R before 4k7). */
export function createSortKey(text: string, tokens: ValueToken[]): string {
  if (text === '') {
    return '\u{10ffff}'; // After all other text.
  }
  return splitAroundValues(text, tokens)
    .map((part, index) => {
      const token = tokens[index];
      return encodeWords(part) + (token ? encodeNumber(token.values[0]) : '');
    })
    .join('');
}
