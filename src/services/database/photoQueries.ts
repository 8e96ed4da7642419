import type {ItemPhoto, PhotoFile} from '../../models/inventory';
import {createId} from '../../utils/ids';
import {PHOTO_COLUMNS} from './columns';
import type {SqlExecutor} from './Database';
import {insertRows} from './statements';

export async function listPhotoFileUris(
  executor: SqlExecutor,
): Promise<string[]> {
  const photos = await executor.execute<ItemPhoto>(
    'SELECT fileUri FROM ItemPhoto',
  );
  return photos.map(photo => photo.fileUri);
}

/** Resolves with the `fileUri` of each deleted row. */
export async function deleteItemPhotos(
  transaction: SqlExecutor,
  itemId: string,
): Promise<string[]> {
  const photos = await transaction.execute<ItemPhoto>(
    'DELETE FROM ItemPhoto WHERE itemId = ? RETURNING fileUri',
    [itemId],
  );
  return photos.map(photo => photo.fileUri);
}

/** Resolves with the `fileUri`s that the item no longer references. */
export async function replaceItemPhotos(
  transaction: SqlExecutor,
  itemId: string,
  photos: PhotoFile[],
): Promise<string[]> {
  const previousFileUris = await deleteItemPhotos(transaction, itemId);
  const rows = photos.map((photo, sortOrder) => ({
    ...photo,
    id: createId(),
    itemId,
    sortOrder,
  }));
  await insertRows(transaction, 'ItemPhoto', PHOTO_COLUMNS, rows);
  return previousFileUris.filter(
    fileUri => !photos.some(photo => photo.fileUri === fileUri),
  );
}
