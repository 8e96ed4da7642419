import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {BACKUP_FORMAT} from '../../models/backup';
import {
  SPREADSHEET_LIMITS,
  SpreadsheetFileError,
  type TextEncoding,
} from '../../models/spreadsheet';
import {fromBase64} from '@exodus/bytes/base64.js';
import type {FileSystem} from '../../platform/adapters';
import type {ProgressReporter} from '../../utils/progress';

const CHUNK_BYTES = 192 * 1024;

/** ZIP, for .xlsx, .ods and .numbers, and the compound file format of .xls. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

export async function readSpreadsheetBytes(
  fileSystem: FileSystem,
  path: string,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) {
    throw new Error(`spreadsheet file does not exist at path ${path}`);
  }
  if (sizeBytes > SPREADSHEET_LIMITS.fileBytes) {
    throw new SpreadsheetFileError({code: 'fileTooLarge'});
  }
  const bytes = new Uint8Array(sizeBytes);
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    await reportProgress(position / sizeBytes);
    const base64 = await fileSystem.readBase64(
      path,
      position,
      Math.min(CHUNK_BYTES, sizeBytes - position),
    );
    bytes.set(fromBase64(base64), position);
  }
  return bytes;
}

/** Returns the text with `\n` line endings, or throws if it is not a text table. */
export function decodeSpreadsheet(
  bytes: Uint8Array,
  encoding: TextEncoding,
): string {
  if (
    WORKBOOK_SIGNATURES.some(signature =>
      signature.every((byte, index) => bytes[index] === byte),
    )
  ) {
    throw new SpreadsheetFileError({code: 'workbookFile'});
  }

  const text = legacyHookDecode(bytes, encoding)
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n');
  if (text.includes('\0')) {
    throw new SpreadsheetFileError({code: 'binaryFile'});
  }
  if (text.trimStart().startsWith('{') && text.includes(`"${BACKUP_FORMAT}"`)) {
    throw new SpreadsheetFileError({code: 'backupFile'});
  }
  const replacementIndex = text.indexOf('\ufffd');
  if (replacementIndex !== -1) {
    const lineNumber = countLineBreaks(text.slice(0, replacementIndex)) + 1;
    throw new SpreadsheetFileError({code: 'wrongEncoding', lineNumber});
  }
  return text;
}
