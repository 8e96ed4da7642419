import type {AppDriver} from '../browser/AppDriver';
import {defineScene, type Scene} from './scene';

const LONGEST_CODE = 'WMWM';

function openCatalogs(app: AppDriver): Promise<void> {
  return app.press(`${app.t('catalogs.title')},`);
}

async function openCatalog(app: AppDriver, name: string): Promise<void> {
  await openCatalogs(app);
  await app.press(name);
}

async function search(app: AppDriver, query: string): Promise<void> {
  await app.press(app.t('search.placeholder'));
  await app.fill(app.t('search.label'), query);
}

async function openItem(app: AppDriver, partCode: string): Promise<void> {
  await search(app, partCode);
  await app.press(partCode);
}

async function openNewItem(app: AppDriver): Promise<void> {
  await openCatalog(app, 'Resistors');
  await app.press(app.t('items.add'));
}

async function editItem(app: AppDriver, partCode: string): Promise<void> {
  await openItem(app, partCode);
  await app.press(`${app.t('common.edit')} ${partCode}`);
}

async function openCatalogDeletion(
  app: AppDriver,
  name: string,
): Promise<void> {
  await openCatalogs(app);
  await app.press(
    app.t('catalogs.organize'),
    `${app.t('common.delete')} ${name}`,
  );
}

async function pressCamera(app: AppDriver): Promise<void> {
  await openNewItem(app);
  await app.fill(app.t('items.partCode'), 'R-22K');
  await app.press(app.t('photos.camera'));
}

export const INVENTORY_SCENES: Scene[] = [
  defineScene('home', 'sample'),
  defineScene('home-empty', ''),
  defineScene('home-loading', 'fail=slow'),
  defineScene('home-error', 'fail=read'),
  defineScene('home-draft', 'sample&fail=permission', async (app, t) => {
    await pressCamera(app);
    await app.waitForText(t('photos.deniedTitle'));
    await app.page.reload();
    await app.waitForText(t('draft.title'));
  }),
  defineScene('startup-error', 'fail=open'),
  defineScene('render-error', 'sample&fail=render', app =>
    openCatalog(app, 'Analog ICs'),
  ),

  defineScene('catalogs', 'sample', openCatalogs),
  defineScene('catalogs-empty', '', openCatalogs),
  defineScene('catalogs-loading', 'fail=slow', openCatalogs),
  defineScene('catalogs-error', 'fail=read', openCatalogs),
  defineScene('catalogs-longest', 'sample=longest', openCatalogs),
  defineScene('catalogs-organize', 'sample', async (app, t) => {
    await openCatalogs(app);
    await app.press(t('catalogs.organize'));
  }),
  defineScene('catalog-delete', 'sample', app =>
    openCatalogDeletion(app, 'Resistors'),
  ),
  defineScene('catalog-delete-items', 'sample=longest', async (app, t) => {
    await openCatalogDeletion(app, 'Resistors');
    await app.select(t('catalogs.deleteItems'));
  }),
  defineScene(
    'catalog-delete-progress',
    'sample=20000&fail=slowCatalog',
    async (app, t) => {
      await openCatalogDeletion(app, 'Resistors');
      await app.press(t('catalogs.moveAndDelete'));
      await app.waitForText(t('catalogs.movingItems'));
    },
  ),
  defineScene(
    'catalog-form-progress',
    'sample=20000&fail=slowCatalog',
    async (app, t) => {
      await openCatalogs(app);
      await app.press(
        t('catalogs.organize'),
        t('catalogs.rename', {name: 'Resistors'}),
      );
      await app.fill(t('catalogs.name'), 'Trimmers');
      await app.press(t('common.save'));
      await app.waitForText(t('catalogs.updatingItems'));
    },
  ),
  defineScene('catalog-form-duplicate', 'sample', async (app, t) => {
    await openCatalogs(app);
    await app.press(t('catalogs.new'));
    await app.fill(t('catalogs.name'), 'resistors');
    await app.press(t('common.save'));
  }),
  defineScene('catalog-menu', 'sample', async (app, t) => {
    await openCatalog(app, 'Resistors');
    await app.press(t('catalogs.menu', {name: 'Resistors'}));
  }),

  defineScene('items', 'sample', app => openCatalog(app, 'Resistors')),
  defineScene('items-empty', 'sample', app => openCatalog(app, 'Connectors')),
  defineScene('items-longest', 'sample=longest', app =>
    openCatalog(app, 'Resistors'),
  ),
  defineScene('items-toast', 'sample', async (app, t) => {
    await openCatalog(app, 'Analog ICs');
    await app.press(t('stock.deductOne', {partCode: 'AMS1117-3.3'}));
  }),
  defineScene('items-write-error', 'sample&fail=write', async (app, t) => {
    await openCatalog(app, 'Analog ICs');
    await app.press(t('stock.deductOne', {partCode: 'AMS1117-3.3'}));
  }),
  defineScene('items-swipe', 'sample', async app => {
    await openCatalog(app, 'Analog ICs');
    await app.drag(app.findControl('AMS1117'), -150, 0);
  }),

  defineScene('item', 'sample', app => openItem(app, 'LM358N')),
  defineScene('item-missing-photo', 'sample', app => openItem(app, 'TL072CP')),
  defineScene('item-longest', 'sample=longest', app =>
    openItem(app, LONGEST_CODE),
  ),
  defineScene('item-photo', 'sample', async (app, t) => {
    await openItem(app, 'LM358N');
    await app.press(t('photos.open', {number: 1, total: 3}));
  }),
  defineScene('item-adjust', 'sample', async (app, t) => {
    await openItem(app, 'LM358N');
    await app.press(t('stock.adjust'));
    await app.fill(t('stock.amount'), '25');
  }),
  defineScene('item-adjust-refused', 'sample', async (app, t) => {
    await openItem(app, 'NE555P');
    await app.press(t('stock.adjust'));
    await app.fill(t('stock.amount'), '999999');
  }),
  defineScene('item-delete', 'sample', async (app, t) => {
    await openItem(app, 'LM358N');
    await app.press(t('common.delete'));
  }),

  defineScene('item-deleted', 'sample', async (app, t) => {
    // The form links to the original, which is deleted there.
    await openItem(app, 'NE555P');
    await app.press(
      t('items.duplicate'),
      t('items.alreadyExists', {partCode: 'NE555P'}),
      t('common.delete'),
      t('common.delete'),
    );
    await app.waitForText(t('items.new'));
    await app.press(t('common.back'));
    await app.waitForText(t('errors.notFound.item'));
  }),
  defineScene('item-form', 'sample', openNewItem),
  defineScene('item-form-invalid', 'sample', async (app, t) => {
    await openNewItem(app);
    await app.fill(t('items.initialQuantity'), '1.5');
    await app.press(t('common.save'));
  }),
  defineScene('item-form-write-error', 'sample&fail=write', async (app, t) => {
    await openNewItem(app);
    await app.fill(t('items.partCode'), 'R-10K');
    await app.press(t('common.save'));
  }),
  defineScene('item-form-catalogs', 'sample', async (app, t) => {
    await openNewItem(app);
    await app.press(`${t('items.catalog')}:`);
  }),
  defineScene('item-form-discard', 'sample', async (app, t) => {
    await openNewItem(app);
    await app.fill(t('items.partCode'), 'R-22K');
    await app.press(t('common.back'));
  }),
  defineScene('item-form-photos', 'sample', async (app, t) => {
    await editItem(app, 'LM358N');
    await app
      .findControl(t('photos.remove', {number: 3}))
      .scrollIntoViewIfNeeded();
  }),
  defineScene('item-form-longest', 'sample=longest', app =>
    editItem(app, LONGEST_CODE),
  ),
  defineScene('item-form-camera-denied', 'sample&fail=permission', pressCamera),
  defineScene('item-form-no-camera', 'sample&fail=camera', pressCamera),

  defineScene('search-start', 'sample', app => search(app, '')),
  defineScene('search', 'sample', app => search(app, '4k7')),
  defineScene('search-notes', 'sample', app => search(app, 'monitor')),
  defineScene('search-empty', 'sample', app => search(app, 'ATmega328P')),
  defineScene('low-stock', 'sample', (app, t) =>
    app.press(t('lowStock.title')),
  ),
  defineScene('low-stock-empty', '', (app, t) =>
    app.press(t('lowStock.title')),
  ),
  defineScene('low-stock-longest', 'sample=longest', (app, t) =>
    app.press(t('lowStock.title')),
  ),
];
