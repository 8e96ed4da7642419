import {z} from 'zod';
import {LANGUAGES} from '../models/settings';
import {catalogSchema} from './catalogSchema';
import {quantitySchema, quantityTextSchema} from './fields';
import {itemSchema, photoSizeSchema} from './itemSchema';

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime({offset: true});
const timestamps = {createdAt: timestampSchema, updatedAt: timestampSchema};

/** `atob` skips whitespace and missing padding, so the lengths must agree too. */
function isBase64(text: string): boolean {
  try {
    return Math.ceil(atob(text).length / 3) * 4 === text.length;
  } catch {
    return false;
  }
}

export const BACKUP_RECORD_SCHEMAS = {
  settings: z.discriminatedUnion('key', [
    z.object({key: z.literal('language'), value: z.enum(LANGUAGES)}),
    z.object({
      key: z.literal('defaultLowStock'),
      value: quantityTextSchema.pipe(quantitySchema).transform(String),
    }),
  ]),
  catalogs: catalogSchema.extend({
    id: idSchema,
    sortOrder: z.int32(),
    ...timestamps,
  }),
  items: itemSchema.extend({
    id: idSchema,
    quantity: quantitySchema,
    ...timestamps,
  }),
  movements: z.object({
    id: idSchema,
    sequence: z.int32().min(1),
    itemId: idSchema,
    kind: z.enum(['initial', 'deduct', 'restock', 'set']),
    delta: z.int(),
    resultingQuantity: quantitySchema,
    at: timestampSchema,
  }),
  photos: photoSizeSchema.extend({
    id: idSchema,
    itemId: idSchema,
    sortOrder: z.int32(),
    /** Null if the file was missing at export. */
    data: z.string().refine(isBase64).nullable(),
  }),
};
