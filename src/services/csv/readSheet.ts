import {fromBase64} from '@exodus/bytes/base64.js';
import {LIMITS} from '../../models/limits';
import {
  SPREADSHEET_LIMITS,
  SpreadsheetFileError,
  type ImportOptions,
  type Sheet,
  type TextEncoding,
} from '../../models/spreadsheet';
import type {FileSystem} from '../../platform/adapters';
import {scaleProgress, type ProgressReporter} from '../../utils/progress';
import {truncateText} from '../../utils/text';
import {getExistingFileSize, readFileChunks} from '../files/fileOperations';
import {decodeSpreadsheet} from './decodeSpreadsheet';
import {getHeaders, guessColumns} from './guessColumns';
import {parseSheet} from './parseSheet';

const CHUNK_BYTES = 192 * 1024;

async function readSpreadsheetBytes(
  fileSystem: FileSystem,
  path: string,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const sizeBytes = await getExistingFileSize(fileSystem, path);
  if (sizeBytes > SPREADSHEET_LIMITS.fileBytes) {
    throw new SpreadsheetFileError({code: 'fileTooLarge'});
  }
  const bytes = new Uint8Array(sizeBytes);
  await readFileChunks(
    fileSystem,
    {path, sizeBytes},
    CHUNK_BYTES,
    (base64, position) => {
      bytes.set(fromBase64(base64), position);
      return reportProgress(position / sizeBytes);
    },
  );
  return bytes;
}

/** Rejects with SpreadsheetFileError if the file is not a usable table. */
export async function readSheet(
  fileSystem: FileSystem,
  path: string,
  encoding: TextEncoding,
  reportProgress: ProgressReporter,
): Promise<Sheet> {
  const bytes = await readSpreadsheetBytes(
    fileSystem,
    path,
    scaleProgress(reportProgress, 0, 0.3),
  );
  return parseSheet(
    decodeSpreadsheet(bytes, encoding),
    scaleProgress(reportProgress, 0.3, 1),
  );
}

/** Returns the file's name without its extension, within the limit for catalogs. */
export function suggestCatalogName(fileName: string): string {
  const baseName = fileName.replace(/(.)\.\w+$/, '$1');
  return truncateText(baseName, LIMITS.catalogNameLength).trim() || 'CSV';
}

export function createDefaultOptions(
  sheet: Sheet,
  catalogName: string,
  defaultLowStock: number | null,
): ImportOptions {
  return {
    headerIndex: sheet.headerIndex,
    columns: guessColumns(getHeaders(sheet, sheet.headerIndex)),
    catalogName,
    knownPartAction: 'restock',
    addsUnmappedColumnsToNotes: false,
    defaultLowStock,
  };
}
