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
