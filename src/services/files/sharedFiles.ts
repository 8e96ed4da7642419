import type {FileSystem} from '../../platform/adapters';
import {discardFiles} from './fileOperations';

export function getSharedDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.temporaryDirectory}/shared`;
}

/**
 * Returns a free path that the share sheet can read. The receiving app may
 * read the file late, so it stays until the next one of its type or restart.
 */
export async function prepareSharedPath(
  fileSystem: FileSystem,
  fileName: string,
): Promise<string> {
  const directory = getSharedDirectory(fileSystem);
  const extension = fileName.slice(fileName.lastIndexOf('.'));
  const path = `${directory}/${fileName}`;

  await fileSystem.createDirectory(directory);
  await fileSystem.deleteFile(path);
  const files = await fileSystem.listFiles(directory);
  await discardFiles(
    fileSystem,
    files.filter(file => file.name.endsWith(extension)).map(file => file.path),
  );
  return path;
}
