import {v7 as createTimeOrderedUuid} from 'uuid';

/**
 * Returns a UUID that sorts after earlier ones. Indexes on ids then have the
 * order of their table, so a bulk write touches each of their pages only once.
 */
export function createId(): string {
  return createTimeOrderedUuid();
}
