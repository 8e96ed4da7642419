import {screen} from '@testing-library/react-native';
import {BACKUP_LIMITS} from '../../src/models/backup';
import {createSourceInstall, exportBackupText} from '../support/backups';
import {
  createItem,
  createPhoto,
  createServices,
  exportTables,
  readFileText,
  readSnapshot,
} from '../support/factories';
import {failNextStatement} from '../support/faults';
import {
  chooseFile,
  findControl,
  openCatalog,
  press,
  renderApp,
  restartApp,
  select,
} from '../support/renderApp';

let services;
beforeEach(async () => {
  services = await createServices();
  await createItem(services.repository, {
    partCode: 'OLD',
    photos: [createPhoto(services)],
  });
  await renderApp(services);
});

describe('preferences', () => {
  beforeEach(() => press('Settings'));

  test('the language applies at once', async () => {
    await press('Language');
    await select('Português');

    expect(screen.getByText('Configurações')).toBeOnTheScreen();
  });

  test('the language can be changed back', async () => {
    await press('Language');
    await select('Português');

    await press('Idioma');
    await select('English');

    expect(screen.getByText('Settings')).toBeOnTheScreen();
  });

  test('both settings survive a restart', async () => {
    await press('Default low-stock', /^7$/, 'Save', 'Language');
    await select('Português');

    await restartApp(services);
    await press('Configurações');

    expect(await findControl('Estoque mínimo padrão, 7')).toBeOnTheScreen();
  });

  test('a failed write keeps the previous language until Retry succeeds', async () => {
    // redux-persist logs each failed write outside production.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    failNextStatement(services, /INTO Setting/);

    await press('Language');
    await select('Português');
    expect(await findControl('Language, English')).toBeOnTheScreen();
    await press('Retry');

    expect(await services.repository.getSettings()).toMatchObject({
      language: 'pt',
    });
  });
});

describe('export', () => {
  test('shares the backup and shows its date', async () => {
    const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

    await press('Settings', 'Export backup');

    expect(await findControl('Latest export, Today')).toBeOnTheScreen();
    expect(
      JSON.parse(readFileText(services, shareFile.mock.calls[0][0])).items,
    ).toMatchObject([{partCode: 'OLD'}]);
  });

  test('offers to leave out the photos when the backup would be too large', async () => {
    const [file] = await services.fileSystem.listFiles('/app/data/photos');
    jest
      .spyOn(services.fileSystem, 'listFiles')
      .mockImplementation(async directory =>
        directory.endsWith('photos')
          ? [{...file, sizeBytes: BACKUP_LIMITS.fileBytes}]
          : [],
      );

    await press('Settings', 'Export backup', 'Export without photos');

    expect(screen.getByText('Backup saved on this device')).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function chooseBackup(content) {
    await press('Settings', 'Import backup');
    await chooseFile(services, content, 'backup.json');
  }

  test('compares the backup with the current data before replacing anything', async () => {
    const before = await readSnapshot(services);

    await chooseBackup(await exportBackupText(await createSourceInstall()));

    expect(screen.getByLabelText('Items. Now: 1. Backup: 2')).toBeOnTheScreen();
    expect(await readSnapshot(services)).toEqual(before);
  });

  test('offers to export the current data first', async () => {
    const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
    await chooseBackup(await exportBackupText(await createSourceInstall()));

    await press('Export current data');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('on confirmation, Home and the settings follow at once', async () => {
    await chooseBackup(await exportBackupText(await createSourceInstall()));

    await press('Replace all data');

    expect(await screen.findByLabelText('Itens: 2')).toBeOnTheScreen();
    expect(screen.getByText('Backup importado')).toBeOnTheScreen();
  });

  test('a restored quantity replaces one that was just changed', async () => {
    const backupText = await exportBackupText(services);
    await openCatalog();
    await press('Deduct 1', 'Back', 'Back');

    await chooseBackup(backupText);
    await press('Replace all data');
    await openCatalog();

    expect(await findControl('10 in stock')).toBeOnTheScreen();
  });

  test('a failure keeps the data, and Retry succeeds', async () => {
    await chooseBackup(await exportBackupText(await createSourceInstall()));
    failNextStatement(services, /INTO ItemPhoto/);

    await press('Replace all data');
    expect((await exportTables(services.repository)).items).toMatchObject([
      {partCode: 'OLD'},
    ]);
    await press('Retry');

    expect(await screen.findByLabelText('Itens: 2')).toBeOnTheScreen();
  });

  test.each([
    [
      '{"format":"stockohm-backup","schemaVersion":1,"items":[',
      'Backup file not recognized',
      /The file is incomplete/,
    ],
    [
      '{"format":"stockohm-backup","schemaVersion":2}',
      'This backup is from a newer version of Stockohm',
      /Update the app/,
    ],
  ])('%s is refused with its cause', async (content, message, cause) => {
    await chooseBackup(content);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('leaving deletes the temporary copy of the file', async () => {
    await chooseBackup('{}');

    await press('Back');

    expect(
      await services.fileSystem.listFiles(
        services.fileSystem.temporaryDirectory,
      ),
    ).toEqual([]);
  });
});
