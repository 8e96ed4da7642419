import {DatabaseVersionError} from '../../models/errors';
import type {SqlDriver} from '../../platform/adapters';
import {Database} from './Database';
import {rebuildOutdatedItemKeys} from './itemKeyWrites';
import {MIGRATIONS} from './migrations';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // Otherwise the log keeps the size of the largest import for good.
  'PRAGMA journal_size_limit = 4194304',
  // Android 12 and older give SQLite no writable temporary directory.
  'PRAGMA temp_store = MEMORY',
  // 32 MB holds the search index of 100,000 items; the default is 2 MB.
  'PRAGMA cache_size = -32768',
];

/** Configures and migrates the database. A failure never deletes or recreates it. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = new Database(driver);
  const [{user_version: storedVersion}] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new DatabaseVersionError(storedVersion, MIGRATIONS.length);
  }

  for (const pragma of CONNECTION_PRAGMAS) {
    await database.execute(pragma);
  }
  for (
    let version = storedVersion + 1;
    version <= MIGRATIONS.length;
    version++
  ) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[version - 1]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
  await database.runTransaction(rebuildOutdatedItemKeys);
  return database;
}
