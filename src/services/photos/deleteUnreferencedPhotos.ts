import {listPhotoFileUris} from '../database/photoQueries';
import type {Services} from '../openServices';
import {readItemDraft} from './itemDraft';

/**
 * Deletes the photo files that neither a row nor the saved draft references.
 * It keeps those created since launch, except for `releasedFileUris`, which the
 * caller has finished with. It deletes nothing if a reference cannot be read.
 */
export async function deleteUnreferencedPhotos(
  services: Services,
  releasedFileUris: string[] = [],
): Promise<void> {
  const {database, fileSystem, photoStore} = services;
  const released = new Set(releasedFileUris);
  const files = await photoStore.listFiles();
  const draft = await readItemDraft(fileSystem);
  const referencedFileUris = new Set([
    ...(draft?.values.photos.map(photo => photo.fileUri) ?? []),
    ...(await listPhotoFileUris(database)),
  ]);

  await photoStore.deleteFiles(
    files
      .map(file => file.fileUri)
      .filter(fileUri => !referencedFileUris.has(fileUri))
      .filter(
        fileUri =>
          released.has(fileUri) || !photoStore.isCreatedSinceLaunch(fileUri),
      ),
  );
}
