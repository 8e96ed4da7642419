import type {FileInfo, FileSystem} from '../../platform/adapters';
import {createId} from '../../utils/ids';
import {discardFiles} from '../files/fileOperations';

const PHOTO_DIRECTORY_NAME = 'photos';

export interface StoredPhoto extends FileInfo {
  fileUri: string;
}

/** The photo files in the data directory, addressed by relative `fileUri`. */
export class PhotoStore {
  private readonly createdFileUris = new Set<string>();

  constructor(private readonly fileSystem: FileSystem) {}

  getPath(fileUri: string): string {
    return `${this.fileSystem.dataDirectory}/${fileUri}`;
  }

  createDirectory(): Promise<void> {
    return this.fileSystem.createDirectory(this.getPath(PHOTO_DIRECTORY_NAME));
  }

  /** Image views detect the format from the content, so PNGs get .jpg too. */
  createFileUri(): string {
    const fileUri = `${PHOTO_DIRECTORY_NAME}/${createId()}.jpg`;
    this.createdFileUris.add(fileUri);
    return fileUri;
  }

  /** Such a file may belong to a form or an import that has not committed yet. */
  isCreatedSinceLaunch(fileUri: string): boolean {
    return this.createdFileUris.has(fileUri);
  }

  async listFiles(): Promise<StoredPhoto[]> {
    const files = await this.fileSystem.listFiles(
      this.getPath(PHOTO_DIRECTORY_NAME),
    );
    return files.map(file => ({
      ...file,
      fileUri: `${PHOTO_DIRECTORY_NAME}/${file.name}`,
    }));
  }

  /** Never rejects; see discardFiles. */
  deleteFiles(fileUris: string[]): Promise<void> {
    return discardFiles(
      this.fileSystem,
      fileUris.map(fileUri => this.getPath(fileUri)),
    );
  }
}
