import {InsufficientSpaceError} from '../../models/errors';
import type {FileInfo, FileSystem} from '../../platform/adapters';

/**
 * Deletes files that nothing references any more. It never rejects: the work
 * that released them has succeeded, and the clean-up at start-up tries again.
 */
export async function discardFiles(
  fileSystem: FileSystem,
  paths: string[],
): Promise<void> {
  for (const path of paths) {
    await fileSystem.deleteFile(path).catch(() => {});
  }
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}

/** Resolves with null if the file does not exist. */
export async function readFileBase64(
  fileSystem: FileSystem,
  path: string,
): Promise<string | null> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) {
    return null;
  }
  return sizeBytes === 0 ? '' : fileSystem.readBase64(path, 0, sizeBytes);
}

/** Rejects if the file does not exist. */
export async function getExistingFileSize(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) {
    throw new Error(`no file exists at path ${path}`);
  }
  return sizeBytes;
}

/** Passes the file to `handleChunk` in base64 chunks of at most `chunkBytes` bytes. */
export async function readFileChunks(
  fileSystem: FileSystem,
  {path, sizeBytes}: Pick<FileInfo, 'path' | 'sizeBytes'>,
  chunkBytes: number,
  handleChunk: (base64: string, position: number) => Promise<void>,
): Promise<void> {
  for (let position = 0; position < sizeBytes; position += chunkBytes) {
    const length = Math.min(chunkBytes, sizeBytes - position);
    await handleChunk(
      await fileSystem.readBase64(path, position, length),
      position,
    );
  }
}

/** Returns ASCII-only JSON, which the native `btoa` can encode directly. */
export function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
