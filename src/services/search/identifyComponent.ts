import type {ValueToken} from '../../calculators/findValues';
import {
  COMPONENT_UNITS,
  type ComponentUnit,
  type ComponentValue,
} from '../../models/units';
import {findComponentWords} from './componentWords';

const DESIGNATOR = /^([RCL])[-_ ]/i;
const DESIGNATOR_UNITS: Record<string, ComponentUnit> = {
  R: 'Ω',
  C: 'F',
  L: 'H',
};
/** An impedance or on-resistance at a test condition: 600Ω@100MHz. */
const CONDITIONAL_RESISTANCE = /(?:[\u03a9\u2126R]|ohms?)\s?@/i;

interface ComponentText {
  partCode: string;
  description: string;
  catalogName: string;
  /** The values in the part code, followed by those in the description. */
  tokens: ValueToken[];
}

/** Returns the unit if the code is only a value, such as 10k or R-10K. */
function readCodeUnits(
  {partCode, tokens: [token]}: ComponentText,
  namedUnits: ComponentUnit[],
): ComponentUnit[] {
  if (partCode.replace(DESIGNATOR, '') !== token.text) {
    return [];
  }
  const designator = DESIGNATOR.exec(partCode)?.[1].toUpperCase();
  if (designator) {
    return [DESIGNATOR_UNITS[designator]];
  }
  // Without a unit, the named kind decides: 104K among capacitors is no resistor.
  const canStandAlone = token.hasUnit || namedUnits.length === 0;
  return canStandAlone
    ? COMPONENT_UNITS.filter(unit => unit === token.units[0])
    : [];
}

/** Returns the one value that the text gives in `unit`, or null for none or several. */
function findNominalValue(
  tokens: ValueToken[],
  unit: ComponentUnit,
): number | null {
  const candidates = tokens.filter(token => token.units.includes(unit));
  const withUnit = candidates.filter(token => token.hasUnit);
  const values = (withUnit.length > 0 ? withUnit : candidates).flatMap(
    token => token.values,
  );
  return new Set(values).size === 1 ? values[0] : null;
}

/** Returns the nominal value of a fixed resistor, capacitor or inductor, or null. */
export function identifyComponent(text: ComponentText): ComponentValue | null {
  const {partCode, description, catalogName, tokens} = text;
  if (tokens.length === 0) {
    return null;
  }
  const itemWords = findComponentWords(`${partCode} ${description}`);
  const catalogWords = findComponentWords(catalogName);
  if (itemWords.isExcluded || catalogWords.isExcluded) {
    return null;
  }

  const namedUnits =
    itemWords.units.length > 0 ? itemWords.units : catalogWords.units;
  // Beside a capacitance or inductance, a resistance is a parasitic one.
  const isParasiticResistance =
    tokens.some(
      token => token.hasUnit && ['F', 'H'].includes(token.units[0]),
    ) || CONDITIONAL_RESISTANCE.test(description);

  for (const unit of [...readCodeUnits(text, namedUnits), ...namedUnits]) {
    const value = findNominalValue(tokens, unit);
    if (value !== null && !(unit === 'Ω' && isParasiticResistance)) {
      return {unit, value};
    }
  }
  return null;
}
