import {
  assertSchemaVersion,
  TABLE_NAMES,
  type BatchHandler,
  type InventorySource,
  type RecordBatch,
  type RecordCounts,
  type TableName,
} from '../../models/backup';
import {insertCatalogs} from './catalogQueries';
import {
  CATALOG_COLUMNS,
  ITEM_COLUMNS,
  MOVEMENT_COLUMNS,
  PHOTO_COLUMNS,
  SETTING_COLUMNS,
} from './columns';
import type {SqlExecutor} from './Database';
import {insertItems} from './itemWrites';
import {listPhotoFileUris} from './photoQueries';
import {insertRows, scanTable} from './statements';

const SQL_TABLES: Record<
  TableName,
  {sqlName: string; columns: readonly string[]}
> = {
  settings: {sqlName: 'Setting', columns: SETTING_COLUMNS},
  catalogs: {sqlName: 'Catalog', columns: CATALOG_COLUMNS},
  items: {sqlName: 'Item', columns: ITEM_COLUMNS},
  movements: {sqlName: 'StockMovement', columns: MOVEMENT_COLUMNS},
  photos: {sqlName: 'ItemPhoto', columns: PHOTO_COLUMNS},
};
const TABLES = TABLE_NAMES.map(table => ({table, ...SQL_TABLES[table]}));

export async function countRecords(
  executor: SqlExecutor,
): Promise<RecordCounts> {
  const counts = TABLES.map(
    ({table, sqlName}) => `(SELECT count(*) FROM ${sqlName}) AS ${table}`,
  );
  const [row] = await executor.execute<RecordCounts>(
    `SELECT ${counts.join(', ')}`,
  );
  return row;
}

export async function exportInventory(
  transaction: SqlExecutor,
  handleBatch: BatchHandler,
): Promise<void> {
  for (const {table, sqlName, columns} of TABLES) {
    await scanTable(transaction, sqlName, columns, records =>
      handleBatch({table, records} as RecordBatch),
    );
  }
}

export async function importInventory(
  transaction: SqlExecutor,
  source: InventorySource,
): Promise<string[]> {
  assertSchemaVersion(source.schemaVersion);
  const previousFileUris = await listPhotoFileUris(transaction);

  for (const {sqlName} of [...TABLES].reverse()) {
    await transaction.execute(`DELETE FROM ${sqlName}`);
  }

  const catalogNames = new Map<string, string>();
  await source.readBatches(({table, records}) => {
    switch (table) {
      case 'settings':
        return insertRows(transaction, 'Setting', SETTING_COLUMNS, records);
      case 'catalogs':
        records.forEach(({id, name}) => catalogNames.set(id, name));
        return insertCatalogs(transaction, records);
      case 'items':
        return insertItems(transaction, records, catalogNames);
      case 'movements':
        return insertRows(
          transaction,
          'StockMovement',
          MOVEMENT_COLUMNS,
          records,
        );
      case 'photos':
        return insertRows(transaction, 'ItemPhoto', PHOTO_COLUMNS, records);
    }
  });
  return previousFileUris;
}
