import type {Unit} from '../models/units';

export const OHMS_LAW_QUANTITIES = [
  'voltage',
  'current',
  'resistance',
  'power',
] as const;
export type OhmsLawQuantity = (typeof OHMS_LAW_QUANTITIES)[number];

export const OHMS_LAW_UNITS: Record<OhmsLawQuantity, Unit> = {
  voltage: 'V',
  current: 'A',
  resistance: 'Ω',
  power: 'W',
};

export type OhmsLawInputs = Partial<Record<OhmsLawQuantity, number>>;
export type OhmsLawResults = Partial<
  Record<OhmsLawQuantity, {value: number; formula: string}>
>;

/** Computes the other two quantities; returns none without two positive inputs. */
export function solveOhmsLaw(inputs: OhmsLawInputs): OhmsLawResults {
  const {voltage = 0, current = 0, resistance = 0, power = 0} = inputs;

  if (voltage > 0 && current > 0) {
    return {
      resistance: {value: voltage / current, formula: 'R = V / I'},
      power: {value: voltage * current, formula: 'P = V × I'},
    };
  }
  if (voltage > 0 && resistance > 0) {
    return {
      current: {value: voltage / resistance, formula: 'I = V / R'},
      power: {value: voltage ** 2 / resistance, formula: 'P = V² / R'},
    };
  }
  if (voltage > 0 && power > 0) {
    return {
      current: {value: power / voltage, formula: 'I = P / V'},
      resistance: {value: voltage ** 2 / power, formula: 'R = V² / P'},
    };
  }
  if (current > 0 && resistance > 0) {
    return {
      voltage: {value: current * resistance, formula: 'V = I × R'},
      power: {value: current ** 2 * resistance, formula: 'P = I² × R'},
    };
  }
  if (current > 0 && power > 0) {
    return {
      voltage: {value: power / current, formula: 'V = P / I'},
      resistance: {value: power / current ** 2, formula: 'R = P / I²'},
    };
  }
  if (resistance > 0 && power > 0) {
    return {
      voltage: {value: Math.sqrt(power * resistance), formula: 'V = √(P × R)'},
      current: {value: Math.sqrt(power / resistance), formula: 'I = √(P / R)'},
    };
  }
  return {};
}
