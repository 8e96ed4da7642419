import {constants, existsSync, promises as fs} from 'node:fs';
import {pathToFileURL} from 'node:url';
import type {FileInfo, FileSystem} from '../../src/platform/adapters';

/** Real files under `rootDirectory`, for scripts and benchmarks. */
export class NodeFileSystem implements FileSystem {
  readonly dataDirectory: string;
  readonly temporaryDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.dataDirectory = `${rootDirectory}/data`;
    this.temporaryDirectory = `${rootDirectory}/cache`;
  }

  async createDirectory(path: string): Promise<void> {
    await fs.mkdir(path, {recursive: true});
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    const entries = existsSync(directory)
      ? await fs.readdir(directory, {withFileTypes: true})
      : [];
    return Promise.all(
      entries
        .filter(entry => entry.isFile())
        .map(async ({name}) => {
          const path = `${directory}/${name}`;
          const {size, mtime} = await fs.stat(path);
          return {name, path, sizeBytes: size, modifiedAt: mtime};
        }),
    );
  }

  async getFileSize(path: string): Promise<number | null> {
    return existsSync(path) ? (await fs.stat(path)).size : null;
  }

  async readBase64(
    path: string,
    position: number,
    length: number,
  ): Promise<string> {
    const file = await fs.open(path);
    try {
      const {buffer} = await file.read(
        Buffer.allocUnsafe(length),
        0,
        length,
        position,
      );
      return buffer.toString('base64');
    } finally {
      await file.close();
    }
  }

  appendBase64(path: string, base64: string): Promise<void> {
    return fs.appendFile(path, base64, 'base64');
  }

  moveFile(source: string, destination: string): Promise<void> {
    return fs.rename(source, destination);
  }

  copyFile(source: string, destination: string): Promise<void> {
    return fs.copyFile(source, destination, constants.COPYFILE_EXCL);
  }

  deleteFile(path: string): Promise<void> {
    return fs.rm(path, {force: true});
  }

  async getFreeBytes(): Promise<number> {
    const {bavail, bsize} = await fs.statfs(this.rootDirectory);
    return bavail * bsize;
  }

  getImageUri(path: string): string {
    return pathToFileURL(path).href;
  }
}
