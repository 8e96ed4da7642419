import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../adapters';

export const DATA_DIRECTORY_NAME = 'data';

/** The file library strips `file://` but does not decode percent escapes. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export const fileSystem: FileSystem = {
  dataDirectory: `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
  temporaryDirectory: `${CachesDirectoryPath}/transfers`,

  createDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),

  async listFiles(directory) {
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({name, path, size, mtime}) => ({
        name,
        path,
        sizeBytes: size,
        modifiedAt: mtime ?? new Date(0),
      }));
  },

  async getFileSize(path) {
    return (await exists(path)) ? (await stat(path)).size : null;
  },

  readBase64: (path, position, length) =>
    read(path, length, position, 'base64'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  moveFile: (source, destination) => moveFile(source, destination),
  copyFile: (source, destination) => copyFile(source, destination),

  async deleteFile(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  getImageUri: toFileUri,
};
