import type {ListedItem} from '../../models/inventory';
import type {
  ComponentUnit,
  ComponentValue,
  OwnedValue,
} from '../../models/units';
import type {SqlExecutor} from './Database';
import {SELECT_LISTED_ITEMS} from './itemReads';

const IN_STOCK = 'componentUnit = ? AND quantity > 0';
const VISIBLE_ITEM_COUNT = 3;

export interface ComponentStock extends OwnedValue {
  /** The items with the most stock first. */
  items: ListedItem[];
  itemCount: number;
}

/** Resolves with the owned value that is closest to `value`, or null. */
async function findNearestValue(
  executor: SqlExecutor,
  {unit, value}: ComponentValue,
): Promise<number | null> {
  const [{below, above}] = await executor.execute<{
    below: number | null;
    above: number | null;
  }>(
    `SELECT
       (SELECT max(componentValue) FROM Item
        WHERE ${IN_STOCK} AND componentValue <= ? AND componentValue > 0) AS below,
       (SELECT min(componentValue) FROM Item
        WHERE ${IN_STOCK} AND componentValue >= ?) AS above`,
    [unit, value, unit, value],
  );
  if (below === null || above === null) {
    return below ?? above;
  }
  return above - value <= value - below ? above : below;
}

/** Resolves with the stock of `component`, or else of the nearest owned value. */
export async function findComponentStock(
  executor: SqlExecutor,
  component: ComponentValue,
): Promise<ComponentStock | null> {
  const value = await findNearestValue(executor, component);
  if (value === null) {
    return null;
  }
  const condition = `${IN_STOCK} AND componentValue = ?`;
  const parameters = [component.unit, value];
  const [totals] = await executor.execute<{
    quantity: number;
    itemCount: number;
  }>(
    `SELECT sum(quantity) AS quantity, count(*) AS itemCount
     FROM Item WHERE ${condition}`,
    parameters,
  );
  const items = await executor.execute<ListedItem>(
    `${SELECT_LISTED_ITEMS} WHERE ${condition}
     ORDER BY quantity DESC LIMIT ${VISIBLE_ITEM_COUNT}`,
    parameters,
  );
  return {value, items, ...totals};
}

/** Resolves with each positive value in stock, in ascending order. */
export function listOwnedValues(
  executor: SqlExecutor,
  unit: ComponentUnit,
): Promise<OwnedValue[]> {
  return executor.execute(
    `SELECT componentValue AS value, sum(quantity) AS quantity FROM Item
     WHERE ${IN_STOCK} AND componentValue > 0
     GROUP BY componentValue ORDER BY componentValue`,
    [unit],
  );
}
