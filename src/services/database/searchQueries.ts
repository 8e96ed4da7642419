import type {ListedItem, SearchResults} from '../../models/inventory';
import {parseSearchQuery} from '../search/searchQuery';
import type {SqlExecutor} from './Database';
import {LISTED_ITEM_COLUMNS} from './itemReads';
import {createTiers} from './searchTiers';

/** Reads tier after tier and stops as soon as it has more than `limit` items. */
export async function searchItems(
  executor: SqlExecutor,
  queryText: string,
  limit: number,
): Promise<SearchResults> {
  const query = parseSearchQuery(queryText);
  if (query.terms.length === 0) {
    return {items: [], hasMore: false};
  }

  // Tiers overlap, and an item keeps the rank of the first one that has it.
  const sequences = new Set<number>();
  for (const {accessPath, condition} of createTiers(query)) {
    const rows = await executor.execute<{sequence: number}>(
      `SELECT sequence FROM Item ${accessPath}
       WHERE ${condition.sql} ORDER BY codeSortKey LIMIT ?`,
      [...condition.parameters, limit + 1],
    );
    rows.forEach(row => sequences.add(row.sequence));
    if (sequences.size > limit) {
      break;
    }
  }

  const items = await executor.execute<ListedItem>(
    `SELECT ${LISTED_ITEM_COLUMNS}
     FROM json_each(?) AS result
     CROSS JOIN Item ON Item.sequence = result.value
     JOIN Catalog ON Catalog.id = Item.catalogId
     ORDER BY result.key`,
    [JSON.stringify([...sequences].slice(0, limit))],
  );
  return {items, hasMore: sequences.size > limit};
}
