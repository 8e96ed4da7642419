import Papa from 'papaparse';
import {
  SPREADSHEET_LIMITS,
  SpreadsheetFileError,
  type Sheet,
  type SheetRow,
} from '../../models/spreadsheet';
import type {ProgressReporter} from '../../utils/progress';
import {countLineBreaks} from './decodeSpreadsheet';
import {detectDelimiter, findHeaderIndex} from './detectLayout';

const CHUNK_LENGTH = 128 * 1024;
/** Room for a title and a header above the largest allowed table. */
const MAX_LEADING_ROWS = 40;
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[^\n]*/i;

/** papaparse reads a quote as text unless it is the cell's first character. */
function trimAroundQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(' "') && !text.includes('" ')) {
    return text;
  }
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=$|[${delimiter}])`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

function parseRows(
  text: string,
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let lineNumber = 1;

  async function addChunk({
    data,
    errors,
    meta,
  }: Papa.ParseResult<string[]>): Promise<void> {
    for (const [index, cells] of data.entries()) {
      // After a misplaced quote, papaparse merges the following rows into one cell.
      if (
        errors.some(error => error.type === 'Quotes' && error.row === index)
      ) {
        throw new SpreadsheetFileError({code: 'unclosedQuote', lineNumber});
      }
      const rowText = cells.join('');
      if (rowText.trim() !== '') {
        rows.push({lineNumber, cells: cells.map(cell => cell.trim())});
      }
      lineNumber += 1 + countLineBreaks(rowText);
    }
    if (rows.length > SPREADSHEET_LIMITS.rowCount + MAX_LEADING_ROWS) {
      throw new SpreadsheetFileError({code: 'tooManyRows'});
    }
    await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}

/** Parses decoded text into trimmed cells and finds the header. */
export async function parseSheet(
  text: string,
  reportProgress: ProgressReporter,
): Promise<Sheet> {
  const tableText = text
    .replace(SEPARATOR_LINE, '')
    .replaceAll('\u00a0', ' ')
    .replaceAll('\u202f', ' ');
  const delimiter =
    SEPARATOR_LINE.exec(text)?.[1] ?? detectDelimiter(tableText);
  const rows = await parseRows(
    trimAroundQuotedCells(tableText, delimiter),
    delimiter,
    reportProgress,
  );

  const headerIndex = findHeaderIndex(rows.map(row => row.cells));
  const dataRowCount = rows.length - ((headerIndex ?? -1) + 1);
  if (dataRowCount === 0) {
    throw new SpreadsheetFileError({code: 'emptyFile'});
  }
  if (dataRowCount > SPREADSHEET_LIMITS.rowCount) {
    throw new SpreadsheetFileError({code: 'tooManyRows'});
  }
  const columnCount =
    headerIndex === null
      ? rows.reduce((count, row) => Math.max(count, row.cells.length), 0)
      : rows[headerIndex].cells.length;
  if (columnCount > SPREADSHEET_LIMITS.columnCount) {
    throw new SpreadsheetFileError({code: 'tooManyColumns'});
  }
  return {delimiter, rows, headerIndex, columnCount};
}
