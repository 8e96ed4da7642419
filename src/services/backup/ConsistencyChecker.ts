import {BackupFileError, type TableName} from '../../models/backup';
import type {Item, MovementKind, StockMovement} from '../../models/inventory';
import {LIMITS} from '../../models/limits';
import {groupBy} from '../../utils/collections';
import {createNameKey} from '../../utils/text';
import type {BackupBatch} from './parseRecords';

type ItemFacts = Pick<
  Item,
  'catalogId' | 'partCode' | 'quantity' | 'initialQuantity'
>;
type MovementFacts = Omit<StockMovement, 'id' | 'at'>;

function isDeltaValid(kind: MovementKind, delta: number): boolean {
  return {
    initial: delta >= 0,
    deduct: delta < 0,
    restock: delta > 0,
    set: true,
  }[kind];
}

function isHistoryConsistent(
  item: ItemFacts,
  movements: MovementFacts[],
): boolean {
  movements.sort((first, second) => first.sequence - second.sequence);
  let quantity = 0;
  for (const [index, {kind, delta, resultingQuantity}] of movements.entries()) {
    quantity += delta;
    const isKindValid = (kind === 'initial') === (index === 0);
    if (
      !isKindValid ||
      !isDeltaValid(kind, delta) ||
      resultingQuantity !== quantity
    ) {
      return false;
    }
  }
  return (
    movements[0]?.delta === item.initialQuantity && quantity === item.quantity
  );
}

/** Checks what spans records: uniqueness, references and stock histories. */
export class ConsistencyChecker {
  private readonly uniqueKeys = new Set<string>();
  private readonly catalogIds = new Set<string>();
  private readonly items = new Map<string, ItemFacts>();
  private readonly movements: MovementFacts[] = [];
  private readonly photoItemIds: string[] = [];

  /** Batches can arrive in any order. */
  addBatch({table, records}: BackupBatch): void {
    switch (table) {
      case 'settings':
        return records.forEach(({key}) => this.assertUnique(table, 'key', key));
      case 'catalogs':
        return records.forEach(({id, name}) => {
          this.assertUnique(table, 'id', id);
          this.assertUnique(table, 'name', createNameKey(name));
          this.catalogIds.add(id);
        });
      case 'items':
        return records.forEach(
          ({id, catalogId, partCode, quantity, initialQuantity}) => {
            this.assertUnique(table, 'id', id);
            this.items.set(id, {
              catalogId,
              partCode,
              quantity,
              initialQuantity,
            });
          },
        );
      case 'movements':
        return records.forEach(
          ({id, sequence, itemId, kind, delta, resultingQuantity}) => {
            this.assertUnique(table, 'id', id);
            this.assertUnique(table, 'sequence', sequence);
            this.movements.push({
              sequence,
              itemId,
              kind,
              delta,
              resultingQuantity,
            });
          },
        );
      case 'photos':
        return records.forEach(({id, itemId}) => {
          this.assertUnique(table, 'id', id);
          this.photoItemIds.push(itemId);
        });
    }
  }

  /** Call after the last batch. */
  assertConsistent(): void {
    const movementsByItem = groupBy(
      this.movements,
      movement => movement.itemId,
    );
    const photosByItem = groupBy(this.photoItemIds, itemId => itemId);
    this.assertItemsExist('movements', movementsByItem.keys());
    this.assertItemsExist('photos', photosByItem.keys());

    for (const [itemId, item] of this.items) {
      const {catalogId, partCode} = item;
      if (!this.catalogIds.has(catalogId)) {
        throw new BackupFileError({
          code: 'missingReference',
          table: 'items',
          record: partCode,
        });
      }
      if (!isHistoryConsistent(item, movementsByItem.get(itemId) ?? [])) {
        throw new BackupFileError({code: 'quantityMismatch', partCode});
      }
      if ((photosByItem.get(itemId)?.length ?? 0) > LIMITS.photosPerItem) {
        throw new BackupFileError({code: 'tooManyPhotos', partCode});
      }
    }
  }

  private assertUnique(
    table: TableName,
    field: string,
    value: string | number,
  ): void {
    const record = `${field} ${value}`;
    const key = `${table} ${record}`;
    if (this.uniqueKeys.has(key)) {
      throw new BackupFileError({code: 'duplicateRecord', table, record});
    }
    this.uniqueKeys.add(key);
  }

  private assertItemsExist(table: TableName, itemIds: Iterable<string>): void {
    for (const itemId of itemIds) {
      if (!this.items.has(itemId)) {
        throw new BackupFileError({
          code: 'missingReference',
          table,
          record: `itemId ${itemId}`,
        });
      }
    }
  }
}
