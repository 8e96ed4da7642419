import eSeries from '../assets/data/e-series.json';
import {scaleDecimal} from './parseValue';

/** Returns the E24 values of every decade from `minimum` to `maximum`, ascending. */
export function listE24Values(minimum: number, maximum: number): number[] {
  const values: number[] = [];
  const lastExponent = Math.floor(Math.log10(maximum));
  for (
    let exponent = Math.floor(Math.log10(minimum));
    exponent <= lastExponent;
    exponent++
  ) {
    values.push(...eSeries.E24.map(base => scaleDecimal(base, exponent)));
  }
  return values;
}

/** Nearest by absolute difference; the next decade's first value is a candidate. */
export function findNearestE24(value: number): number {
  return listE24Values(value, value * 10).reduce((nearest, candidate) =>
    Math.abs(candidate - value) < Math.abs(nearest - value)
      ? candidate
      : nearest,
  );
}
