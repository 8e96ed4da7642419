import type {Unit} from '../models/units';
import {parseValue} from './parseValue';

export const MIN_INPUT_VALUE = 1e-15;
export const MAX_INPUT_VALUE = 1e12;

export type InputProblem = 'notANumber' | 'notPositive' | 'outOfRange';

/** Both members are null while the field is empty. */
export interface InputReading {
  value: number | null;
  problem: InputProblem | null;
}

/** Reads a calculator field, which takes only positive values in range. */
export function readInput(text: string, unit: Unit): InputReading {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {value: null, problem: null};
  }

  const isNegative = /^[-−]/.test(trimmedText);
  const value = parseValue(trimmedText.slice(isNegative ? 1 : 0), unit);
  if (value === null) {
    return {value: null, problem: 'notANumber'};
  }
  if (isNegative || value === 0) {
    return {value: null, problem: 'notPositive'};
  }
  if (value < MIN_INPUT_VALUE || value > MAX_INPUT_VALUE) {
    return {value: null, problem: 'outOfRange'};
  }
  return {value, problem: null};
}
