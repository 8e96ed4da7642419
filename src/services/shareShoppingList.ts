import type {TFunction} from 'i18next';
import type {ListedItem} from '../models/inventory';
import type {Language} from '../models/settings';
import {groupBy} from '../utils/collections';
import type {ProgressReporter} from '../utils/progress';
import {joinDetails} from '../utils/text';
import {CSV_MIME_TYPE, exportCsv} from './csv/exportCsv';
import type {Services} from './openServices';
import {listAllItems} from './readAllItems';

/** Android passes shared text in a transaction of at most 1 MB. */
const MAX_TEXT_ITEM_COUNT = 500;

function formatShoppingList(items: ListedItem[], t: TFunction): string {
  const sections = [...groupBy(items, item => item.catalogName)].map(
    ([catalogName, catalogItems]) => {
      const lines = catalogItems.map(({partCode, description, quantity}) => {
        const stock =
          quantity === 0 ? t('stock.out') : t('stock.inStock', {quantity});
        return `• ${joinDetails([partCode, description, stock])}`;
      });
      return [catalogName, ...lines].join('\n');
    },
  );
  return [t('lowStock.listTitle'), ...sections].join('\n\n');
}

/** Shares the low-stock items as text, or as a CSV file if there are too many. */
export async function shareShoppingList(
  services: Services,
  t: TFunction,
  language: Language,
  reportProgress: ProgressReporter,
): Promise<void> {
  const {repository, shareSheet} = services;
  const {lowStockCount} = await repository.getSummary();
  if (lowStockCount > MAX_TEXT_ITEM_COUNT) {
    const path = await exportCsv(
      services,
      'lowStock',
      language,
      reportProgress,
    );
    return shareSheet.shareFile(path, CSV_MIME_TYPE);
  }

  const items = await listAllItems(repository, 'lowStock', reportProgress);
  return shareSheet.shareText(formatShoppingList(items, t));
}
