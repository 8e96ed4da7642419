import {BACKUP_LIMITS, BackupFileError} from '../../models/backup';
import type {FileSystem} from '../../platform/adapters';
import {splitIntoChunks} from '../../utils/collections';
import type {ProgressReporter} from '../../utils/progress';
import {RecordSplitter, type JsonEntry} from './RecordSplitter';

const CHUNK_BYTES = 768 * 1024;
/** Few enough for the screen to update between entries. */
const ELEMENTS_PER_ENTRY = 200;

function splitLargeEntry(entry: JsonEntry): JsonEntry[] {
  if (entry.type !== 'elements') {
    return [entry];
  }
  return splitIntoChunks(entry.elements, ELEMENTS_PER_ENTRY).map(elements => ({
    ...entry,
    elements,
  }));
}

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

  async function handleEntries(
    entries: JsonEntry[],
    progress: number,
  ): Promise<void> {
    await reportProgress(progress);
    for (const entry of entries.flatMap(splitLargeEntry)) {
      await handleEntry(entry);
      await reportProgress(progress);
    }
  }

  const splitter = new RecordSplitter();
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    const base64 = await fileSystem.readBase64(
      path,
      position,
      Math.min(CHUNK_BYTES, sizeBytes - position),
    );
    await handleEntries(splitter.push(atob(base64)), position / sizeBytes);
  }
  await handleEntries(splitter.finish(), 1);
  return sizeBytes;
}
