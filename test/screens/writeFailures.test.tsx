import {isDeepStrictEqual} from 'node:util';
import {createSourceInstall, exportBackupText} from '../support/backups';
import {
  createItems,
  createPhoto,
  createServices,
  readSnapshot,
} from '../support/factories';
import {failCall} from '../support/faults';
import {
  chooseFile,
  fill,
  findControl,
  openCatalog,
  openItem,
  press,
  queryControl,
  renderApp,
  select,
} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createServices();
  await createItems(services.repository, [
    {partCode: 'R-10K', photos: [createPhoto(services)]},
    {partCode: 'NE555', catalog: 'Resistors'},
  ]);
  await renderApp(services);
});

/**
 * Presses `buttonName` with the first database or file call failing, then Retry
 * with the second call failing, and so on until the stored data changes.
 * Returns the number of attempts.
 */
async function retryUntilWritten(buttonName) {
  const before = await readSnapshot(services);
  let attemptCount = 0;
  while (isDeepStrictEqual(await readSnapshot(services), before)) {
    const stopFailing = failCall(services, attemptCount);
    await press(attemptCount === 0 ? buttonName : 'Retry');
    stopFailing();
    attemptCount++;
  }
  // The last failure may have hit the read after the write, which has its own Retry.
  if (queryControl('Retry')) {
    await press('Retry');
  }
  return attemptCount;
}

const WRITES = [
  {
    name: 'creating a catalog',
    async prepare() {
      await press('Catalogs,', 'New catalog');
      await fill('Name', 'Diodes');
    },
    buttonName: 'Save',
    expected: {catalogs: [{}, {}, {name: 'Diodes'}]},
  },
  {
    name: 'renaming a catalog',
    async prepare() {
      await press('Catalogs,', 'Reorder', 'Rename Parts');
      await fill('Name', 'Capacitors');
    },
    buttonName: 'Save',
    expected: {catalogs: [{name: 'Capacitors'}, {}]},
  },
  {
    name: 'reordering catalogs',
    prepare: () => press('Catalogs,', 'Reorder'),
    buttonName: 'Move Resistors up',
    expected: {catalogs: [{sortOrder: 1}, {sortOrder: 0}]},
  },
  {
    name: 'deleting a catalog and moving its items',
    prepare: () => press('Catalogs,', 'Reorder', 'Delete Parts'),
    buttonName: 'Move and delete',
    expected: {catalogs: [{name: 'Resistors'}], items: [{}, {}]},
  },
  {
    name: 'deleting a catalog with its items',
    async prepare() {
      await press('Catalogs,', 'Reorder', 'Delete Parts');
      await select('Delete items too');
    },
    buttonName: /^Delete$/,
    expected: {items: [{partCode: 'NE555'}], photos: []},
  },
  {
    name: 'creating an item',
    async prepare() {
      await openCatalog();
      await press('Add item');
      await fill('Part code', 'BC547');
    },
    buttonName: /^Save$/,
    expected: {items: [{}, {}, {partCode: 'BC547'}]},
  },
  {
    name: 'editing an item',
    async prepare() {
      await openItem('R-10K');
      await press('Edit R-10K');
      await fill('Bench notes', 'Pull-up');
    },
    buttonName: 'Save',
    expected: {items: [{notes: 'Pull-up'}, {}], photos: [{}]},
  },
  {
    name: 'deleting an item',
    async prepare() {
      await openItem('R-10K');
      await press('Delete R-10K');
    },
    buttonName: /^Delete$/,
    expected: {items: [{partCode: 'NE555'}], photos: []},
  },
  {
    name: 'a stock tap',
    prepare: () => openCatalog(),
    buttonName: 'Deduct 1',
    expected: {movements: [{}, {}, {resultingQuantity: 9}]},
  },
  {
    name: 'an adjustment',
    async prepare() {
      await openCatalog();
      await press('10 in stock', /^3$/);
    },
    buttonName: 'Deduct 3',
    expected: {movements: [{}, {}, {resultingQuantity: 7}]},
  },
  {
    name: 'saving the default threshold',
    async prepare() {
      // redux-persist logs each failed write outside production.
      jest.spyOn(console, 'error').mockImplementation(() => {});
      await press('Settings', 'Default low-stock', /^7$/);
    },
    buttonName: 'Save',
    expected: {settings: [{key: 'defaultLowStock', value: '7'}]},
  },
  {
    name: 'a spreadsheet import',
    async prepare() {
      await press('Settings', 'Import a spreadsheet');
      await chooseFile(services, 'MPN,Qty\nNE555,5\nSS34,50');
      await findControl('Import 2 rows');
    },
    buttonName: 'Import 2 rows',
    expected: {items: [{quantity: 10}, {quantity: 15}, {quantity: 50}]},
  },
  {
    name: 'a backup import',
    async prepare() {
      await press('Settings', 'Import backup');
      await chooseFile(
        services,
        await exportBackupText(await createSourceInstall()),
      );
    },
    buttonName: 'Replace all data',
    expected: {items: [{partCode: 'R-4K7'}, {}], photos: [{}, {}]},
  },
];

afterEach(() => jest.restoreAllMocks());

test.each(WRITES)(
  '$name offers Retry when any call fails, and writes exactly once',
  async ({prepare, buttonName, expected}) => {
    await prepare();

    const attemptCount = await retryUntilWritten(buttonName);

    // BEGIN, one statement and COMMIT have failed at the least.
    expect(attemptCount).toBeGreaterThan(3);
    expect(await readSnapshot(services)).toMatchObject(expected);
  },
);
