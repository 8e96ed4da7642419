import type {PhotoFile} from '../../src/models/inventory';
import type {Services} from '../../src/services/openServices';
import {drawChipPhoto} from './drawChipPhoto';
import {seedGeneratedInventory} from './generateInventory';
import {
  BENCH_CATALOGS,
  LONGEST_CATALOGS,
  type SampleCatalog,
} from './sampleCatalogs';

const PREVIEW_SEED = 7;

/** The mat color of each photo, by part code. Null is a photo whose file is missing. */
const PHOTO_COLORS: Partial<Record<string, (string | null)[]>> = {
  LM358N: ['#14532D', '#1E3A8A', '#7C2D12'],
  NE555P: ['#1E3A8A'],
  TL072CP: [null],
};

async function createPhotos(
  {fileSystem, photoStore}: Services,
  partCode: string,
): Promise<PhotoFile[]> {
  const photos: PhotoFile[] = [];
  await photoStore.createDirectory();
  for (const color of PHOTO_COLORS[partCode] ?? []) {
    const {base64, ...size} = drawChipPhoto(partCode, color ?? 'black');
    const fileUri = photoStore.createFileUri();
    if (color !== null) {
      await fileSystem.appendBase64(photoStore.getPath(fileUri), base64);
    }
    photos.push({fileUri, ...size});
  }
  return photos;
}

async function seedCatalogs(
  services: Services,
  catalogs: SampleCatalog[],
): Promise<void> {
  const {repository} = services;
  for (const {parts, ...fields} of catalogs) {
    const {id: catalogId} = await repository.createCatalog(fields);
    for (const [
      partCode,
      description,
      storageLocation,
      initialQuantity,
      lowStockThreshold = null,
      notes = '',
    ] of parts) {
      const photos = await createPhotos(services, partCode);
      const item = await repository.createItem(
        {
          catalogId,
          partCode,
          description,
          storageLocation,
          initialQuantity,
          lowStockThreshold,
          notes,
        },
        photos,
      );
      if (partCode === 'LM358N') {
        await repository.adjustStock(item.id, 'set', 5);
        await repository.adjustStock(item.id, 'deduct', 1);
      }
    }
  }
}

/** These are too large to store after every commit, so each load generates them. */
export function isGeneratedDataSet(dataSet: string | null): boolean {
  return /^\d+$/.test(dataSet ?? '');
}

/** `dataSet` is empty for the bench inventory, `longest`, or a number of items. */
export function seedPreview(
  services: Services,
  dataSet: string,
): Promise<void> {
  if (isGeneratedDataSet(dataSet)) {
    return seedGeneratedInventory(
      services.database,
      Number(dataSet),
      PREVIEW_SEED,
    );
  }
  return seedCatalogs(
    services,
    dataSet === 'longest' ? LONGEST_CATALOGS : BENCH_CATALOGS,
  );
}
