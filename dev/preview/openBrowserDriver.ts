import {get, set, type UseStore} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlDriver, SqlValue} from '../../src/platform/adapters';
import {SqlJsDriver} from '../standIns/SqlJsDriver';

const STORAGE_KEY = 'database';

/** With a `store`, a COMMIT resolves once IndexedDB holds its changes. */
export async function openBrowserDriver(
  store: UseStore | null,
): Promise<{driver: SqlDriver; isNew: boolean}> {
  const storedBytes = store
    ? await get<Uint8Array>(STORAGE_KEY, store)
    : undefined;
  const memoryDriver = new SqlJsDriver(
    await initSqlJs({locateFile: () => wasmUrl}),
    storedBytes,
  );

  /** Exporting reopens the connection, which restarts this count. */
  async function hasUnstoredChanges(): Promise<boolean> {
    const [{changeCount}] = await memoryDriver.execute<{changeCount: number}>(
      'SELECT total_changes() AS changeCount',
    );
    return changeCount > 0;
  }

  async function execute<Row>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    const rows = await memoryDriver.execute<Row>(sql, parameters);
    if (store && sql === 'COMMIT' && (await hasUnstoredChanges())) {
      await set(STORAGE_KEY, memoryDriver.exportBytes(), store);
    }
    return rows;
  }

  return {driver: {execute}, isNew: !storedBytes};
}
