import type {ValueToken} from '../../calculators/findValues';

/**
 * Returns one key for each reading of `token`. The delimiters let a substring
 * search on joined keys match only whole keys.
 */
export function createValueKeys({
  values,
  units,
}: Pick<ValueToken, 'values' | 'units'>): string[] {
  return units.flatMap(unit =>
    values.map(value => `${unit === 'Ω' ? 'R' : unit}${value};`),
  );
}
