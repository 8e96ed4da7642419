import {fireEvent, screen} from '@testing-library/react-native';
import * as photoModule from '../../src/components/Photo';
import {Database} from '../../src/services/database/Database';
import {
  createItem,
  createItems,
  createNumberedCodes,
  createPhoto,
  createServices,
} from '../support/factories';
import {failNextStatement} from '../support/faults';
import {
  fill,
  findControl,
  flushUpdates,
  getVisiblePartCodes,
  openCatalog,
  openItem,
  press,
  pressRapidly,
  queryControl,
  renderApp,
  search,
  select,
} from '../support/renderApp';

let services;
let repository;
beforeEach(async () => {
  services = await createServices();
  repository = services.repository;
});

async function renderWithItems(entries) {
  const items = await createItems(repository, entries);
  await renderApp(services);
  return items;
}

async function listDeltas({id}) {
  return (await repository.listMovements(id)).map(movement => movement.delta);
}

describe('the item list', () => {
  test('20 rapid taps from 10 in stock leave 0 with 10 movements', async () => {
    const [item] = await renderWithItems([{initialQuantity: 10}]);
    await openCatalog();

    await pressRapidly('Deduct 1 from R-10K', 20);

    expect(await findControl('0 in stock')).toBeOnTheScreen();
    expect(screen.getByText('Only 0 in stock')).toBeOnTheScreen();
    expect(await listDeltas(item)).toEqual([...new Array(10).fill(-1), 10]);
  });

  test('Undo writes the reversing movement', async () => {
    const [item] = await renderWithItems([{initialQuantity: 10}]);
    await openCatalog();

    await press('Deduct 1');
    expect(screen.getByText('10 → 9')).toBeOnTheScreen();
    await press('Undo');

    expect(await listDeltas(item)).toEqual([1, -1, 10]);
  });

  test('a failed tap keeps the quantity, and Retry deducts once', async () => {
    const [item] = await renderWithItems([{initialQuantity: 10}]);
    await openCatalog();
    failNextStatement(services, /COMMIT/);

    await press('Deduct 1');
    expect(await findControl('10 in stock')).toBeOnTheScreen();
    await pressRapidly('Retry', 2);

    expect(await listDeltas(item)).toEqual([-1, 10]);
  });

  test('a row shows the word Low once it reaches its threshold', async () => {
    await renderWithItems([{initialQuantity: 6, lowStockThreshold: 5}]);
    await openCatalog();
    expect(screen.queryByText('Low')).toBeNull();

    await press('Deduct 1');

    expect(screen.getByText('Low')).toBeOnTheScreen();
  });

  test('a tap does not move a row that is sorted by quantity', async () => {
    await renderWithItems([
      {partCode: 'A', initialQuantity: 2},
      {partCode: 'B', initialQuantity: 1},
    ]);
    await openCatalog();
    await select('Quantity');

    await press('Add 1 to B', 'Add 1 to B');

    expect(getVisiblePartCodes()).toEqual(['B', 'A']);
  });

  test('a tap re-renders only its own row', async () => {
    const photos = [createPhoto(services), createPhoto(services)];
    await renderWithItems([
      {partCode: 'A', photos: [photos[0]]},
      {partCode: 'B', photos: [photos[1]]},
    ]);
    const renderThumbnail = jest.spyOn(photoModule, 'Photo');
    await openCatalog();
    renderThumbnail.mockClear();

    await press('Deduct 1 from B');

    expect(renderThumbnail.mock.calls.map(([props]) => props.fileUri)).toEqual([
      photos[1].fileUri,
    ]);
    renderThumbnail.mockRestore();
  });

  test('the quantity opens the Adjust sheet, which can set the count', async () => {
    const [item] = await renderWithItems([{initialQuantity: 10}]);
    await openCatalog();

    await press('10 in stock');
    await select('Set count');
    await press(/^0$/, 'Set count to 0');

    expect(await listDeltas(item)).toEqual([-10, 10]);
  });

  test('a failed read shows the error and not an empty list', async () => {
    await renderWithItems(['A']);
    await press('Catalogs,');
    failNextStatement(services, /AS cursor/);

    await press('Parts');
    expect(screen.queryByText('No items yet')).toBeNull();
    await press('Retry');

    expect(getVisiblePartCodes()).toEqual(['A']);
  });
});

describe('search', () => {
  test('deducts from a result, and Home then counts the part as low', async () => {
    await renderWithItems([
      {partCode: 'R-4K7', initialQuantity: 6, lowStockThreshold: 5},
    ]);

    await search('4.7k');
    await press('Deduct 1 from R-4K7', 'Back');

    expect(await findControl('Low stock: 1')).toBeOnTheScreen();
  });

  test('groups results by catalog, the best group first', async () => {
    await renderWithItems([
      {partCode: 'XLM', catalog: 'First'},
      {partCode: 'LM', catalog: 'Second'},
      {partCode: 'ZLM', catalog: 'Second'},
    ]);

    await search('lm');

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['Second', 'First']);
    expect(getVisiblePartCodes()).toEqual(['LM', 'ZLM', 'XLM']);
  });

  test('shows the excerpt of a match in the notes', async () => {
    await renderWithItems([{notes: 'Salvaged from a monitor'}]);

    await search('monitor');

    expect(screen.getByText('…from a monitor')).toBeOnTheScreen();
  });

  test('Show more loads the remaining results', async () => {
    await renderWithItems(createNumberedCodes(51));
    await search('P');

    await press('Show more');

    expect(queryControl('Show more')).toBeNull();
  });

  test('offers to add a part that it cannot find', async () => {
    await renderWithItems(['A']);

    await search('BC547');
    await press('Add this part');

    expect(screen.getByLabelText('Part code')).toHaveDisplayValue('BC547');
  });

  test('a slow search never overwrites the results of a newer one', async () => {
    await renderWithItems(['OLD', 'NEW']);
    await press('Search code');
    let finishSlowSearch;
    jest
      .spyOn(Database.prototype, 'execute')
      .mockImplementationOnce(
        () => new Promise(resolve => (finishSlowSearch = resolve)),
      );

    await fill('Search', 'OLD');
    await fill('Search', 'NEW');
    finishSlowSearch([]);
    await flushUpdates();

    expect(getVisiblePartCodes()).toEqual(['NEW']);
  });
});

describe('low stock', () => {
  const ENTRIES = [
    {
      partCode: 'A',
      description: 'Timer',
      initialQuantity: 1,
      lowStockThreshold: 1,
    },
    {
      partCode: 'B',
      catalog: 'Diodes',
      initialQuantity: 0,
      lowStockThreshold: 5,
    },
    {partCode: 'C', initialQuantity: 9, lowStockThreshold: 1},
  ];

  test('marks an out-of-stock part in words', async () => {
    await renderWithItems(ENTRIES);

    await press('Low stock: 2');

    expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  });

  test('a restocked part stays in place', async () => {
    await renderWithItems(ENTRIES);

    await press('Low stock', 'Add 1 to A');

    expect(getVisiblePartCodes()).toEqual(['A', 'B']);
  });

  test('Share list sends the parts by catalog', async () => {
    const shareText = jest.spyOn(services.shareSheet, 'shareText');
    await renderWithItems(ENTRIES);

    await press('Low stock', 'Share list');

    expect(shareText).toHaveBeenCalledWith(
      'Shopping list\n\nParts\n• A · Timer · 1 in stock\n\nDiodes\n• B · Out of stock',
    );
  });
});

describe('item detail', () => {
  test('deletes the item after confirmation', async () => {
    await renderWithItems(['A', 'B']);
    await openCatalog();

    await press(/^A$/, 'Delete A', /^Delete$/);

    expect(getVisiblePartCodes()).toEqual(['B']);
  });

  test('says so when its item no longer exists', async () => {
    const [item] = await renderWithItems(['A']);
    await openCatalog();
    await repository.deleteItem(item.id);

    await press(/^A$/);

    expect(screen.getByText('This item no longer exists')).toBeOnTheScreen();
  });

  test('shows a placeholder for a photo that fails to load', async () => {
    await createItem(repository, {
      photos: [{fileUri: 'photos/gone.jpg', width: 4, height: 3}],
    });
    await renderApp(services);
    await openItem('R-10K');

    fireEvent(
      screen.getAllByTestId('photo', {includeHiddenElements: true}).at(-1),
      'error',
    );

    expect(screen.getByText('Photo file not found')).toBeOnTheScreen();
  });
});
