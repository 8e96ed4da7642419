import type {ShareSheet} from '../../src/platform/adapters';
import type {MemoryFileSystem} from '../standIns/MemoryFileSystem';

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

/** Sharing downloads a file. */
export function createShareSheet(fileSystem: MemoryFileSystem): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      // Android's file provider exposes only the cache directory.
      if (!path.startsWith(fileSystem.temporaryDirectory)) {
        throw new Error(
          `path must be in the temporary directory, received ${path}`,
        );
      }
      downloadBlob(
        new Blob([fileSystem.getFile(path).bytes], {type: mimeType}),
        path.slice(path.lastIndexOf('/') + 1),
      );
    },
    async shareText(text) {
      downloadBlob(new Blob([text], {type: 'text/plain'}), 'shared-text.txt');
    },
  };
}
