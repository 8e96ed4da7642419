import type {z} from 'zod';
import {
  BackupFileError,
  TABLE_NAMES,
  type TableName,
} from '../../models/backup';
import {BACKUP_RECORD_SCHEMAS} from '../../validations/backupSchemas';

export type BackupRecord<Table extends TableName> = z.output<
  (typeof BACKUP_RECORD_SCHEMAS)[Table]
>;

export type BackupBatch = {
  [Table in TableName]: {table: Table; records: BackupRecord<Table>[]};
}[TableName];

export function isTableName(key: string): key is TableName {
  return (TABLE_NAMES as readonly string[]).includes(key);
}

/** `precedingCount` is the number of earlier records in the table, for errors. */
export function parseRecords(
  table: TableName,
  elements: unknown[],
  precedingCount: number,
): BackupBatch {
  const records = elements.map((element, index) => {
    const result = BACKUP_RECORD_SCHEMAS[table].safeParse(element);
    if (!result.success) {
      const field = result.error.issues[0].path.join('.');
      const record = `#${precedingCount + index + 1} ${field}`.trim();
      throw new BackupFileError({code: 'invalidRecord', table, record});
    }
    return result.data;
  });
  return {table, records} as BackupBatch;
}
