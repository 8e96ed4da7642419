import {LIMITS} from '../../models/limits';
import type {
  ImportOptions,
  Sheet,
  SheetRow,
  SkippedRow,
  SkipReason,
} from '../../models/spreadsheet';
import {catalogSchema} from '../../validations/catalogSchema';
import {itemSchema} from '../../validations/itemSchema';
import {unescapeCell} from './cellEscaping';
import {findPartCodeColumns, getHeaders} from './guessColumns';
import {findColumns} from './headerNames';
import {parseQuantity} from './parseQuantity';

const TOTAL_LABEL = /^(?:grand |sub[- ]?)?total(?: geral)?:?$/i;
const textFieldsSchema = itemSchema.pick({
  partCode: true,
  description: true,
  storageLocation: true,
  notes: true,
});

/** The imported fields except the quantity. Rows merge when these are equal. */
export interface PartFields {
  catalogName: string;
  partCode: string;
  description: string;
  storageLocation: string | null;
  lowStockThreshold: number | null;
  notes: string;
}

export interface PartRow {
  lineNumber: number;
  fields: PartFields;
  /** Null for a blank cell. */
  quantity: number | null;
  /** The code came from a Name or Value column, so it identifies less. */
  isCodeFromName: boolean;
  hasTextMovedToNotes: boolean;
}

function readText(cells: string[], column: number | null): string {
  return column === null ? '' : unescapeCell(cells[column] ?? '');
}

function readLine(cells: string[], column: number | null): string {
  const text = readText(cells, column);
  return text.includes('\n') ? text.replace(/\s*\n\s*/g, ' ') : text;
}

function shortenDescription(description: string): string {
  // The cut must not separate a surrogate pair.
  return `${description.slice(0, LIMITS.descriptionLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Turns the rows of a sheet into parts, by the user's column choices. */
export class RowReader {
  private readonly headers: string[];
  private readonly nameColumns: number[];
  private readonly partCodeColumns: number[];
  private readonly noteColumns: number[];

  constructor(
    private readonly sheet: Sheet,
    private readonly options: ImportOptions,
  ) {
    const {columns, headerIndex, addsUnmappedColumnsToNotes} = options;
    const mappedColumns = Object.values(columns);
    this.headers = getHeaders(sheet, headerIndex);
    this.nameColumns = findColumns(this.headers, 'name');
    this.partCodeColumns =
      columns.partCode === null
        ? []
        : [columns.partCode, ...findPartCodeColumns(this.headers)];
    this.noteColumns = addsUnmappedColumnsToNotes
      ? Array.from({length: sheet.columnCount}, (_, index) => index).filter(
          index => !mappedColumns.includes(index),
        )
      : [];
  }

  readRow({lineNumber, cells}: SheetRow): PartRow | SkippedRow {
    const {columns, catalogName, defaultLowStock} = this.options;
    const skipRow = (
      reason: SkipReason,
      text = cells.filter(Boolean).join(' · '),
    ) => ({lineNumber, reason, text});

    const codeColumn = this.partCodeColumns.find(index => cells[index]);
    if (codeColumn === undefined) {
      return skipRow('missingPartCode');
    }
    const partCode = readLine(cells, codeColumn);
    const structureProblem = this.findStructureProblem(cells, partCode);
    if (structureProblem) {
      return skipRow(structureProblem);
    }

    const quantityCell = readLine(cells, columns.quantity);
    const quantity = parseQuantity(quantityCell, this.sheet.delimiter);
    if (typeof quantity === 'string') {
      return skipRow(quantity, quantityCell);
    }
    const thresholdCell = readLine(cells, columns.lowStockThreshold);
    const threshold =
      columns.lowStockThreshold === null
        ? defaultLowStock
        : parseQuantity(thresholdCell, this.sheet.delimiter);
    if (typeof threshold === 'string') {
      return skipRow('invalidThreshold', thresholdCell);
    }
    const catalogCell = readLine(cells, columns.catalog);
    if (
      catalogCell &&
      !catalogSchema.shape.name.safeParse(catalogCell).success
    ) {
      return skipRow('catalogNameTooLong', catalogCell);
    }

    const {hasTextMovedToNotes, ...text} = this.readTextFields(cells);
    const {data, error} = textFieldsSchema.safeParse({partCode, ...text});
    if (error) {
      const [{path, message}] = error.issues;
      if (message !== 'tooLong') {
        return skipRow('missingPartCode');
      }
      return skipRow(
        path[0] === 'partCode' ? 'partCodeTooLong' : 'notesTooLong',
        partCode,
      );
    }
    return {
      lineNumber,
      fields: {
        ...data,
        catalogName: catalogCell || catalogName,
        lowStockThreshold: threshold,
      },
      quantity,
      isCodeFromName: this.nameColumns.includes(codeColumn),
      hasTextMovedToNotes,
    };
  }

  private findStructureProblem(
    cells: string[],
    partCode: string,
  ): SkipReason | null {
    if (TOTAL_LABEL.test(partCode)) {
      return 'totalRow';
    }
    if (
      this.headers.length > 0 &&
      this.headers.every((header, index) => header === cells[index])
    ) {
      return 'repeatedHeader';
    }
    // An unquoted separator in a cell shifts every later column.
    return cells.slice(this.sheet.columnCount).some(Boolean)
      ? 'extraCells'
      : null;
  }

  private readTextFields(cells: string[]) {
    const {columns} = this.options;
    const description = readLine(cells, columns.description);
    const location = readLine(cells, columns.storageLocation);
    const isDescriptionTooLong = description.length > LIMITS.descriptionLength;
    const isLocationTooLong = location.length > LIMITS.locationLength;

    const noteLines = [
      readText(cells, columns.notes),
      isDescriptionTooLong ? description : '',
      isLocationTooLong ? location : '',
      ...this.noteColumns
        .filter(index => cells[index])
        .map(index =>
          [this.headers[index], readText(cells, index)]
            .filter(Boolean)
            .join(': '),
        ),
    ];
    return {
      description: isDescriptionTooLong
        ? shortenDescription(description)
        : description,
      storageLocation: isLocationTooLong ? null : location,
      notes: noteLines.filter(Boolean).join('\n'),
      hasTextMovedToNotes: isDescriptionTooLong || isLocationTooLong,
    };
  }
}
