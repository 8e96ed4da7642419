import {z} from 'zod';
import {LIMITS} from '../models/limits';
import {createTextSchema, locationSchema} from './fields';

export const catalogSchema = z.object({
  name: createTextSchema(LIMITS.catalogNameLength).min(1, 'nameRequired'),
  locationLabel: locationSchema,
});

export type CatalogFormValues = z.input<typeof catalogSchema>;
