import {get, set, type UseStore} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlDriver, SqlValue} from '../../src/platform/adapters';
import {SqlJsDriver} from '../standIns/SqlJsDriver';

const STORAGE_KEY = 'database';

/** Opens SQLite from IndexedDB. A COMMIT resolves once its changes are stored. */
export async function openPersistentDriver(
  store: UseStore,
): Promise<{driver: SqlDriver; isNew: boolean}> {
  const storedBytes = await get<Uint8Array>(STORAGE_KEY, store);
  const memoryDriver = new SqlJsDriver(
    await initSqlJs({locateFile: () => wasmUrl}),
    storedBytes,
  );
  let hasChanges = false;

  async function execute<Row>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    const rows = await memoryDriver.execute<Row>(sql, parameters);
    hasChanges ||= /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    if (sql === 'COMMIT' && hasChanges) {
      hasChanges = false;
      await set(STORAGE_KEY, memoryDriver.exportBytes(), store);
    }
    return rows;
  }

  return {driver: {execute}, isNew: !storedBytes};
}
