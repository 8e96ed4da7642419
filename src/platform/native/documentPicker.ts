import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {DocumentTooLargeError} from '../../models/errors';
import {createId} from '../../utils/ids';
import type {DocumentPicker} from '../adapters';
import {fileSystem, toFilePath} from './fileSystem';

const LOCAL_COPY_NAME = 'document';

async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    // Android reports unreliable MIME types, so the content is checked instead.
    const [document] = await pick({type: [types.allFiles]});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyDocument(uri: string, destination: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const copyPath = toFilePath(copy.localUri);
  try {
    await fileSystem.moveFile(copyPath, destination);
  } finally {
    // keepLocalCopy creates a directory for each copy.
    await fileSystem.deleteFile(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument(maxBytes) {
    const picked = await openPicker();
    if (!picked) {
      return null;
    }
    if (picked.size !== null && picked.size > maxBytes) {
      throw new DocumentTooLargeError(picked.size, maxBytes);
    }

    const path = `${fileSystem.temporaryDirectory}/${createId()}`;
    await fileSystem.createDirectory(fileSystem.temporaryDirectory);
    if (picked.size === 0) {
      // On Android, keepLocalCopy reports an empty file as a failed copy.
      await fileSystem.appendBase64(path, '');
    } else {
      await copyDocument(picked.uri, path);
    }
    return {name: picked.name ?? LOCAL_COPY_NAME, path};
  },
};
