import {z} from 'zod';
import type {FileSystem} from '../../platform/adapters';
import {itemFormSchema} from '../../validations/itemSchema';
import {
  discardFiles,
  readFileBase64,
  stringifyAscii,
} from '../files/fileOperations';

// A draft holds the form as it was typed, which need not be valid yet.
const draftSchema = z.object({
  itemId: z.string().nullable(),
  values: z.object({
    catalogId: z.string(),
    partCode: z.string(),
    description: z.string(),
    storageLocation: z.string().nullable(),
    initialQuantity: z.string(),
    lowStockThreshold: z.string(),
    notes: z.string(),
    photos: itemFormSchema.shape.photos,
  }),
});

/** The item form, saved because the system may end the app behind the camera. */
export type ItemDraft = z.output<typeof draftSchema>;

function getDraftPath(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/item-draft.json`;
}

export async function saveItemDraft(
  fileSystem: FileSystem,
  draft: ItemDraft,
): Promise<void> {
  const path = getDraftPath(fileSystem);
  await fileSystem.createDirectory(fileSystem.dataDirectory);
  await fileSystem.deleteFile(path);
  await fileSystem.appendBase64(path, btoa(stringifyAscii(draft)));
}

export async function readItemDraft(
  fileSystem: FileSystem,
): Promise<ItemDraft | null> {
  const base64 = await readFileBase64(fileSystem, getDraftPath(fileSystem));
  if (base64 === null) {
    return null;
  }
  try {
    return draftSchema.parse(JSON.parse(atob(base64)));
  } catch {
    // The app ended in the middle of the write.
    return null;
  }
}

export function discardItemDraft(fileSystem: FileSystem): Promise<void> {
  return discardFiles(fileSystem, [getDraftPath(fileSystem)]);
}
