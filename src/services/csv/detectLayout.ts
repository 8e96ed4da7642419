import Papa from 'papaparse';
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

/** Returns the index of the header among non-blank `rows`, or null. */
export function findHeaderIndex(rows: string[][]): number | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const scores = sampleRows.map(countKnownHeaders);
  const bestScore = Math.max(0, ...scores);
  if (bestScore >= 2) {
    return scores.indexOf(bestScore);
  }
  // One known name could be a title or data, such as the location "Drawer".
  // It marks a header only in the table's first row, and without numbers.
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
