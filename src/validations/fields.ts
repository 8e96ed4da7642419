import {z} from 'zod';
import {LIMITS} from '../models/limits';

/** Schemas report these codes as messages; screens translate them. */
export type ValidationCode =
  | 'catalogRequired'
  | 'duplicateName'
  | 'invalidCharacter'
  | 'invalidQuantity'
  | 'nameRequired'
  | 'partCodeRequired'
  | 'tooLong';

// The phone's SQLite driver cuts text at NUL, and UTF-8 cannot encode an
// unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

export function isStorableText(text: string): boolean {
  return (
    !UNSTORABLE_CHARACTER.test(text) ||
    !UNSTORABLE_CHARACTER.test(text.replace(SURROGATE_PAIR, ''))
  );
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, 'tooLong')
    .refine(isStorableText, 'invalidCharacter');
}

export const locationSchema = createTextSchema(LIMITS.locationLength)
  .nullable()
  .transform(text => text || null);

export const quantitySchema = z
  .int('invalidQuantity')
  .min(0, 'invalidQuantity')
  .max(LIMITS.quantity, 'invalidQuantity');

/** Typed digits as a quantity; an empty field becomes null. */
export const quantityTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, 'invalidQuantity')
  .transform(text => (text === '' ? null : Number(text)))
  .pipe(quantitySchema.nullable());
