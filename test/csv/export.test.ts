import fc from 'fast-check';
import Papa from 'papaparse';
import {createI18n} from '../../src/i18n/createI18n';
import {exportCsv} from '../../src/services/csv/exportCsv';
import {listAllItems} from '../../src/services/readAllItems';
import {shareShoppingList} from '../../src/services/shareShoppingList';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createItem,
  createItems,
  createNumberedCodes,
  createServices,
  readFileText,
} from '../support/factories';
import {importCsv, pickFields} from '../support/spreadsheets';

const EXPORTED_FIELDS = [
  'catalogName',
  'partCode',
  'description',
  'storageLocation',
  'quantity',
  'lowStockThreshold',
  'notes',
];

let services;
beforeEach(async () => {
  services = await createServices();
});

async function exportText(source, scope = 'all', language = 'en') {
  return readFileText(
    source,
    await exportCsv(source, scope, language, ignoreProgress),
  );
}

async function exportRecords(scope) {
  return Papa.parse(await exportText(services, scope), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function expectRoundTrip(source, language) {
  const expectedItems = await listAllItems(
    source.repository,
    'all',
    ignoreProgress,
  );

  const {items} = await importCsv(
    await createServices(),
    await exportText(source, 'all', language),
  );

  expect(pickFields(items, ...EXPORTED_FIELDS)).toEqual(
    pickFields(expectedItems, ...EXPORTED_FIELDS),
  );
}

test.each([
  [
    'en',
    '\ufeffCatalog,Part Code,Description,Location,Quantity,Minimum Stock,Notes\r\nParts,R-10K,"4,7 kΩ",,1000,,\r\n',
  ],
  [
    'pt',
    '\ufeffCatálogo;Código;Descrição;Localização;Quantidade;Estoque mínimo;Observações\r\nParts;R-10K;"4,7 kΩ";;1000;;\r\n',
  ],
])('writes the form that Excel expects in %s', async (language, expected) => {
  await createItem(services.repository, {
    description: '4,7 kΩ',
    initialQuantity: 1000,
  });

  expect(await exportText(services, 'all', language)).toBe(expected);
});

test.each([
  '=1+1',
  '+5V',
  '-12V regulator',
  '@home',
  '=A1\nsecond line',
  '0395016006',
  '1E5',
  '3-12',
])('%j stays text in a spreadsheet', async notes => {
  await createItem(services.repository, {notes});

  expect(await exportRecords()).toMatchObject([{Notes: `'${notes}`}]);
});

test('exports one catalog', async () => {
  const [{catalogId}] = await createItems(services.repository, [
    'A',
    {partCode: 'B', catalog: 'Other'},
  ]);

  expect(await exportRecords({catalogId})).toMatchObject([{'Part Code': 'A'}]);
});

test('exports the low-stock list', async () => {
  await createItems(services.repository, [
    'A',
    {partCode: 'B', lowStockThreshold: 10},
  ]);

  expect(await exportRecords('lowStock')).toMatchObject([{'Part Code': 'B'}]);
});

describe.each(['en', 'pt'])('importing an export in %s', language => {
  test('gives the same items', async () => {
    await createItems(services.repository, [
      {
        partCode: '7912',
        description: '-12V regulator',
        notes: "'=kept\nsecond; line",
      },
      {
        partCode: '0395016006',
        description: 'Potenciômetro 10kΩ ±5%',
        lowStockThreshold: 0,
        catalog: '=Pots',
      },
      'Total',
      'N/A',
      ...createNumberedCodes(60),
    ]);

    await expectRoundTrip(services, language);
  });

  test('gives the same items for any distinct, trimmed text', async () => {
    const characters = fc.oneof(
      fc.constantFrom(...'=+-@\'",;\t 01Eµ'),
      fc
        .string({unit: 'grapheme', minLength: 1, maxLength: 1})
        .filter(text => /^[^\s\ufffd]{1,2}$/.test(text)),
    );
    const lines = fc
      .string({unit: characters, maxLength: 8})
      .map(text => text.trim());
    const names = lines.filter(Boolean);
    const entries = fc.uniqueArray(
      fc.record({
        partCode: names,
        description: lines,
        storageLocation: fc.option(names),
        initialQuantity: fc.nat(999_999),
        lowStockThreshold: fc.option(fc.nat(999_999)),
        notes: fc.array(names, {maxLength: 3}).map(parts => parts.join('\n')),
      }),
      {selector: entry => entry.partCode, minLength: 1, maxLength: 6},
    );

    await fc.assert(
      fc.asyncProperty(names, entries, async (catalog, items) => {
        const source = await createServices();
        await createItems(
          source.repository,
          items.map(item => ({...item, catalog})),
        );
        await expectRoundTrip(source, language);
      }),
      {numRuns: 50},
    );
  });
});

test('a shopping list too long for a message is shared as a file', async () => {
  await importCsv(services, ['Code', ...createNumberedCodes(501)].join('\n'), {
    defaultLowStock: 1,
  });
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

  await shareShoppingList(services, createI18n('en').t, 'en', ignoreProgress);

  expect(shareFile).toHaveBeenCalledWith(
    expect.stringContaining('low-stock'),
    'text/csv',
  );
});
