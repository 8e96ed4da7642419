import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {FileInfo, FileSystem} from '../../src/platform/adapters';

export interface MemoryFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: Date;
}

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

const growableBuffers = new WeakMap<ArrayBuffer, Uint8Array>();

/** Doubles the capacity when it runs out, so that many appends take linear time. */
function appendBytes(
  existing: Uint8Array<ArrayBuffer>,
  added: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const length = existing.length + added.length;
  const hasRoom =
    growableBuffers.get(existing.buffer) === existing &&
    length <= existing.buffer.byteLength;
  const bytes = new Uint8Array(
    hasRoom ? existing.buffer : new ArrayBuffer(length + existing.length),
    0,
    length,
  );
  if (!hasRoom) {
    bytes.set(existing);
  }
  bytes.set(added, existing.length);
  // Only the newest view may grow, because a copied file shares the buffer.
  growableBuffers.set(bytes.buffer, bytes);
  return bytes;
}

/** Rejects whatever either phone platform would: see the FileSystem interface. */
export class MemoryFileSystem implements FileSystem {
  readonly dataDirectory: string;
  readonly temporaryDirectory: string;
  readonly files = new Map<string, MemoryFile>();
  freeBytes = 64 * 1024 ** 3;
  private readonly directories = new Set<string>();

  constructor(rootDirectory = '/app') {
    this.dataDirectory = `${rootDirectory}/data`;
    this.temporaryDirectory = `${rootDirectory}/cache`;
  }

  /** Writes a file from outside the app, as a picker does. */
  putFile(
    path: string,
    bytes: Uint8Array<ArrayBuffer>,
    modifiedAt = new Date(),
  ): void {
    this.addDirectory(getDirectory(path));
    this.files.set(path, {bytes, modifiedAt});
  }

  getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return file;
  }

  async createDirectory(path: string): Promise<void> {
    this.addDirectory(path);
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    return [...this.files]
      .filter(([path]) => getDirectory(path) === directory)
      .map(([path, {bytes, modifiedAt}]) => ({
        path,
        name: path.slice(directory.length + 1),
        sizeBytes: bytes.length,
        modifiedAt,
      }));
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.bytes.length ?? null;
  }

  async readBase64(
    path: string,
    position: number,
    length: number,
  ): Promise<string> {
    const {bytes} = this.getFile(path);
    if (length < 1 || position + length > bytes.length) {
      throw new RangeError(
        `position ${position} and length ${length} must lie inside ${bytes.length} bytes`,
      );
    }
    return toBase64(bytes.subarray(position, position + length));
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    const existing = this.files.get(path)?.bytes ?? new Uint8Array();
    const bytes = appendBytes(existing, fromBase64(base64));
    await this.writeFile(path, {bytes, modifiedAt: new Date()});
  }

  async copyFile(source: string, destination: string): Promise<void> {
    if (this.files.has(destination)) {
      throw new Error(`EEXIST: a file exists at destination ${destination}`);
    }
    await this.writeFile(destination, this.getFile(source));
  }

  async moveFile(source: string, destination: string): Promise<void> {
    await this.copyFile(source, destination);
    await this.storeFile(source, null);
  }

  deleteFile(path: string): Promise<void> {
    return this.storeFile(path, null);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  getImageUri(path: string): string {
    return `file://${path}`;
  }

  /** Every change passes through here; null deletes the file. */
  protected async storeFile(
    path: string,
    file: MemoryFile | null,
  ): Promise<void> {
    if (file) {
      this.files.set(path, file);
    } else {
      this.files.delete(path);
    }
  }

  private async writeFile(path: string, file: MemoryFile): Promise<void> {
    if (!this.directories.has(getDirectory(path))) {
      throw new Error(`ENOENT: no directory for path ${path}`);
    }
    if (file.bytes.length > this.freeBytes) {
      throw new Error('ENOSPC: no space left on device');
    }
    await this.storeFile(path, file);
  }

  private addDirectory(path: string): void {
    for (
      let directory = path;
      directory !== '';
      directory = getDirectory(directory)
    ) {
      this.directories.add(directory);
    }
  }
}
