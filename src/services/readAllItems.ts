import type {ItemPage, ListedItem} from '../models/inventory';
import {calculateSum} from '../utils/collections';
import type {ProgressReporter} from '../utils/progress';
import type {InventoryRepository} from './InventoryRepository';

export type ItemScope = 'all' | 'lowStock' | {catalogId: string};

/** Passes every item in `scope` to `handleItems`, page by page, in list order. */
export async function readAllItems(
  repository: InventoryRepository,
  scope: ItemScope,
  handleItems: (items: ListedItem[]) => Promise<void> | void,
  reportProgress: ProgressReporter,
): Promise<void> {
  let completedCount = 0;

  async function readPages(
    readPage: (cursor: string | null) => Promise<ItemPage>,
    totalCount: number,
  ): Promise<void> {
    let cursor: string | null = null;
    do {
      const page: ItemPage = await readPage(cursor);
      if (page.items.length > 0) {
        await handleItems(page.items);
        completedCount += page.items.length;
        await reportProgress(completedCount / totalCount);
      }
      cursor = page.nextCursor;
    } while (cursor !== null);
  }

  if (scope === 'lowStock') {
    const {lowStockCount} = await repository.getSummary();
    return readPages(
      cursor => repository.listLowStockItems(cursor),
      lowStockCount,
    );
  }
  const catalogs = (await repository.listCatalogs()).filter(
    ({id}) => scope === 'all' || id === scope.catalogId,
  );
  const totalCount = calculateSum(catalogs.map(catalog => catalog.itemCount));
  for (const {id} of catalogs) {
    await readPages(
      cursor => repository.listItems(id, 'partCode', cursor),
      totalCount,
    );
  }
}

export async function listAllItems(
  repository: InventoryRepository,
  scope: ItemScope,
  reportProgress: ProgressReporter,
): Promise<ListedItem[]> {
  const allItems: ListedItem[] = [];
  const addItems = (items: ListedItem[]) => {
    allItems.push(...items);
  };
  await readAllItems(repository, scope, addItems, reportProgress);
  return allItems;
}
