import {getPartialExportPath} from '../backup/localExports';
import type {Services} from '../openServices';
import {deleteUnreferencedPhotos} from '../photos/deleteUnreferencedPhotos';
import {discardFiles} from './fileOperations';
import {getSharedDirectory} from './sharedFiles';

/** Deletes temporary and unreferenced files. Home must be the only open screen. */
export async function deleteLeftoverFiles(services: Services): Promise<void> {
  const {fileSystem, imagePicker} = services;
  const temporaryFiles = [
    ...(await fileSystem.listFiles(fileSystem.temporaryDirectory)),
    ...(await fileSystem.listFiles(getSharedDirectory(fileSystem))),
  ];
  await discardFiles(fileSystem, [
    getPartialExportPath(fileSystem),
    ...temporaryFiles.map(file => file.path),
  ]);
  await imagePicker.deleteTemporaryFiles();
  await deleteUnreferencedPhotos(services);
}
