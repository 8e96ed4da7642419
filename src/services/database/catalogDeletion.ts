import {splitIntoChunks} from '../../utils/collections';
import {
  ignoreProgress,
  scaleProgress,
  type ProgressReporter,
} from '../../utils/progress';
import {getCatalogName, reclassifyItems} from './catalogQueries';
import type {SqlExecutor} from './Database';
import {ROWS_PER_BATCH} from './statements';

async function moveCatalogItems(
  transaction: SqlExecutor,
  catalogId: string,
  targetCatalogId: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  if (targetCatalogId === catalogId) {
    throw new RangeError(
      `targetCatalogId must differ from catalogId, received ${catalogId} for both`,
    );
  }
  const targetName = await getCatalogName(transaction, targetCatalogId);
  await reclassifyItems(
    transaction,
    catalogId,
    targetName,
    scaleProgress(reportProgress, 0, 0.7),
  );
  await reportProgress(0.7);
  await transaction.execute(
    'UPDATE OR ROLLBACK Item SET catalogId = ?, updatedAt = ? WHERE catalogId = ?',
    [targetCatalogId, new Date().toISOString(), catalogId],
  );
}

/** Resolves with the `fileUri` of each deleted photo row. */
async function deleteCatalogItems(
  transaction: SqlExecutor,
  catalogId: string,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const photos = await transaction.execute<{fileUri: string}>(
    `SELECT fileUri FROM ItemPhoto CROSS JOIN Item ON Item.id = ItemPhoto.itemId
     WHERE catalogId = ?`,
    [catalogId],
  );
  const [{sequencesJson}] = await transaction.execute<{sequencesJson: string}>(
    `SELECT json_group_array(sequence ORDER BY sequence) AS sequencesJson
     FROM Item WHERE catalogId = ?`,
    [catalogId],
  );
  const batches = splitIntoChunks<number>(
    JSON.parse(sequencesJson),
    ROWS_PER_BATCH,
  );
  for (const [batchIndex, sequences] of batches.entries()) {
    await reportProgress(batchIndex / batches.length);
    await transaction.execute(
      'DELETE FROM Item WHERE sequence IN (SELECT value FROM json_each(?))',
      [JSON.stringify(sequences)],
    );
  }
  return photos.map(photo => photo.fileUri);
}

export async function deleteCatalog(
  transaction: SqlExecutor,
  catalogId: string,
  targetCatalogId: string | null,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<string[]> {
  let fileUris: string[] = [];
  if (targetCatalogId === null) {
    fileUris = await deleteCatalogItems(transaction, catalogId, reportProgress);
  } else {
    await moveCatalogItems(
      transaction,
      catalogId,
      targetCatalogId,
      reportProgress,
    );
  }
  await transaction.execute('DELETE FROM Catalog WHERE id = ?', [catalogId]);
  await reportProgress(1);
  return fileUris;
}
