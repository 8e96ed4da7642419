// Imports a file into an empty in-memory database and prints the outcome as JSON.
import {basename, dirname, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {normalizeEncoding} from '@exodus/bytes/encoding-lite.js';
import {createI18n} from '../../src/i18n/createI18n';
import {describeError} from '../../src/i18n/describeError';
import type {ListedItem} from '../../src/models/inventory';
import {LIMITS} from '../../src/models/limits';
import {
  IMPORT_FIELDS,
  SPREADSHEET_LIMITS,
  TEXT_ENCODINGS,
  type ColumnMapping,
  type TextEncoding,
} from '../../src/models/spreadsheet';
import {applyImport} from '../../src/services/csv/applyImport';
import {planImport} from '../../src/services/csv/planImport';
import {
  createDefaultOptions,
  readSheet,
} from '../../src/services/csv/readSheet';
import {openServices} from '../../src/services/openServices';
import {listAllItems} from '../../src/services/readAllItems';
import {ignoreProgress} from '../../src/utils/progress';
import {createHeadlessAdapters} from '../standIns/createHeadlessAdapters';
import {NodeFileSystem} from '../standIns/NodeFileSystem';

const USAGE =
  'usage: csv:inspect FILE [--encoding NAME] [--column FIELD=INDEX]... [--search QUERY]';
/** Not the file's name, so that copies of a file give equal output. */
const DEFAULT_CATALOG_NAME = 'Imported';
const {t} = createI18n('en');

class UsageError extends Error {}

function parseEncoding(name: string): TextEncoding {
  const encoding = TEXT_ENCODINGS.find(
    known => known === normalizeEncoding(name),
  );
  if (!encoding) {
    throw new UsageError(
      `--encoding must be one of ${TEXT_ENCODINGS.join(', ')}, received ${name}. UTF-16 is read by its byte order mark.`,
    );
  }
  return encoding;
}

function parseColumns(
  assignments: string[],
  columnCount: number,
): Partial<ColumnMapping> {
  return Object.fromEntries(
    assignments.map(assignment => {
      const [, name, index] = /^(\w+)=(\d+)$/.exec(assignment) ?? [];
      if (
        !IMPORT_FIELDS.some(field => field === name) ||
        Number(index) >= columnCount
      ) {
        throw new UsageError(
          `--column must be FIELD=INDEX, with FIELD one of ${IMPORT_FIELDS.join(', ')} and INDEX below ${columnCount}, received ${assignment}`,
        );
      }
      return [name, Number(index)];
    }),
  );
}

function summarizeItem({
  catalogName,
  partCode,
  description,
  storageLocation,
  quantity,
}: ListedItem) {
  return {
    catalog: catalogName,
    partCode,
    description,
    storageLocation,
    quantity,
  };
}

async function inspectCsv(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      encoding: {type: 'string', default: 'utf-8'},
      column: {type: 'string', multiple: true, default: []},
      search: {type: 'string'},
    },
  });
  if (positionals.length !== 1) {
    throw new UsageError(USAGE);
  }
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const {database, fileSystem, repository} = await openServices(
    await createHeadlessAdapters(new NodeFileSystem(dirname(path))),
  );

  const sheet = await readSheet(
    fileSystem,
    path,
    parseEncoding(values.encoding),
    ignoreProgress,
  );
  const options = createDefaultOptions(sheet, DEFAULT_CATALOG_NAME, null);
  Object.assign(
    options.columns,
    parseColumns(values.column, sheet.columnCount),
  );
  if (options.columns.partCode === null) {
    throw new UsageError(
      `${basename(path)}: ${t('spreadsheet.chooseColumnsTitle')}. ${t('spreadsheet.chooseColumnsMessage')} (--column partCode=INDEX)`,
    );
  }
  const plan = await planImport(database, sheet, options, ignoreProgress);
  await applyImport(database, plan, ignoreProgress);

  const items =
    values.search === undefined
      ? await listAllItems(repository, 'all', ignoreProgress)
      : (
          await repository.searchItems(
            values.search,
            SPREADSHEET_LIMITS.rowCount,
          )
        ).items;
  const skippedRows = plan.skippedRows.map(({lineNumber, reason}) => ({
    lineNumber,
    reason: t(`spreadsheet.reasons.${reason}`, LIMITS),
  }));
  console.log(
    JSON.stringify({items: items.map(summarizeItem), skippedRows}, null, 2),
  );
}

inspectCsv().catch((error: unknown) => {
  const {message, cause} = describeError(error, t);
  console.error(
    error instanceof UsageError ? error.message : `${message}. ${cause ?? ''}`,
  );
  process.exitCode = 1;
});
