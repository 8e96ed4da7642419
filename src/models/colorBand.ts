export type BandColor =
  | 'pink'
  | 'silver'
  | 'gold'
  | 'black'
  | 'brown'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'violet'
  | 'grey'
  | 'white';

/** A null member means that the color is not valid in that role. */
export interface ColorBand {
  color: BandColor;
  digit: number | null;
  multiplier: number | null;
  tolerancePct: number | null;
  tempCoeffPpm: number | null;
}
