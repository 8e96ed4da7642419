export type Unit = 'V' | 'A' | 'Ω' | 'W' | 'F' | 'H' | 'm';

/** The units of a resistor's, capacitor's and inductor's nominal value. */
export const COMPONENT_UNITS = ['Ω', 'F', 'H'] as const;
export type ComponentUnit = (typeof COMPONENT_UNITS)[number];

export interface ComponentValue {
  unit: ComponentUnit;
  value: number;
}

/** A component value and the number of pieces that have it. */
export interface OwnedValue {
  value: number;
  quantity: number;
}
