import initSqlJs from 'sql.js';
import type {FileSystem, PlatformAdapters} from '../../src/platform/adapters';
import {SqlJsDriver} from './SqlJsDriver';

export interface HeadlessAdapters<
  Files extends FileSystem,
> extends PlatformAdapters {
  driver: SqlJsDriver;
  fileSystem: Files;
}

/** An in-memory database, and a user who cancels every picker. */
export async function createHeadlessAdapters<Files extends FileSystem>(
  fileSystem: Files,
  databaseBytes?: Uint8Array,
): Promise<HeadlessAdapters<Files>> {
  const driver = new SqlJsDriver(await initSqlJs(), databaseBytes);
  return {
    driver,
    fileSystem,
    openSqlDriver: async () => driver,
    getDeviceLanguage: () => 'en',
    imagePicker: {
      takePhoto: async () => [],
      pickPhotos: async () => [],
      deleteTemporaryFiles: async () => {},
    },
    permissions: {
      requestCamera: async () => 'granted',
      openSettings: async () => {},
    },
    documentPicker: {pickDocument: async () => null},
    shareSheet: {shareFile: async () => {}, shareText: async () => {}},
  };
}
