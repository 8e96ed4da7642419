import {
  CameraPermissionError,
  CameraUnavailableError,
  PhotoResizeError,
} from '../../models/errors';
import type {PhotoFile} from '../../models/inventory';
import type {PickedImage} from '../../platform/adapters';
import {photoSizeSchema} from '../../validations/itemSchema';
import type {Services} from '../openServices';

export type PhotoSource = 'camera' | 'library';

async function takePhoto({
  permissions,
  imagePicker,
}: Services): Promise<PickedImage[]> {
  const status = await permissions.requestCamera();
  if (status === 'unavailable') {
    throw new CameraUnavailableError();
  }
  if (status === 'denied') {
    throw new CameraPermissionError();
  }
  return imagePicker.takePhoto();
}

/** Stores at most `limit` photos from `source`, or none if any of them fails. */
export async function addPhotos(
  services: Services,
  source: PhotoSource,
  limit: number,
): Promise<PhotoFile[]> {
  // The picker reads a limit of 0 as unlimited.
  if (limit < 1) {
    return [];
  }
  const {fileSystem, imagePicker, photoStore} = services;
  const photos: PhotoFile[] = [];
  try {
    const images =
      source === 'camera'
        ? await takePhoto(services)
        : await imagePicker.pickPhotos(limit);
    await photoStore.createDirectory();
    // The fallback picker on older Android versions ignores the limit.
    for (const {path, width, height} of images.slice(0, limit)) {
      // When resizing fails, Android returns the original with its metadata.
      if (!photoSizeSchema.safeParse({width, height}).success) {
        throw new PhotoResizeError(width, height);
      }
      const fileUri = photoStore.createFileUri();
      photos.push({fileUri, width, height});
      await fileSystem.moveFile(path, photoStore.getPath(fileUri));
    }
    return photos;
  } catch (error) {
    await photoStore.deleteFiles(photos.map(photo => photo.fileUri));
    throw error;
  } finally {
    // The clean-up at start-up tries again.
    await imagePicker.deleteTemporaryFiles().catch(() => {});
  }
}
