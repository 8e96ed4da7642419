import {guessColumns} from '../../src/services/csv/guessColumns';
import {createServices, getPartCodes} from '../support/factories';
import {importCsv, pickFields} from '../support/spreadsheets';

let services;
beforeEach(async () => {
  services = await createServices();
});

test.each([
  [
    'LCSC Part Number,Manufacture Part Number,Min\\Mult Order Qty.,Order Qty.',
    {partCode: 1, quantity: 3},
  ],
  ['Index,Digi-Key Part #,Backorder,Quantity', {partCode: 1, quantity: 3}],
  [
    'No.,Mouser No,Mfr.,Mfr. #,Desc.,Available',
    {partCode: 3, description: 4, quantity: null},
  ],
  ['Reference, Quantity, Value', {partCode: 2, description: 2}],
  ['Part,Qty', {partCode: 0, description: null}],
  ['Part,Value', {partCode: 1}],
  ['Name,Value', {partCode: 0, description: 1}],
  [
    'Supplied QTY,Qty,Comment,Description,LibRef',
    {partCode: 4, description: 3, quantity: 1},
  ],
  [
    'Categoria,Gaveta,Estoque mínimo,Estoque,Observações',
    {
      catalog: 0,
      storageLocation: 1,
      lowStockThreshold: 2,
      quantity: 3,
      notes: 4,
    },
  ],
])('guesses the columns of %s', (header, expected) => {
  expect(guessColumns(header.split(','))).toMatchObject(expected);
});

test('a row without a part number falls back to its value, then to the distributor number', async () => {
  const result = await importCsv(
    services,
    'SKU,Value,MPN\nS1,10k,A\nS2,22k,\nS3,,',
  );

  expect(getPartCodes(result)).toEqual(['22k', 'A', 'S3']);
});

test.each([
  [',Subtotal,3,', 'missingPartCode'],
  ['Total,,3,', 'totalRow'],
  ['SUBTOTAL:,,3,', 'totalRow'],
  ['Code,Notes,Qty,Min Stock', 'repeatedHeader'],
  ['B,4,7k,3,1', 'extraCells'],
  ['B,,2.5,', 'fractionalQuantity'],
  ['B,,3,few', 'invalidThreshold'],
  [`${'B'.repeat(41)},,3,`, 'partCodeTooLong'],
  [`B,${'n'.repeat(2001)},3,`, 'notesTooLong'],
])('skips and lists row %#', async (row, reason) => {
  const result = await importCsv(
    services,
    `Title\n\nCode,Notes,Qty,Min Stock\nA,"two\nlines",1,\n${row}`,
  );

  expect(getPartCodes(result)).toEqual(['A']);
  expect(result.skippedRows).toMatchObject([{lineNumber: 6, reason}]);
});

test('a placeholder is not a part code', async () => {
  expect(
    getPartCodes(await importCsv(services, 'MPN,Value\n~,1k\nN/A,10k')),
  ).toEqual(['1k', '10k']);
});

test('an unused Value column keeps different parts apart', async () => {
  const {items} = await importCsv(
    services,
    'Name,Value,Description\nResistor,10k,1/4W\nResistor,1k,1000 ohm',
  );

  expect(items.map(item => item.description)).toEqual(['1/4W 10k', '1000 ohm']);
});

test('the header of a second table does not hide the first', async () => {
  const result = await importCsv(
    services,
    'Code,Qty\nA,5\n\nCode,Description,Qty\nB,10k,100',
  );

  expect(getPartCodes(result)).toEqual(['A']);
  expect(result.skippedRows.map(row => row.lineNumber)).toEqual([4, 5]);
});

test('a data row with known names is not taken for the header', async () => {
  const result = await importCsv(services, 'A,1,Box,IC\nB,3,Drawer,Component', {
    columns: {partCode: 0},
  });

  expect(getPartCodes(result)).toEqual(['A', 'B']);
});

test('lists a part that stands above the header', async () => {
  const {skippedRows} = await importCsv(
    services,
    'Lab stock\nA,5\nCode,Qty\nB,1',
  );

  expect(skippedRows).toMatchObject([{lineNumber: 2, reason: 'aboveHeader'}]);
});

test('moves a long description and location into the notes whole', async () => {
  const [description, location] = ['d'.repeat(201), 'l'.repeat(81)];

  const {items, movedTextCount} = await importCsv(
    services,
    `Code,Description,Location\nA,${description},${location}`,
  );

  expect(items).toMatchObject([
    {
      description: `${'d'.repeat(199)}…`,
      storageLocation: null,
      notes: `${description}\n${location}`,
    },
  ]);
  expect(movedTextCount).toBe(1);
});

test('adds unmapped columns to the notes on request', async () => {
  const {items} = await importCsv(
    services,
    'Code,Package,Price,Notes\nA,0805,,Reel',
    {addsUnmappedColumnsToNotes: true},
  );

  expect(items[0].notes).toBe('Reel\nPackage: 0805');
});

test('a catalog column creates each catalog once, and blank cells use the target', async () => {
  const {items} = await importCsv(
    services,
    'Code,Category\nA,Ímãs\nB,ÍMÃS\nC,',
  );

  expect(pickFields(items, 'partCode', 'catalogName')).toEqual([
    ['A', 'Ímãs'],
    ['B', 'Ímãs'],
    ['C', 'Parts'],
  ]);
});

test('a blank quantity creates the item at 0 and is counted', async () => {
  expect(await importCsv(services, 'Code,Qty\nA,')).toMatchObject({
    items: [{quantity: 0}],
    blankQuantityCount: 1,
  });
});

test.each([
  ['Code\nA', 5],
  ['Code,Min Stock\nA,', null],
])(
  'with a default threshold of 5, %j gives the threshold %s',
  async (content, expected) => {
    const {items} = await importCsv(services, content, {defaultLowStock: 5});

    expect(items[0].lowStockThreshold).toBe(expected);
  },
);
