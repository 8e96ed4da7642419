import {LIMITS} from '../../models/limits';
import type {QuantityProblem} from '../../models/spreadsheet';

const PIECE_SUFFIX =
  /(\d)\s*(?:pcs?|pieces?|units?|ea|x|un|und|unid|unidades?|p[cç]s?|pe[cç]as?)\.?$/i;
const DECIMAL_NUMBER = /^(\d*)[.,](\d+)$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function readWholeNumber(
  wholeDigits: string,
  fractionDigits = '',
): number | QuantityProblem {
  if (Number(fractionDigits) !== 0) {
    return 'fractionalQuantity';
  }
  const quantity = Number(wholeDigits.replace(/\D/g, ''));
  return quantity > LIMITS.quantity ? 'quantityTooLarge' : quantity;
}

/** Returns the count in a cell, null for a blank cell, or why it has none. */
export function parseQuantity(
  cell: string,
  delimiter: string,
): number | null | QuantityProblem {
  if (cell === '') {
    return null;
  }
  if (/^\d+$/.test(cell)) {
    return readWholeNumber(cell);
  }
  if (/^[-−–(]\s*\d/.test(cell)) {
    return 'negativeQuantity';
  }

  const text = cell.replace(PIECE_SUFFIX, '$1');
  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped) {
    const [, wholeDigits, groupSeparator, fractionDigits] = grouped;
    // Locales with a decimal comma save with semicolons and group with points.
    const decimalSeparator = delimiter === ';' ? ',' : '.';
    const isAmbiguous =
      groupSeparator === decimalSeparator && fractionDigits === undefined;
    return isAmbiguous
      ? 'ambiguousQuantity'
      : readWholeNumber(wholeDigits, fractionDigits);
  }

  const decimal = DECIMAL_NUMBER.exec(text);
  if (decimal) {
    return readWholeNumber(decimal[1], decimal[2]);
  }
  return /^\d+$/.test(text) ? readWholeNumber(text) : 'invalidQuantity';
}
