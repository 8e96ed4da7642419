import type {OwnedValue} from '../models/units';
import {
  ratePair,
  roundPairToE24,
  type DividerTarget,
  type RatedPair,
  type ResistorPair,
} from './divider';
import {listE24Values} from './eSeries';

const TOTAL_TOLERANCE = 0.25;
/** Above this error, a stock pair with any total is worth showing too. */
const ACCEPTABLE_ERROR_PCT = 5;
/** Differences in errorPct below this are rounding noise. */
const ERROR_EPSILON = 1e-9;

export type PairSource = 'nearestE24' | 'bestE24' | 'stock' | 'stockOtherTotal';

export interface SuggestedPair extends RatedPair {
  source: PairSource;
}

function hasSmallerError(pair: RatedPair, other: RatedPair): boolean {
  return Math.abs(pair.errorPct) < Math.abs(other.errorPct) - ERROR_EPSILON;
}

/** Of two pairs with the same error, the one nearer to `total` is better. */
function isBetterPair(
  pair: RatedPair,
  best: RatedPair,
  total: number,
): boolean {
  const measureDistance = ({r1, r2}: RatedPair) =>
    Math.abs(Math.log((r1 + r2) / total));
  return (
    hasSmallerError(pair, best) ||
    (!hasSmallerError(best, pair) &&
      measureDistance(pair) < measureDistance(best))
  );
}

/**
 * Finds the pair with the smallest error whose sum is within `tolerance` of
 * `total`. `values` must be ascending. For each R1 only the neighbors of the
 * ideal R2 can win, and a moving index finds them in linear time overall.
 */
export function findBestPair(
  values: OwnedValue[],
  target: DividerTarget,
  total: number,
  tolerance: number,
): RatedPair | null {
  const ratio = target.vout / (target.vin - target.vout);
  const minTotal = total * (1 - tolerance);
  const maxTotal = total * (1 + tolerance);
  let best: RatedPair | null = null;
  let index = 0;

  for (const {value: r1, quantity} of values) {
    const idealR2 = Math.min(
      Math.max(r1 * ratio, minTotal - r1),
      maxTotal - r1,
    );
    while (index < values.length && values[index].value < idealR2) {
      index++;
    }
    while (index > 0 && values[index - 1].value >= idealR2) {
      index--;
    }
    // Two on each side, because the closest may be R1's only piece.
    for (const {value: r2} of values.slice(Math.max(index - 2, 0), index + 2)) {
      const isAllowed =
        r1 + r2 >= minTotal &&
        r1 + r2 <= maxTotal &&
        (r2 !== r1 || quantity >= 2);
      const pair = isAllowed ? ratePair(target, {r1, r2}) : null;
      if (pair && (!best || isBetterPair(pair, best, total))) {
        best = pair;
      }
    }
  }
  return best;
}

/** Prefers a pair that the user can build now, if it is accurate enough. */
export function findRecommendedPair(pairs: SuggestedPair[]): SuggestedPair {
  const isOwned = ({source}: SuggestedPair) =>
    source === 'stock' || source === 'stockOtherTotal';
  return (
    pairs.find(
      pair => isOwned(pair) && Math.abs(pair.errorPct) <= ACCEPTABLE_ERROR_PCT,
    ) ?? pairs[0]
  );
}

/** Lists the pairs worth building, from the E24 series and from `ownedValues`. */
export function suggestPairs(
  target: DividerTarget,
  ideal: ResistorPair,
  ownedValues: OwnedValue[],
): SuggestedPair[] {
  const total = ideal.r1 + ideal.r2;
  const nearest = roundPairToE24(target, ideal);
  const suggestions: SuggestedPair[] = [{...nearest, source: 'nearestE24'}];

  const e24Values = listE24Values(
    Math.min(ideal.r1, ideal.r2) / 2,
    total * 2,
  ).map(value => ({value, quantity: Infinity}));
  const bestE24 = findBestPair(e24Values, target, total, TOTAL_TOLERANCE);
  if (bestE24 && hasSmallerError(bestE24, nearest)) {
    suggestions.push({...bestE24, source: 'bestE24'});
  }

  const stock = findBestPair(ownedValues, target, total, TOTAL_TOLERANCE);
  if (stock) {
    suggestions.push({...stock, source: 'stock'});
  }
  if (!stock || Math.abs(stock.errorPct) > ACCEPTABLE_ERROR_PCT) {
    const other = findBestPair(ownedValues, target, total, Infinity);
    if (other && (!stock || hasSmallerError(other, stock))) {
      suggestions.push({...other, source: 'stockOtherTotal'});
    }
  }
  return suggestions;
}
