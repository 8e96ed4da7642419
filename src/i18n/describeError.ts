import type {TFunction} from 'i18next';
import {
  BackupFileError,
  BackupTooLargeError,
  type BackupProblem,
} from '../models/backup';
import {
  CameraUnavailableError,
  DatabaseVersionError,
  DocumentTooLargeError,
  InsufficientSpaceError,
  InsufficientStockError,
  PhotoResizeError,
  QuantityLimitError,
  RecordNotFoundError,
} from '../models/errors';
import {LIMITS} from '../models/limits';
import {SPREADSHEET_LIMITS, SpreadsheetFileError} from '../models/spreadsheet';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// Neither SQLite's driver nor the file library gives this a portable code.
const DISK_FULL_MESSAGE =
  /disk is full|ENOSPC|no space left|enough space|out of space/i;

const REFUSALS = [
  BackupFileError,
  BackupTooLargeError,
  CameraUnavailableError,
  DocumentTooLargeError,
  InsufficientStockError,
  PhotoResizeError,
  QuantityLimitError,
  RecordNotFoundError,
  SpreadsheetFileError,
];

export interface ErrorDescription {
  message: string;
  cause?: string;
}

/** False for a refusal, which the same request would meet again. */
export function isRetryable(error: unknown): boolean {
  return !REFUSALS.some(errorClass => error instanceof errorClass);
}

function toMegabytes(byteCount: number): number {
  return Math.ceil(byteCount / BYTES_PER_MEGABYTE);
}

function describeBackupProblem(
  problem: BackupProblem,
  t: TFunction,
): ErrorDescription {
  const table = 'table' in problem ? t(`backup.tables.${problem.table}`) : '';
  return {
    message: t(
      problem.code === 'newerVersion'
        ? 'backup.newerVersion'
        : 'backup.notRecognized',
    ),
    cause: t(`backup.problems.${problem.code}`, {replace: {...problem, table}}),
  };
}

/** Translates any error into words for the user. */
export function describeError(error: unknown, t: TFunction): ErrorDescription {
  if (error instanceof InsufficientStockError) {
    return {
      message: t('errors.insufficientStock', {
        quantity: error.availableQuantity,
      }),
    };
  }
  if (error instanceof QuantityLimitError) {
    return {message: t('errors.quantityLimit', {limit: LIMITS.quantity})};
  }
  if (error instanceof RecordNotFoundError) {
    return {message: t(`errors.notFound.${error.entity}`)};
  }
  if (error instanceof DatabaseVersionError) {
    return {
      message: t('errors.newerDatabase'),
      cause: t('errors.newerDatabaseCause'),
    };
  }
  if (error instanceof CameraUnavailableError) {
    return {message: t('errors.noCamera'), cause: t('errors.noCameraCause')};
  }
  if (error instanceof PhotoResizeError) {
    return {
      message: t('errors.unreadablePhoto'),
      cause: t('errors.unreadablePhotoCause'),
    };
  }
  if (error instanceof InsufficientSpaceError) {
    return {
      message: t('errors.storageFull'),
      cause: t('errors.requiredSpace', {
        megabytes: toMegabytes(error.requiredBytes),
      }),
    };
  }
  if (error instanceof DocumentTooLargeError) {
    return {
      message: t('errors.fileTooLarge'),
      cause: t('errors.fileLimit', {megabytes: toMegabytes(error.maxBytes)}),
    };
  }
  if (error instanceof BackupTooLargeError) {
    return {message: t('backup.tooLarge'), cause: t('backup.tooLargeCause')};
  }
  if (error instanceof BackupFileError) {
    return describeBackupProblem(error.problem, t);
  }
  if (error instanceof SpreadsheetFileError) {
    const limits = {
      megabytes: toMegabytes(SPREADSHEET_LIMITS.fileBytes),
      rowLimit: SPREADSHEET_LIMITS.rowCount,
      columnLimit: SPREADSHEET_LIMITS.columnCount,
    };
    const replace = {...error.problem, ...limits};
    const {code} = error.problem;
    return {
      message: t(`spreadsheet.problems.${code}`, {replace}),
      cause: t(`spreadsheet.remedies.${code}`, {replace}),
    };
  }

  const cause = error instanceof Error ? error.message : String(error);
  return DISK_FULL_MESSAGE.test(cause)
    ? {message: t('errors.storageFull'), cause: t('errors.freeSpace')}
    : {message: t('errors.unexpected'), cause};
}
