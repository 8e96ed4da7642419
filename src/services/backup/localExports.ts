import type {FileInfo, FileSystem} from '../../platform/adapters';
import {formatFileTimestamp} from '../../utils/dates';
import {discardFiles} from '../files/fileOperations';
import {prepareSharedPath} from '../files/sharedFiles';
import type {Services} from '../openServices';

function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/exports`;
}

export function getPartialExportPath(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/export.partial`;
}

export async function findLatestExport(
  fileSystem: FileSystem,
): Promise<FileInfo | null> {
  const files = await fileSystem.listFiles(getExportDirectory(fileSystem));
  files.sort(
    (first, second) => second.modifiedAt.getTime() - first.modifiedAt.getTime(),
  );
  return files[0] ?? null;
}

/** Gives the finished export its dated name, and only then deletes older ones. */
export async function commitPartialExport(
  fileSystem: FileSystem,
): Promise<string> {
  const directory = getExportDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  const olderPaths = (await fileSystem.listFiles(directory)).map(
    file => file.path,
  );

  const basePath = `${directory}/stockohm-backup-${formatFileTimestamp(new Date())}`;
  let path = `${basePath}.json`;
  for (let copyNumber = 2; olderPaths.includes(path); copyNumber++) {
    path = `${basePath}-${copyNumber}.json`;
  }
  await fileSystem.moveFile(getPartialExportPath(fileSystem), path);
  await discardFiles(fileSystem, olderPaths);
  return path;
}

export async function shareExport(
  {fileSystem, shareSheet}: Services,
  path: string,
): Promise<void> {
  const sharedPath = await prepareSharedPath(
    fileSystem,
    path.slice(path.lastIndexOf('/') + 1),
  );
  await fileSystem.copyFile(path, sharedPath);
  await shareSheet.shareFile(sharedPath, 'application/json');
}
