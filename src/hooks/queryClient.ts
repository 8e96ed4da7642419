import {QueryClient, type QueryKey} from '@tanstack/react-query';

export const QUERY_KEYS = {
  inventory: ['inventory'],
  /** Rows with stock buttons, which a stock change must not reorder. */
  lists: ['inventory', 'lists'],
  records: ['inventory', 'records'],
  adjustedQuantities: ['adjustedQuantities'],
  itemDraft: ['itemDraft'],
  latestExport: ['latestExport'],
} as const;

export function createQueryClient(): QueryClient {
  const options = {networkMode: 'always', retry: false} as const;
  return new QueryClient({
    defaultOptions: {
      // SQLite answers in milliseconds, so nothing is kept once its screen closes.
      queries: {...options, staleTime: Infinity, gcTime: 0},
      // Not 0, because a mutation that outlives its screen is polled at this interval.
      mutations: {...options, gcTime: 100},
    },
  });
}

/** Invalidating alone would keep the result of a read that is still running. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
}

/** Drops everything cached about the inventory, after an import changed it in bulk. */
export function resetInventoryQueries(queryClient: QueryClient): void {
  queryClient.setQueryData(QUERY_KEYS.adjustedQuantities, {});
  queryClient.resetQueries({queryKey: QUERY_KEYS.inventory});
}
