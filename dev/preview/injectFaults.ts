import type {
  PlatformAdapters,
  SqlDriver,
  SqlValue,
} from '../../src/platform/adapters';
import type {MemoryFileSystem} from '../standIns/MemoryFileSystem';

const SLOW_CALL_MS = 30_000;
const INVENTORY_READ = /^\s*SELECT[^]*\b(itemCount|Item)\b/;
const INVENTORY_WRITE =
  /^(INSERT|WITH|UPDATE|DELETE)\b[^]*?\b(Catalog|Item|StockMovement)\b/;
const CATALOG_CHANGE = /^DELETE FROM Catalog WHERE|^WITH[^]* Catalog SET/;

function waitForSlowCall(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SLOW_CALL_MS));
}

function failStatement(): never {
  throw new Error('disk I/O error');
}

/** Runs `intercept` before each statement that matches `pattern`. */
function interceptSql(
  adapters: PlatformAdapters,
  pattern: RegExp,
  intercept: () => unknown,
): PlatformAdapters {
  async function openSqlDriver(): Promise<SqlDriver> {
    const driver = await adapters.openSqlDriver();
    return {
      async execute<Row>(sql: string, parameters?: SqlValue[]) {
        if (pattern.test(sql)) {
          await intercept();
        }
        return driver.execute<Row>(sql, parameters);
      },
    };
  }
  return {...adapters, openSqlDriver};
}

/** Applies the failure that the `fail` URL parameter names. */
export function injectFaults(
  adapters: PlatformAdapters,
  fileSystem: MemoryFileSystem,
  fault: string | null,
): PlatformAdapters {
  switch (fault) {
    case null:
      return adapters;
    case 'open':
      return {
        ...adapters,
        openSqlDriver: () =>
          Promise.reject(new Error('unable to open database file')),
      };
    case 'read':
      return interceptSql(adapters, INVENTORY_READ, failStatement);
    case 'write':
      return interceptSql(adapters, INVENTORY_WRITE, failStatement);
    case 'slow':
      return interceptSql(adapters, INVENTORY_READ, waitForSlowCall);
    case 'slowWrite':
      return interceptSql(adapters, INVENTORY_WRITE, waitForSlowCall);
    case 'slowCatalog':
      return interceptSql(adapters, CATALOG_CHANGE, waitForSlowCall);
    case 'permission':
      return {
        ...adapters,
        permissions: {
          ...adapters.permissions,
          requestCamera: async () => 'denied',
        },
      };
    case 'camera':
      return {
        ...adapters,
        permissions: {
          ...adapters.permissions,
          requestCamera: async () => 'unavailable',
        },
      };
    case 'space':
      fileSystem.freeBytes = 0;
      return adapters;
    case 'render':
      // Any screen with a photo now throws while it renders.
      fileSystem.getImageUri = path => {
        throw new Error(`cannot render the image at path ${path}`);
      };
      return adapters;
    default:
      throw new RangeError(`fail must name a known fault, received ${fault}`);
  }
}
