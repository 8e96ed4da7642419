import {z} from 'zod';
import {LIMITS} from '../models/limits';
import {
  createTextSchema,
  locationSchema,
  quantitySchema,
  quantityTextSchema,
} from './fields';

export const itemSchema = z.object({
  catalogId: z.string().min(1, 'catalogRequired'),
  partCode: createTextSchema(LIMITS.partCodeLength).min(1, 'partCodeRequired'),
  description: createTextSchema(LIMITS.descriptionLength),
  storageLocation: locationSchema,
  initialQuantity: quantitySchema,
  lowStockThreshold: quantitySchema.nullable(),
  notes: createTextSchema(LIMITS.notesLength),
});

export const photoSizeSchema = z.object({
  width: z.int().min(1).max(LIMITS.photoSidePixels),
  height: z.int().min(1).max(LIMITS.photoSidePixels),
});

/** The item as the form holds it, with its numbers as typed text. */
export const itemFormSchema = itemSchema.extend({
  initialQuantity: quantityTextSchema.transform(quantity => quantity ?? 0),
  lowStockThreshold: quantityTextSchema,
  photos: z
    .array(photoSizeSchema.extend({fileUri: z.string()}))
    .max(LIMITS.photosPerItem),
});

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;
