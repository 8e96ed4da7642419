import {RecordNotFoundError} from '../../src/models/errors';
import {listAllItems} from '../../src/services/readAllItems';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createItem,
  createItems,
  createNumberedCodes,
  getPartCodes,
} from '../support/factories';
import {IMPLEMENTATIONS} from './implementations';

const [FIRST_PHOTO, SECOND_PHOTO] = ['a', 'b'].map(name => ({
  fileUri: `photos/${name}.jpg`,
  width: 4,
  height: 3,
}));

describe.each(IMPLEMENTATIONS)('items in %s', (_name, createRepository) => {
  let repository;
  beforeEach(async () => {
    repository = await createRepository();
  });

  const searchCodes = async query =>
    getPartCodes(await repository.searchItems(query, 50));

  test('returns a created item with its catalog and photos', async () => {
    const fields = {
      partCode: 'LM358N',
      description: 'Op-amp',
      storageLocation: 'C2',
      lowStockThreshold: 0,
      notes: 'a\nb',
      photos: [FIRST_PHOTO, SECOND_PHOTO],
    };
    const {id} = await createItem(repository, {...fields, initialQuantity: 7});

    expect(await repository.getItem(id)).toMatchObject({
      ...fields,
      quantity: 7,
      catalogName: 'Parts',
      thumbnailFileUri: FIRST_PHOTO.fileUri,
    });
  });

  test('rejects an item in a catalog that does not exist', async () => {
    await expect(
      createItem(repository, {catalogId: 'missing'}),
    ).rejects.toThrow(RecordNotFoundError);
  });

  test('an edit never changes the quantities', async () => {
    const item = await createItem(repository, {initialQuantity: 10});

    await repository.updateItem(
      item.id,
      {...item, partCode: 'NEW', quantity: 1, initialQuantity: 2},
      [],
    );

    expect(await repository.getItem(item.id)).toMatchObject({
      partCode: 'NEW',
      quantity: 10,
      initialQuantity: 10,
    });
  });

  test('an edit reports the photos that it removed', async () => {
    const item = await createItem(repository, {
      photos: [FIRST_PHOTO, SECOND_PHOTO],
    });

    expect(await repository.updateItem(item.id, item, [SECOND_PHOTO])).toEqual([
      FIRST_PHOTO.fileUri,
    ]);
  });

  test('rejects an edit of a deleted item', async () => {
    const item = await createItem(repository);
    await repository.deleteItem(item.id);

    await expect(repository.updateItem(item.id, item, [])).rejects.toThrow(
      RecordNotFoundError,
    );
  });

  test('deleting an item deletes its movements', async () => {
    const {id} = await createItem(repository);

    await repository.deleteItem(id);

    expect(await repository.listMovements(id)).toEqual([]);
  });

  test.each([
    ['partCode', ['R1', 'R2', 'R10']],
    ['description', ['R10', 'R1', 'R2']],
    ['quantity', ['R2', 'R10', 'R1']],
  ])('sorts by %s', async (sort, expected) => {
    const [{catalogId}] = await createItems(repository, [
      {partCode: 'R10', description: 'Alpha', initialQuantity: 9},
      {partCode: 'R2', description: 'Gamma', initialQuantity: 0},
      {partCode: 'R1', description: 'beta', initialQuantity: 10},
    ]);

    expect(
      getPartCodes(await repository.listItems(catalogId, sort, null)),
    ).toEqual(expected);
  });

  test.each(['partCode', 'description', 'quantity'])(
    'pages through equal items by %s without gaps or repeats',
    async sort => {
      const items = await createItems(repository, new Array(75).fill('SAME'));

      const first = await repository.listItems(items[0].catalogId, sort, null);
      const second = await repository.listItems(
        items[0].catalogId,
        sort,
        first.nextCursor,
      );

      expect([...first.items, ...second.items].map(item => item.id)).toEqual(
        items.map(item => item.id),
      );
      expect(second.nextCursor).toBeNull();
    },
  );

  test.each([
    [5, 5, 1],
    [6, 5, 0],
    [0, 0, 1],
    [0, null, 0],
  ])(
    'with quantity %d and threshold %s, the low-stock count is %d',
    async (initialQuantity, lowStockThreshold, expected) => {
      await createItem(repository, {initialQuantity, lowStockThreshold});

      expect((await repository.getSummary()).lowStockCount).toBe(expected);
    },
  );

  test('pages through low-stock items catalog by catalog', async () => {
    const codes = createNumberedCodes(60);
    await createItems(
      repository,
      codes.map((partCode, index) => ({
        partCode,
        catalog: index % 2 ? 'A' : 'Z',
        lowStockThreshold: 99,
      })),
    );

    const items = await listAllItems(repository, 'lowStock', ignoreProgress);

    expect(getPartCodes({items})).toEqual([
      ...codes.filter((_, index) => index % 2 === 0),
      ...codes.filter((_, index) => index % 2 === 1),
    ]);
  });

  test('finds an item by its code, ignoring case', async () => {
    const {id} = await createItem(repository, {partCode: 'NE555'});

    expect(await repository.findItemByPartCode(' ne555', null)).toMatchObject({
      id,
    });
  });

  test('does not find the excluded item by its code', async () => {
    const {id} = await createItem(repository, {partCode: 'NE555'});

    expect(await repository.findItemByPartCode('NE555', id)).toBeNull();
  });

  test.each([
    'LM317T/NOPB',
    'LT1013CN8#PBF',
    'BAT54S,215',
    'O\'Neil"; DROP TABLE Item; --',
  ])('saves and finds the code %s', async partCode => {
    await createItems(repository, [partCode, 'OTHER']);

    expect(await searchCodes(partCode)).toEqual([partCode]);
  });

  test.each(['358', 'drawer lm358', 'OPERACIONAL', 'saida', 'rail c2'])(
    'the search "%s" matches across fields',
    async query => {
      await createItems(repository, [
        {
          partCode: 'LM358N',
          description: 'Amplificador operacional',
          storageLocation: 'Drawer C2',
          notes: 'Saída: no rail',
        },
        'OTHER',
      ]);

      expect(await searchCodes(query)).toEqual(['LM358N']);
    },
  );

  test.each([
    ['1%', '10R 1%', '10R 5%'],
    ['A_1', 'A_1', 'AB1'],
    ['A*1', 'XA*1', 'XAB1'],
    ['A?1', 'XA?1', 'XAB1'],
    ['[AB]', 'X[AB]', 'XA'],
  ])('the search "%s" has no wildcards', async (query, expected, other) => {
    await createItems(repository, [expected, other]);

    expect(await searchCodes(query)).toEqual([expected]);
  });

  test('a blank search finds nothing', async () => {
    await createItem(repository);

    expect(await searchCodes('  ')).toEqual([]);
  });

  test.each([
    [2, true],
    [3, false],
  ])(
    'a search with limit %d for three matches has more: %s',
    async (limit, hasMore) => {
      await createItems(repository, createNumberedCodes(3));

      expect(await repository.searchItems('P', limit)).toMatchObject({
        items: {length: limit},
        hasMore,
      });
    },
  );
});
