import type {Database as SqlJsDatabase, SqlJsStatic} from 'sql.js';
import type {SqlDriver, SqlValue} from '../../src/platform/adapters';

/** Real SQLite, compiled to WebAssembly, for the preview, tests and scripts. */
export class SqlJsDriver implements SqlDriver {
  private readonly database: SqlJsDatabase;

  constructor(sqlJs: SqlJsStatic, bytes?: Uint8Array) {
    this.database = new sqlJs.Database(bytes);
  }

  async execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    // Like the phone's driver, this runs only the first statement.
    const statement = this.database.prepare(sql);
    try {
      statement.bind(parameters);
      const columns = statement.getColumnNames();
      const rows: Row[] = [];
      while (statement.step()) {
        const row: Record<string, unknown> = {};
        statement.get().forEach((value, index) => {
          row[columns[index]] = value;
        });
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Returns the database file. No transaction may be open. */
  exportBytes(): Uint8Array {
    // Exporting reopens the connection, which resets its settings.
    const bytes = this.database.export();
    this.database.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  close(): void {
    this.database.close();
  }
}
