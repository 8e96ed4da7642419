import {BACKUP_SCHEMA_VERSION, BackupFileError} from '../../src/models/backup';
import {createItem, exportTables} from '../support/factories';
import {IMPLEMENTATIONS} from './implementations';

describe.each(IMPLEMENTATIONS)(
  'export and import in %s',
  (_name, createRepository) => {
    let source;
    let target;
    beforeEach(async () => {
      source = await createRepository();
      const {id} = await createItem(source, {
        partCode: 'NEW',
        photos: [{fileUri: 'photos/a.jpg', width: 4, height: 3}],
      });
      await source.adjustStock(id, 'deduct', 1);
      await source.saveSettings({language: 'pt', defaultLowStock: 0});
      target = await createRepository();
      await createItem(target, {partCode: 'OLD'});
    });

    test('stores both settings', async () => {
      expect(await source.getSettings()).toEqual({
        language: 'pt',
        defaultLowStock: 0,
      });
    });

    test('an import replaces every table with the export', async () => {
      await target.importInventory({
        schemaVersion: BACKUP_SCHEMA_VERSION,
        readBatches: handleBatch => source.exportInventory(handleBatch),
      });

      expect(await exportTables(target)).toEqual(await exportTables(source));
    });

    test('an import with a wrong schema version changes nothing', async () => {
      const before = await exportTables(target);

      const importing = target.importInventory({
        schemaVersion: 99,
        readBatches: handleBatch => source.exportInventory(handleBatch),
      });

      await expect(importing).rejects.toThrow(BackupFileError);
      expect(await exportTables(target)).toEqual(before);
    });

    test('an import that fails after its last batch changes nothing', async () => {
      const before = await exportTables(target);
      async function readBatches(handleBatch) {
        await source.exportInventory(handleBatch);
        throw new Error('read failed');
      }

      await expect(
        target.importInventory({
          schemaVersion: BACKUP_SCHEMA_VERSION,
          readBatches,
        }),
      ).rejects.toThrow('read failed');
      expect(await exportTables(target)).toEqual(before);
    });
  },
);
