import {splitIntoChunks} from '../../utils/collections';
import {ignoreProgress, type ProgressReporter} from '../../utils/progress';
import {
  createItemKeys,
  ITEM_KEY_COLUMNS,
  ITEM_KEY_VERSION,
  type ItemKeyColumn,
  type ItemText,
} from '../search/itemKeys';
import type {SqlExecutor} from './Database';
import {ROWS_PER_BATCH, updateRows} from './statements';

/** Returns each catalog's name by id. Item keys depend on that name. */
export async function getCatalogNames(
  executor: SqlExecutor,
): Promise<Map<string, string>> {
  const catalogs = await executor.execute<{id: string; name: string}>(
    'SELECT id, name FROM Catalog',
  );
  return new Map(catalogs.map(({id, name}) => [id, name]));
}

/** Rebuilds `columns` of the items in `catalogId` as if it were named `catalogName`. */
export async function rebuildCatalogItemKeys(
  transaction: SqlExecutor,
  catalogId: string,
  catalogName: string,
  columns: readonly ItemKeyColumn[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const items = await transaction.execute<ItemText & {id: string}>(
    `SELECT id, partCode, description, storageLocation, notes
     FROM Item WHERE catalogId = ? ORDER BY sequence`,
    [catalogId],
  );
  const batches = splitIntoChunks(items, ROWS_PER_BATCH);
  for (const [batchIndex, batch] of batches.entries()) {
    await reportProgress(batchIndex / batches.length);
    const rows = batch.map(item => ({
      id: item.id,
      ...createItemKeys(item, catalogName),
    }));
    await updateRows(transaction, 'Item', columns, rows);
  }
}

export async function rebuildOutdatedItemKeys(
  transaction: SqlExecutor,
): Promise<void> {
  const [{version}] = await transaction.execute<{version: number}>(
    'SELECT version FROM ItemKeyVersion',
  );
  if (version === ITEM_KEY_VERSION) {
    return;
  }
  for (const [catalogId, name] of await getCatalogNames(transaction)) {
    await rebuildCatalogItemKeys(
      transaction,
      catalogId,
      name,
      ITEM_KEY_COLUMNS,
      ignoreProgress,
    );
  }
  await transaction.execute('UPDATE ItemKeyVersion SET version = ?', [
    ITEM_KEY_VERSION,
  ]);
}
