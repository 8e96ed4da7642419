import type {Item} from '../../models/inventory';
import {
  createItemKeys,
  ITEM_KEY_COLUMNS,
  ITEM_KEY_VERSION,
} from '../search/itemKeys';
import {ITEM_COLUMNS} from './columns';
import type {SqlExecutor} from './Database';
import {updateRow} from './statements';

/** Returns each catalog's name by id. Item keys depend on that name. */
export async function getCatalogNames(
  executor: SqlExecutor,
): Promise<Map<string, string>> {
  const catalogs = await executor.execute<{id: string; name: string}>(
    'SELECT id, name FROM Catalog',
  );
  return new Map(catalogs.map(({id, name}) => [id, name]));
}

/** Rebuilds the keys of the items in `catalogId` as if it were named `catalogName`. */
export async function rebuildCatalogItemKeys(
  transaction: SqlExecutor,
  catalogId: string,
  catalogName: string,
): Promise<void> {
  const items = await transaction.execute<Item>(
    `SELECT ${ITEM_COLUMNS.join(', ')} FROM Item WHERE catalogId = ?`,
    [catalogId],
  );
  for (const item of items) {
    await updateRow(
      transaction,
      'Item',
      item.id,
      ITEM_KEY_COLUMNS,
      createItemKeys(item, catalogName),
    );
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
    await rebuildCatalogItemKeys(transaction, catalogId, name);
  }
  await transaction.execute('UPDATE ItemKeyVersion SET version = ?', [
    ITEM_KEY_VERSION,
  ]);
}
