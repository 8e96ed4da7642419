import {findValues} from '../../calculators/findValues';
import {LIMITS} from '../../models/limits';
import type {
  ImportOptions,
  Sheet,
  SheetRow,
  SkippedRow,
  SkipReason,
} from '../../models/spreadsheet';
import {joinDetails, truncateText} from '../../utils/text';
import {catalogSchema} from '../../validations/catalogSchema';
import {itemSchema} from '../../validations/itemSchema';
import {PLACEHOLDER, TOTAL_LABEL, unescapeCell} from './cellEscaping';
import {findPartCodeColumns, getHeaders} from './guessColumns';
import {findColumns} from './headerNames';
import {parseQuantity} from './parseQuantity';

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

function listValues(text: string): number[] {
  return findValues(text).flatMap(token => token.values);
}

function shortenDescription(description: string): string {
  return `${truncateText(description, LIMITS.descriptionLength - 1)}…`;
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
    const skipRow = (reason: SkipReason, text = joinDetails(cells)) => ({
      lineNumber,
      reason,
      text,
    });

    const codeColumn = this.partCodeColumns.find(
      index => cells[index] && !PLACEHOLDER.test(cells[index]),
    );
    if (codeColumn === undefined) {
      return skipRow('missingPartCode');
    }
    const partCode = readLine(cells, codeColumn);
    const structureProblem = this.findStructureProblem(cells, codeColumn);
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

    const {hasTextMovedToNotes, ...text} = this.readTextFields(
      cells,
      codeColumn,
    );
    const {data, error} = textFieldsSchema.safeParse({partCode, ...text});
    if (error) {
      const [{path, message}] = error.issues;
      // Decoding has refused unstorable text, so only ="" is left: an empty code.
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
    codeColumn: number,
  ): SkipReason | null {
    if (TOTAL_LABEL.test(cells[codeColumn])) {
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

  /** Adds the value from a Value column that is otherwise unused, since it tells parts apart. */
  private readDescription(cells: string[], codeColumn: number): string {
    const {columns} = this.options;
    const description = readLine(cells, columns.description);
    const valueColumns = this.nameColumns.filter(
      index => index !== codeColumn && !Object.values(columns).includes(index),
    );
    if (columns.description === null || valueColumns.length === 0) {
      return description;
    }
    const describedValues = listValues(description);
    const valueCells = valueColumns
      .map(index => readLine(cells, index))
      .filter(cell =>
        listValues(cell).some(value => !describedValues.includes(value)),
      );
    return [description, ...valueCells].join(' ').trim();
  }

  private readTextFields(cells: string[], codeColumn: number) {
    const {columns} = this.options;
    const description = this.readDescription(cells, codeColumn);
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
