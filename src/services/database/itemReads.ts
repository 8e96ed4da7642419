import type {
  DetailedItem,
  ItemPage,
  ItemSort,
  ListedItem,
  PhotoFile,
} from '../../models/inventory';
import {LIMITS} from '../../models/limits';
import type {SqlValue} from '../../platform/adapters';
import {foldText} from '../../utils/text';
import {ITEM_COLUMNS} from './columns';
import type {SqlExecutor} from './Database';
import {createPlaceholders} from './statements';

/** The columns of a ListedItem, for a query that joins Item and Catalog. */
export const LISTED_ITEM_COLUMNS = `
  ${ITEM_COLUMNS.map(column => `Item.${column} AS ${column}`).join(', ')},
  Catalog.name AS catalogName,
  (SELECT fileUri FROM ItemPhoto WHERE itemId = Item.id
   ORDER BY ItemPhoto.sortOrder LIMIT 1) AS thumbnailFileUri`;

export const SELECT_LISTED_ITEMS = `
  SELECT ${LISTED_ITEM_COLUMNS}
  FROM Item JOIN Catalog ON Catalog.id = Item.catalogId`;

const SORT_COLUMNS: Record<ItemSort, string[]> = {
  partCode: ['codeSortKey', 'sequence'],
  description: ['descriptionSortKey', 'codeSortKey', 'sequence'],
  quantity: ['quantity', 'codeSortKey', 'sequence'],
};

interface PageQuery {
  condition: string;
  parameters: SqlValue[];
  sortColumns: string[];
}

/** The cursor holds the last row's sort values, so every page costs the same. */
async function readPage(
  executor: SqlExecutor,
  {condition, parameters, sortColumns}: PageQuery,
  cursor: string | null,
): Promise<ItemPage> {
  const sortKey = sortColumns.join(', ');
  const cursorValues: SqlValue[] = cursor === null ? [] : JSON.parse(cursor);
  const cursorCondition =
    cursor === null
      ? ''
      : `AND (${sortKey}) > (${createPlaceholders(sortColumns.length)})`;

  // CROSS JOIN makes Catalog the outer loop, so the indexes supply the order.
  const rows = await executor.execute<ListedItem & {cursor: string}>(
    `SELECT ${LISTED_ITEM_COLUMNS}, json_array(${sortKey}) AS cursor
     FROM Catalog CROSS JOIN Item ON Item.catalogId = Catalog.id
     WHERE ${condition} ${cursorCondition}
     ORDER BY ${sortKey} LIMIT ${LIMITS.pageSize + 1}`,
    [...parameters, ...cursorValues],
  );
  const hasMore = rows.length > LIMITS.pageSize;
  return {
    items: rows.slice(0, LIMITS.pageSize),
    nextCursor: hasMore ? rows[LIMITS.pageSize - 1].cursor : null,
  };
}

export function listItems(
  executor: SqlExecutor,
  catalogId: string,
  sort: ItemSort,
  cursor: string | null,
): Promise<ItemPage> {
  const query = {
    condition: 'Catalog.id = ?',
    parameters: [catalogId],
    sortColumns: SORT_COLUMNS[sort],
  };
  return readPage(executor, query, cursor);
}

export function listLowStockItems(
  executor: SqlExecutor,
  cursor: string | null,
): Promise<ItemPage> {
  const query = {
    condition: 'quantity <= lowStockThreshold',
    parameters: [],
    sortColumns: ['Catalog.sortOrder', 'Catalog.id', ...SORT_COLUMNS.partCode],
  };
  return readPage(executor, query, cursor);
}

export async function getItem(
  executor: SqlExecutor,
  itemId: string,
): Promise<DetailedItem | null> {
  const [item] = await executor.execute<ListedItem>(
    `${SELECT_LISTED_ITEMS} WHERE Item.id = ?`,
    [itemId],
  );
  if (!item) {
    return null;
  }
  const photos = await executor.execute<PhotoFile>(
    `SELECT fileUri, width, height FROM ItemPhoto
     WHERE itemId = ? ORDER BY sortOrder`,
    [itemId],
  );
  return {...item, photos};
}

export async function findItemByPartCode(
  executor: SqlExecutor,
  partCode: string,
  excludedItemId: string | null,
): Promise<ListedItem | null> {
  const [item] = await executor.execute<ListedItem>(
    `${SELECT_LISTED_ITEMS} WHERE codeKey = ? AND Item.id IS NOT ? LIMIT 1`,
    [foldText(partCode), excludedItemId],
  );
  return item ?? null;
}

/** `codeKeys` are part codes after foldText. */
export function listItemsByCodeKeys(
  executor: SqlExecutor,
  codeKeys: string[],
): Promise<ListedItem[]> {
  return executor.execute(
    `${SELECT_LISTED_ITEMS} WHERE codeKey IN (${createPlaceholders(codeKeys.length)})`,
    codeKeys,
  );
}
