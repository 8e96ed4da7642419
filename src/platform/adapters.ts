import type {Language} from '../models/settings';

export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Executes one statement and resolves with its rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface FileInfo {
  name: string;
  path: string;
  sizeBytes: number;
  modifiedAt: Date;
}

export interface FileSystem {
  /** Private, persistent, and excluded from the system's cloud backup. */
  dataDirectory: string;
  /** For files on their way in or out. The share sheet can read only these. */
  temporaryDirectory: string;
  createDirectory(path: string): Promise<void>;
  /** Resolves with an empty list if the directory does not exist. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** Resolves with null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** The range must be non-empty and lie inside the file. */
  readBase64(path: string, position: number, length: number): Promise<string>;
  /** Creates the file if necessary, but not its directory. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** The destination must not exist: iOS rejects and Android overwrites. */
  moveFile(source: string, destination: string): Promise<void>;
  /** The destination must not exist. */
  copyFile(source: string, destination: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  getImageUri(path: string): string;
}

export interface PickedImage {
  path: string;
  width: number;
  height: number;
}

/** Results are scaled, re-encoded temporary files. Cancelling yields none. */
export interface ImagePicker {
  takePhoto(): Promise<PickedImage[]>;
  /** `limit` must be at least 1. */
  pickPhotos(limit: number): Promise<PickedImage[]>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface Permissions {
  requestCamera(): Promise<'granted' | 'denied' | 'unavailable'>;
  openSettings(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  /** A copy in the temporary directory, which the caller deletes. */
  path: string;
}

export interface DocumentPicker {
  /**
   * Resolves with null when the user cancels. Rejects with
   * DocumentTooLargeError, before copying, if the file exceeds `maxBytes`.
   */
  pickDocument(maxBytes: number): Promise<PickedDocument | null>;
}

export interface ShareSheet {
  /** `path` must be in the temporary directory. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PlatformAdapters {
  openSqlDriver(): Promise<SqlDriver>;
  getDeviceLanguage(): Language;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  permissions: Permissions;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
}
