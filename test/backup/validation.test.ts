import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {BACKUP_LIMITS, BackupFileError} from '../../src/models/backup';
import {inspectBackup} from '../../src/services/backup/inspectBackup';
import {ignoreProgress} from '../../src/utils/progress';
import {createTargetInstall, importBackup} from '../support/backups';
import {createItem, putTemporaryFile, readSnapshot} from '../support/factories';

const BACKUP_BYTES = readFileSync('test/fixtures/backup-format-1.json');

let services;
beforeEach(async () => {
  services = await createTargetInstall();
});

function inspectContent(content) {
  return inspectBackup(
    services.fileSystem,
    putTemporaryFile(services, content),
    ignoreProgress,
  );
}

test('summarizes a valid backup', async () => {
  expect(await inspectContent(BACKUP_BYTES)).toMatchObject({
    counts: {catalogs: 2, items: 2, movements: 4, photos: 2},
    settings: {language: 'pt', defaultLowStock: 5},
  });
});

test.each(['', 'Part,Qty\nNE555,4', '[]', '{}', '{"name":"stockohm"}'])(
  '"%s" is not a backup',
  async content => {
    await expect(inspectContent(content)).rejects.toMatchObject({
      problem: {code: 'notBackup'},
    });
  },
);

test.each([
  ['newerVersion', 'a higher version', backup => (backup.schemaVersion = 2)],
  ['unknownVersion', 'version 0', backup => (backup.schemaVersion = 0)],
  ['missingTable', 'no movements', backup => delete backup.movements],
  [
    'missingTable',
    'a table that is not an array',
    backup => (backup.photos = {}),
  ],
  [
    'invalidRecord',
    'a code over the limit',
    backup => (backup.items[0].partCode = 'X'.repeat(41)),
  ],
  [
    'invalidRecord',
    'a negative quantity',
    backup => (backup.items[0].quantity = -1),
  ],
  [
    'invalidRecord',
    'a NUL character',
    backup => (backup.items[0].notes = 'a\0b'),
  ],
  [
    'invalidRecord',
    'an invalid date',
    backup => (backup.movements[0].at = 'yesterday'),
  ],
  [
    'invalidRecord',
    'an unknown language',
    backup => backup.settings.push({key: 'language', value: 'xx'}),
  ],
  [
    'invalidRecord',
    'photo data that is not base64',
    backup => (backup.photos[0].data = 'a?b='),
  ],
  [
    'invalidRecord',
    'unpadded photo data',
    backup => (backup.photos[0].data = 'YQ'),
  ],
  [
    'duplicateRecord',
    'a repeated id',
    backup => backup.items.push(backup.items[0]),
  ],
  [
    'duplicateRecord',
    'a repeated catalog name',
    backup => (backup.catalogs[1].name = 'ÍMÃS'),
  ],
  [
    'missingReference',
    'an item without its catalog',
    backup => backup.catalogs.pop(),
  ],
  [
    'missingReference',
    'a photo without its item',
    backup => (backup.photos[0].itemId = 'missing'),
  ],
  [
    'quantityMismatch',
    'a quantity that its movements do not give',
    backup => backup.items[0].quantity++,
  ],
  [
    'quantityMismatch',
    'an item without an initial movement',
    backup => backup.movements.shift(),
  ],
  [
    'tooManyPhotos',
    'seven photos on an item',
    backup =>
      backup.photos.push(
        ...[...'abcde'].map(id => ({...backup.photos[0], id})),
      ),
  ],
])('reports %s for %s', async (code, _name, damage) => {
  const backup = JSON.parse(BACKUP_BYTES.toString());
  damage(backup);

  await expect(inspectContent(JSON.stringify(backup))).rejects.toMatchObject({
    problem: {code},
  });
});

test('reports a newer version even when it follows records of a newer shape', async () => {
  const content = JSON.stringify({
    items: [{newField: 1}],
    format: 'stockohm-backup',
    schemaVersion: 2,
  });

  await expect(inspectContent(content)).rejects.toMatchObject({
    problem: {code: 'newerVersion'},
  });
});

test('refuses a file above the size limit without reading it', async () => {
  services.fileSystem.getFileSize = async () => BACKUP_LIMITS.fileBytes + 1;

  await expect(inspectContent('{')).rejects.toMatchObject({
    problem: {code: 'fileTooLarge'},
  });
});

test('refuses a backup that is cut off at any byte', async () => {
  for (let length = 0; length < BACKUP_BYTES.length; length++) {
    await expect(
      inspectContent(BACKUP_BYTES.subarray(0, length)),
    ).rejects.toThrow(BackupFileError);
  }
});

test('a backup with random damage is imported whole or changes nothing', async () => {
  const edits = fc.array(
    fc.tuple(
      fc.nat(BACKUP_BYTES.length - 1),
      fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('{}[]",:\\019a'))),
    ),
    {minLength: 1, maxLength: 3},
  );
  await createItem(services.repository, {partCode: 'OLD'});

  await fc.assert(
    fc.asyncProperty(edits, async changes => {
      const bytes = Buffer.from(BACKUP_BYTES);
      changes.forEach(([position, byte]) => (bytes[position] = byte));
      const before = await readSnapshot(services);

      const error = await importBackup(services, bytes).catch(reason => reason);

      const whole = {
        catalogs: {length: 2},
        items: {length: 2},
        movements: {length: 4},
        photos: {length: 2},
      };
      expect(await readSnapshot(services)).toMatchObject(
        error instanceof BackupFileError ? before : whole,
      );
      expect([undefined, BackupFileError]).toContain(error?.constructor);
    }),
    {numRuns: 500},
  );
});
