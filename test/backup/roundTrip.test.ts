import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {isStorableText} from '../../src/validations/fields';
import {
  createSourceInstall,
  createTargetInstall,
  exportBackupText,
  importBackup,
} from '../support/backups';
import {
  createItem,
  createItems,
  createNumberedCodes,
  createPhoto,
  createServices,
  exportTables,
  getPartCodes,
  listPhotoContents,
  readSnapshot,
} from '../support/factories';

async function expectRoundTrip(source, transformText = text => text) {
  const target = await createTargetInstall();

  await importBackup(target, transformText(await exportBackupText(source)));

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['as exported', text => text],
  ['re-indented', text => JSON.stringify(JSON.parse(text), null, 4)],
  ['minified with unescaped accents', text => JSON.stringify(JSON.parse(text))],
  [
    'with reordered keys',
    text => JSON.stringify(JSON.parse(text), reverseKeys),
  ],
  [
    'with reordered movements',
    text =>
      JSON.stringify({
        ...JSON.parse(text),
        movements: JSON.parse(text).movements.reverse(),
      }),
  ],
  ['with CRLF', text => `${text}\n`.replaceAll('\n', '\r\n')],
  ['with a byte order mark', text => `\ufeff${text}`],
])(
  'a backup %s restores every row, setting and photo byte',
  async (_name, transformText) => {
    await expectRoundTrip(await createSourceInstall(), transformText);
  },
);

test('restores an empty inventory', async () => {
  await expectRoundTrip(await createServices());
});

test('restores a backup of many chunks and batches', async () => {
  const source = await createServices();
  await createItems(source.repository, createNumberedCodes(600));
  await createItem(source.repository, {
    photos: [createPhoto(source, Buffer.alloc(400_000, 'stockohm'))],
  });

  await expectRoundTrip(source);
});

test('restores arbitrary Unicode text and photo bytes', async () => {
  const texts = fc
    .string({unit: 'binary', maxLength: 20})
    .map(text => text.trim())
    .filter(isStorableText);
  const names = texts.filter(Boolean);
  const items = fc.record({
    partCode: names,
    description: texts,
    storageLocation: fc.option(names),
    notes: texts,
    initialQuantity: fc.nat(999_999),
    photoBytes: fc.array(fc.uint8Array(), {maxLength: 2}),
  });

  await fc.assert(
    fc.asyncProperty(
      names,
      fc.array(items, {maxLength: 4}),
      async (catalog, entries) => {
        const source = await createServices();
        await createItems(
          source.repository,
          entries.map(({photoBytes, ...fields}) => ({
            ...fields,
            catalog,
            photos: photoBytes.map(bytes => createPhoto(source, bytes)),
          })),
        );
        await expectRoundTrip(source);
      },
    ),
    {numRuns: 40},
  );
});

test('a photo whose file is missing stays a placeholder', async () => {
  const source = await createServices();
  await createItem(source.repository, {
    photos: [{fileUri: 'photos/gone.jpg', width: 4, height: 3}],
  });

  await expectRoundTrip(source);
});

test('an import deletes the photo files that it replaces', async () => {
  const target = await createTargetInstall();
  await createItem(target.repository, {photos: [createPhoto(target, 'old')]});

  await importBackup(
    target,
    await exportBackupText(await createSourceInstall()),
  );

  expect(await listPhotoContents(target)).toEqual(['first', 'second']);
});

test('a path in a backup is never used as a path', async () => {
  const backup = JSON.parse(
    await exportBackupText(await createSourceInstall()),
  );
  backup.photos[0].fileUri = '../item-draft.json';
  const target = await createTargetInstall();

  await importBackup(target, JSON.stringify(backup));

  expect((await exportTables(target.repository)).photos[0].fileUri).toMatch(
    /^photos\/[\da-f-]{36}\.jpg$/,
  );
});

describe('the committed fixtures of format 1', () => {
  const backupBytes = readFileSync('test/fixtures/backup-format-1.json');
  const {settings, catalogs, items, movements, photos} = JSON.parse(
    backupBytes.toString(),
  );
  const openDatabaseFixture = () =>
    createServices({
      databaseBytes: readFileSync('test/fixtures/database-format-1.sqlite'),
    });

  test('the backup imports whole', async () => {
    const target = await createTargetInstall();

    await importBackup(target, backupBytes);

    expect(await exportTables(target.repository)).toMatchObject({
      settings,
      catalogs,
      items,
      movements,
    });
    expect(await listPhotoContents(target)).toEqual(['first', 'second']);
  });

  test('the database opens whole', async () => {
    const {repository} = await openDatabaseFixture();

    expect(await exportTables(repository)).toMatchObject({
      settings,
      catalogs,
      items,
      movements,
      photos: photos.map(({id, itemId}) => ({id, itemId})),
    });
  });

  test('the database can be searched by value', async () => {
    const {repository} = await openDatabaseFixture();

    expect(getPartCodes(await repository.searchItems('4700 ohm', 50))).toEqual([
      'R-4K7',
    ]);
  });
});
