import {
  assertSchemaVersion,
  BACKUP_FORMAT,
  BackupFileError,
  TABLE_NAMES,
  type RecordCounts,
} from '../../models/backup';
import type {Catalog} from '../../models/inventory';
import {
  fromSettingRows,
  type SettingRow,
  type Settings,
} from '../../models/settings';
import type {FileSystem} from '../../platform/adapters';
import type {ProgressReporter} from '../../utils/progress';
import {timestampSchema} from '../../validations/backupSchemas';
import {ConsistencyChecker} from './ConsistencyChecker';
import {isTableName, parseRecords, type BackupBatch} from './parseRecords';
import {readBackupEntries} from './readBackupEntries';
import type {JsonEntry} from './RecordSplitter';

/** A backup file that has passed every check. */
export interface InspectedBackup {
  path: string;
  sizeBytes: number;
  schemaVersion: number;
  exportedAt: string;
  counts: RecordCounts;
  missingPhotoCount: number;
  photoDataLength: number;
  settings: Settings;
  catalogs: Catalog[];
}

/** Returns the schema version, or throws if this app cannot read the file. */
function readSchemaVersion(members: Map<string, unknown>): number {
  const version = members.get('schemaVersion');
  if (members.get('format') !== BACKUP_FORMAT || typeof version !== 'number') {
    throw new BackupFileError({code: 'notBackup'});
  }
  assertSchemaVersion(version);
  return version;
}

/** Validates the whole file and summarizes it. Writes nothing. */
export async function inspectBackup(
  fileSystem: FileSystem,
  path: string,
  reportProgress: ProgressReporter,
): Promise<InspectedBackup> {
  const members = new Map<string, unknown>();
  const checker = new ConsistencyChecker();
  const counts: RecordCounts = {
    settings: 0,
    catalogs: 0,
    items: 0,
    movements: 0,
    photos: 0,
  };
  const settingRows: SettingRow[] = [];
  const catalogs: Catalog[] = [];
  let missingPhotoCount = 0;
  let photoDataLength = 0;
  let recordError: unknown = null;

  function addBatch(batch: BackupBatch): void {
    checker.addBatch(batch);
    counts[batch.table] += batch.records.length;
    if (batch.table === 'settings') {
      settingRows.push(...batch.records);
    } else if (batch.table === 'catalogs') {
      catalogs.push(...batch.records);
    } else if (batch.table === 'photos') {
      for (const {data} of batch.records) {
        missingPhotoCount += data === null ? 1 : 0;
        photoDataLength += data?.length ?? 0;
      }
    }
  }

  function handleEntry(entry: JsonEntry): void {
    if (entry.type !== 'elements') {
      if (members.has(entry.key)) {
        throw new BackupFileError({code: 'invalidJson'});
      }
      members.set(entry.key, entry.type === 'value' ? entry.value : []);
    } else if (isTableName(entry.key) && !recordError) {
      try {
        addBatch(parseRecords(entry.key, entry.elements, counts[entry.key]));
      } catch (error) {
        recordError = error;
      }
    }
    // A record error waits for the header, which a reordered file has last:
    // the real cause may be a newer version.
    if (members.has('format') && members.has('schemaVersion')) {
      readSchemaVersion(members);
      if (recordError) {
        throw recordError;
      }
    }
  }

  const sizeBytes = await readBackupEntries(
    fileSystem,
    path,
    handleEntry,
    reportProgress,
  );
  const schemaVersion = readSchemaVersion(members);
  const missingTable = TABLE_NAMES.find(
    table => !Array.isArray(members.get(table)),
  );
  if (missingTable) {
    throw new BackupFileError({code: 'missingTable', table: missingTable});
  }
  const {data: exportedAt} = timestampSchema.safeParse(
    members.get('exportedAt'),
  );
  if (!exportedAt) {
    throw new BackupFileError({code: 'notBackup'});
  }
  checker.assertConsistent();

  return {
    path,
    sizeBytes,
    schemaVersion,
    exportedAt,
    counts,
    missingPhotoCount,
    photoDataLength,
    settings: fromSettingRows(settingRows),
    catalogs,
  };
}
