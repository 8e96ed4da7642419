import resistorBands from '../assets/data/color-bands.json';
import inductorBands from '../assets/data/inductor-bands.json';
import type {BandColor, ColorBand} from '../models/colorBand';
import {removeNoise} from './formatValue';

export type BandedComponent = 'resistor' | 'inductor';
export type BandCount = 4 | 5 | 6;
export type BandRole =
  | 'firstDigit'
  | 'secondDigit'
  | 'thirdDigit'
  | 'multiplier'
  | 'tolerance'
  | 'tempCoefficient';

export const BAND_UNITS = {resistor: 'Ω', inductor: 'H'} as const;
export const MICROHENRY = 1e-6;

// The tables differ: black, orange and yellow are other tolerances on an inductor.
const TABLES = {resistor: resistorBands, inductor: inductorBands} as Record<
  BandedComponent,
  ColorBand[]
>;
const BASE_VALUES = {resistor: 1, inductor: MICROHENRY};

export const BAND_ROLES: Record<BandCount, BandRole[]> = {
  4: ['firstDigit', 'secondDigit', 'multiplier', 'tolerance'],
  5: ['firstDigit', 'secondDigit', 'thirdDigit', 'multiplier', 'tolerance'],
  6: [
    'firstDigit',
    'secondDigit',
    'thirdDigit',
    'multiplier',
    'tolerance',
    'tempCoefficient',
  ],
};

const ROLE_COLUMNS = {
  firstDigit: 'digit',
  secondDigit: 'digit',
  thirdDigit: 'digit',
  multiplier: 'multiplier',
  tolerance: 'tolerancePct',
  tempCoefficient: 'tempCoeffPpm',
} as const;

/** Valid for both components. */
const DEFAULT_COLORS: Record<BandRole, BandColor> = {
  firstDigit: 'brown',
  secondDigit: 'black',
  thirdDigit: 'black',
  multiplier: 'black',
  tolerance: 'gold',
  tempCoefficient: 'brown',
};

export interface BandOption {
  color: BandColor;
  /** The digit, multiplier, percentage or ppm/K, by role. */
  meaning: number;
}

export interface BandReading {
  /** In ohms or henries. */
  value: number;
  minimum: number;
  maximum: number;
  tolerancePct: number;
  tempCoeffPpm: number | null;
}

export function getBandRoles(colors: BandColor[]): BandRole[] {
  return BAND_ROLES[colors.length as BandCount];
}

export function listBandOptions(
  component: BandedComponent,
  role: BandRole,
): BandOption[] {
  return TABLES[component].flatMap(band => {
    const meaning = band[ROLE_COLUMNS[role]];
    const isLeadingZero = role === 'firstDigit' && meaning === 0;
    return meaning === null || isLeadingZero
      ? []
      : [{color: band.color, meaning}];
  });
}

function findMeaning(
  component: BandedComponent,
  role: BandRole,
  color: BandColor,
): number | undefined {
  return listBandOptions(component, role).find(option => option.color === color)
    ?.meaning;
}

/** Returns null if a color is not valid in its position. */
export function decodeBands(
  component: BandedComponent,
  colors: BandColor[],
): BandReading | null {
  const roles = getBandRoles(colors);
  const meanings = roles.flatMap(
    (role, index) => findMeaning(component, role, colors[index]) ?? [],
  );
  if (meanings.length < roles.length) {
    return null;
  }
  const digitCount = roles.indexOf('multiplier');
  const [multiplier, tolerancePct, tempCoeffPpm = null] =
    meanings.slice(digitCount);
  const value = removeNoise(
    Number(meanings.slice(0, digitCount).join('')) *
      multiplier *
      BASE_VALUES[component],
  );
  const deviation = (value * tolerancePct) / 100;
  return {
    value,
    minimum: value - deviation,
    maximum: value + deviation,
    tolerancePct,
    tempCoeffPpm,
  };
}

/**
 * Returns `colors` with the digit and multiplier bands set to `value`, or
 * null if that many bands cannot express it exactly.
 */
export function encodeBands(
  component: BandedComponent,
  colors: BandColor[],
  value: number,
): BandColor[] | null {
  const digitCount = getBandRoles(colors).indexOf('multiplier');
  const digitOptions = listBandOptions(component, 'secondDigit');

  for (const {color, meaning} of listBandOptions(component, 'multiplier')) {
    const digits = String(
      removeNoise(value / BASE_VALUES[component] / meaning),
    );
    if (digits.length === digitCount && /^\d+$/.test(digits)) {
      const digitColors = [...digits].map(
        digit => digitOptions[Number(digit)].color,
      );
      return [...digitColors, color, ...colors.slice(digitCount + 1)];
    }
  }
  return null;
}

/** Keeps each color whose role exists and is valid for `component` and `bandCount`. */
export function adaptBands(
  colors: BandColor[],
  component: BandedComponent,
  bandCount: BandCount,
): BandColor[] {
  const previousRoles = getBandRoles(colors);
  return BAND_ROLES[bandCount].map(role => {
    const color = colors[previousRoles.indexOf(role)];
    return findMeaning(component, role, color) === undefined
      ? DEFAULT_COLORS[role]
      : color;
  });
}
