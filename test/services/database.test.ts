import {createHeadlessAdapters} from '../../dev/standIns/createHeadlessAdapters';
import {MemoryFileSystem} from '../../dev/standIns/MemoryFileSystem';
import {DatabaseVersionError} from '../../src/models/errors';
import {
  deleteCatalog,
  deleteItem,
  saveItem,
} from '../../src/services/inventoryWrites';
import {openServices} from '../../src/services/openServices';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createItem,
  createItems,
  createNumberedCodes,
  createPhoto,
  createServices,
  getPartCodes,
  readSnapshot,
} from '../support/factories';
import {countCalls, failCall, failNextStatement} from '../support/faults';

test('refuses a newer database and leaves it unchanged', async () => {
  const services = await createServices();
  await services.database.execute('PRAGMA user_version = 99');
  const before = Buffer.from(services.driver.exportBytes());

  await expect(openServices(services)).rejects.toThrow(DatabaseVersionError);
  expect(before.equals(services.driver.exportBytes())).toBe(true);
});

test('a failed migration succeeds on the next attempt', async () => {
  const adapters = await createHeadlessAdapters(new MemoryFileSystem());
  failNextStatement(adapters, /CREATE TABLE StockMovement/);
  await expect(openServices(adapters)).rejects.toThrow('disk I/O error');

  const {repository} = await openServices(adapters);

  expect(await createItem(repository)).toMatchObject({quantity: 10});
});

test('rebuilds the search keys of another key version', async () => {
  const services = await createServices();
  await createItem(services.repository, {partCode: 'R-4K7'});
  await services.database.execute("UPDATE Item SET valueKeys = '[]'");
  await services.database.execute('UPDATE ItemKeyVersion SET version = 0');

  const {repository} = await openServices(services);

  expect(getPartCodes(await repository.searchItems('4700 ohm', 50))).toEqual([
    'R-4K7',
  ]);
});

test('a write that leaves an item without its catalog is rolled back', async () => {
  const {database, repository} = await createServices();
  await createItem(repository);

  const write = database.runTransaction(transaction =>
    transaction.execute('DELETE FROM Catalog'),
  );

  await expect(write).rejects.toThrow('FOREIGN KEY');
  expect(await repository.listCatalogs()).toHaveLength(1);
});

test('ids sort in the order of their creation', async () => {
  const {repository} = await createServices();

  const items = await createItems(repository, createNumberedCodes(20));

  const ids = items.map(item => item.id);
  expect(ids.toSorted()).toEqual(ids);
});

test('a read never sees a transaction that later fails', async () => {
  const {database, repository} = await createServices();
  await createItem(repository);

  const failingWrite = database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM Item');
    throw new Error('write failed');
  });
  const [, summary] = await Promise.allSettled([
    failingWrite,
    repository.getSummary(),
  ]);

  expect(summary.value.itemCount).toBe(1);
});

const WRITES = {
  createCatalog: ({repository}) =>
    repository.createCatalog({name: 'New', locationLabel: null}),
  updateCatalog: ({repository}, [item]) =>
    repository.updateCatalog(item.catalogId, {
      name: 'Resistors',
      locationLabel: null,
    }),
  reorderCatalogs: ({repository}, [item, other]) =>
    repository.reorderCatalogs([other.catalogId, item.catalogId]),
  moveCatalogItems: (services, [item, other]) =>
    deleteCatalog(services, item.catalogId, other.catalogId, ignoreProgress),
  deleteCatalog: (services, [item]) =>
    deleteCatalog(services, item.catalogId, null, ignoreProgress),
  createItem: (services, [item]) => saveItem(services, null, item, []),
  updateItem: (services, [item]) =>
    saveItem(services, item.id, {...item, notes: 'edited'}, []),
  deleteItem: (services, [item]) => deleteItem(services, item.id),
  adjustStock: ({repository}, [item]) =>
    repository.adjustStock(item.id, 'deduct', 1),
  saveSettings: ({repository}) =>
    repository.saveSettings({language: 'pt', defaultLowStock: 3}),
};

describe.each(Object.entries(WRITES))('%s', (_name, write) => {
  async function createInventory() {
    const services = await createServices();
    const items = await createItems(services.repository, [
      {photos: [createPhoto(services)]},
      {catalog: 'Other'},
    ]);
    return {services, runWrite: () => write(services, items)};
  }

  async function summarizeState(services) {
    const {settings, catalogs, items, movements, photos} =
      await readSnapshot(services);
    return {
      settings,
      catalogs: catalogs.map(({name, sortOrder}) => [name, sortOrder]),
      items: items.map(({quantity, notes}) => [quantity, notes]),
      movements: movements.map(({delta}) => delta),
      photos: photos.map(({content}) => content),
    };
  }

  test('applies exactly once when a failure at any call is retried', async () => {
    const reference = await createInventory();
    const callCount = await countCalls(reference.services, reference.runWrite);
    const expected = await summarizeState(reference.services);

    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const {services, runWrite} = await createInventory();
      const before = await readSnapshot(services);
      failCall(services, callIndex);

      await runWrite().catch(async () => {
        expect(await readSnapshot(services)).toEqual(before);
        await runWrite();
      });

      expect(await summarizeState(services)).toEqual(expected);
    }
  });
});
