import {BACKUP_LIMITS, BackupTooLargeError} from '../../src/models/backup';
import {CancelledError, InsufficientSpaceError} from '../../src/models/errors';
import {exportBackup} from '../../src/services/backup/exportBackup';
import {
  findLatestExport,
  shareExport,
} from '../../src/services/backup/localExports';
import {deleteLeftoverFiles} from '../../src/services/files/deleteLeftoverFiles';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createSourceInstall,
  createTargetInstall,
  exportBackupText,
  importBackup,
} from '../support/backups';
import {
  createItem,
  createPhoto,
  createServices,
  listPhotoContents,
  readFileText,
  readSnapshot,
} from '../support/factories';
import {countCalls, failCall, interceptCalls} from '../support/faults';

async function cancelAtEnd(fraction) {
  if (fraction > 0) {
    throw new CancelledError();
  }
}

describe('an import', () => {
  let backupText;
  let newSnapshot;
  let callCount;
  beforeAll(async () => {
    const source = await createSourceInstall();
    backupText = await exportBackupText(source);
    newSnapshot = await readSnapshot(source);
    const {target} = await createOldInstall();
    callCount = await countCalls(target, () =>
      importBackup(target, backupText),
    );
  });

  async function createOldInstall() {
    const target = await createTargetInstall();
    await createItem(target.repository, {
      partCode: 'OLD',
      photos: [createPhoto(target, 'old')],
    });
    return {target, oldSnapshot: await readSnapshot(target)};
  }

  test('that fails at any call leaves the inventory that it reports', async () => {
    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const {target, oldSnapshot} = await createOldInstall();
      failCall(target, callIndex);

      const expected = await importBackup(target, backupText).then(
        () => newSnapshot,
        () => oldSnapshot,
      );

      expect(await readSnapshot(target)).toEqual(expected);
    }
  });

  test('that is abandoned at any call leaves one whole inventory and no stray photo after a restart', async () => {
    for (let stalledIndex = 0; stalledIndex < callCount; stalledIndex++) {
      const {target, oldSnapshot} = await createOldInstall();
      let stopIntercepting;
      await new Promise(resolve => {
        stopIntercepting = interceptCalls(
          target,
          callIndex =>
            callIndex === stalledIndex && new Promise(() => resolve()),
        );
        importBackup(target, backupText);
      });
      stopIntercepting();
      // SQLite discards an open transaction when its process ends.
      await target.driver.execute('ROLLBACK').catch(() => {});

      const restarted = await createServices({
        fileSystem: target.fileSystem,
        databaseBytes: target.driver.exportBytes(),
      });
      await deleteLeftoverFiles(restarted);

      const snapshot = await readSnapshot(restarted);
      expect([oldSnapshot, newSnapshot]).toContainEqual(snapshot);
      expect(await listPhotoContents(restarted)).toHaveLength(
        snapshot.photos.length,
      );
    }
  });

  test('that is cancelled changes nothing and leaves no new file', async () => {
    const {target, oldSnapshot} = await createOldInstall();

    await expect(importBackup(target, backupText, cancelAtEnd)).rejects.toThrow(
      CancelledError,
    );
    expect(await readSnapshot(target)).toEqual(oldSnapshot);
    expect(await listPhotoContents(target)).toEqual(['old']);
  });

  test('checks the free space first', async () => {
    const {target} = await createOldInstall();
    target.fileSystem.freeBytes = 100;

    await expect(importBackup(target, backupText)).rejects.toThrow(
      InsufficientSpaceError,
    );
  });
});

describe('an export', () => {
  let services;
  beforeEach(async () => {
    services = await createSourceInstall();
  });

  const runExport = (reportProgress = ignoreProgress) =>
    exportBackup(services, true, reportProgress);
  const listJsonFiles = () =>
    [...services.fileSystem.files.keys()].filter(
      path => !path.endsWith('.jpg'),
    );

  test('has a dated name', async () => {
    expect((await runExport()).path).toMatch(
      /\/stockohm-backup-\d{4}-\d\d-\d\d-\d{6}\.json$/,
    );
  });

  test('replaces the previous export and its shared copy', async () => {
    await shareExport(services, (await runExport()).path);
    const {path} = await runExport();
    await shareExport(services, path);

    expect(listJsonFiles()).toEqual([
      path,
      expect.stringContaining('/cache/shared/'),
    ]);
  });

  test('that fails at any call leaves a complete export', async () => {
    await runExport();
    const callCount = await countCalls(services, runExport);

    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const previous = await findLatestExport(services.fileSystem);
      const stopFailing = failCall(services, callIndex);
      const {path} = await runExport().catch(() => previous);
      stopFailing();

      expect(JSON.parse(readFileText(services, path)).photos).toHaveLength(2);
      expect(listJsonFiles()).not.toContain('/app/data/export.partial');
    }
  });

  test('that is cancelled leaves no file', async () => {
    await expect(runExport(cancelAtEnd)).rejects.toThrow(CancelledError);
    expect(listJsonFiles()).toEqual([]);
  });

  test('is a snapshot, even if stock changes while it runs', async () => {
    const [item] = (await services.repository.searchItems('NE555', 1)).items;
    const changes = [];

    const {path} = await runExport(async () => {
      changes.push(services.repository.adjustStock(item.id, 'restock', 1));
    });
    await Promise.all(changes);

    expect(JSON.parse(readFileText(services, path)).movements).toHaveLength(4);
  });

  test('counts the photos whose file is missing', async () => {
    const [{path}] = await services.photoStore.listFiles();
    await services.fileSystem.deleteFile(path);

    expect((await runExport()).missingPhotoCount).toBe(1);
  });

  test('checks the free space first', async () => {
    services.fileSystem.freeBytes = 100;

    await expect(runExport()).rejects.toThrow(InsufficientSpaceError);
  });

  describe('with more photos than the app can read back', () => {
    beforeEach(async () => {
      const files = await services.photoStore.listFiles();
      services.photoStore.listFiles = async () =>
        files.map(file => ({...file, sizeBytes: BACKUP_LIMITS.fileBytes / 2}));
    });

    test('is refused', async () => {
      await expect(runExport()).rejects.toThrow(BackupTooLargeError);
    });

    test('succeeds without photos', async () => {
      expect(JSON.parse(await exportBackupText(services, false))).toMatchObject(
        {items: {length: 2}, photos: []},
      );
    });
  });
});
