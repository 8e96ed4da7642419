import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createServices, putTemporaryFile} from './factories';

// The whole app runs on real timers, so queries and lists update outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Starts the real app on the adapters of `services`, and waits for Home. */
export async function renderApp(services) {
  const adapters = services ?? (await createServices());
  render(<App adapters={adapters} />);
  await screen.findByText('Stockohm');
  await flushUpdates();
  return adapters;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/** Lets pending reads and writes finish and render. */
export async function flushUpdates() {
  for (let round = 0; round < 10; round++) {
    await new Promise(resolve => setTimeout(resolve, 0));
  }
}

function createPrefixPattern(name) {
  return name instanceof RegExp
    ? name
    : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** The last match, because a sheet comes after the screen that it covers. */
export async function findControl(namePrefix, role = 'button') {
  const controls = await screen.findAllByRole(role, {
    name: createPrefixPattern(namePrefix),
  });
  return controls.at(-1);
}

export function queryControl(namePrefix, role = 'button') {
  return screen.queryByRole(role, {name: createPrefixPattern(namePrefix)});
}

async function pressControl(namePrefix, role) {
  await waitFor(async () =>
    expect(await findControl(namePrefix, role)).toBeEnabled(),
  );
  fireEvent.press(await findControl(namePrefix, role));
  await flushUpdates();
}

export async function press(...namePrefixes) {
  for (const namePrefix of namePrefixes) {
    await pressControl(namePrefix, 'button');
  }
}

/** Presses several times before anything can render. */
export async function pressRapidly(namePrefix, pressCount) {
  const control = await findControl(namePrefix);
  act(() => {
    for (let index = 0; index < pressCount; index++) {
      fireEvent.press(control);
    }
  });
  await flushUpdates();
}

export function select(namePrefix) {
  return pressControl(namePrefix, 'radio');
}

export function toggle(namePrefix) {
  return pressControl(namePrefix, 'switch');
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function search(query) {
  await press('Search code');
  await fill('Search', query);
}

export async function openItem(partCode) {
  await search(partCode);
  await press(partCode);
}

export function openCatalog(name = 'Parts') {
  return press('Catalogs,', name);
}

/** Makes the document picker return a file, and presses "Choose a file". */
export async function chooseFile(services, content, name = 'order.csv') {
  services.documentPicker.pickDocument = async () => ({
    name,
    path: putTemporaryFile(services, content),
  });
  await press('Choose a file');
}

/** The part codes of the visible rows, in order. */
export function getVisiblePartCodes() {
  return screen
    .queryAllByRole('button', {name: /^Deduct 1 from/})
    .map(button =>
      button.props.accessibilityLabel.replace('Deduct 1 from ', ''),
    );
}
