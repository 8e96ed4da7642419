import {findNotesExcerpt} from '../../src/services/search/notesExcerpt';
import {parseSearchQuery} from '../../src/services/search/searchQuery';
import {
  createItem,
  createItems,
  createNumberedCodes,
  createSqliteRepository,
  getPartCodes,
} from '../support/factories';

let repository;
beforeEach(async () => {
  repository = await createSqliteRepository();
});

async function searchCodes(query) {
  return getPartCodes(await repository.searchItems(query, 50));
}

describe.each(['partCode', 'description'])('values in the %s', field => {
  async function searchTexts(texts, query) {
    await createItems(
      repository,
      texts.map(text => ({partCode: 'X', [field]: text})),
    );
    return (await repository.searchItems(query, 50)).items.map(
      item => item[field],
    );
  }

  test.each([
    [['5.12k', '112k', '12k'], '12k', '12k'],
    [['10Ω 0805', '0Ω 0805'], '0Ω', '0Ω 0805'],
    [['10k 1/4W', '10R 4W'], '4W', '10R 4W'],
    [['1 mΩ', '1 MΩ'], '1M', '1 MΩ'],
    [['1mΩ', '1MΩ'], '1M', '1MΩ'],
  ])('among %j, "%s" ranks %s first', async (texts, query, expected) => {
    expect((await searchTexts(texts, query))[0]).toBe(expected);
  });

  test.each([
    [['22Ω', '47µF'], '22 ohm', ['22Ω']],
    [['22Ω', '47µF'], '47uf', ['47µF']],
    [['22\u03a9', '47\u00b5F'], '22\u2126', ['22\u03a9']],
    [['22\u03a9', '47\u00b5F'], '47\u03bcF', ['47\u00b5F']],
    [['2N60', '4N35', '1N4148'], '2.6n', []],
    [['2N60', '4N35', '1N4148'], '4.35n', []],
    [['10k 1/4W', '10R 4W'], '0.25W', ['10k 1/4W']],
    [['1 mΩ', '1 MΩ'], '1m', ['1 mΩ', '1 MΩ']],
    [['0.1uF 0603', '0.1uF 0805'], '100nF 0603', ['0.1uF 0603']],
    [['0.1uF', '1uF'], '(100nF)', ['0.1uF']],
    [['0.1uF', '0.1uH'], '100nH', ['0.1uH']],
    [['3V3 LDO', '5V LDO'], '3.3 V', ['3V3 LDO']],
  ])('among %j, "%s" finds exactly %j', async (texts, query, expected) => {
    expect(new Set(await searchTexts(texts, query))).toEqual(new Set(expected));
  });

  describe.each([
    [['4k7', '4.7k', '4,7 kΩ', '4700 ohm', 'R-4K7']],
    [['100n', '0.1uF', '.1 µF']],
  ])('the spellings %j', spellings => {
    test.each(spellings)('"%s" finds all of them', async query => {
      expect(new Set(await searchTexts([...spellings, '470k'], query))).toEqual(
        new Set(spellings),
      );
    });
  });
});

test('finds words and values across fields', async () => {
  await createItem(repository, {partCode: 'Relay', description: '12V coil'});

  expect(await searchCodes('12v relay ')).toEqual(['Relay']);
});

test('ranks exact code, code prefix, equal value and other text', async () => {
  await createItems(repository, [
    {partCode: 'A-TEXT', notes: 'use 10k'},
    {partCode: 'B-VALUE', description: '10000 ohm'},
    '10KTRIM',
    '10K',
  ]);

  expect(await searchCodes('10k')).toEqual([
    '10K',
    '10KTRIM',
    'B-VALUE',
    'A-TEXT',
  ]);
});

test('among equal values, ranks a fixed resistor before a trimmer', async () => {
  await createItems(repository, [
    {partCode: '3296W', description: '4.7k trimmer'},
    'R-4K7',
  ]);

  expect(await searchCodes('4k7')).toEqual(['R-4K7', '3296W']);
});

test('a larger limit extends the results without reordering them', async () => {
  await createItems(repository, [...createNumberedCodes(4), 'XP1', 'XP2']);

  const pages = [
    await repository.searchItems('P', 3),
    await repository.searchItems('P', 5),
  ];

  expect(pages.map(getPartCodes)).toEqual([
    ['P1', 'P2', 'P3'],
    ['P1', 'P2', 'P3', 'P4', 'XP1'],
  ]);
});

test('finds an edited item by its new text only', async () => {
  const item = await createItem(repository, {partCode: 'X', description: '1k'});

  await repository.updateItem(item.id, {...item, description: '2k2'}, []);

  expect([await searchCodes('2200 ohm'), await searchCodes('1k')]).toEqual([
    ['X'],
    [],
  ]);
});

test("a new item does not inherit a deleted item's values", async () => {
  const {id} = await createItem(repository, {partCode: '1k'});
  await repository.deleteItem(id);

  await createItem(repository, {partCode: 'NE555'});

  expect(await searchCodes('1k')).toEqual([]);
});

test.each([
  [['50mΩ', '2R2', '220R', '4k7', '10k', '1M']],
  [['R-470R', 'R-1K', 'R-4K7', 'R-10K']],
  [['22pF', '100nF', '1uF', '470 µF']],
  [['1N914', '1N4148', '2N60']],
  [['0R', '0.5', '2', '10']],
])('the list sorts as %j', async expected => {
  const [{catalogId}] = await createItems(repository, [...expected].reverse());

  expect(
    getPartCodes(await repository.listItems(catalogId, 'partCode', null)),
  ).toEqual(expected);
});

describe('the notes excerpt', () => {
  const item = {
    partCode: 'R-4K7',
    description: '',
    storageLocation: 'A1',
    notes: 'One two three four pull-up 4700 ohm five six seven eight nine ten',
  };

  test('shows the words around a match that only the notes have', () => {
    expect(findNotesExcerpt(item, parseSearchQuery('a1 pull'))).toBe(
      '…three four pull-up 4700 ohm five six seven eight…',
    );
  });

  test('is absent when a visible field has the value', () => {
    expect(findNotesExcerpt(item, parseSearchQuery('4700 ohm'))).toBeNull();
  });
});
