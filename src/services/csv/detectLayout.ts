import Papa from 'papaparse';
import type {SheetRow} from '../../models/spreadsheet';
import {groupBy} from '../../utils/collections';
import {countKnownHeaders} from './headerNames';

/** On a tie the earlier one wins: commas also occur in decimals. */
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 40;

function findCommonWidth(rows: string[][]): number {
  const groups = [...groupBy(rows, cells => cells.length)];
  groups.sort(
    ([firstWidth, firstRows], [secondWidth, secondRows]) =>
      secondRows.length - firstRows.length || secondWidth - firstWidth,
  );
  return groups[0]?.[0] ?? 0;
}

function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function isDataRow(cells: string[]): boolean {
  // With three known names, a number is the name of a column, such as a price break.
  return (
    cells.some(cell => /^\s*\d{1,3}\s*$/.test(cell)) &&
    countKnownHeaders(cells) < 3
  );
}

/** Returns the rows above the header that look like parts and not like a title. */
export function findDataAboveHeader(
  rows: SheetRow[],
  headerIndex: number | null,
): SheetRow[] {
  if (headerIndex === null) {
    return [];
  }
  const minCellCount = Math.max(
    countFilledCells(rows[headerIndex].cells) - 1,
    2,
  );
  return rows
    .slice(0, headerIndex)
    .filter(
      ({cells}) =>
        countFilledCells(cells) >= minCellCount &&
        cells.some(cell => /^\d+$/.test(cell)),
    );
}

/** Returns the index of the header among non-blank `rows`, or null. */
export function findHeaderIndex(rows: string[][]): number | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  // Data can hold known names too, such as the location "Drawer".
  const scores = sampleRows.map(cells =>
    isDataRow(cells) ? 0 : countKnownHeaders(cells),
  );
  const bestScore = Math.max(0, ...scores);
  if (bestScore >= 2) {
    // The first header counts, even if a second table has a longer one.
    return scores.findIndex(
      (score, index) =>
        score === bestScore ||
        (score >= 2 && score === countFilledCells(sampleRows[index])),
    );
  }
  // One known name could be a title, so it counts only in the table's first row.
  const firstIndex = Math.max(
    sampleRows.findIndex(cells => countFilledCells(cells) > 1),
    0,
  );
  const isHeader =
    scores[firstIndex] === 1 &&
    !sampleRows[firstIndex].some(cell => /^\s*\d/.test(cell));
  return isHeader ? firstIndex : null;
}

/** Returns scores in order of importance; higher is better. */
function scoreDelimiter(sample: string, delimiter: string): number[] {
  const {data} = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  const rows = data.slice(0, SAMPLE_ROW_COUNT);
  const headerIndex = findHeaderIndex(rows);
  const header = headerIndex === null ? [] : rows[headerIndex];
  const width = header.length || findCommonWidth(rows);
  const isTable = width > 1 || headerIndex !== null;
  const regularRowCount = isTable
    ? rows.filter(cells => cells.length === width).length
    : 0;
  return [countKnownHeaders(header), regularRowCount, width];
}

/** papaparse's own guess is misled by a title above the header. */
export function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    scores: scoreDelimiter(sample, delimiter),
  }));
  return candidates.reduce((best, candidate) => {
    const differences = candidate.scores.map(
      (score, index) => score - best.scores[index],
    );
    return (differences.find(difference => difference !== 0) ?? 0) > 0
      ? candidate
      : best;
  }).delimiter;
}
