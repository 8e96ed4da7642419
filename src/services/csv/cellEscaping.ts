/**
 * Text that a spreadsheet would run as a formula or turn into a different
 * number or a date (0395, 1E5, 3-12). Export puts an apostrophe before it.
 * Text that already has that form gets one more, so that import can undo it.
 */
export const TEXT_NEEDING_ESCAPE =
  /^'*(?:[=+\-@\t\r]|(?![1-9]\d{0,10}$)\d[\d.,/:e%+-]*$)/i;

/** How distributors keep a part number as text: ="0395016006". */
const TEXT_FORMULA = /^="([^"]*)"$/;

export function unescapeCell(cell: string): string {
  if (cell.startsWith("'") && TEXT_NEEDING_ESCAPE.test(cell)) {
    return cell.slice(1);
  }
  return cell.startsWith('=') ? cell.replace(TEXT_FORMULA, '$1') : cell;
}
