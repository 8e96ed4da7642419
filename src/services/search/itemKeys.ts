import {findValues} from '../../calculators/findValues';
import type {ItemFields} from '../../models/inventory';
import type {SqlValue} from '../../platform/adapters';
import {foldText} from '../../utils/text';
import {identifyComponent} from './identifyComponent';
import {createSortKey} from './sortKey';
import {createValueKeys} from './valueKeys';

/** Increment when createItemKeys changes its output; stored keys are then rebuilt. */
export const ITEM_KEY_VERSION = 1;

/** The keys that depend on the catalog's name. */
export const COMPONENT_KEY_COLUMNS = [
  'componentUnit',
  'componentValue',
] as const;

export const ITEM_KEY_COLUMNS = [
  'codeKey',
  'codeSortKey',
  'descriptionSortKey',
  'valueKeys',
  'searchText',
  ...COMPONENT_KEY_COLUMNS,
] as const;

export type ItemKeyColumn = (typeof ITEM_KEY_COLUMNS)[number];

export type ItemText = Pick<
  ItemFields,
  'partCode' | 'description' | 'storageLocation' | 'notes'
>;

/** Derives the columns that search, sorting and the in-stock hints read. */
export function createItemKeys(
  {partCode, description, storageLocation, notes}: ItemText,
  catalogName: string,
): Record<ItemKeyColumn, SqlValue> {
  const codeTokens = findValues(partCode);
  const descriptionTokens = findValues(description);
  const tokens = [...codeTokens, ...descriptionTokens];
  const component = identifyComponent({
    partCode,
    description,
    catalogName,
    tokens,
  });

  return {
    codeKey: foldText(partCode),
    codeSortKey: createSortKey(partCode, codeTokens),
    descriptionSortKey: createSortKey(description, descriptionTokens),
    valueKeys: JSON.stringify([...new Set(tokens.flatMap(createValueKeys))]),
    searchText: foldText(
      `${partCode} ${description} ${storageLocation ?? ''} ${notes}`,
    ),
    componentUnit: component?.unit ?? null,
    componentValue: component?.value ?? null,
  };
}
