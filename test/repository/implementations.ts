import {createSqliteRepository} from '../support/factories';
import {InMemoryRepository} from '../support/InMemoryRepository';

/** The contract suite runs against each of these. */
export const IMPLEMENTATIONS = [
  ['SQLite', createSqliteRepository],
  ['the in-memory fake', async () => new InMemoryRepository()],
];
