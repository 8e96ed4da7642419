import type {SqlDriver, SqlValue} from '../../src/platform/adapters';

/** The part of `node:sqlite` in use. The types for Node 20 do not have the module. */
interface Connection {
  prepare(sql: string): {all(...parameters: SqlValue[]): unknown[]};
}

interface SqliteModule {
  DatabaseSync: new (path: string) => Connection;
}

/** Native SQLite on a file, as on the phone, for benchmarks. */
export class NodeSqliteDriver implements SqlDriver {
  private readonly connection: Connection;

  constructor(path: string) {
    const sqlite = process.getBuiltinModule('node:sqlite') as
      SqliteModule | undefined;
    if (!sqlite) {
      throw new Error(
        `node:sqlite requires Node 22.13 or newer, running ${process.version}`,
      );
    }
    this.connection = new sqlite.DatabaseSync(path);
  }

  async execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.connection.prepare(sql).all(...parameters) as Row[];
  }
}
