import {del, entries, set, type UseStore} from 'idb-keyval';
import {MemoryFileSystem, type MemoryFile} from '../standIns/MemoryFileSystem';

/** A URI that fails to load, as that of a missing file does. */
const MISSING_IMAGE_URI = 'data:image/jpeg;base64,';

/** Keeps the data directory in IndexedDB, so that it survives a reload. */
export class BrowserFileSystem extends MemoryFileSystem {
  private readonly imageUris = new WeakMap<MemoryFile, string>();

  private constructor(private readonly store: UseStore) {
    super();
  }

  static async open(store: UseStore): Promise<BrowserFileSystem> {
    const fileSystem = new BrowserFileSystem(store);
    for (const [path, {bytes, modifiedAt}] of await entries<string, MemoryFile>(
      store,
    )) {
      fileSystem.putFile(path, bytes, modifiedAt);
    }
    return fileSystem;
  }

  override getImageUri(path: string): string {
    const file = this.files.get(path);
    if (!file) {
      return MISSING_IMAGE_URI;
    }
    const uri =
      this.imageUris.get(file) ?? URL.createObjectURL(new Blob([file.bytes]));
    this.imageUris.set(file, uri);
    return uri;
  }

  protected override async storeFile(
    path: string,
    file: MemoryFile | null,
  ): Promise<void> {
    await super.storeFile(path, file);
    if (path.startsWith(this.dataDirectory) && !path.endsWith('.partial')) {
      await (file ? set(path, file, this.store) : del(path, this.store));
    }
  }
}
