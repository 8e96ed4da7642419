import {calculateSum} from '../utils/collections';

export const MIN_COMBINATION_ROWS = 2;
export const MAX_COMBINATION_ROWS = 20;

export type CombinedComponent = 'resistor' | 'capacitor';
export type Connection = 'series' | 'parallel';

/** Resistors in series and capacitors in parallel add; the others add reciprocals. */
export function isAdditive(
  component: CombinedComponent,
  connection: Connection,
): boolean {
  return (component === 'resistor') === (connection === 'series');
}

/** Null entries are empty rows. Returns null with fewer than two values. */
export function calculateEquivalent(
  component: CombinedComponent,
  connection: Connection,
  entries: (number | null)[],
): number | null {
  const values = entries.filter(value => value !== null);
  if (values.length < MIN_COMBINATION_ROWS) {
    return null;
  }
  return isAdditive(component, connection)
    ? calculateSum(values)
    : 1 / calculateSum(values.map(value => 1 / value));
}
