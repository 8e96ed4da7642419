import type {BatchHandler} from '../../models/backup';
import type {ItemPhoto} from '../../models/inventory';
import {toSettingRows} from '../../models/settings';
import type {ProgressReporter} from '../../utils/progress';
import {assertFreeSpace} from '../files/fileOperations';
import type {Services} from '../openServices';
import {deleteUnreferencedPhotos} from '../photos/deleteUnreferencedPhotos';
import type {InspectedBackup} from './inspectBackup';
import {parseRecords, type BackupRecord} from './parseRecords';
import {readBackupEntries} from './readBackupEntries';
import type {JsonEntry} from './RecordSplitter';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;
/** Rows, indexes and their copy in the write-ahead log, per byte of JSON. */
const DATABASE_BYTES_PER_JSON_BYTE = 6;

function estimateRequiredBytes({
  sizeBytes,
  photoDataLength,
}: InspectedBackup): number {
  return Math.ceil(
    photoDataLength * BYTES_PER_BASE64_CHARACTER +
      (sizeBytes - photoDataLength) * DATABASE_BYTES_PER_JSON_BYTE,
  );
}

/**
 * Replaces all data in one transaction. New photos get fresh names and the old
 * files go only after the commit, so an interruption leaves one inventory whole.
 */
export async function restoreBackup(
  services: Services,
  backup: InspectedBackup,
  reportProgress: ProgressReporter,
): Promise<void> {
  const {fileSystem, photoStore, repository} = services;
  await assertFreeSpace(fileSystem, estimateRequiredBytes(backup));
  await photoStore.createDirectory();
  const newFileUris: string[] = [];

  async function writePhotoFiles(
    records: BackupRecord<'photos'>[],
  ): Promise<ItemPhoto[]> {
    const photos: ItemPhoto[] = [];
    for (const {data, ...photo} of records) {
      const fileUri = photoStore.createFileUri();
      newFileUris.push(fileUri);
      if (data !== null) {
        await fileSystem.appendBase64(photoStore.getPath(fileUri), data);
      }
      photos.push({...photo, fileUri});
    }
    return photos;
  }

  async function readBatches(handleBatch: BatchHandler): Promise<void> {
    async function handleEntry(entry: JsonEntry): Promise<void> {
      if (
        entry.type !== 'elements' ||
        (entry.key !== 'items' &&
          entry.key !== 'movements' &&
          entry.key !== 'photos')
      ) {
        return;
      }
      const batch = parseRecords(entry.key, entry.elements, 0);
      await handleBatch(
        batch.table === 'photos'
          ? {table: 'photos', records: await writePhotoFiles(batch.records)}
          : batch,
      );
    }

    await handleBatch({
      table: 'settings',
      records: toSettingRows(backup.settings),
    });
    await handleBatch({table: 'catalogs', records: backup.catalogs});
    await readBackupEntries(
      fileSystem,
      backup.path,
      handleEntry,
      reportProgress,
    );
  }

  let previousFileUris: string[];
  try {
    previousFileUris = await repository.importInventory({
      schemaVersion: backup.schemaVersion,
      readBatches,
    });
  } catch (error) {
    await photoStore.deleteFiles(newFileUris);
    throw error;
  }
  // The restore has succeeded; the clean-up at start-up tries again.
  await deleteUnreferencedPhotos(services, previousFileUris).catch(() => {});
}
