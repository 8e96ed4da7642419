import {CancelledError} from '../../src/models/errors';
import {applyImport} from '../../src/services/csv/applyImport';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createItem,
  createItems,
  createServices,
  exportTables,
} from '../support/factories';
import {countCalls, failCall} from '../support/faults';
import {importCsv, pickFields, planCsv} from '../support/spreadsheets';

let services;
let repository;
beforeEach(async () => {
  services = await createServices();
  repository = services.repository;
});

test.each([
  ['restock', 14, ['restock', 'initial']],
  ['set', 10, ['set', 'initial']],
  ['skip', 4, ['initial']],
])(
  'NE555 at 4 and a row of 10 with the action %s gives one item at %d',
  async (knownPartAction, quantity, kinds) => {
    const {id} = await createItem(repository, {
      partCode: 'NE555',
      catalog: 'ICs',
      initialQuantity: 4,
    });

    const {items} = await importCsv(services, 'Code,Qty\nne555,10', {
      knownPartAction,
    });

    expect(items).toMatchObject([{id, quantity}]);
    expect(
      (await repository.listMovements(id)).map(movement => movement.kind),
    ).toEqual(kinds);
  },
);

test('milliohms do not match megohms', async () => {
  await createItem(repository, {partCode: 'R-1MΩ'});

  expect(await planCsv(services, 'Code,Qty\nR-1mΩ,5')).toMatchObject({
    newRowCount: 1,
    knownRowCount: 0,
  });
});

test('a blank quantity never overwrites a known count', async () => {
  await createItem(repository, {partCode: 'A', initialQuantity: 4});

  expect(
    (await importCsv(services, 'Code,Qty\nA,', {knownPartAction: 'set'})).items,
  ).toMatchObject([{quantity: 4}]);
});

test('skips a row that would take a known part above the limit', async () => {
  await createItem(repository, {partCode: 'A', initialQuantity: 999_999});

  expect(
    (await importCsv(services, 'Code,Qty\nA,1')).skippedRows,
  ).toMatchObject([{reason: 'quantityTooLarge'}]);
});

test('merges only rows that are equal except for the quantity', async () => {
  const {items} = await importCsv(
    services,
    'Code,Location,Qty\nA,L1,1\nA,L2,2\nA,L1,4',
  );

  expect(pickFields(items, 'storageLocation', 'quantity')).toEqual([
    ['L1', 5],
    ['L2', 2],
  ]);
});

test.each([
  ['10k,Resistor,5', [15]],
  ['10k,Trimmer,5', [10, 5]],
])(
  'a code from a Value column matches only with its description: %s',
  async (row, quantities) => {
    await createItem(repository, {partCode: '10k', description: 'resistor'});

    const {items} = await importCsv(services, `Value,Description,Qty\n${row}`);

    expect(items.map(item => item.quantity)).toEqual(quantities);
  },
);

describe('a code that occurs twice in the inventory', () => {
  beforeEach(async () => {
    await createItems(repository, [
      {
        partCode: 'A',
        catalog: 'One',
        storageLocation: 'L1',
        description: 'Red',
      },
      {
        partCode: 'A',
        catalog: 'Two',
        storageLocation: 'L2',
        description: 'Blue',
      },
    ]);
  });

  test.each(['Category\nA,5,two', 'Location\nA,5,l2', 'Description\nA,5,Blue'])(
    'is decided by %j',
    async columnAndRow => {
      const {items} = await importCsv(services, `Code,Qty,${columnAndRow}`);

      expect(items.map(item => item.quantity)).toEqual([10, 15]);
    },
  );

  test.each([
    'Code,Qty\nA,5',
    'Code,Qty,Location\nA,5,L3',
    'Code,Qty,Location,Description\nA,5,L1,Blue',
    'Code,Qty,Location,Description\nA,5,L1,Green',
  ])('is listed and not guessed for %j', async content => {
    const {items, skippedRows} = await importCsv(services, content);

    expect(items.map(item => item.quantity)).toEqual([10, 10]);
    expect(skippedRows).toMatchObject([
      {lineNumber: 2, reason: 'ambiguousPart'},
    ]);
  });
});

describe('a known code that occurs twice in the file', () => {
  beforeEach(async () => {
    await createItem(repository, {partCode: 'A', storageLocation: 'L1'});
  });

  test('updates the agreeing row and creates the other', async () => {
    const {items} = await importCsv(
      services,
      'Code,Location,Qty\nA,L2,1\nA,L1,2',
    );

    expect(pickFields(items, 'storageLocation', 'quantity')).toEqual([
      ['L1', 12],
      ['L2', 1],
    ]);
  });

  test('is listed when neither row agrees more', async () => {
    const {skippedRows} = await importCsv(
      services,
      'Code,Location,Qty\nA,L2,1\nA,L3,2',
    );

    expect(skippedRows.map(row => row.reason)).toEqual([
      'ambiguousPart',
      'ambiguousPart',
    ]);
  });
});

test('importing a file twice finds every row known', async () => {
  const content = 'Name,MPN,Qty\n100nF,CC0603,1\n1u,CC0603,1\n10k,,2';
  await importCsv(services, content);

  expect(await planCsv(services, content)).toMatchObject({
    newRowCount: 0,
    knownRowCount: 3,
    pieceCount: 4,
    skippedRows: [],
  });
});

describe('an interrupted import', () => {
  let plan;
  let before;
  beforeEach(async () => {
    await createItem(repository, {partCode: 'A'});
    plan = await planCsv(services, 'Code,Category,Qty\nA,,1\nB,New,2');
    before = await exportTables(repository);
  });

  test('changes nothing when any call fails', async () => {
    const copy = await createServices({
      databaseBytes: services.driver.exportBytes(),
    });
    const callCount = await countCalls(copy, () =>
      applyImport(copy.database, plan, ignoreProgress),
    );

    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const stopFailing = failCall(services, callIndex);
      await expect(
        applyImport(services.database, plan, ignoreProgress),
      ).rejects.toThrow('disk I/O error');
      stopFailing();
      expect(await exportTables(repository)).toEqual(before);
    }
  });

  test('changes nothing when it is cancelled', async () => {
    await expect(
      applyImport(services.database, plan, () =>
        Promise.reject(new CancelledError()),
      ),
    ).rejects.toThrow(CancelledError);
    expect(await exportTables(repository)).toEqual(before);
  });
});
