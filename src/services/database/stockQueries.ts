import {RecordNotFoundError} from '../../models/errors';
import type {
  StockAdjustment,
  StockChange,
  StockMode,
  StockMovement,
} from '../../models/inventory';
import {LIMITS} from '../../models/limits';
import {calculateQuantity} from '../../models/stock';
import {createId} from '../../utils/ids';
import {MOVEMENT_COLUMNS, NEW_MOVEMENT_COLUMNS} from './columns';
import type {SqlExecutor} from './Database';
import {insertRows, updateRows} from './statements';

async function getQuantities(
  transaction: SqlExecutor,
  itemIds: string[],
): Promise<Map<string, number>> {
  const items = await transaction.execute<{id: string; quantity: number}>(
    'SELECT id, quantity FROM Item WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(itemIds)],
  );
  return new Map(items.map(({id, quantity}) => [id, quantity]));
}

/** Writes each new quantity with its movement. An item may occur only once. */
export async function applyAdjustments(
  transaction: SqlExecutor,
  adjustments: StockAdjustment[],
): Promise<StockChange[]> {
  const quantities = await getQuantities(
    transaction,
    adjustments.map(({itemId}) => itemId),
  );
  const changes = adjustments.map(({itemId, mode, amount}) => {
    const previousQuantity = quantities.get(itemId);
    if (previousQuantity === undefined) {
      throw new RecordNotFoundError('item', itemId);
    }
    return {
      previousQuantity,
      quantity: calculateQuantity(previousQuantity, mode, amount),
    };
  });

  const now = new Date().toISOString();
  const movements = changes
    .map(({previousQuantity, quantity}, index) => ({
      id: createId(),
      itemId: adjustments[index].itemId,
      kind: adjustments[index].mode,
      delta: quantity - previousQuantity,
      resultingQuantity: quantity,
      at: now,
    }))
    .filter(movement => movement.delta !== 0);

  const items = movements.map(({itemId, resultingQuantity}) => ({
    id: itemId,
    quantity: resultingQuantity,
    updatedAt: now,
  }));
  await updateRows(transaction, 'Item', ['quantity', 'updatedAt'], items);
  await insertRows(
    transaction,
    'StockMovement',
    NEW_MOVEMENT_COLUMNS,
    movements,
  );
  return changes;
}

export async function adjustStock(
  transaction: SqlExecutor,
  itemId: string,
  mode: StockMode,
  amount: number,
): Promise<StockChange> {
  const [change] = await applyAdjustments(transaction, [
    {itemId, mode, amount},
  ]);
  return change;
}

export function listMovements(
  executor: SqlExecutor,
  itemId: string,
): Promise<StockMovement[]> {
  return executor.execute(
    `SELECT ${MOVEMENT_COLUMNS.join(', ')} FROM StockMovement
     WHERE itemId = ? ORDER BY sequence DESC LIMIT ${LIMITS.visibleMovements}`,
    [itemId],
  );
}
