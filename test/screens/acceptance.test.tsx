import {screen, within} from '@testing-library/react-native';
import {
  createItem,
  createServices,
  exportTables,
  findOrCreateCatalog,
} from '../support/factories';
import {
  fill,
  findControl,
  openCatalog,
  openItem,
  press,
  renderApp,
  select,
} from '../support/renderApp';

let services;
beforeEach(async () => {
  services = await createServices();
});

function getBlock(name) {
  return within(screen.getByLabelText(name));
}

function getHistory() {
  return screen
    .getAllByLabelText(/^(Initial|Deducted|Restocked|Count set) [+−]/)
    .map(row => row.props['aria-label'].split(',')[0]);
}

test('1. a fresh install shows the empty catalog list with Create', async () => {
  await renderApp(services);

  await press('Catalogs,');

  expect(screen.getByText('No catalogs yet')).toBeOnTheScreen();
  expect(await findControl('Create')).toBeOnTheScreen();
  expect(Object.values(await exportTables(services.repository)).flat()).toEqual(
    [],
  );
});

test('2. a duplicate catalog name shows a uniqueness error', async () => {
  await findOrCreateCatalog(services.repository, 'Resistors');
  await renderApp(services);

  await press('Catalogs,', 'New catalog');
  await fill('Name', 'resistors');
  await press('Save');

  expect(
    screen.getByText('A catalog with this name already exists'),
  ).toBeOnTheScreen();
});

test('3. a new item shows its quantity and one initial entry', async () => {
  await findOrCreateCatalog(services.repository, 'Parts');
  await renderApp(services);

  await openCatalog();
  await press('Add item');
  await fill('Part code', 'R-10K');
  await fill('Initial quantity', '50');
  await press('Save');

  expect(await findControl('50 in stock, adjust R-10K')).toHaveTextContent(
    '50',
  );
  await press('R-10K');
  expect(getHistory()).toEqual(['Initial +50']);
});

test('4. deducting 1 and restocking 10 from 50 gives 59 and two movements', async () => {
  await createItem(services.repository, {initialQuantity: 50});
  await renderApp(services);

  await openItem('R-10K');
  await press('−1', 'Adjust…');
  await select('Restock');
  await press(/^1$/, /^0$/, 'Restock 10');

  expect(screen.getByLabelText('In stock: 59')).toBeOnTheScreen();
  expect(getHistory()).toEqual(['Restocked +10', 'Deducted −1', 'Initial +50']);
});

test('5. deducting 5 from 2 is blocked', async () => {
  await createItem(services.repository, {initialQuantity: 2});
  await renderApp(services);

  await openItem('R-10K');
  await press('Adjust…', /^5$/);

  expect(screen.getByText('Only 2 in stock')).toBeOnTheScreen();
  expect(await findControl('Deduct 5')).toBeDisabled();
});

test('6. a denied camera permission offers Open Settings, and the item still saves', async () => {
  services.permissions.requestCamera = async () => 'denied';
  const openSettings = jest.spyOn(services.permissions, 'openSettings');
  await findOrCreateCatalog(services.repository, 'Parts');
  await renderApp(services);
  await openCatalog();
  await press('Add item');
  await fill('Part code', 'NE555');

  await press('Camera');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Open Settings', 'Save');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await findControl('Deduct 1 from NE555')).toBeOnTheScreen();
});

test("7. Ohm's Law gives 6 Ω and 24 W for 12 V and 2 A", async () => {
  await renderApp(services);

  await press('Ohm’s Law');
  await fill('Electrical voltage (V)', '12');
  await fill('Electrical current (A)', '2');

  expect(
    getBlock('RESULT: Resistance (Ω)').getByDisplayValue('6 Ω'),
  ).toBeOnTheScreen();
  expect(
    getBlock('RESULT: Power (W)').getByDisplayValue('24 W'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('RESULT')).toHaveLength(2);
});

test('8. the divider gives 5 V for 10 V and two 1 kΩ resistors', async () => {
  await renderApp(services);

  await press('Voltage divider');
  await fill('Input voltage (V)', '10');
  await fill('R1 (Ω)', '1k');
  await fill('R2 (Ω)', '1k');

  expect(
    getBlock('RESULT: Output voltage (V)').getByText('5 V'),
  ).toBeOnTheScreen();
});

test('9. sizing 5 V to 6 V shows the message and no result', async () => {
  await renderApp(services);

  await press('Voltage divider');
  await select('Size resistors');
  await fill('Input voltage (V)', '5');
  await fill('Output voltage (V)', '6');
  await fill('R1 (Ω)', '1k');

  expect(
    screen.getByText('Output voltage must be lower than input voltage'),
  ).toBeOnTheScreen();
  expect(getBlock('RESULT: R2 (Ω)').getByText('–')).toBeOnTheScreen();
});

test('10. brown-black-orange-gold is 10 kΩ ±5%, with the names under the bands', async () => {
  await renderApp(services);

  await press('Color code');
  for (const [band, color] of [
    ['1st digit', 'Brown'],
    ['2nd digit', 'Black'],
    ['Multiplier', 'Orange'],
    ['Tolerance', 'Gold'],
  ]) {
    await press(band);
    await select(color);
  }

  expect(screen.getByText('10 kΩ ±5%')).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: /^Resistor/})).toHaveTextContent(
    'BrownBlackOrangeGold',
  );
});

test('11. two 10 µF capacitors in series give 5 µF', async () => {
  await renderApp(services);

  await press('Combinations');
  await select('Capacitor');
  await select('Series');
  await fill('C1 (F)', '10µ');
  await fill('C2 (F)', '10u');

  expect(
    getBlock('RESULT: Equivalent capacitance (F)').getByText('5 µF'),
  ).toBeOnTheScreen();
});

test('12. offline, AWG 12 shows 41 A and 9.3 A under distinct headers', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('offline'));
  await renderApp(services);

  await press('AWG table', '12 AWG');

  expect(screen.getByText('Chassis wiring: 41 A')).toBeOnTheScreen();
  expect(screen.getByText('Power transmission: 9.3 A')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
