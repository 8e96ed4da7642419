import type {SqlValue} from '../../platform/adapters';
import type {SearchQuery, SearchTerm} from '../search/searchQuery';
import {createPlaceholders} from './statements';

const LAST_CODE_POINT = '\u{10ffff}';

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** One level of the ranking, and how SQLite must read Item to answer it. */
export interface Tier {
  accessPath: string;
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

function matchWords({words}: SearchTerm): Condition {
  // GLOB scans faster than instr and LIKE. Brackets escape its wildcards.
  const conditions = words.map(word => ({
    sql: 'searchText GLOB ?',
    parameters: [`*${word.replace(/[*?[]/g, '[$&]')}*`],
  }));
  return joinConditions('AND', conditions);
}

/** Selects the items that have the term's value. */
function selectByValue({valueKeys}: SearchTerm): Condition {
  return {
    sql: `sequence IN (SELECT itemSequence FROM ItemValue
      WHERE valueKey IN (${createPlaceholders(valueKeys.length)}))`,
    parameters: valueKeys,
  };
}

/** Checks the value of an item that another condition has selected. */
function matchValue({valueKeys}: SearchTerm): Condition {
  return {
    sql: `EXISTS (SELECT 1 FROM ItemValue WHERE itemSequence = Item.sequence
      AND valueKey IN (${createPlaceholders(valueKeys.length)}))`,
    parameters: valueKeys,
  };
}

function matchWordsOrValue(term: SearchTerm): Condition {
  return joinConditions('OR', [matchWords(term), selectByValue(term)]);
}

/**
 * Ranks by exact code, code prefix, equal value and other text. Among code
 * matches an equal value comes first, which puts 1MΩ before 1mΩ for "1M".
 * Among equal values a fixed component in stock does, before a trimmer.
 */
export function createTiers({codeKey, terms, component}: SearchQuery): Tier[] {
  const exactCode = {sql: 'codeKey = ?', parameters: [codeKey]};
  const codePrefix = {
    sql: 'codeKey > ? AND codeKey < ?',
    parameters: [codeKey, codeKey + LAST_CODE_POINT],
  };
  const valueTerms = terms.filter(term => term.valueKeys.length > 0);
  const valueMatches = valueTerms.map(matchValue);
  const wordMatches = terms
    .filter(term => !valueTerms.includes(term))
    .map(matchWords);

  const tiers: Tier[] = [];
  const addTier = (accessPath: string, conditions: Condition[]) =>
    tiers.push({accessPath, condition: joinConditions('AND', conditions)});

  for (const codeMatch of [exactCode, codePrefix]) {
    if (valueTerms.length > 0) {
      addTier('INDEXED BY ItemCodeSearch', [codeMatch, ...valueMatches]);
    }
    addTier('INDEXED BY ItemCodeSearch', [codeMatch]);
  }
  if (component) {
    const inStock = {
      sql: 'componentUnit = ? AND componentValue = ? AND quantity > 0',
      parameters: [component.unit, component.value],
    };
    addTier('INDEXED BY ItemInStock', [
      inStock,
      ...valueMatches,
      ...wordMatches,
    ]);
  }
  if (valueTerms.length > 0) {
    addTier('NOT INDEXED', [...valueTerms.map(selectByValue), ...wordMatches]);
  }
  // With one value, the tier above has found every item that equals it.
  const matchValueTerm = valueTerms.length > 1 ? matchWordsOrValue : matchWords;
  addTier('INDEXED BY ItemTextSearch', [
    ...valueTerms.map(matchValueTerm),
    ...wordMatches,
  ]);
  return tiers;
}
