import type {SqlValue} from '../../platform/adapters';
import {splitIntoChunks} from '../../utils/collections';
import type {SqlExecutor} from './Database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_BATCH = 500;

export function createPlaceholders(count: number): string {
  return new Array(count).fill('?').join(', ');
}

// OR ROLLBACK saves memory and time; migrations.ts has the reason.

/** Executes one statement for each batch. `createSql` receives its VALUES clause. */
async function executeBatches<Column extends string>(
  executor: SqlExecutor,
  columns: readonly Column[],
  rows: readonly Record<Column, SqlValue>[],
  createSql: (valuesClause: string) => string,
): Promise<void> {
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  for (const batch of splitIntoChunks(rows, ROWS_PER_BATCH)) {
    await executor.execute(
      createSql(`VALUES ${batch.map(() => rowPlaceholders).join(', ')}`),
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}

export function insertRows<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, SqlValue>[],
): Promise<void> {
  return executeBatches(
    executor,
    columns,
    rows,
    valuesClause =>
      `INSERT OR ROLLBACK INTO ${table} (${columns.join(', ')}) ${valuesClause}`,
  );
}

/** Sets `columns` in the table row that has the `id` of each of `rows`. */
export function updateRows<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column | 'id', SqlValue>[],
): Promise<void> {
  const assignments = columns.map(column => `${column} = changed.${column}`);
  return executeBatches(
    executor,
    ['id', ...columns],
    rows,
    valuesClause =>
      `WITH changed (id, ${columns.join(', ')}) AS (${valuesClause})
       UPDATE OR ROLLBACK ${table} SET ${assignments.join(', ')}
       FROM changed WHERE ${table}.id = changed.id`,
  );
}

/** Passes all rows of `table` to `handleRows`, in batches and in insertion order. */
export async function scanTable<Row>(
  executor: SqlExecutor,
  table: string,
  columns: readonly string[],
  handleRows: (rows: Row[]) => Promise<void>,
): Promise<void> {
  let lastRowId = 0;
  for (;;) {
    const rows = await executor.execute<Row & {scanRowId?: number}>(
      `SELECT rowid AS scanRowId, ${columns.join(', ')} FROM ${table}
       WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH}`,
      [lastRowId],
    );
    const batchEndRowId = rows.at(-1)?.scanRowId;
    if (batchEndRowId === undefined) {
      return;
    }
    lastRowId = batchEndRowId;
    rows.forEach(row => delete row.scanRowId);
    await handleRows(rows);
  }
}
