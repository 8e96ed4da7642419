import type {PlatformAdapters} from '../platform/adapters';
import {createSqlRepository} from './database/createSqlRepository';
import type {Database} from './database/Database';
import {openDatabase} from './database/openDatabase';
import type {InventoryRepository} from './InventoryRepository';
import {PhotoStore} from './photos/PhotoStore';

/** What the service functions need; each takes it as its first argument. */
export interface Services extends PlatformAdapters {
  database: Database;
  repository: InventoryRepository;
  photoStore: PhotoStore;
}

export async function openServices(
  adapters: PlatformAdapters,
): Promise<Services> {
  const database = await openDatabase(await adapters.openSqlDriver());
  return {
    ...adapters,
    database,
    repository: createSqlRepository(database),
    photoStore: new PhotoStore(adapters.fileSystem),
  };
}
