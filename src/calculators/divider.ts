import {findNearestE24} from './eSeries';

/** R1 runs from Vin to Vout, and R2 from Vout to ground. */
export interface ResistorPair {
  r1: number;
  r2: number;
}

export interface DividerTarget {
  vin: number;
  vout: number;
}

export interface RatedPair extends ResistorPair {
  vout: number;
  /** Signed, relative to the target, without part tolerance. */
  errorPct: number;
}

export interface OperatingPoint {
  vout: number;
  current: number;
  r1Power: number;
  r2Power: number;
}

export function calculateOperatingPoint(
  vin: number,
  {r1, r2}: ResistorPair,
): OperatingPoint {
  const current = vin / (r1 + r2);
  return {
    vout: current * r2,
    current,
    r1Power: current ** 2 * r1,
    r2Power: current ** 2 * r2,
  };
}

/** Returns null unless the output is lower than the input. */
export function sizeFromR1(
  {vin, vout}: DividerTarget,
  r1: number,
): ResistorPair | null {
  return vout < vin ? {r1, r2: (r1 * vout) / (vin - vout)} : null;
}

/** Returns null unless the output is lower than the input. */
export function sizeFromTotal(
  {vin, vout}: DividerTarget,
  total: number,
): ResistorPair | null {
  return vout < vin
    ? {r1: (total * (vin - vout)) / vin, r2: (total * vout) / vin}
    : null;
}

export function ratePair(
  target: DividerTarget,
  {r1, r2}: ResistorPair,
): RatedPair {
  const vout = (target.vin * r2) / (r1 + r2);
  return {r1, r2, vout, errorPct: ((vout - target.vout) / target.vout) * 100};
}

export function roundPairToE24(
  target: DividerTarget,
  {r1, r2}: ResistorPair,
): RatedPair {
  return ratePair(target, {r1: findNearestE24(r1), r2: findNearestE24(r2)});
}
