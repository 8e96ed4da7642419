const TOTAL_PATTERN = '(?:grand |sub[- ]?)?total(?: geral)?:?$';
const PLACEHOLDER_PATTERN = '(?:[~?-]|n/a)$';
const FORMULA_PATTERN = '[=+\\-@\\t\\r]';
/** What a spreadsheet would turn into another number or a date: 0395, 1E5, 3-12. */
const NUMBER_LIKE_PATTERN = '(?![1-9]\\d{0,10}$)\\d[\\d.,/:e%+-]*$';

/** Cells that are not part codes. */
export const TOTAL_LABEL = new RegExp(`^${TOTAL_PATTERN}`, 'i');
export const PLACEHOLDER = new RegExp(`^${PLACEHOLDER_PATTERN}`, 'i');

/**
 * Export puts an apostrophe before text that a spreadsheet or an import would
 * misread. Text that already has one gets another, so that import can undo it.
 */
export const TEXT_NEEDING_ESCAPE = new RegExp(
  `^'*(?:${FORMULA_PATTERN}|${NUMBER_LIKE_PATTERN}|${TOTAL_PATTERN}|${PLACEHOLDER_PATTERN})`,
  'i',
);

/** How distributors keep a part number as text: ="0395016006". */
const TEXT_FORMULA = /^="([^"]*)"$/;

export function unescapeCell(cell: string): string {
  if (cell.startsWith("'") && TEXT_NEEDING_ESCAPE.test(cell)) {
    return cell.slice(1);
  }
  return cell.startsWith('=') ? cell.replace(TEXT_FORMULA, '$1') : cell;
}
