import type {ListedItem, StockAdjustment} from '../../models/inventory';
import {LIMITS} from '../../models/limits';
import type {
  ImportOptions,
  KnownPartAction,
  Sheet,
  SkippedRow,
  SkipReason,
} from '../../models/spreadsheet';
import {groupBy, splitIntoChunks} from '../../utils/collections';
import {scaleProgress, type ProgressReporter} from '../../utils/progress';
import {foldText, joinDetails} from '../../utils/text';
import type {SqlExecutor} from '../database/Database';
import {listItemsByCodeKeys} from '../database/itemReads';
import {ROWS_PER_BATCH} from '../database/statements';
import {findDataAboveHeader} from './detectLayout';
import {getDataRows} from './guessColumns';
import {
  createMatchKey,
  findUnimportedTraits,
  matchKnownParts,
  type PartMatch,
} from './matchKnownParts';
import {RowReader, type PartRow} from './RowReader';

/** Equal rows of the file, with the sum of their quantities. */
interface MergedRow extends PartRow {
  lineNumbers: number[];
}

/** What an import would write. Row counts are taken before merging. */
export interface ImportPlan {
  newParts: PartRow[];
  adjustments: StockAdjustment[];
  skippedRows: SkippedRow[];
  newRowCount: number;
  knownRowCount: number;
  /** The quantities of the new parts and of the adjustments. */
  pieceCount: number;
  blankQuantityCount: number;
  movedTextCount: number;
}

async function readMergedRows(
  sheet: Sheet,
  options: ImportOptions,
  plan: ImportPlan,
  reportProgress: ProgressReporter,
): Promise<MergedRow[]> {
  const reader = new RowReader(sheet, options);
  const chunks = splitIntoChunks(
    getDataRows(sheet, options.headerIndex),
    ROWS_PER_BATCH,
  );
  const mergedRows = new Map<string, MergedRow>();

  for (const [chunkIndex, sheetRows] of chunks.entries()) {
    await reportProgress(chunkIndex / chunks.length);
    for (const row of sheetRows.map(sheetRow => reader.readRow(sheetRow))) {
      if ('reason' in row) {
        plan.skippedRows.push(row);
        continue;
      }
      plan.blankQuantityCount += row.quantity === null ? 1 : 0;
      plan.movedTextCount += row.hasTextMovedToNotes ? 1 : 0;

      const key = JSON.stringify(row.fields);
      const merged = mergedRows.get(key) ?? {
        ...row,
        quantity: null,
        lineNumbers: [],
      };
      mergedRows.set(key, merged);
      merged.lineNumbers.push(row.lineNumber);
      if (row.quantity !== null) {
        merged.quantity = (merged.quantity ?? 0) + row.quantity;
      }
    }
  }
  return [...mergedRows.values()];
}

function skipRow(plan: ImportPlan, row: MergedRow, reason: SkipReason): void {
  for (const lineNumber of row.lineNumbers) {
    plan.skippedRows.push({lineNumber, reason, text: row.fields.partCode});
  }
}

function addKnownRow(
  plan: ImportPlan,
  row: MergedRow,
  item: ListedItem,
  action: KnownPartAction,
): void {
  const amount = row.quantity;
  if (action === 'restock' && item.quantity + (amount ?? 0) > LIMITS.quantity) {
    skipRow(plan, row, 'quantityTooLarge');
    return;
  }
  plan.knownRowCount += row.lineNumbers.length;
  // A blank quantity never overwrites a known count.
  if (action === 'skip' || amount === null) {
    return;
  }
  plan.pieceCount += amount;
  if (amount !== (action === 'set' ? item.quantity : 0)) {
    plan.adjustments.push({itemId: item.id, mode: action, amount});
  }
}

function addRow(
  plan: ImportPlan,
  row: MergedRow,
  match: PartMatch,
  action: KnownPartAction,
): void {
  if ((row.quantity ?? 0) > LIMITS.quantity) {
    skipRow(plan, row, 'quantityTooLarge');
  } else if (match === 'ambiguous') {
    skipRow(plan, row, 'ambiguousPart');
  } else if (match === 'new') {
    plan.newParts.push(row);
    plan.newRowCount += row.lineNumbers.length;
    plan.pieceCount += row.quantity ?? 0;
  } else {
    addKnownRow(plan, row, match, action);
  }
}

/** Compares the sheet with the inventory. Writes nothing. */
export async function planImport(
  executor: SqlExecutor,
  sheet: Sheet,
  options: ImportOptions,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    newParts: [],
    adjustments: [],
    skippedRows: findDataAboveHeader(sheet.rows, options.headerIndex).map(
      ({lineNumber, cells}) => ({
        lineNumber,
        reason: 'aboveHeader',
        text: joinDetails(cells),
      }),
    ),
    newRowCount: 0,
    knownRowCount: 0,
    pieceCount: 0,
    blankQuantityCount: 0,
    movedTextCount: 0,
  };
  const rows = await readMergedRows(
    sheet,
    options,
    plan,
    scaleProgress(reportProgress, 0, 0.6),
  );
  const unimportedTraits = findUnimportedTraits(options.columns);
  const chunks = splitIntoChunks(
    [...groupBy(rows, row => createMatchKey(row.fields.partCode))],
    ROWS_PER_BATCH,
  );

  for (const [chunkIndex, codeGroups] of chunks.entries()) {
    await scaleProgress(reportProgress, 0.6, 1)(chunkIndex / chunks.length);
    const items = await listItemsByCodeKeys(
      executor,
      codeGroups.map(([, [row]]) => foldText(row.fields.partCode)),
    );
    const itemsByCode = groupBy(items, item => createMatchKey(item.partCode));
    for (const [matchKey, codeRows] of codeGroups) {
      const codeItems = itemsByCode.get(matchKey);
      const matches =
        codeItems && matchKnownParts(codeRows, codeItems, unimportedTraits);
      for (const row of codeRows) {
        addRow(plan, row, matches?.get(row) ?? 'new', options.knownPartAction);
      }
    }
  }
  plan.skippedRows.sort(
    (first, second) => first.lineNumber - second.lineNumber,
  );
  return plan;
}
