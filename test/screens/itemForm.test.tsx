import {screen} from '@testing-library/react-native';
import {
  createItem,
  createPhoto,
  createServices,
  exportTables,
  findOrCreateCatalog,
  listPhotoContents,
  readSnapshot,
} from '../support/factories';
import {failNextStatement} from '../support/faults';
import {
  fill,
  findControl,
  openCatalog,
  openItem,
  press,
  pressRapidly,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {stubPickedImages} from '../support/stubPickedImages';

let services;
beforeEach(async () => {
  services = await createServices();
  await findOrCreateCatalog(services.repository, 'Parts');
});

async function openNewItem(partCode = 'NE555') {
  await renderApp(services);
  await openCatalog();
  await press('Add item');
  await fill('Part code', partCode);
}

async function openSavedItem(fields) {
  await createItem(services.repository, fields);
  await renderApp(services);
  await openItem('R-10K');
}

async function listItems() {
  return (await exportTables(services.repository)).items;
}

async function listSavedPhotos() {
  return (await readSnapshot(services)).photos.map(({content}) =>
    Buffer.from(content, 'hex').toString(),
  );
}

test.each([
  ['Part code', ' ', 'Enter a part code'],
  ['Part code', 'x'.repeat(41), 'Use at most 40 characters'],
  ['Description', 'x'.repeat(201), 'Use at most 200 characters'],
  ['Initial quantity', '1.5', 'Enter a whole number from 0 to 999999'],
  ['Initial quantity', '1000000', 'Enter a whole number from 0 to 999999'],
  ['Low-stock threshold', '-1', 'Enter a whole number from 0 to 999999'],
])('refuses %s %j and writes nothing', async (label, text, message) => {
  await openNewItem();

  await fill(label, text);
  await press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await listItems()).toEqual([]);
});

test('a double tap on Save creates one item', async () => {
  await openNewItem();

  await pressRapidly(/^Save$/, 2);

  expect(await listItems()).toHaveLength(1);
});

test('a failed save keeps the typing, and Retry saves once', async () => {
  await openNewItem();
  failNextStatement(services, /INTO StockMovement/, 'database or disk is full');

  await press('Save');
  expect(screen.getByText('The device’s storage is full')).toBeOnTheScreen();
  await press('Retry');

  expect(await listItems()).toMatchObject([{partCode: 'NE555'}]);
});

test('"Save, add next" keeps only the catalog, location and threshold', async () => {
  await openNewItem();
  await fill('Description', 'Timer');
  await fill('Storage location', 'C1');
  await fill('Low-stock threshold', '3');
  await fill('Initial quantity', '9');

  await press('Save, add next');
  await fill('Part code', 'LM358');
  await press('Save');

  expect((await listItems())[1]).toMatchObject({
    partCode: 'LM358',
    description: '',
    storageLocation: 'C1',
    lowStockThreshold: 3,
    quantity: 0,
  });
});

test('leaving a changed form asks first and can keep the typing', async () => {
  await openNewItem();

  await press('Back', 'Keep editing');

  expect(screen.getByLabelText('Part code')).toHaveDisplayValue('NE555');
});

test('leaving right after "Save, add next" does not ask', async () => {
  await openNewItem();

  await press('Save, add next', 'Back');

  expect(await findControl('Deduct 1 from NE555')).toBeOnTheScreen();
});

test('points out an existing code with a link to its item', async () => {
  await createItem(services.repository, {
    partCode: 'NE555',
    initialQuantity: 7,
  });
  await openNewItem('ne555');

  await press('You already have NE555');

  expect(screen.getByLabelText('In stock: 7')).toBeOnTheScreen();
});

test('the catalog picker creates a catalog and selects it', async () => {
  await openNewItem();

  await press('Catalog:', 'New catalog');
  await fill('Name', 'Timers');
  await press('Save');

  expect(await findControl('Catalog: Timers')).toBeOnTheScreen();
  expect(screen.getByLabelText('Part code')).toHaveDisplayValue('NE555');
});

test('Duplicate copies the fields but not the count', async () => {
  await openSavedItem({description: '10 kΩ', storageLocation: 'A5'});

  await press('Duplicate', 'Save');

  expect((await listItems())[1]).toMatchObject({
    partCode: 'R-10K',
    description: '10 kΩ',
    storageLocation: 'A5',
    quantity: 0,
  });
});

test('an edit shows on the detail screen', async () => {
  await openSavedItem();

  await press('Edit R-10K');
  await fill('Bench notes', 'Pull-up');
  await press('Save');

  expect(screen.getByText('Pull-up')).toBeOnTheScreen();
});

test('the default threshold prefills a new item', async () => {
  await services.repository.saveSettings({language: null, defaultLowStock: 0});

  await openNewItem();

  expect(screen.getByLabelText('Low-stock threshold')).toHaveDisplayValue('0');
});

describe('photos', () => {
  test('are saved in the chosen order, without the removed one', async () => {
    stubPickedImages(services, ['a', 'b', 'c']);
    await openNewItem();

    await press('Library', 'Move photo 3 up', 'Remove photo 1', 'Save');

    expect(await listSavedPhotos()).toEqual(['c', 'b']);
    expect(services.fileSystem.files.size).toBe(2);
  });

  test('cannot exceed six', async () => {
    stubPickedImages(services, [...'abcdefg']);
    await openNewItem();

    await press('Library');

    expect(screen.getByText('6 / 6')).toBeOnTheScreen();
    expect(await findControl('Camera')).toBeDisabled();
  });

  test('stay as they were when an edit is discarded', async () => {
    stubPickedImages(services, ['new']);
    await openSavedItem({photos: [createPhoto(services, 'saved')]});

    await press('Edit R-10K', 'Remove photo 1', 'Camera', 'Back', 'Discard');

    expect(await listSavedPhotos()).toEqual(['saved']);
    expect(await listPhotoContents(services)).toEqual(['saved']);
  });

  test('leave no draft when the picker is cancelled and the form is closed', async () => {
    await openSavedItem();

    await press('Edit R-10K', 'Library', 'Back');

    expect(services.fileSystem.files.size).toBe(0);
  });

  test('open full screen from the carousel', async () => {
    await openSavedItem({
      photos: [createPhoto(services), createPhoto(services)],
    });

    await press('Open photo 1 of 2', 'Next photo');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});

describe('after the system ends the app behind the camera', () => {
  let closeCamera;
  afterEach(() => closeCamera([]));
  beforeEach(async () => {
    stubPickedImages(services, ['first']);
    await openNewItem();
    await press('Library');
    services.imagePicker.takePhoto = () =>
      new Promise(resolve => (closeCamera = resolve));
    await press('Camera');
    await restartApp(services);
  });

  test('the form can be continued with its photo', async () => {
    await press('Continue', 'Save');

    expect(await listItems()).toMatchObject([{partCode: 'NE555'}]);
    expect(await listSavedPhotos()).toEqual(['first']);
    expect(screen.queryByText('You have an unsaved item')).toBeNull();
  });

  test('leaving the continued form asks first', async () => {
    await press('Continue', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('discarding the draft deletes its files', async () => {
    await press('Discard');

    expect(services.fileSystem.files.size).toBe(0);
  });
});
