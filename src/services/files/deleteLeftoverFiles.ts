import {getPartialExportPath} from '../backup/localExports';
import type {Services} from '../openServices';
import {deleteUnreferencedPhotos} from '../photos/deleteUnreferencedPhotos';
import {discardFiles} from './fileOperations';
import {getSharedDirectory} from './sharedFiles';

/** Deletes what an earlier launch left behind. Runs once, after Home renders. */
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
