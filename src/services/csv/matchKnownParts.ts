import {findValues} from '../../calculators/findValues';
import {getPrefixExponent} from '../../calculators/parseValue';
import type {ListedItem} from '../../models/inventory';
import {groupBy} from '../../utils/collections';
import {createNameKey, foldText} from '../../utils/text';
import type {PartRow} from './RowReader';

const TRAITS = ['catalog', 'location', 'description'] as const;
type Trait = (typeof TRAITS)[number];

/** The folded values that tell parts with the same code apart. */
type Traits = Record<Trait, string>;
type Described = Pick<
  ListedItem,
  'catalogName' | 'partCode' | 'description' | 'storageLocation'
>;

export type PartMatch = ListedItem | 'new' | 'ambiguous';

/** Ignores case, except where that would turn megohms into milliohms. */
export function createMatchKey(text: string): string {
  const hasMegaValue =
    text.includes('M') &&
    findValues(text).some(token => token.exponent === getPrefixExponent('M'));
  return foldText(text) + (hasMegaValue ? '\nmega' : '');
}

function readTraits({
  catalogName,
  partCode,
  description,
  storageLocation,
}: Described): Traits {
  const descriptionKey = createMatchKey(description);
  return {
    catalog: createNameKey(catalogName),
    location: foldText(storageLocation ?? ''),
    // A Name column supplies both fields, and then the description says nothing.
    description:
      descriptionKey === createMatchKey(partCode) ? '' : descriptionKey,
  };
}

/**
 * Returns a function that selects the one candidate which agrees with given
 * traits wherever any candidate does. Lookups are hashed, because one code
 * can occur thousands of times.
 */
function createSelector<Candidate extends {traits: Traits}>(
  candidates: Candidate[],
  comparedTraits: Trait[],
) {
  const indexes = new Map<string, Map<string, Candidate[]>>();

  function findAgreeing(traits: Traits, names: Trait[]): Candidate[] {
    const createKey = (values: Traits) =>
      names.map(name => values[name]).join('\0');
    const index =
      indexes.get(names.join()) ??
      groupBy(candidates, candidate => createKey(candidate.traits));
    indexes.set(names.join(), index);
    return index.get(createKey(traits)) ?? [];
  }

  return (traits: Traits): Candidate | null => {
    if (candidates.length === 1) {
      return candidates[0];
    }
    const decidingTraits = comparedTraits.filter(
      name => findAgreeing(traits, [name]).length > 0,
    );
    const agreeing = findAgreeing(traits, decidingTraits);
    return agreeing.length === 1 ? agreeing[0] : null;
  };
}

function haveConflict(
  first: Traits,
  second: Traits,
  names: readonly Trait[],
): boolean {
  return names.some(
    name =>
      first[name] !== '' && second[name] !== '' && first[name] !== second[name],
  );
}

/**
 * Matches file rows with inventory items that all share one part code.
 * `unimportedTraits` are those that the file has no column for.
 */
export function matchKnownParts(
  rows: PartRow[],
  items: ListedItem[],
  unimportedTraits: Trait[],
): Map<PartRow, PartMatch> {
  const comparedTraits = TRAITS.filter(
    name => !unimportedTraits.includes(name),
  );
  const knownParts = items.map(item => ({item, traits: readTraits(item)}));
  const selectByCode = createSelector(knownParts, comparedTraits);
  const selectorsByDescription = new Map(
    [...groupBy(knownParts, part => part.traits.description)].map(
      ([description, parts]) => [
        description,
        createSelector(parts, comparedTraits),
      ],
    ),
  );

  const matches = new Map<PartRow, PartMatch>();
  const claims = rows.flatMap(row => {
    const traits = readTraits(row.fields);
    const selectPart = row.isCodeFromName
      ? selectorsByDescription.get(traits.description)
      : selectByCode;
    const part = selectPart?.(traits);
    matches.set(row, selectPart ? 'ambiguous' : 'new');
    // A shared drawer or catalog does not outweigh a different description.
    const isContradicted =
      part &&
      items.length > 1 &&
      haveConflict(traits, part.traits, ['description']);
    return part && !isContradicted ? [{row, traits, part}] : [];
  });

  // Of several rows that select one item, only the closest gets it.
  for (const [part, partClaims] of groupBy(claims, claim => claim.part)) {
    const closestClaim = createSelector(
      partClaims,
      comparedTraits,
    )(part.traits);
    for (const claim of partClaims) {
      if (claim === closestClaim) {
        matches.set(claim.row, part.item);
      } else if (
        closestClaim &&
        haveConflict(claim.traits, part.traits, TRAITS)
      ) {
        matches.set(claim.row, 'new');
      }
    }
  }
  return matches;
}

export function findUnimportedTraits(columns: {
  storageLocation: number | null;
  description: number | null;
}): Trait[] {
  return [
    ...(columns.storageLocation === null ? (['location'] as const) : []),
    ...(columns.description === null ? (['description'] as const) : []),
  ];
}
