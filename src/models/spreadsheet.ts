export const SPREADSHEET_LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  rowCount: 100_000,
  columnCount: 500,
} as const;

/** A byte order mark overrides the choice, which is how UTF-16 is read. */
export const TEXT_ENCODINGS = ['utf-8', 'windows-1252'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const IMPORT_FIELDS = [
  'partCode',
  'description',
  'quantity',
  'storageLocation',
  'catalog',
  'lowStockThreshold',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The zero-based column of each field, or null if it is not imported. */
export type ColumnMapping = Record<ImportField, number | null>;

export interface SheetRow {
  lineNumber: number;
  cells: string[];
}

export interface Sheet {
  delimiter: string;
  /** Without blank rows. */
  rows: SheetRow[];
  /** The index in `rows` of the recognized header, or null. */
  headerIndex: number | null;
  columnCount: number;
}

export const KNOWN_PART_ACTIONS = ['restock', 'set', 'skip'] as const;
export type KnownPartAction = (typeof KNOWN_PART_ACTIONS)[number];

export interface ImportOptions {
  headerIndex: number | null;
  columns: ColumnMapping;
  /** For rows that name no catalog. Created if it does not exist. */
  catalogName: string;
  knownPartAction: KnownPartAction;
  addsUnmappedColumnsToNotes: boolean;
  /** For new items, when no column holds a threshold. */
  defaultLowStock: number | null;
}

export type QuantityProblem =
  | 'ambiguousQuantity'
  | 'fractionalQuantity'
  | 'invalidQuantity'
  | 'negativeQuantity'
  | 'quantityTooLarge';

export type SkipReason =
  | QuantityProblem
  | 'aboveHeader'
  | 'ambiguousPart'
  | 'catalogNameTooLong'
  | 'extraCells'
  | 'invalidThreshold'
  | 'missingPartCode'
  | 'notesTooLong'
  | 'partCodeTooLong'
  | 'repeatedHeader'
  | 'totalRow';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The cell that caused it, or the start of the row. */
  text: string;
}

export type SpreadsheetProblem =
  | {
      code:
        | 'backupFile'
        | 'binaryFile'
        | 'emptyFile'
        | 'fileTooLarge'
        | 'tooManyColumns'
        | 'tooManyRows'
        | 'workbookFile';
    }
  | {code: 'unclosedQuote' | 'wrongEncoding'; lineNumber: number};

export class SpreadsheetFileError extends Error {
  constructor(readonly problem: SpreadsheetProblem) {
    super(`spreadsheet file rejected: ${JSON.stringify(problem)}`);
  }
}
