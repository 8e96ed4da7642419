import {splitIntoChunks} from '../../utils/collections';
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
): Promise<void> {
  const items = await transaction.execute<ItemText & {id: string}>(
    `SELECT id, partCode, description, storageLocation, notes
     FROM Item WHERE catalogId = ? ORDER BY sequence`,
    [catalogId],
  );
  // Keys are created for one batch at a time, so that the screen updates in between.
  for (const batch of splitIntoChunks(items, ROWS_PER_BATCH)) {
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
    );
  }
  await transaction.execute('UPDATE ItemKeyVersion SET version = ?', [
    ITEM_KEY_VERSION,
  ]);
}
