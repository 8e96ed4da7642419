import {BACKUP_LIMITS, BackupFileError} from '../../models/backup';
import type {FileSystem} from '../../platform/adapters';
import type {ProgressReporter} from '../../utils/progress';
import {getExistingFileSize, readFileChunks} from '../files/fileOperations';
import {RecordSplitter, type JsonEntry} from './RecordSplitter';

const CHUNK_BYTES = 768 * 1024;

/** Streams the members of a backup file to `handleEntry`; resolves with its size. */
export async function readBackupEntries(
  fileSystem: FileSystem,
  path: string,
  handleEntry: (entry: JsonEntry) => Promise<void> | void,
  reportProgress: ProgressReporter,
): Promise<number> {
  const sizeBytes = await getExistingFileSize(fileSystem, path);
  if (sizeBytes > BACKUP_LIMITS.fileBytes) {
    throw new BackupFileError({code: 'fileTooLarge'});
  }

  async function handleEntries(
    entries: JsonEntry[],
    progress: number,
  ): Promise<void> {
    await reportProgress(progress);
    for (const entry of entries) {
      await handleEntry(entry);
      await reportProgress(progress);
    }
  }

  const splitter = new RecordSplitter();
  await readFileChunks(
    fileSystem,
    {path, sizeBytes},
    CHUNK_BYTES,
    (base64, position) =>
      handleEntries(splitter.push(atob(base64)), position / sizeBytes),
  );
  await handleEntries(splitter.finish(), 1);
  return sizeBytes;
}
