import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useSetToast} from '../context/ToastContext';
import {describeError, isRetryable} from '../i18n/describeError';
import type {Item, StockChange, StockMode} from '../models/inventory';
import {QUERY_KEYS, refreshQueries} from './queryClient';

/**
 * The results of stock changes, by item id. Rows read their quantity here
 * first, so a change re-renders one row and leaves the list's order alone.
 */
type AdjustedQuantities = Partial<Record<string, number>>;

export function useItemQuantity(item: Item): number {
  const {data} = useQuery<AdjustedQuantities, Error, number | null>({
    queryKey: QUERY_KEYS.adjustedQuantities,
    queryFn: skipToken,
    initialData: {},
    gcTime: Infinity,
    select: quantities => quantities[item.id] ?? null,
  });
  return data ?? item.quantity;
}

interface StockActions {
  /** Shows a toast with Undo. Rejects if the change is refused or fails. */
  adjustStock(mode: StockMode, amount: number): Promise<void>;
  /** Deducts or restocks. Shows a refusal or failure in a toast too. */
  stepStock(delta: number): void;
}

export function useStockActions(item: Item): StockActions {
  const {t} = useTranslation();
  const {repository} = useServices();
  const queryClient = useQueryClient();
  const setToast = useSetToast();
  const {partCode} = item;

  async function writeChange(
    mode: StockMode,
    amount: number,
  ): Promise<StockChange> {
    const change = await repository.adjustStock(item.id, mode, amount);
    queryClient.setQueryData<AdjustedQuantities>(
      QUERY_KEYS.adjustedQuantities,
      quantities => ({...quantities, [item.id]: change.quantity}),
    );
    queryClient.invalidateQueries({
      queryKey: QUERY_KEYS.lists,
      refetchType: 'none',
    });
    refreshQueries(queryClient, QUERY_KEYS.records);
    return change;
  }

  function showChange(change: StockChange): void {
    const delta = change.quantity - change.previousQuantity;
    const undo = () => writeDelta(-delta, showUndone);
    setToast({
      tone: 'success',
      partCode,
      message: t('stock.change', {...change}),
      action: delta === 0 ? undefined : {label: t('stock.undo'), onPress: undo},
    });
  }

  function showUndone(change: StockChange): void {
    setToast({
      tone: 'success',
      partCode,
      message: t('stock.undone', {...change}),
    });
  }

  function writeDelta(
    delta: number,
    onSuccess: (change: StockChange) => void,
  ): void {
    writeChange(delta < 0 ? 'deduct' : 'restock', Math.abs(delta)).then(
      onSuccess,
      (error: unknown) =>
        setToast({
          tone: 'danger',
          partCode,
          ...describeError(error, t),
          action: isRetryable(error)
            ? {
                label: t('common.retry'),
                onPress: () => writeDelta(delta, onSuccess),
              }
            : undefined,
        }),
    );
  }

  return {
    adjustStock: (mode, amount) => writeChange(mode, amount).then(showChange),
    stepStock: delta => writeDelta(delta, showChange),
  };
}
