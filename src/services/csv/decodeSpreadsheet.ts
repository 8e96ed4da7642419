import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {BACKUP_FORMAT} from '../../models/backup';
import {
  SpreadsheetFileError,
  type TextEncoding,
} from '../../models/spreadsheet';

/** ZIP, for .xlsx, .ods and .numbers, and the compound file format of .xls. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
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
