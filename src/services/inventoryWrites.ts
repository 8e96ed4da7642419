import type {NewItemFields, PhotoFile} from '../models/inventory';
import type {ProgressReporter} from '../utils/progress';
import type {Services} from './openServices';

// Writes that also affect photo files. Files are deleted after the commit.

/** Creates the item if `itemId` is null, and updates it otherwise. */
export async function saveItem(
  {repository, photoStore}: Services,
  itemId: string | null,
  fields: NewItemFields,
  photos: PhotoFile[],
): Promise<void> {
  if (itemId === null) {
    await repository.createItem(fields, photos);
  } else {
    await photoStore.deleteFiles(
      await repository.updateItem(itemId, fields, photos),
    );
  }
}

export async function deleteItem(
  {repository, photoStore}: Services,
  itemId: string,
): Promise<void> {
  await photoStore.deleteFiles(await repository.deleteItem(itemId));
}

export async function deleteCatalog(
  {repository, photoStore}: Services,
  catalogId: string,
  targetCatalogId: string | null,
  reportProgress: ProgressReporter,
): Promise<void> {
  await photoStore.deleteFiles(
    await repository.deleteCatalog(catalogId, targetCatalogId, reportProgress),
  );
}
