import {
  DuplicateCatalogNameError,
  RecordNotFoundError,
} from '../../models/errors';
import type {
  Catalog,
  CatalogFields,
  CountedCatalog,
  InventorySummary,
} from '../../models/inventory';
import {createId} from '../../utils/ids';
import {ignoreProgress, type ProgressReporter} from '../../utils/progress';
import {createNameKey} from '../../utils/text';
import {haveSameComponentWords} from '../search/componentWords';
import {COMPONENT_KEY_COLUMNS} from '../search/itemKeys';
import {CATALOG_COLUMNS} from './columns';
import type {SqlExecutor} from './Database';
import {rebuildCatalogItemKeys} from './itemKeyWrites';
import {insertRows, updateRows} from './statements';

export async function getSummary(
  executor: SqlExecutor,
): Promise<InventorySummary> {
  const [summary] = await executor.execute<InventorySummary>(
    `SELECT
       count(*) AS catalogCount,
       coalesce(sum(itemCount), 0) AS itemCount,
       (SELECT count(*) FROM Item WHERE quantity <= lowStockThreshold)
         AS lowStockCount
     FROM Catalog`,
  );
  return summary;
}

export function listCatalogs(executor: SqlExecutor): Promise<CountedCatalog[]> {
  return executor.execute(
    `SELECT ${CATALOG_COLUMNS.join(', ')}, itemCount FROM Catalog ORDER BY sortOrder, id`,
  );
}

/** Rejects with RecordNotFoundError if the catalog does not exist. */
export async function getCatalogName(
  executor: SqlExecutor,
  catalogId: string,
): Promise<string> {
  const [catalog] = await executor.execute<{name: string}>(
    'SELECT name FROM Catalog WHERE id = ?',
    [catalogId],
  );
  if (!catalog) {
    throw new RecordNotFoundError('catalog', catalogId);
  }
  return catalog.name;
}

async function assertNameIsFree(
  transaction: SqlExecutor,
  name: string,
  catalogId: string | null,
): Promise<void> {
  const duplicates = await transaction.execute(
    'SELECT id FROM Catalog WHERE nameKey = ? AND id IS NOT ?',
    [createNameKey(name), catalogId],
  );
  if (duplicates.length > 0) {
    throw new DuplicateCatalogNameError(name);
  }
}

export function insertCatalogs(
  transaction: SqlExecutor,
  catalogs: Catalog[],
): Promise<void> {
  const rows = catalogs.map(catalog => ({
    ...catalog,
    nameKey: createNameKey(catalog.name),
  }));
  return insertRows(
    transaction,
    'Catalog',
    [...CATALOG_COLUMNS, 'nameKey'],
    rows,
  );
}

export async function createCatalog(
  transaction: SqlExecutor,
  {name, locationLabel}: CatalogFields,
): Promise<CountedCatalog> {
  await assertNameIsFree(transaction, name, null);
  const [{sortOrder}] = await transaction.execute<{sortOrder: number}>(
    'SELECT coalesce(max(sortOrder) + 1, 0) AS sortOrder FROM Catalog',
  );
  const now = new Date().toISOString();
  const catalog = {
    id: createId(),
    name,
    locationLabel,
    sortOrder,
    createdAt: now,
    updatedAt: now,
    itemCount: 0,
  };
  await insertCatalogs(transaction, [catalog]);
  return catalog;
}

/** A catalog's name can say what kind of component its items are. */
export async function reclassifyItems(
  transaction: SqlExecutor,
  catalogId: string,
  newCatalogName: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const currentName = await getCatalogName(transaction, catalogId);
  if (!haveSameComponentWords(currentName, newCatalogName)) {
    await rebuildCatalogItemKeys(
      transaction,
      catalogId,
      newCatalogName,
      COMPONENT_KEY_COLUMNS,
      reportProgress,
    );
  }
}

export async function updateCatalog(
  transaction: SqlExecutor,
  catalogId: string,
  fields: CatalogFields,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<void> {
  await assertNameIsFree(transaction, fields.name, catalogId);
  await reclassifyItems(transaction, catalogId, fields.name, reportProgress);
  const row = {
    ...fields,
    id: catalogId,
    nameKey: createNameKey(fields.name),
    updatedAt: new Date().toISOString(),
  };
  await updateRows(
    transaction,
    'Catalog',
    ['name', 'locationLabel', 'nameKey', 'updatedAt'],
    [row],
  );
  await reportProgress(1);
}

export function reorderCatalogs(
  transaction: SqlExecutor,
  catalogIds: string[],
): Promise<void> {
  const rows = catalogIds.map((id, sortOrder) => ({id, sortOrder}));
  return updateRows(transaction, 'Catalog', ['sortOrder'], rows);
}
