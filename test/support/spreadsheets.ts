import {applyImport} from '../../src/services/csv/applyImport';
import {planImport} from '../../src/services/csv/planImport';
import {
  createDefaultOptions,
  readSheet,
} from '../../src/services/csv/readSheet';
import {listAllItems} from '../../src/services/readAllItems';
import {ignoreProgress} from '../../src/utils/progress';
import {putTemporaryFile} from './factories';

/** Plans with the guessed columns, except those in `columns`. */
export async function planCsv(
  services,
  content,
  {encoding = 'utf-8', columns = {}, ...choices} = {},
) {
  const sheet = await readSheet(
    services.fileSystem,
    putTemporaryFile(services, content),
    encoding,
    ignoreProgress,
  );
  const defaults = createDefaultOptions(sheet, 'Parts', null);
  return planImport(
    services.database,
    sheet,
    {...defaults, ...choices, columns: {...defaults.columns, ...columns}},
    ignoreProgress,
  );
}

/** Resolves with the plan and the whole inventory after the import. */
export async function importCsv(services, content, choices) {
  const plan = await planCsv(services, content, choices);
  await applyImport(services.database, plan, ignoreProgress);
  return {
    ...plan,
    items: await listAllItems(services.repository, 'all', ignoreProgress),
  };
}

export function pickFields(records, ...fields) {
  return records.map(record => fields.map(field => record[field]));
}
