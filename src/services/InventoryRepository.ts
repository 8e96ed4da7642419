import type {BatchHandler, InventorySource} from '../models/backup';
import type {
  CatalogFields,
  CountedCatalog,
  DetailedItem,
  InventorySummary,
  Item,
  ItemFields,
  ItemPage,
  ItemSort,
  ListedItem,
  NewItemFields,
  PhotoFile,
  SearchResults,
  StockChange,
  StockMode,
  StockMovement,
} from '../models/inventory';
import type {Settings} from '../models/settings';
import type {ProgressReporter} from '../utils/progress';

/**
 * Every write is atomic. A write that removes photo rows resolves with their
 * `fileUri`s, so that the caller can delete the files after the commit. A write
 * changes nothing if its `reportProgress` rejects.
 */
export interface InventoryRepository {
  getSummary(): Promise<InventorySummary>;

  listCatalogs(): Promise<CountedCatalog[]>;
  /** Rejects with DuplicateCatalogNameError if the name is in use, ignoring case. */
  createCatalog(fields: CatalogFields): Promise<CountedCatalog>;
  updateCatalog(
    catalogId: string,
    fields: CatalogFields,
    reportProgress?: ProgressReporter,
  ): Promise<void>;
  reorderCatalogs(catalogIds: string[]): Promise<void>;
  /** Moves the items to `targetCatalogId`, or deletes them if it is null. */
  deleteCatalog(
    catalogId: string,
    targetCatalogId: string | null,
    reportProgress?: ProgressReporter,
  ): Promise<string[]>;

  listItems(
    catalogId: string,
    sort: ItemSort,
    cursor: string | null,
  ): Promise<ItemPage>;
  /** Ordered by catalog, then by part code. */
  listLowStockItems(cursor: string | null): Promise<ItemPage>;
  getItem(itemId: string): Promise<DetailedItem | null>;
  /** Returns an item with this code, ignoring case, other than `excludedItemId`. */
  findItemByPartCode(
    partCode: string,
    excludedItemId: string | null,
  ): Promise<ListedItem | null>;
  /** Returns the best `limit` matches, best first. */
  searchItems(query: string, limit: number): Promise<SearchResults>;
  createItem(fields: NewItemFields, photos: PhotoFile[]): Promise<Item>;
  updateItem(
    itemId: string,
    fields: ItemFields,
    photos: PhotoFile[],
  ): Promise<string[]>;
  deleteItem(itemId: string): Promise<string[]>;

  /** Rejects with InsufficientStockError or QuantityLimitError; never clamps. */
  adjustStock(
    itemId: string,
    mode: StockMode,
    amount: number,
  ): Promise<StockChange>;
  /** The latest movements, newest first. */
  listMovements(itemId: string): Promise<StockMovement[]>;

  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;

  /** Passes one consistent snapshot to `handleBatch`, table by table. */
  exportInventory(handleBatch: BatchHandler): Promise<void>;
  /** Replaces all data, or changes nothing if it rejects. */
  importInventory(source: InventorySource): Promise<string[]>;
}
