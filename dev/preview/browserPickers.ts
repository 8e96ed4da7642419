import {DocumentTooLargeError} from '../../src/models/errors';
import {LIMITS} from '../../src/models/limits';
import type {
  DocumentPicker,
  ImagePicker,
  PickedImage,
} from '../../src/platform/adapters';
import type {MemoryFileSystem} from '../standIns/MemoryFileSystem';

const PICKER_DIRECTORY = '/picker';

type InputAttributes = Partial<
  Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>
>;

function chooseFiles(attributes: InputAttributes): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...attributes,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function storeBlob(
  fileSystem: MemoryFileSystem,
  directory: string,
  blob: Blob,
): Promise<string> {
  const path = `${directory}/${crypto.randomUUID()}`;
  fileSystem.putFile(path, new Uint8Array(await blob.arrayBuffer()));
  return path;
}

/** Scales and re-encodes like the native picker, which also drops the metadata. */
async function resizeImage(
  fileSystem: MemoryFileSystem,
  file: File,
): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    LIMITS.photoSidePixels / Math.max(bitmap.width, bitmap.height),
    1,
  );
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
  return {
    path: await storeBlob(fileSystem, PICKER_DIRECTORY, blob),
    width,
    height,
  };
}

export function createImagePicker(fileSystem: MemoryFileSystem): ImagePicker {
  async function pickImages(
    attributes: InputAttributes,
  ): Promise<PickedImage[]> {
    const files = await chooseFiles({accept: 'image/*', ...attributes});
    return Promise.all(files.map(file => resizeImage(fileSystem, file)));
  }

  return {
    takePhoto: () => pickImages({capture: 'environment'}),
    // Like the fallback picker on older Android versions, it ignores the limit.
    pickPhotos: () => pickImages({multiple: true}),
    async deleteTemporaryFiles() {
      for (const {path} of await fileSystem.listFiles(PICKER_DIRECTORY)) {
        await fileSystem.deleteFile(path);
      }
    },
  };
}

export function createDocumentPicker(
  fileSystem: MemoryFileSystem,
): DocumentPicker {
  return {
    async pickDocument(maxBytes) {
      const [file] = await chooseFiles({});
      if (!file) {
        return null;
      }
      if (file.size > maxBytes) {
        throw new DocumentTooLargeError(file.size, maxBytes);
      }
      return {
        name: file.name,
        path: await storeBlob(fileSystem, fileSystem.temporaryDirectory, file),
      };
    },
  };
}
