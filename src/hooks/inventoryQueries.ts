import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import type {RecordCounts} from '../models/backup';
import type {
  CountedCatalog,
  DetailedItem,
  InventorySummary,
  ItemPage,
  ItemSort,
  ListedItem,
  SearchResults,
  StockMovement,
} from '../models/inventory';
import type {ComponentValue, OwnedValue} from '../models/units';
import {
  findComponentStock,
  listOwnedValues,
  type ComponentStock,
} from '../services/database/componentQueries';
import {countRecords} from '../services/database/snapshotQueries';
import type {Services} from '../services/openServices';
import {QUERY_KEYS} from './queryClient';

// A query is enabled only while its screen has focus. Screens lower in the
// stack therefore cost nothing, and refetch what is stale when they return.

const CATALOGS_KEY = 'catalogs';
export const CATALOGS_QUERY_KEY = [...QUERY_KEYS.records, CATALOGS_KEY];

function useRecordQuery<Data>(
  key: unknown[],
  read: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.records, ...key],
    queryFn: () => read(services),
    enabled: useIsFocused(),
  });
}

/** An item can move to a later page when its quantity changes meanwhile. */
function mergePages({pages}: InfiniteData<ItemPage>): ListedItem[] {
  return [
    ...new Map(
      pages.flatMap(page => page.items).map(item => [item.id, item]),
    ).values(),
  ];
}

function usePagedQuery(
  key: unknown[],
  readPage: (cursor: string | null) => Promise<ItemPage>,
): UseInfiniteQueryResult<ListedItem[]> {
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.lists, ...key],
    queryFn: ({pageParam}) => readPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

export function loadNextPage(
  query: UseInfiniteQueryResult<ListedItem[]>,
): void {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}

export function useSummary(): UseQueryResult<InventorySummary> {
  return useRecordQuery(['summary'], ({repository}) => repository.getSummary());
}

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useRecordQuery(['counts'], ({database}) => countRecords(database));
}

export function useCatalogs(): UseQueryResult<CountedCatalog[]> {
  return useRecordQuery([CATALOGS_KEY], ({repository}) =>
    repository.listCatalogs(),
  );
}

/** The data is null if `itemId` is null or the item does not exist. */
export function useItem(
  itemId: string | null,
): UseQueryResult<DetailedItem | null> {
  return useRecordQuery(['item', itemId], async ({repository}) =>
    itemId === null ? null : repository.getItem(itemId),
  );
}

export function useItemByPartCode(
  partCode: string,
  excludedItemId: string | null,
): UseQueryResult<ListedItem | null> {
  return useRecordQuery(
    ['partCode', partCode, excludedItemId],
    ({repository}) => repository.findItemByPartCode(partCode, excludedItemId),
  );
}

export function useMovements(itemId: string): UseQueryResult<StockMovement[]> {
  return useRecordQuery(['movements', itemId], ({repository}) =>
    repository.listMovements(itemId),
  );
}

export function useComponentStock(
  component: ComponentValue,
): UseQueryResult<ComponentStock | null> {
  return useRecordQuery(['componentStock', component], ({database}) =>
    findComponentStock(database, component),
  );
}

export function useOwnedResistances(): UseQueryResult<OwnedValue[]> {
  return useRecordQuery(['ownedResistances'], ({database}) =>
    listOwnedValues(database, 'Ω'),
  );
}

export function useCatalogItems(
  catalogId: string,
  sort: ItemSort,
): UseInfiniteQueryResult<ListedItem[]> {
  const {repository} = useServices();
  return usePagedQuery(['catalog', catalogId, sort], cursor =>
    repository.listItems(catalogId, sort, cursor),
  );
}

export function useLowStockItems(): UseInfiniteQueryResult<ListedItem[]> {
  const {repository} = useServices();
  return usePagedQuery(['lowStock'], cursor =>
    repository.listLowStockItems(cursor),
  );
}

/** The data carries its own `query`, because it stays while a newer one runs. */
export function useSearchResults(
  query: string,
  limit: number,
): UseQueryResult<SearchResults & {query: string}> {
  const {repository} = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.lists, 'search', query, limit],
    queryFn: async () => ({
      ...(await repository.searchItems(query, limit)),
      query,
    }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
