import {BACKUP_LIMITS, BackupFileError} from '../../models/backup';
import type {FileSystem} from '../../platform/adapters';
import type {ProgressReporter} from '../../utils/progress';
import {RecordSplitter, type JsonEntry} from './RecordSplitter';

const CHUNK_BYTES = 96 * 1024;

/** Streams the members of a backup file to `handleEntry`; resolves with its size. */
export async function readBackupEntries(
  fileSystem: FileSystem,
  path: string,
  handleEntry: (entry: JsonEntry) => Promise<void> | void,
  reportProgress: ProgressReporter,
): Promise<number> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) {
    throw new Error(`backup file does not exist at path ${path}`);
  }
  if (sizeBytes > BACKUP_LIMITS.fileBytes) {
    throw new BackupFileError({code: 'fileTooLarge'});
  }

  const splitter = new RecordSplitter();
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    await reportProgress(position / sizeBytes);
    const base64 = await fileSystem.readBase64(
      path,
      position,
      Math.min(CHUNK_BYTES, sizeBytes - position),
    );
    for (const entry of splitter.push(atob(base64))) {
      await handleEntry(entry);
    }
  }
  for (const entry of splitter.finish()) {
    await handleEntry(entry);
  }
  return sizeBytes;
}
