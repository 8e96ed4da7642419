import {screen} from '@testing-library/react-native';
import {
  createItem,
  createServices,
  exportTables,
  readFileText,
} from '../support/factories';
import {failNextStatement, pauseCalls} from '../support/faults';
import {
  chooseFile,
  findControl,
  getVisiblePartCodes,
  openCatalog,
  press,
  pressRapidly,
  renderApp,
  select,
  toggle,
} from '../support/renderApp';
import {pickFields} from '../support/spreadsheets';

const ORDER =
  'Part Number,Category,Package,Qty\nNE555,ICs,DIP,10\nSS34,Diodes,SMA,50\nBAD,,,2.5';

let services;
beforeEach(async () => {
  services = await createServices();
  await createItem(services.repository, {
    partCode: 'NE555',
    initialQuantity: 4,
  });
  await renderApp(services);
});

async function openPreview(content) {
  await press('Settings', 'Import a spreadsheet');
  await chooseFile(services, content);
}

async function listItems(...fields) {
  return pickFields((await exportTables(services.repository)).items, ...fields);
}

test('the preview counts the rows and writes nothing', async () => {
  await openPreview(ORDER);

  expect(await findControl('order.csv, 3 rows · 60 pieces')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^(New|Known|Skipped): 1$/)).toHaveLength(3);
  expect(await listItems('partCode', 'quantity')).toEqual([['NE555', 4]]);
});

test('lists a skipped row with its line and reason', async () => {
  await openPreview(ORDER);

  await press('Skipped');

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(
    screen.getByText('The quantity is not a whole number'),
  ).toBeOnTheScreen();
});

test('a double tap imports once and shows the summary', async () => {
  await openPreview(ORDER);

  await pressRapidly('Import 2 rows', 2);

  expect(screen.getByText('Import finished')).toBeOnTheScreen();
  expect(await listItems('partCode', 'quantity')).toEqual([
    ['NE555', 14],
    ['SS34', 50],
  ]);
});

test('applies the choices for known parts and unmapped columns', async () => {
  await openPreview(ORDER);

  await select('Set count');
  await toggle('Add the other columns');
  await press('Import 2 rows');

  expect(await listItems('quantity', 'notes')).toEqual([
    [10, ''],
    [50, 'Package: SMA'],
  ]);
});

test('without a header, the user picks the columns', async () => {
  await openPreview('NE555,10');

  await press('Part code:');
  await select('Column 1');
  await press('Quantity:');
  await select('Column 2');
  await press('Import 1 row');

  expect(await listItems('partCode', 'quantity')).toEqual([['NE555', 14]]);
});

test('offers the Western encoding in one tap', async () => {
  await openPreview(Buffer.from('Código;Qtd\n10µF;5', 'latin1'));

  await press('Western (Excel on Windows)', 'Import 1 row');

  expect((await listItems('partCode')).flat()).toContain('10µF');
});

test('a failed import changes nothing, and Retry imports once', async () => {
  await openPreview(ORDER);
  failNextStatement(services, /Item SET/);

  await press('Import 2 rows', 'Retry');

  expect(await listItems('partCode', 'quantity')).toEqual([
    ['NE555', 14],
    ['SS34', 50],
  ]);
});

test('Cancel during the import changes nothing', async () => {
  await openPreview(ORDER);
  const resumeCalls = pauseCalls(services);

  await press('Import 2 rows', 'Cancel');
  resumeCalls();

  expect(await findControl('Import 2 rows')).toBeOnTheScreen();
  expect(await listItems('partCode', 'quantity')).toEqual([['NE555', 4]]);
});

test('an import from a catalog adds to it and shows the new counts', async () => {
  await openCatalog();
  await press('Add 1 to NE555', 'More actions', 'Import a spreadsheet');
  await chooseFile(services, ORDER);

  await press('Import 2 rows', 'Done');

  expect(getVisiblePartCodes()).toEqual(['NE555', 'SS34']);
  expect(await findControl('15 in stock')).toBeOnTheScreen();
});

test('exports the inventory through the share sheet', async () => {
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

  await press('Settings', 'Export as CSV', 'Share CSV file');

  expect(readFileText(services, shareFile.mock.calls[0][0])).toContain(
    'Parts,NE555,,,4,,',
  );
});
