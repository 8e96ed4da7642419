import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  CameraPermissionError,
  CameraUnavailableError,
} from '../../models/errors';
import {LIMITS} from '../../models/limits';
import type {ImagePicker, PickedImage} from '../adapters';
import {fileSystem, toFilePath} from './fileSystem';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LIMITS.photoSidePixels,
  maxHeight: LIMITS.photoSidePixels,
  // A quality below 1 forces re-encoding, which drops the GPS metadata.
  quality: 0.8,
};

// The picker's file names on Android, and on iOS.
const TEMPORARY_FILE_NAME =
  /^rn_image_picker_lib_temp_|^[0-9A-F-]{36}\.(jpg|png|gif)$/;

function readResponse(response: ImagePickerResponse): PickedImage[] {
  if (response.errorCode === 'camera_unavailable') {
    throw new CameraUnavailableError();
  }
  if (response.errorCode === 'permission') {
    throw new CameraPermissionError();
  }
  if (response.errorCode) {
    throw new Error(
      response.errorMessage ??
        `image picker failed with errorCode ${response.errorCode}`,
    );
  }
  return (response.assets ?? []).map(({uri = '', width = 0, height = 0}) => ({
    path: toFilePath(uri),
    width,
    height,
  }));
}

export const imagePicker: ImagePicker = {
  takePhoto: async () => readResponse(await launchCamera(OPTIONS)),

  pickPhotos: async limit =>
    readResponse(await launchImageLibrary({...OPTIONS, selectionLimit: limit})),

  async deleteTemporaryFiles() {
    for (const file of await fileSystem.listFiles(TemporaryDirectoryPath)) {
      if (TEMPORARY_FILE_NAME.test(file.name)) {
        await fileSystem.deleteFile(file.path);
      }
    }
  },
};
