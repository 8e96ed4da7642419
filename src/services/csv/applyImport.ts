import {splitIntoChunks} from '../../utils/collections';
import type {ProgressReporter} from '../../utils/progress';
import {createNameKey} from '../../utils/text';
import {createCatalog} from '../database/catalogQueries';
import type {Database} from '../database/Database';
import {getCatalogNames} from '../database/itemKeyWrites';
import {createItems} from '../database/itemWrites';
import {applyAdjustments} from '../database/stockQueries';
import type {ImportPlan} from './planImport';

/** Small enough for the screen to update between batches. */
const PARTS_PER_BATCH = 100;

/** Writes the plan in one transaction; a failure or a cancellation changes nothing. */
export function applyImport(
  database: Database,
  {newParts, adjustments}: ImportPlan,
  reportProgress: ProgressReporter,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const catalogNames = await getCatalogNames(transaction);
    const catalogIds = new Map(
      [...catalogNames].map(([id, name]) => [createNameKey(name), id]),
    );
    let completedCount = 0;

    async function resolveCatalogId(name: string): Promise<string> {
      const existingId = catalogIds.get(createNameKey(name));
      if (existingId) {
        return existingId;
      }
      const {id} = await createCatalog(transaction, {
        name,
        locationLabel: null,
      });
      catalogIds.set(createNameKey(name), id);
      catalogNames.set(id, name);
      return id;
    }

    function advanceProgress(count: number): Promise<void> {
      completedCount += count;
      return reportProgress(
        completedCount / (newParts.length + adjustments.length),
      );
    }

    for (const parts of splitIntoChunks(newParts, PARTS_PER_BATCH)) {
      const newItems = [];
      for (const {fields, quantity} of parts) {
        const catalogId = await resolveCatalogId(fields.catalogName);
        newItems.push({...fields, catalogId, initialQuantity: quantity ?? 0});
      }
      await createItems(transaction, newItems, catalogNames);
      await advanceProgress(parts.length);
    }
    for (const batch of splitIntoChunks(adjustments, PARTS_PER_BATCH)) {
      await applyAdjustments(transaction, batch);
      await advanceProgress(batch.length);
    }
  });
}
