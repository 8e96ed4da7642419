import type {ColumnMapping, Sheet, SheetRow} from '../../models/spreadsheet';
import {findColumns, type ColumnRole} from './headerNames';

export function getHeaders(sheet: Sheet, headerIndex: number | null): string[] {
  return headerIndex === null ? [] : sheet.rows[headerIndex].cells;
}

export function getDataRows(
  sheet: Sheet,
  headerIndex: number | null,
): SheetRow[] {
  return sheet.rows.slice((headerIndex ?? -1) + 1);
}

/** The columns that can supply a part code, best first. */
export function findPartCodeColumns(headers: string[]): number[] {
  const roles: ColumnRole[] = [
    'partNumber',
    'name',
    'distributorNumber',
    'part',
  ];
  return roles.flatMap(role => findColumns(headers, role));
}

export function guessColumns(headers: string[]): ColumnMapping {
  const findBestColumn = (role: ColumnRole) =>
    findColumns(headers, role)[0] ?? null;
  const partCode = findPartCodeColumns(headers)[0] ?? null;
  const nameColumns = findColumns(headers, 'name');
  const nameColumn =
    nameColumns.find(index => index !== partCode) ?? nameColumns[0];

  return {
    partCode,
    description: findBestColumn('description') ?? nameColumn ?? null,
    quantity: findBestColumn('quantity'),
    storageLocation: findBestColumn('storageLocation'),
    catalog: findBestColumn('catalog'),
    lowStockThreshold: findBestColumn('lowStockThreshold'),
    notes: findBestColumn('notes'),
  };
}
