import {BACKUP_LIMITS, BackupTooLargeError} from '../../models/backup';
import type {ItemPhoto} from '../../models/inventory';
import {calculateSum} from '../../utils/collections';
import type {ProgressReporter} from '../../utils/progress';
import {listPhotoFileUris} from '../database/photoQueries';
import {countRecords} from '../database/snapshotQueries';
import {
  assertFreeSpace,
  discardFiles,
  readFileBase64,
  stringifyAscii,
} from '../files/fileOperations';
import type {Services} from '../openServices';
import {BackupWriter} from './BackupWriter';
import {commitPartialExport, getPartialExportPath} from './localExports';

const TYPICAL_RECORD_BYTES = 400;
const BASE64_EXPANSION = 4 / 3;

export interface ExportResult {
  path: string;
  missingPhotoCount: number;
}

async function estimateBackupBytes(
  {database, photoStore}: Services,
  includePhotos: boolean,
): Promise<number> {
  const {catalogs, items, movements} = await countRecords(database);
  const recordBytes = (catalogs + items + movements) * TYPICAL_RECORD_BYTES;
  if (!includePhotos) {
    return recordBytes;
  }
  const fileUris = new Set(await listPhotoFileUris(database));
  const files = (await photoStore.listFiles()).filter(file =>
    fileUris.has(file.fileUri),
  );
  return (
    recordBytes +
    Math.ceil(
      calculateSum(files.map(file => file.sizeBytes)) * BASE64_EXPANSION,
    )
  );
}

/** Base64 needs no escaping, so the large member bypasses JSON.stringify. */
function serializePhoto(
  {id, itemId, width, height, sortOrder}: ItemPhoto,
  data: string | null,
): string {
  const members = stringifyAscii({id, itemId, width, height, sortOrder}).slice(
    1,
    -1,
  );
  return `{${members},"data":${data === null ? 'null' : `"${data}"`}}`;
}

/** Writes a backup into the data directory. A failure leaves the previous one. */
export async function exportBackup(
  services: Services,
  includePhotos: boolean,
  reportProgress: ProgressReporter,
): Promise<ExportResult> {
  const {fileSystem, photoStore, repository} = services;
  const estimatedBytes = await estimateBackupBytes(services, includePhotos);
  if (estimatedBytes > BACKUP_LIMITS.fileBytes) {
    throw new BackupTooLargeError(estimatedBytes, BACKUP_LIMITS.fileBytes);
  }
  // The share sheet needs a second copy.
  await assertFreeSpace(fileSystem, 2 * estimatedBytes);

  const partialPath = getPartialExportPath(fileSystem);
  const writer = new BackupWriter(fileSystem, partialPath);
  let completedBytes = 0;
  let missingPhotoCount = 0;

  function advanceProgress(byteCount: number): Promise<void> {
    completedBytes += byteCount;
    return reportProgress(Math.min(completedBytes / (estimatedBytes || 1), 1));
  }

  async function writePhotos(photos: ItemPhoto[]): Promise<void> {
    for (const photo of photos) {
      const data = await readFileBase64(
        fileSystem,
        photoStore.getPath(photo.fileUri),
      );
      missingPhotoCount += data === null ? 1 : 0;
      await writer.writeRecords('photos', [serializePhoto(photo, data)]);
      await advanceProgress(data?.length ?? 0);
    }
  }

  try {
    await fileSystem.createDirectory(fileSystem.dataDirectory);
    await fileSystem.deleteFile(partialPath);
    await repository.exportInventory(async ({table, records}) => {
      if (table !== 'photos') {
        await writer.writeRecords(table, records.map(stringifyAscii));
        await advanceProgress(records.length * TYPICAL_RECORD_BYTES);
      } else if (includePhotos) {
        await writePhotos(records);
      }
    });
    await writer.finish();
    return {path: await commitPartialExport(fileSystem), missingPhotoCount};
  } catch (error) {
    await discardFiles(fileSystem, [partialPath]);
    throw error;
  }
}
