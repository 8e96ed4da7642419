export interface CatalogFields {
  name: string;
  locationLabel: string | null;
}

export interface Catalog extends CatalogFields {
  id: string;
  sortOrder: number;
  createdAt: string;
  updatedAt: string;
}

export interface CountedCatalog extends Catalog {
  itemCount: number;
}

/** The fields that an edit can change. The count changes through movements. */
export interface ItemFields {
  catalogId: string;
  partCode: string;
  description: string;
  storageLocation: string | null;
  lowStockThreshold: number | null;
  notes: string;
}

export interface NewItemFields extends ItemFields {
  initialQuantity: number;
}

export interface Item extends NewItemFields {
  id: string;
  quantity: number;
  createdAt: string;
  updatedAt: string;
}

export interface ListedItem extends Item {
  catalogName: string;
  thumbnailFileUri: string | null;
}

export interface PhotoFile {
  /** Relative to the data directory, whose path iOS changes on update. */
  fileUri: string;
  width: number;
  height: number;
}

export interface ItemPhoto extends PhotoFile {
  id: string;
  itemId: string;
  sortOrder: number;
}

export interface DetailedItem extends ListedItem {
  photos: PhotoFile[];
}

export type StockMode = 'deduct' | 'restock' | 'set';
export type MovementKind = 'initial' | StockMode;

export interface StockMovement {
  id: string;
  /** Orders movements, because the device clock can move backwards. */
  sequence: number;
  itemId: string;
  kind: MovementKind;
  delta: number;
  resultingQuantity: number;
  at: string;
}

export interface StockAdjustment {
  itemId: string;
  mode: StockMode;
  amount: number;
}

export interface StockChange {
  previousQuantity: number;
  quantity: number;
}

export type ItemSort = 'partCode' | 'description' | 'quantity';

export interface ItemPage {
  items: ListedItem[];
  /** Opaque; null on the last page. */
  nextCursor: string | null;
}

export interface SearchResults {
  items: ListedItem[];
  hasMore: boolean;
}

export interface InventorySummary {
  catalogCount: number;
  itemCount: number;
  lowStockCount: number;
}
