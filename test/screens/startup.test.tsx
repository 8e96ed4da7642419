import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createItem, createPhoto, createServices} from '../support/factories';
import {failNextStatement} from '../support/faults';
import {openCatalog, press, renderApp} from '../support/renderApp';

let services;
beforeEach(async () => {
  services = await createServices();
});

test("starts in the device's language", async () => {
  await renderApp({...services, getDeviceLanguage: () => 'pt'});

  expect(screen.getByText('Ferramentas')).toBeOnTheScreen();
});

test('a database that cannot open shows the cause, and Retry opens it', async () => {
  services.openSqlDriver = jest
    .fn(services.openSqlDriver)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  render(<App adapters={services} />);

  expect(
    await screen.findByText('unable to open database file'),
  ).toBeOnTheScreen();
  await press('Retry');

  expect(await screen.findByText('Tools')).toBeOnTheScreen();
});

test('a failed read of the settings never overwrites them', async () => {
  await services.repository.saveSettings({language: 'pt', defaultLowStock: 5});
  failNextStatement(services, /FROM Setting/);
  render(<App adapters={services} />);

  await press('Retry');

  expect(await screen.findByText('Ferramentas')).toBeOnTheScreen();
  expect(await services.repository.getSettings()).toEqual({
    language: 'pt',
    defaultLowStock: 5,
  });
});

test('the file clean-up starts only after Home has rendered', async () => {
  const homeStates = [];
  services.fileSystem.listFiles = async () => {
    homeStates.push(screen.queryByText('Tools') !== null);
    return [];
  };

  await renderApp(services);

  expect(new Set(homeStates)).toEqual(new Set([true]));
});

test('a render error shows a recovery screen that leads back to Home', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  await createItem(services.repository, {photos: [createPhoto(services)]});
  services.fileSystem.getImageUri = () => {
    throw new Error('render failed');
  };
  await renderApp(services);

  await openCatalog();
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  await press('Back to Home');

  expect(screen.getByText('Tools')).toBeOnTheScreen();
  consoleError.mockRestore();
});
