import {createHeadlessAdapters} from '../../dev/standIns/createHeadlessAdapters';
import {MemoryFileSystem} from '../../dev/standIns/MemoryFileSystem';
import {TABLE_NAMES} from '../../src/models/backup';
import {openServices} from '../../src/services/openServices';

/** The app's services on real SQLite and an in-memory file system. */
export async function createServices({
  fileSystem = new MemoryFileSystem(),
  databaseBytes = undefined,
} = {}) {
  return openServices(await createHeadlessAdapters(fileSystem, databaseBytes));
}

export async function createSqliteRepository() {
  return (await createServices()).repository;
}

export async function findOrCreateCatalog(repository, name) {
  const catalogs = await repository.listCatalogs();
  return (
    catalogs.find(catalog => catalog.name === name) ??
    repository.createCatalog({name, locationLabel: null})
  );
}

export async function createItem(
  repository,
  {catalog = 'Parts', photos = [], ...fields} = {},
) {
  const {id: catalogId} = await findOrCreateCatalog(repository, catalog);
  const defaults = {
    catalogId,
    partCode: 'R-10K',
    description: '',
    storageLocation: null,
    initialQuantity: 10,
    lowStockThreshold: null,
    notes: '',
  };
  return repository.createItem({...defaults, ...fields}, photos);
}

/** Each entry is a part code or an item's fields. */
export async function createItems(repository, entries) {
  const items = [];
  for (const entry of entries) {
    items.push(
      await createItem(
        repository,
        typeof entry === 'string' ? {partCode: entry} : entry,
      ),
    );
  }
  return items;
}

export function createNumberedCodes(count) {
  return Array.from({length: count}, (_, index) => `P${index + 1}`);
}

export function getPartCodes({items}) {
  return items.map(item => item.partCode);
}

export function createPhoto({fileSystem, photoStore}, content = 'photo') {
  const fileUri = photoStore.createFileUri();
  fileSystem.putFile(
    photoStore.getPath(fileUri),
    Uint8Array.from(Buffer.from(content)),
  );
  return {fileUri, width: 1600, height: 1200};
}

export function putTemporaryFile({fileSystem}, content, name = 'document') {
  const path = `${fileSystem.temporaryDirectory}/${name}`;
  fileSystem.putFile(path, Uint8Array.from(Buffer.from(content)));
  return path;
}

export function readFileText({fileSystem}, path) {
  return Buffer.from(fileSystem.getFile(path).bytes).toString();
}

export async function exportTables(repository) {
  const tables = Object.fromEntries(TABLE_NAMES.map(table => [table, []]));
  await repository.exportInventory(async ({table, records}) => {
    tables[table].push(...records);
  });
  return tables;
}

/** Every row, with each photo's bytes in place of its generated file name. */
export async function readSnapshot({repository, fileSystem, photoStore}) {
  const tables = await exportTables(repository);
  const photos = tables.photos.map(({fileUri, ...photo}) => {
    const file = fileSystem.files.get(photoStore.getPath(fileUri));
    return {
      ...photo,
      content: file ? Buffer.from(file.bytes).toString('hex') : null,
    };
  });
  return {...tables, photos};
}

export async function listPhotoContents(services) {
  const files = await services.photoStore.listFiles();
  return files.map(file => readFileText(services, file.path)).sort();
}
