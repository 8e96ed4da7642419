import type {Catalog, Item, ItemPhoto, StockMovement} from './inventory';
import type {SettingRow} from './settings';

export const BACKUP_FORMAT = 'stockohm-backup';
export const BACKUP_SCHEMA_VERSION = 1;

export const BACKUP_LIMITS = {
  /** The file library on Android cannot read past this position. */
  fileBytes: 2 ** 31 - 1,
  /** Bounds the memory that one record, which is at most one photo, can take. */
  recordBytes: 32 * 1024 * 1024,
} as const;

export interface TableRecords {
  settings: SettingRow;
  catalogs: Catalog;
  items: Item;
  movements: StockMovement;
  photos: ItemPhoto;
}

/** In export order: a table comes before those that reference it. */
export const TABLE_NAMES = [
  'settings',
  'catalogs',
  'items',
  'movements',
  'photos',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type RecordCounts = Record<TableName, number>;

export type RecordBatch = {
  [Table in TableName]: {table: Table; records: TableRecords[Table][]};
}[TableName];

export type BatchHandler = (batch: RecordBatch) => Promise<void>;

export interface InventorySource {
  schemaVersion: number;
  /** Passes every record to `handleBatch`, catalogs before items. */
  readBatches(handleBatch: BatchHandler): Promise<void>;
}

export type BackupProblem =
  | {
      code:
        | 'invalidJson'
        | 'truncated'
        | 'notBackup'
        | 'recordTooLarge'
        | 'fileTooLarge';
    }
  | {code: 'newerVersion' | 'unknownVersion'; version: number}
  | {code: 'missingTable'; table: TableName}
  | {
      code: 'invalidRecord' | 'duplicateRecord' | 'missingReference';
      table: TableName;
      record: string;
    }
  | {code: 'quantityMismatch' | 'tooManyPhotos'; partCode: string};

export class BackupFileError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`backup file rejected: ${JSON.stringify(problem)}`);
  }
}

/** An export would exceed BACKUP_LIMITS, so the app could not read it back. */
export class BackupTooLargeError extends Error {
  constructor(sizeBytes: number, limitBytes: number) {
    super(`export size of ${sizeBytes} bytes exceeds ${limitBytes} bytes`);
  }
}

export function assertSchemaVersion(version: number): void {
  if (version !== BACKUP_SCHEMA_VERSION) {
    const code =
      version > BACKUP_SCHEMA_VERSION ? 'newerVersion' : 'unknownVersion';
    throw new BackupFileError({code, version});
  }
}
