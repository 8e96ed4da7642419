import {screen} from '@testing-library/react-native';
import {findDropIndex} from '../../src/screens/catalogs/components/dragGeometry';
import {createItems, createServices} from '../support/factories';
import {failNextStatement, pauseCalls} from '../support/faults';
import {
  fill,
  findControl,
  press,
  pressRapidly,
  queryControl,
  renderApp,
  select,
} from '../support/renderApp';

let services;

async function openCatalogList(...names) {
  services = await createServices();
  await createItems(
    services.repository,
    names.map(catalog => ({catalog})),
  );
  await renderApp(services);
  await press('Catalogs,');
}

async function listItemCounts() {
  return (await services.repository.listCatalogs()).map(
    ({name, itemCount}) => `${name} ${itemCount}`,
  );
}

test('a new catalog appears with its location and count', async () => {
  await openCatalogList();

  await press('Create');
  await fill('Name', ' Resistors ');
  await fill('Location label', 'Shelf 2');
  await press('Save');

  expect(await findControl('Resistors, Shelf 2 · No items')).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(61), 'Use at most 60 characters'],
  ['a\0b', 'Remove the unsupported character'],
])('the name %j is refused under its field', async (name, message) => {
  await openCatalogList();

  await press('Create');
  await fill('Name', name);
  await press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await listItemCounts()).toEqual([]);
});

test('renames a catalog', async () => {
  await openCatalogList('Old');

  await press('Reorder', 'Rename Old');
  await fill('Name', 'New');
  await press('Save');

  expect(await findControl('Rename New')).toBeOnTheScreen();
});

test('the arrow buttons reorder catalogs', async () => {
  await openCatalogList('A', 'B', 'C');

  await press('Reorder', 'Move C up', 'Move C up');

  expect(await listItemCounts()).toEqual(['C 1', 'A 1', 'B 1']);
});

test('a failed reorder keeps the order until Retry succeeds', async () => {
  await openCatalogList('A', 'B');
  failNextStatement(services, /Catalog SET/);

  await press('Reorder', 'Move B up');
  expect(await findControl('Move A up')).toBeDisabled();
  await press('Retry');

  expect(await findControl('Move B up')).toBeDisabled();
});

test.each([
  [0, 29, 0],
  [0, 31, 1],
  [0, 900, 2],
  [2, -100, 0],
])(
  'dragging row %d by %d drops it at %d',
  (fromIndex, translationY, expected) => {
    expect(findDropIndex([60, 60, 100], fromIndex, translationY)).toBe(
      expected,
    );
  },
);

test('deleting a catalog can move its items', async () => {
  await openCatalogList('A', 'B', 'C');

  await press('Reorder', 'Delete A');
  await select('C');
  await press('Move and delete');

  expect(await listItemCounts()).toEqual(['B 1', 'C 2']);
});

test('deleting a catalog can delete its items', async () => {
  await openCatalogList('A', 'B');

  await press('Reorder', 'Delete A');
  await select('Delete items too');
  await press(/^Delete$/);

  expect(await listItemCounts()).toEqual(['B 1']);
});

test('Cancel during a deletion keeps the catalog and its items', async () => {
  await openCatalogList('A');
  await press('Reorder', 'Delete A');
  const resumeCalls = pauseCalls(services);

  await press(/^Delete$/, 'Cancel');
  resumeCalls();

  expect(await listItemCounts()).toEqual(['A 1']);
});

test('deleting the only catalog does not offer a move', async () => {
  await openCatalogList('A');

  await press('Reorder', 'Delete A');

  expect(screen.getByText(/Its item will be deleted/)).toBeOnTheScreen();
  expect(queryControl('Move items', 'radio')).toBeNull();
});

test('a double tap opens one screen', async () => {
  await openCatalogList('A');

  await pressRapidly('A,', 2);
  await press('Back');

  expect(await findControl('New catalog')).toBeOnTheScreen();
});

test('a double tap on Back closes one screen', async () => {
  await openCatalogList('A');
  await press('A,');

  await pressRapidly('Back', 2);

  expect(await findControl('New catalog')).toBeOnTheScreen();
});
