import {expect} from '@playwright/test';
import {AppDriver} from '../../dev/browser/AppDriver';
import {test} from './fixtures';

async function createPart(app, partCode) {
  await app.press('Catalogs,', 'Create');
  await app.fill('Name', 'Resistors');
  await app.press('Save', 'Resistors', 'Add item');
  await app.fill('Part code', partCode);
  await app.fill('Initial quantity', '50');
}

async function openItem(app, partCode) {
  await app.press('Search code');
  await app.fill('Search', partCode);
  await app.press(partCode);
}

async function drawPng(page, width, height) {
  const dataUrl = await page.evaluate(
    size => Object.assign(document.createElement('canvas'), size).toDataURL(),
    {width, height},
  );
  return {
    name: 'photo.png',
    content: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

function findPhoto(page) {
  return page.getByTestId('photo').filter({visible: true}).first();
}

test("a part is added, found, deducted and kept over a reload, and Ohm's Law works", async ({
  app,
  page,
}) => {
  await page.goto('/');
  await createPart(app, 'R-4K7');
  await app.press('Save');
  await app.findControl('50 in stock').waitFor();
  await app.press('Back', 'Back', 'Search code');
  await app.fill('Search', '4.7k');
  await app.press('Deduct 1 from R-4K7');
  await app.waitForText('50 → 49');

  await page.reload();
  await app.press('Ohm’s Law');
  await app.fill('Electrical voltage', '12');
  await app.fill('Resistance', '4.7');
  await app.press('k, kilo');

  await expect(app.findField('Electrical current')).toHaveValue('2.553 mA');
  await expect(page.getByText('4.7 kΩ: 49 in stock')).toBeVisible();
});

test('a backup brings an item and its photo to an empty install', async ({
  app,
  page,
  browser,
  baseURL,
}) => {
  await page.goto('/');
  await createPart(app, 'R-10K');
  await app.upload('Library', await drawPng(page, 3200, 1600));
  await app.waitForText('1 / 6');
  await app.press('Save');
  await app.findControl('50 in stock').waitFor();
  await app.press('Back', 'Back', 'Settings');
  const backup = await app.download('Export backup');

  const newInstall = new AppDriver(await browser.newPage());
  await newInstall.page.goto(baseURL);
  await newInstall.press('Settings', 'Import backup');
  await newInstall.upload('Choose a file', backup);
  await newInstall.press('Replace all data', 'Settings');
  const secondBackup = await newInstall.download('Export backup');

  const [original, restored] = [backup, secondBackup].map(({content}) => ({
    ...JSON.parse(content),
    exportedAt: null,
  }));
  expect(original.photos).toMatchObject([
    {width: 1600, height: 800, data: expect.stringMatching(/^\/9j\//)},
  ]);
  expect(restored).toEqual(original);
});

test('a spreadsheet is imported and exported again', async ({app, page}) => {
  await page.goto('/');
  await app.press('Catalogs,', 'Import a spreadsheet');
  await app.upload('Choose a file', {
    name: 'Gaveta.csv',
    content: 'Código;Descrição;Qtd\nR1;4,7k;1.000',
  });
  await app.press(
    'Import 1 row',
    'Done',
    'Gaveta',
    'More actions',
    'Export as CSV',
  );

  const {content} = await app.download('Share CSV file');

  expect(content.toString()).toContain('Gaveta,R1,"4,7k",,1000');
});

test('dragging a handle reorders the catalogs', async ({app, page}) => {
  await page.goto('/?sample');
  await app.press('Catalogs,', 'Reorder');

  await app.drag(page.getByTestId('drag-handle-Analog ICs'), 0, -150);

  await expect(app.findControl('Move Analog ICs up')).toBeDisabled();
});

test('a renamed catalog is kept over a reload', async ({app, page}) => {
  await page.goto('/?sample');
  await app.press('Catalogs,', 'Reorder', 'Rename Connectors');
  await app.fill('Name', 'Headers');
  await app.press('Save');
  await app.findControl('Rename Headers').waitFor();

  await page.reload();
  await app.press('Catalogs,');

  await expect(app.findControl('Headers')).toBeVisible();
});

test('swiping a row reveals Edit', async ({app, page}) => {
  await page.goto('/?sample');
  await app.press('Catalogs,', 'Analog ICs');

  await app.drag(app.findControl('NE555P'), -110, 0);
  await expect(page.getByRole('heading', {name: 'Analog ICs'})).toBeVisible();
  await app.press('Edit NE555P');

  await expect(app.findField('Part code')).toHaveValue('NE555P');
});

test('scrolling a list loads its later pages', async ({app, page}) => {
  await page.goto('/?sample=1000');
  await app.press('Catalogs,', 'Inductors');
  await app.findControl('LQH').hover();

  // Codes that begin with SRN sort after the first page of 50.
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.findControl('SRN')).toBeAttached({timeout: 300});
  }).toPass();
});

test('the photo viewer zooms in', async ({app, page}) => {
  await page.goto('/?sample');
  await openItem(app, 'LM358N');

  await app.press('Open photo 1', 'Zoom in');

  await expect
    .poll(async () => (await findPhoto(page).boundingBox()).width)
    .toBeCloseTo(780, 0);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('a pinch zooms the photo', async ({app, page}) => {
    await page.goto('/?sample');
    await openItem(app, 'LM358N');
    await app.press('Open photo 1');
    await app.findControl('Zoom in').waitFor();

    await app.pinch({x: 195, y: 400}, 60, 240);

    await expect
      .poll(async () => (await findPhoto(page).boundingBox()).width)
      .toBeGreaterThan(2 * 390);
  });
});

test.describe("a sheet's handle", () => {
  test.beforeEach(async ({app, page}) => {
    await page.goto('/');
    await app.press('Settings', 'Language');
  });

  test('closes it when dragged down', async ({app, page}) => {
    await app.drag(page.getByTestId('sheet-handle'), 0, 150);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('leaves it open after a short drag', async ({app, page}) => {
    await app.drag(page.getByTestId('sheet-handle'), 0, 40);
    await app.select('Português');

    await expect(
      page.getByRole('heading', {name: 'Configurações'}),
    ).toBeVisible();
  });
});

test('a toast does not cover the button that was just pressed', async ({
  app,
  page,
}) => {
  await page.goto('/?sample');
  await app.press('Catalogs,', 'Resistors');
  const button = app.findControl('Deduct 1 from R-4K7');

  await button.click();

  const [toastBox, buttonBox] = [
    await page.getByRole('status').boundingBox(),
    await button.boundingBox(),
  ];
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test('a four-figure result fits its block at 360 wide', async ({app, page}) => {
  await page.setViewportSize({width: 360, height: 740});
  await page.goto('/');
  await app.press('Ohm’s Law');
  await app.fill('Electrical voltage', '1');
  await app.fill('Electrical current', '.8888');

  const field = app.findField('Power');

  await expect(field).toHaveValue('888.8 mW');
  expect(
    await field.evaluate(input => input.scrollWidth - input.clientWidth),
  ).toBe(0);
});

test('six Portuguese color names fit under the bands at 320 wide', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await page.goto('/?language=pt');
  await app.press('Código de cores');
  await app.select('6 faixas');
  await app.fill('Valor a codificar', '22k2');
  for (const band of ['Tolerância', 'Coef.']) {
    await app.press(band);
    await app.select('Vermelho');
  }

  const names = page.getByTestId('band-name');
  await expect(names).toHaveText(new Array(6).fill('Vermelho'));
  const boxes = await names.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );
  const overlaps = boxes.filter(box =>
    boxes.some(
      other =>
        other !== box &&
        box.left < other.right &&
        other.left < box.right &&
        box.top < other.bottom &&
        other.top < box.bottom,
    ),
  );
  expect(overlaps).toEqual([]);
  expect(
    boxes.filter(box => box.left < 16 || box.right > 304 || box.height > 16),
  ).toEqual([]);
});
