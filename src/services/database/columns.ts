// The columns that hold user data, which are also the fields of a backup.

export const SETTING_COLUMNS = ['key', 'value'] as const;

export const CATALOG_COLUMNS = [
  'id',
  'name',
  'locationLabel',
  'sortOrder',
  'createdAt',
  'updatedAt',
] as const;

export const EDITABLE_ITEM_COLUMNS = [
  'catalogId',
  'partCode',
  'description',
  'storageLocation',
  'lowStockThreshold',
  'notes',
] as const;

export const ITEM_COLUMNS = [
  'id',
  ...EDITABLE_ITEM_COLUMNS,
  'quantity',
  'initialQuantity',
  'createdAt',
  'updatedAt',
] as const;

export const NEW_MOVEMENT_COLUMNS = [
  'id',
  'itemId',
  'kind',
  'delta',
  'resultingQuantity',
  'at',
] as const;

export const MOVEMENT_COLUMNS = ['sequence', ...NEW_MOVEMENT_COLUMNS] as const;

export const PHOTO_COLUMNS = [
  'id',
  'itemId',
  'fileUri',
  'width',
  'height',
  'sortOrder',
] as const;
