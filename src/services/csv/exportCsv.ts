import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import type {ListedItem} from '../../models/inventory';
import type {Language} from '../../models/settings';
import {formatFileTimestamp} from '../../utils/dates';
import type {ProgressReporter} from '../../utils/progress';
import {discardFiles} from '../files/fileOperations';
import {prepareSharedPath} from '../files/sharedFiles';
import type {Services} from '../openServices';
import {readAllItems, type ItemScope} from '../readAllItems';
import {TEXT_NEEDING_ESCAPE} from './cellEscaping';

export const CSV_MIME_TYPE = 'text/csv';
const BYTE_ORDER_MARK = '\ufeff';

/** Excel expects the list separator of its language. Import knows these headers. */
const FORMATS: Record<Language, {delimiter: string; headers: string[]}> = {
  en: {
    delimiter: ',',
    headers: [
      'Catalog',
      'Part Code',
      'Description',
      'Location',
      'Quantity',
      'Minimum Stock',
      'Notes',
    ],
  },
  pt: {
    delimiter: ';',
    headers: [
      'Catálogo',
      'Código',
      'Descrição',
      'Localização',
      'Quantidade',
      'Estoque mínimo',
      'Observações',
    ],
  },
};

function toCells(item: ListedItem): (string | number | null)[] {
  return [
    item.catalogName,
    item.partCode,
    item.description,
    item.storageLocation,
    item.quantity,
    item.lowStockThreshold,
    item.notes,
  ];
}

/** Writes a CSV file for the share sheet and resolves with its path. */
export async function exportCsv(
  {fileSystem, repository}: Services,
  scope: ItemScope,
  language: Language,
  reportProgress: ProgressReporter,
): Promise<string> {
  const {delimiter, headers} = FORMATS[language];
  const label = scope === 'lowStock' ? 'low-stock' : 'inventory';
  const path = await prepareSharedPath(
    fileSystem,
    `stockohm-${label}-${formatFileTimestamp(new Date())}.csv`,
  );

  function appendRows(rows: unknown[][], prefix = ''): Promise<void> {
    const text = Papa.unparse(rows, {
      delimiter,
      escapeFormulae: TEXT_NEEDING_ESCAPE,
      // Excel in another language splits at the other separator.
      quotes: (cell: unknown) =>
        typeof cell === 'string' && /[,;\t]/.test(cell),
    });
    return fileSystem.appendBase64(
      path,
      toBase64(utf8fromString(`${prefix}${text}\r\n`)),
    );
  }

  try {
    await appendRows([headers], BYTE_ORDER_MARK);
    await readAllItems(
      repository,
      scope,
      items => appendRows(items.map(toCells)),
      reportProgress,
    );
    return path;
  } catch (error) {
    await discardFiles(fileSystem, [path]);
    throw error;
  }
}
