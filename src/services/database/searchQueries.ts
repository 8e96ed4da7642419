import type {ListedItem, SearchResults} from '../../models/inventory';
import type {SqlValue} from '../../platform/adapters';
import {
  parseSearchQuery,
  type SearchQuery,
  type SearchTerm,
} from '../search/searchQuery';
import type {SqlExecutor} from './Database';
import {LISTED_ITEM_COLUMNS} from './itemReads';

const LAST_CODE_POINT = '\u{10ffff}';

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** One level of the ranking, and the index that answers it. */
interface Tier {
  indexName: 'ItemCodeSearch' | 'ItemInStock' | 'ItemTextSearch';
  condition: Condition;
}

function joinConditions(
  operator: 'AND' | 'OR',
  conditions: Condition[],
): Condition {
  return {
    sql: `(${conditions.map(({sql}) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({parameters}) => parameters),
  };
}

function matchSubstring(column: string, text: string): Condition {
  // GLOB scans faster than instr and LIKE. Brackets escape its wildcards.
  const pattern = `*${text.replace(/[*?[]/g, '[$&]')}*`;
  return {sql: `${column} GLOB ?`, parameters: [pattern]};
}

function matchValue({valueKeys}: SearchTerm): Condition {
  return joinConditions(
    'OR',
    valueKeys.map(key => matchSubstring('valueKeys', key)),
  );
}

function matchTerm(term: SearchTerm): Condition {
  const text = joinConditions(
    'AND',
    term.words.map(word => matchSubstring('searchText', word)),
  );
  return term.valueKeys.length > 0
    ? joinConditions('OR', [text, matchValue(term)])
    : text;
}

/**
 * Ranks by exact code, code prefix, equal value and other text. Among code
 * matches an equal value comes first, which puts 1MΩ before 1mΩ for "1M".
 * Among equal values a fixed component in stock does, before a trimmer.
 */
function createTiers({codeKey, terms, component}: SearchQuery): Tier[] {
  const exactCode = {sql: 'codeKey = ?', parameters: [codeKey]};
  const codePrefix = {
    sql: 'codeKey > ? AND codeKey < ?',
    parameters: [codeKey, codeKey + LAST_CODE_POINT],
  };
  const valueMatches = terms
    .filter(term => term.valueKeys.length > 0)
    .map(matchValue);
  const wordMatches = terms
    .filter(term => term.valueKeys.length === 0)
    .map(matchTerm);

  const tiers: Tier[] = [];
  const addTier = (indexName: Tier['indexName'], conditions: Condition[]) =>
    tiers.push({indexName, condition: joinConditions('AND', conditions)});

  for (const codeMatch of [exactCode, codePrefix]) {
    if (valueMatches.length > 0) {
      addTier('ItemCodeSearch', [codeMatch, ...valueMatches]);
    }
    addTier('ItemCodeSearch', [codeMatch]);
  }
  if (component) {
    const inStock = {
      sql: 'componentUnit = ? AND componentValue = ? AND quantity > 0',
      parameters: [component.unit, component.value],
    };
    addTier('ItemInStock', [inStock, ...valueMatches, ...wordMatches]);
  }
  if (valueMatches.length > 0) {
    addTier('ItemTextSearch', [...valueMatches, ...wordMatches]);
  }
  addTier('ItemTextSearch', [
    ...wordMatches,
    ...terms.filter(term => term.valueKeys.length > 0).map(matchTerm),
  ]);
  return tiers;
}

/** Reads tier after tier and stops as soon as it has more than `limit` items. */
export async function searchItems(
  executor: SqlExecutor,
  queryText: string,
  limit: number,
): Promise<SearchResults> {
  const query = parseSearchQuery(queryText);
  if (query.terms.length === 0) {
    return {items: [], hasMore: false};
  }

  // Tiers overlap, and an item keeps the rank of the first one that has it.
  const sequences = new Set<number>();
  for (const {indexName, condition} of createTiers(query)) {
    const rows = await executor.execute<{sequence: number}>(
      `SELECT sequence FROM Item INDEXED BY ${indexName}
       WHERE ${condition.sql} ORDER BY codeSortKey LIMIT ?`,
      [...condition.parameters, limit + 1],
    );
    rows.forEach(row => sequences.add(row.sequence));
    if (sequences.size > limit) {
      break;
    }
  }

  const items = await executor.execute<ListedItem>(
    `SELECT ${LISTED_ITEM_COLUMNS}
     FROM json_each(?) AS result
     CROSS JOIN Item ON Item.sequence = result.value
     JOIN Catalog ON Catalog.id = Item.catalogId
     ORDER BY result.key`,
    [JSON.stringify([...sequences].slice(0, limit))],
  );
  return {items, hasMore: sequences.size > limit};
}
