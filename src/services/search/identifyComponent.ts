import type {ValueToken} from '../../calculators/findValues';
import {parseValue} from '../../calculators/parseValue';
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

/** Returns the kind that a code of only a value stands for, such as 10k or R-10K. */
function readCodeUnits({
  partCode,
  tokens: [token],
}: ComponentText): ComponentUnit[] {
  if (partCode.replace(DESIGNATOR, '') !== token.text) {
    return [];
  }
  const designator = DESIGNATOR.exec(partCode)?.[1].toUpperCase();
  return designator
    ? [DESIGNATOR_UNITS[designator]]
    : COMPONENT_UNITS.filter(unit => unit === token.units[0]);
}

/** On an inductor, the code 4R7 is 4.7 µH. */
function readInductorCode(partCode: string): number | null {
  const code = partCode.replace(DESIGNATOR, '');
  return /^\d+R\d+$/.test(code) ? parseValue(code, 'H') : null;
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

  // A named kind outranks the code: 104K among capacitors is no resistor.
  for (const unit of namedUnits.length > 0 ? namedUnits : readCodeUnits(text)) {
    const value =
      findNominalValue(tokens, unit) ??
      (unit === 'H' ? readInductorCode(partCode) : null);
    if (value !== null && !(unit === 'Ω' && isParasiticResistance)) {
      return {unit, value};
    }
  }
  return null;
}
