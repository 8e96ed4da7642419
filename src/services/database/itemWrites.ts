import {RecordNotFoundError} from '../../models/errors';
import type {
  Item,
  ItemFields,
  NewItemFields,
  PhotoFile,
} from '../../models/inventory';
import {createId} from '../../utils/ids';
import {createItemKeys, ITEM_KEY_COLUMNS} from '../search/itemKeys';
import {getCatalogName} from './catalogQueries';
import {
  EDITABLE_ITEM_COLUMNS,
  ITEM_COLUMNS,
  NEW_MOVEMENT_COLUMNS,
} from './columns';
import type {SqlExecutor} from './Database';
import {deleteItemPhotos, replaceItemPhotos} from './photoQueries';
import {insertRows, updateRows} from './statements';

/** Inserts complete records, without movements. `catalogNames` is by catalog id. */
export function insertItems(
  transaction: SqlExecutor,
  items: Item[],
  catalogNames: Map<string, string>,
): Promise<void> {
  const rows = items.map(item => {
    const catalogName = catalogNames.get(item.catalogId);
    if (catalogName === undefined) {
      throw new RecordNotFoundError('catalog', item.catalogId);
    }
    return {...item, ...createItemKeys(item, catalogName)};
  });
  return insertRows(
    transaction,
    'Item',
    [...ITEM_COLUMNS, ...ITEM_KEY_COLUMNS],
    rows,
  );
}

/** Creates items, each with its initial movement. */
export async function createItems(
  transaction: SqlExecutor,
  newItems: NewItemFields[],
  catalogNames: Map<string, string>,
): Promise<Item[]> {
  const now = new Date().toISOString();
  const items = newItems.map(fields => ({
    ...fields,
    id: createId(),
    quantity: fields.initialQuantity,
    createdAt: now,
    updatedAt: now,
  }));
  const movements = items.map(item => ({
    id: createId(),
    itemId: item.id,
    kind: 'initial',
    delta: item.quantity,
    resultingQuantity: item.quantity,
    at: now,
  }));
  await insertItems(transaction, items, catalogNames);
  await insertRows(
    transaction,
    'StockMovement',
    NEW_MOVEMENT_COLUMNS,
    movements,
  );
  return items;
}

export async function createItem(
  transaction: SqlExecutor,
  fields: NewItemFields,
  photos: PhotoFile[],
): Promise<Item> {
  const catalogName = await getCatalogName(transaction, fields.catalogId);
  const [item] = await createItems(
    transaction,
    [fields],
    new Map([[fields.catalogId, catalogName]]),
  );
  await replaceItemPhotos(transaction, item.id, photos);
  return item;
}

export async function updateItem(
  transaction: SqlExecutor,
  itemId: string,
  fields: ItemFields,
  photos: PhotoFile[],
): Promise<string[]> {
  const existingItems = await transaction.execute(
    'SELECT id FROM Item WHERE id = ?',
    [itemId],
  );
  if (existingItems.length === 0) {
    throw new RecordNotFoundError('item', itemId);
  }
  const catalogName = await getCatalogName(transaction, fields.catalogId);
  const row = {
    ...fields,
    ...createItemKeys(fields, catalogName),
    id: itemId,
    updatedAt: new Date().toISOString(),
  };
  await updateRows(
    transaction,
    'Item',
    [...EDITABLE_ITEM_COLUMNS, ...ITEM_KEY_COLUMNS, 'updatedAt'],
    [row],
  );
  return replaceItemPhotos(transaction, itemId, photos);
}

export async function deleteItem(
  transaction: SqlExecutor,
  itemId: string,
): Promise<string[]> {
  const fileUris = await deleteItemPhotos(transaction, itemId);
  await transaction.execute('DELETE FROM Item WHERE id = ?', [itemId]);
  return fileUris;
}
