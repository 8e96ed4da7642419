import type {ValueToken} from '../../calculators/findValues';

/** Returns one key for each reading of `token`. Equal values have equal keys. */
export function createValueKeys({
  values,
  units,
}: Pick<ValueToken, 'values' | 'units'>): string[] {
  return units.flatMap(unit => values.map(value => `${value}${unit}`));
}
