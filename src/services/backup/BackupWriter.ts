import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_SCHEMA_VERSION,
  BackupTooLargeError,
  TABLE_NAMES,
  type TableName,
} from '../../models/backup';
import type {FileSystem} from '../../platform/adapters';
import {stringifyAscii} from '../files/fileOperations';

const FLUSH_THRESHOLD_BYTES = 256 * 1024;

/** Appends a backup's JSON to a file, one record a line, in bounded memory. */
export class BackupWriter {
  private pendingText: string;
  private writtenBytes = 0;
  private tableIndex = -1;
  private isFirstRecord = true;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
  ) {
    const header = {
      format: BACKUP_FORMAT,
      schemaVersion: BACKUP_SCHEMA_VERSION,
      exportedAt: new Date().toISOString(),
    };
    this.pendingText = stringifyAscii(header).slice(0, -1);
  }

  /** Tables must arrive in the order of TABLE_NAMES. Records are ASCII JSON. */
  async writeRecords(table: TableName, records: string[]): Promise<void> {
    this.advanceToTable(TABLE_NAMES.indexOf(table));
    for (const record of records) {
      if (record.length > BACKUP_LIMITS.recordBytes) {
        throw new BackupTooLargeError(record.length, BACKUP_LIMITS.recordBytes);
      }
      this.pendingText += (this.isFirstRecord ? '\n' : ',\n') + record;
      this.isFirstRecord = false;
    }
    if (this.pendingText.length >= FLUSH_THRESHOLD_BYTES) {
      await this.flush();
    }
  }

  finish(): Promise<void> {
    this.advanceToTable(TABLE_NAMES.length - 1);
    this.pendingText += ']}';
    return this.flush();
  }

  /** Opens each table up to `index`, so that empty tables are written too. */
  private advanceToTable(index: number): void {
    while (this.tableIndex < index) {
      const closingBracket = this.tableIndex >= 0 ? ']' : '';
      this.tableIndex++;
      this.pendingText += `${closingBracket},\n"${TABLE_NAMES[this.tableIndex]}":[`;
      this.isFirstRecord = true;
    }
  }

  private async flush(): Promise<void> {
    this.writtenBytes += this.pendingText.length;
    if (this.writtenBytes > BACKUP_LIMITS.fileBytes) {
      throw new BackupTooLargeError(this.writtenBytes, BACKUP_LIMITS.fileBytes);
    }
    await this.fileSystem.appendBase64(this.path, btoa(this.pendingText));
    this.pendingText = '';
  }
}
