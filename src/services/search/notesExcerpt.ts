import {findValues} from '../../calculators/findValues';
import type {ItemFields} from '../../models/inventory';
import {foldText} from '../../utils/text';
import type {SearchQuery} from './searchQuery';
import {createValueKeys} from './valueKeys';

const WORDS_BEFORE_MATCH = 2;
const WORDS_AFTER_MATCH = 6;

/** Returns the part of the notes that matches a term which no visible field does. */
export function findNotesExcerpt(
  item: ItemFields,
  query: SearchQuery,
): string | null {
  if (item.notes === '') {
    return null;
  }
  const visibleText = foldText(
    `${item.partCode} ${item.description} ${item.storageLocation ?? ''}`,
  );
  const itemValueKeys = [item.partCode, item.description]
    .flatMap(findValues)
    .flatMap(createValueKeys);
  const unmatchedWords = query.terms
    .filter(term => !term.valueKeys.some(key => itemValueKeys.includes(key)))
    .flatMap(term => term.words)
    .filter(word => !visibleText.includes(word));

  const noteWords = item.notes.split(/\s+/);
  const matchIndex = noteWords.findIndex(noteWord =>
    unmatchedWords.some(word => foldText(noteWord).includes(word)),
  );
  if (matchIndex === -1) {
    return null;
  }
  const start = Math.max(matchIndex - WORDS_BEFORE_MATCH, 0);
  const end = matchIndex + WORDS_AFTER_MATCH + 1;
  const leadingEllipsis = start > 0 ? '…' : '';
  const trailingEllipsis = end < noteWords.length ? '…' : '';
  return (
    leadingEllipsis + noteWords.slice(start, end).join(' ') + trailingEllipsis
  );
}
