import {InsufficientStockError, QuantityLimitError} from './errors';
import type {StockMode} from './inventory';
import {LIMITS} from './limits';

export function isLowStock(
  quantity: number,
  threshold: number | null,
): boolean {
  return threshold !== null && quantity <= threshold;
}

/** Returns the quantity after an adjustment, or throws if it is refused. */
export function calculateQuantity(
  quantity: number,
  mode: StockMode,
  amount: number,
): number {
  const minimumAmount = mode === 'set' ? 0 : 1;
  if (!Number.isInteger(amount) || amount < minimumAmount) {
    throw new RangeError(
      `amount must be an integer of at least ${minimumAmount} in mode ${mode}, received ${amount}`,
    );
  }
  const result = {
    deduct: quantity - amount,
    restock: quantity + amount,
    set: amount,
  }[mode];
  if (result < 0) {
    throw new InsufficientStockError(quantity);
  }
  if (result > LIMITS.quantity) {
    throw new QuantityLimitError(result);
  }
  return result;
}
