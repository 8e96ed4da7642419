import type {AppDriver} from '../browser/AppDriver';
import {defineScene, type Scene} from './scene';

const ORDER_CSV = [
  'Manufacture Part Number,Package,Description,Order Qty.',
  'CL21B104KBCNNNC,0805,100nF 50V X7R 0805,100',
  'NE555P,DIP-8,Timer,10',
  'SS34,SMA,Schottky diode 40V 3A,50',
  'RC0603FR-0722KL,0603,22k 1% resistor,2.5',
  'Total,,,162',
].join('\n');

function openSettings(app: AppDriver, ...buttonNames: string[]): Promise<void> {
  return app.press(app.t('settings.title'), ...buttonNames);
}

async function uploadSpreadsheet(
  app: AppDriver,
  content: string | Buffer,
): Promise<void> {
  await openSettings(app, app.t('spreadsheet.import'));
  await app.upload(app.t('common.chooseFile'), {
    name: 'order-2027-01.csv',
    content,
  });
}

async function importOrder(app: AppDriver): Promise<void> {
  await uploadSpreadsheet(app, ORDER_CSV);
  await app.press(app.t('spreadsheet.confirm', {count: 3}));
}

async function uploadOwnBackup(app: AppDriver): Promise<void> {
  await openSettings(app);
  const backup = await app.download(app.t('backup.export'));
  await app.press(app.t('backup.import'));
  await app.upload(app.t('common.chooseFile'), backup);
  await app.findControl(app.t('backup.replace')).waitFor();
}

export const TRANSFER_SCENES: Scene[] = [
  defineScene('settings', 'sample', app => openSettings(app)),
  defineScene('settings-about', '', async (app, t) => {
    await openSettings(app);
    await app.findControl(t('settings.licenses')).scrollIntoViewIfNeeded();
  }),
  defineScene('settings-language', '', (app, t) =>
    openSettings(app, t('settings.language')),
  ),
  defineScene('settings-threshold', '', (app, t) =>
    openSettings(app, t('settings.threshold'), '5'),
  ),
  defineScene('licenses', '', (app, t) =>
    openSettings(app, t('settings.licenses')),
  ),
  defineScene('license-text', '', (app, t) =>
    openSettings(app, t('settings.licenses'), 'Inter'),
  ),

  defineScene('backup-exported', 'sample', async (app, t) => {
    await openSettings(app);
    await app.download(t('backup.export'));
  }),
  defineScene('backup-no-space', 'sample&fail=space', (app, t) =>
    openSettings(app, t('backup.export')),
  ),
  defineScene('backup-import', '', (app, t) =>
    openSettings(app, t('backup.import')),
  ),
  defineScene('backup-confirm', 'sample', uploadOwnBackup),
  defineScene('backup-progress', 'sample&fail=slowWrite', async (app, t) => {
    await uploadOwnBackup(app);
    await app.press(t('backup.replace'));
  }),
  defineScene('backup-malformed', '', async (app, t) => {
    await openSettings(app, t('backup.import'));
    await app.upload(t('common.chooseFile'), {
      name: 'parts.csv',
      content: ORDER_CSV,
    });
  }),

  defineScene('csv-import', '', (app, t) =>
    openSettings(app, t('spreadsheet.import')),
  ),
  defineScene('csv-preview', 'sample', app =>
    uploadSpreadsheet(app, ORDER_CSV),
  ),
  defineScene('csv-preview-choices', 'sample', async (app, t) => {
    await uploadSpreadsheet(app, ORDER_CSV);
    await app.findControl(t('spreadsheet.encoding')).scrollIntoViewIfNeeded();
  }),
  defineScene('csv-columns', 'sample', async (app, t) => {
    await uploadSpreadsheet(app, ORDER_CSV);
    await app.press(t('spreadsheet.fields.quantity'));
  }),
  defineScene('csv-skipped', 'sample', async (app, t) => {
    await uploadSpreadsheet(app, ORDER_CSV);
    await app.press(t('spreadsheet.skipped'));
  }),
  defineScene('csv-no-header', '', app =>
    uploadSpreadsheet(app, 'NE555,10\nLM358,4'),
  ),
  defineScene('csv-encoding', '', app =>
    uploadSpreadsheet(app, Buffer.from('Código;Qtd\n10µF;5', 'latin1')),
  ),
  defineScene('csv-progress', 'sample&fail=slowWrite', importOrder),
  defineScene('csv-summary', 'sample', importOrder),
  defineScene('csv-export', 'sample', (app, t) =>
    openSettings(app, t('spreadsheet.export')),
  ),
];
