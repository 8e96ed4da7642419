import {MemoryFileSystem} from '../../dev/standIns/MemoryFileSystem';
import {exportBackup} from '../../src/services/backup/exportBackup';
import {inspectBackup} from '../../src/services/backup/inspectBackup';
import {restoreBackup} from '../../src/services/backup/restoreBackup';
import {ignoreProgress} from '../../src/utils/progress';
import {
  createItems,
  createPhoto,
  createServices,
  putTemporaryFile,
  readFileText,
} from './factories';

/** An install with rows in every table. */
export async function createSourceInstall() {
  const services = await createServices();
  const {repository} = services;
  const [item] = await createItems(repository, [
    {
      catalog: 'Ímãs',
      partCode: 'R-4K7',
      description: '4,7 kΩ "1%" {a}',
      notes: 'a\\\nb 😀',
      photos: [createPhoto(services, 'first'), createPhoto(services, 'second')],
    },
    {
      catalog: 'ICs',
      partCode: 'NE555',
      storageLocation: 'C1',
      lowStockThreshold: 0,
    },
  ]);
  await repository.adjustStock(item.id, 'deduct', 3);
  await repository.adjustStock(item.id, 'set', 20);
  await repository.saveSettings({language: 'pt', defaultLowStock: 5});
  return services;
}

/** An empty install with another data directory. */
export function createTargetInstall() {
  return createServices({fileSystem: new MemoryFileSystem('/new-phone')});
}

export async function exportBackupText(services, includePhotos = true) {
  const {path} = await exportBackup(services, includePhotos, ignoreProgress);
  return readFileText(services, path);
}

export async function importBackup(
  services,
  content,
  reportProgress = ignoreProgress,
) {
  const backup = await inspectBackup(
    services.fileSystem,
    putTemporaryFile(services, content),
    ignoreProgress,
  );
  await restoreBackup(services, backup, reportProgress);
}
