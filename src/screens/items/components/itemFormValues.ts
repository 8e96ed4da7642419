import type {Catalog, DetailedItem} from '../../../models/inventory';
import type {ItemFormParams} from '../../../models/routes';
import type {ItemFormValues} from '../../../validations/itemSchema';

const EMPTY_VALUES: ItemFormValues = {
  catalogId: '',
  partCode: '',
  description: '',
  storageLocation: '',
  initialQuantity: '',
  lowStockThreshold: '',
  notes: '',
  photos: [],
};

export function createBlankValues(
  params: ItemFormParams,
  catalogs: Catalog[],
  defaultLowStock: number | null,
): ItemFormValues {
  const onlyCatalogId = catalogs.length === 1 ? catalogs[0].id : '';
  return {
    ...EMPTY_VALUES,
    catalogId: params.catalogId ?? onlyCatalogId,
    partCode: params.partCode ?? '',
    description: params.description ?? '',
    lowStockThreshold: String(defaultLowStock ?? ''),
  };
}

/** Leaves out the count and the photos, which belong to the original. */
export function createDuplicateValues(item: DetailedItem): ItemFormValues {
  return {
    ...EMPTY_VALUES,
    catalogId: item.catalogId,
    partCode: item.partCode,
    description: item.description,
    storageLocation: item.storageLocation ?? '',
    lowStockThreshold: String(item.lowStockThreshold ?? ''),
    notes: item.notes,
  };
}

export function createEditValues(item: DetailedItem): ItemFormValues {
  return {...createDuplicateValues(item), photos: item.photos};
}

/** Keeps what the parts of one box have in common. */
export function createNextValues({
  catalogId,
  storageLocation,
  lowStockThreshold,
}: ItemFormValues): ItemFormValues {
  return {...EMPTY_VALUES, catalogId, storageLocation, lowStockThreshold};
}
