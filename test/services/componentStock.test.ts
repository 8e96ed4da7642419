import {
  findComponentStock,
  listOwnedValues,
} from '../../src/services/database/componentQueries';
import {createItem, createItems, createServices} from '../support/factories';

let database;
let repository;
beforeEach(async () => {
  ({database, repository} = await createServices());
});

async function listValues(unit) {
  return (await listOwnedValues(database, unit)).map(owned => owned.value);
}

test.each([
  ['Parts', '10k', '', 'Ω', 10_000],
  ['Parts', 'R-10K', '', 'Ω', 10_000],
  ['Resistores', 'A1', '4,7 kΩ 1/4 W', 'Ω', 4700],
  ['Parts', 'A1', 'RES 100 OHM 1% 1/10W 0603', 'Ω', 100],
  [
    'Parts',
    'A1',
    '125mW Thick Film Resistors 150V ±100ppm/℃ 3.6kΩ 0805',
    'Ω',
    3600,
  ],
  ['Parts', 'A1', 'CAP CER 0.1UF 50V X7R', 'F', 1e-7],
  ['Parts', '100n', '', 'F', 1e-7],
  ['Capacitors', '104K', '100nF', 'F', 1e-7],
  ['Inductors', '4R7', 'Power inductor', 'H', 4.7e-6],
  ['Indutores', '100u', '', 'H', 1e-4],
  ['Parts', 'A1', 'Inductor 10uH 50mΩ', 'H', 1e-5],
])(
  'in %s, %s "%s" is offered in %s as %d',
  async (catalog, partCode, description, unit, expected) => {
    await createItem(repository, {catalog, partCode, description});

    expect(await listValues(unit)).toEqual([expected]);
  },
);

test.each([
  ['Parts', 'BLM18', '600Ω@100MHz'],
  ['Resistors', 'BLM18', '600Ω@100MHz'],
  ['Parts', 'IRLZ44N', 'MOSFET 50mΩ'],
  ['Parts', 'ABM3B', '10pF 200 Ohm'],
  ['Resistors', '10k', 'Potentiometer'],
  ['Potenciômetros', '10k', ''],
  ['Resistors', '3296W', '10k trimmer'],
  ['Resistors', 'MF52', '10kΩ NTC Thermistors'],
  ['Resistors', 'YC164', 'Array 4 x 10kΩ'],
  ['Resistors', 'KIT', '10Ω to 1MΩ'],
  ['Capacitors', '104K', ''],
  ['Inductors', '4R7', ''],
  ['Parts', '16M', 'XTAL'],
  ['Resistors', 'GL5528', 'Photoresistor 10k'],
  ['Resistors and capacitors', 'EEU', '470uF 50mΩ ESR'],
])(
  'in %s, %s "%s" is not offered as a resistor',
  async (catalog, partCode, description) => {
    await createItem(repository, {catalog, partCode, description});

    expect(await listValues('Ω')).toEqual([]);
  },
);

test('an item at quantity 0 is not in stock', async () => {
  await createItem(repository, {partCode: '10k', initialQuantity: 0});

  expect(
    await findComponentStock(database, {unit: 'Ω', value: 10_000}),
  ).toBeNull();
});

test('sums the items that have the value', async () => {
  await createItems(repository, [
    {partCode: '10k', initialQuantity: 5},
    {partCode: 'R-10K', initialQuantity: 7},
    '12k',
  ]);

  expect(
    await findComponentStock(database, {unit: 'Ω', value: 10_000}),
  ).toMatchObject({
    value: 10_000,
    quantity: 12,
    items: [{partCode: 'R-10K'}, {partCode: '10k'}],
  });
});

test.each([
  [10, 1000],
  [3000, 4700],
  [1e6, 4700],
])('without %d Ω, the nearest owned value is %d Ω', async (value, expected) => {
  await createItems(repository, ['0R', '1k', '4k7']);

  expect((await findComponentStock(database, {unit: 'Ω', value})).value).toBe(
    expected,
  );
});

test('renaming a catalog reclassifies its items', async () => {
  const {catalogId} = await createItem(repository, {
    partCode: 'A1',
    description: '1k',
  });

  await repository.updateCatalog(catalogId, {
    name: 'Resistors',
    locationLabel: null,
  });

  expect(await listValues('Ω')).toEqual([1000]);
});

test('moving items out of a deleted catalog reclassifies them', async () => {
  const [moved, other] = await createItems(repository, [
    {catalog: 'Resistors', partCode: 'A1', description: '1k'},
    {catalog: 'Trimmers'},
  ]);

  await repository.deleteCatalog(moved.catalogId, other.catalogId);

  expect(await listValues('Ω')).toEqual([]);
});
