import {
  CancelledError,
  DuplicateCatalogNameError,
  RecordNotFoundError,
} from '../../src/models/errors';
import {
  createItem,
  createItems,
  exportTables,
  findOrCreateCatalog,
} from '../support/factories';
import {IMPLEMENTATIONS} from './implementations';

describe.each(IMPLEMENTATIONS)('catalogs in %s', (_name, createRepository) => {
  let repository;
  beforeEach(async () => {
    repository = await createRepository();
  });

  const createCatalog = name =>
    repository.createCatalog({name, locationLabel: null});
  const listItemCounts = async () =>
    (await repository.listCatalogs()).map(({name, itemCount}) => [
      name,
      itemCount,
    ]);

  test('starts empty', async () => {
    expect(await repository.getSummary()).toEqual({
      catalogCount: 0,
      itemCount: 0,
      lowStockCount: 0,
    });
  });

  test('lists catalogs in creation order with their item counts', async () => {
    await createItems(repository, [
      {catalog: 'Resistors'},
      {catalog: 'Diodes'},
      {catalog: 'Resistors'},
    ]);

    expect(await listItemCounts()).toEqual([
      ['Resistors', 2],
      ['Diodes', 1],
    ]);
  });

  test.each([
    ['Resistors', 'resistors'],
    ['Ímãs', 'ÍMÃS'],
    ['Ímãs', 'Ímãs'.normalize('NFD')],
  ])('after %s, rejects the name %s', async (existingName, name) => {
    await createCatalog(existingName);

    await expect(createCatalog(name)).rejects.toThrow(
      DuplicateCatalogNameError,
    );
  });

  test("rejects a rename to another catalog's name", async () => {
    await createCatalog('Resistors');
    const {id} = await createCatalog('Diodes');

    await expect(
      repository.updateCatalog(id, {name: 'RESISTORS', locationLabel: null}),
    ).rejects.toThrow(DuplicateCatalogNameError);
  });

  test('allows a rename that changes only the case', async () => {
    const {id} = await createCatalog('leds');

    await repository.updateCatalog(id, {name: 'LEDs', locationLabel: 'Shelf'});

    expect(await repository.listCatalogs()).toMatchObject([
      {name: 'LEDs', locationLabel: 'Shelf'},
    ]);
  });

  test('reorders catalogs', async () => {
    const [first, second, third] = [
      await createCatalog('A'),
      await createCatalog('B'),
      await createCatalog('C'),
    ];

    await repository.reorderCatalogs([third.id, first.id, second.id]);

    expect(
      (await repository.listCatalogs()).map(catalog => catalog.name),
    ).toEqual(['C', 'A', 'B']);
  });

  test('moves the items of a deleted catalog', async () => {
    const [moved, kept] = await createItems(repository, [
      {catalog: 'Old'},
      {catalog: 'New'},
    ]);

    await repository.deleteCatalog(moved.catalogId, kept.catalogId);

    expect(await listItemCounts()).toEqual([['New', 2]]);
  });

  test("deletes a catalog's items with their movements and photos", async () => {
    const item = await createItem(repository, {
      photos: [{fileUri: 'photos/a.jpg', width: 1, height: 1}],
    });

    const fileUris = await repository.deleteCatalog(item.catalogId, null);

    expect(fileUris).toEqual(['photos/a.jpg']);
    expect(Object.values(await exportTables(repository)).flat()).toEqual([]);
  });

  test.each([
    [
      'rename',
      ([item], cancel) =>
        repository.updateCatalog(
          item.catalogId,
          {name: 'Resistors', locationLabel: null},
          cancel,
        ),
    ],
    [
      'deletion',
      ([item], cancel) =>
        repository.deleteCatalog(item.catalogId, null, cancel),
    ],
    [
      'move',
      ([item, other], cancel) =>
        repository.deleteCatalog(item.catalogId, other.catalogId, cancel),
    ],
  ])('a cancelled %s changes nothing', async (_operation, write) => {
    const items = await createItems(repository, [
      {catalog: 'Old'},
      {catalog: 'New'},
    ]);

    const result = write(items, () => Promise.reject(new CancelledError()));

    await expect(result).rejects.toThrow(CancelledError);
    expect(await listItemCounts()).toEqual([
      ['Old', 1],
      ['New', 1],
    ]);
  });

  test('keeps the catalog when the move target does not exist', async () => {
    const item = await createItem(repository);

    await expect(
      repository.deleteCatalog(item.catalogId, 'missing'),
    ).rejects.toThrow(RecordNotFoundError);
    expect(await listItemCounts()).toEqual([['Parts', 1]]);
  });

  test('counts an item in the catalog that an edit moves it to', async () => {
    const item = await createItem(repository);
    const target = await findOrCreateCatalog(repository, 'Other');

    await repository.updateItem(item.id, {...item, catalogId: target.id}, []);

    expect(await listItemCounts()).toEqual([
      ['Parts', 0],
      ['Other', 1],
    ]);
  });
});
