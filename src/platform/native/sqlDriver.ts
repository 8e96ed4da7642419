import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type {SqlDriver, SqlValue} from '../adapters';
import {DATA_DIRECTORY_NAME, fileSystem} from './fileSystem';

const DATABASE_NAME = 'stockohm.db';

/** A native connection outlives a JavaScript reload and blocks a new one. */
function closeConnectionFromBeforeReload(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open, which is the case on a cold start.
  }
}

// The library refuses a second connection, but the app asks again after Retry
// and when Android recreates its activity.
let sharedConnection: NitroSQLiteConnection | null = null;

export async function openSqlDriver(): Promise<SqlDriver> {
  // Creating the directory first excludes the database from iCloud backup.
  await fileSystem.createDirectory(fileSystem.dataDirectory);
  if (!sharedConnection) {
    closeConnectionFromBeforeReload();
    sharedConnection = open({
      name: DATABASE_NAME,
      location: DATA_DIRECTORY_NAME,
    });
  }
  const connection = sharedConnection;

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const result = await connection.executeAsync(sql, parameters);
      return result.rows._array as Row[];
    },
  };
}
