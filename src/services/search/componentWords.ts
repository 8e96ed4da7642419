import type {ComponentUnit} from '../../models/units';
import {foldText} from '../../utils/text';

// Both lists hold folded words, in English and Portuguese. A plural ending
// in -s or -es matches too. After a change, increment ITEM_KEY_VERSION.

const KIND_WORDS: [ComponentUnit, string[]][] = [
  ['Ω', ['resistor', 'res', 'resistencia']],
  ['F', ['capacitor', 'cap', 'mlcc', 'condensador']],
  ['H', ['inductor', 'ind', 'indutor', 'bobina']],
];

/** Parts that have a value but cannot replace a plain fixed component. */
const EXCLUDING_WORDS = [
  'array',
  'bead',
  'cristal',
  'cristais',
  'crystal',
  'eeprom',
  'ferrite',
  'fotorresistor',
  'ldr',
  'mosfet',
  'network',
  'ntc',
  'oscilador',
  'oscillator',
  'photoresistor',
  'preset',
  'potenciometro',
  'potentiometer',
  'pot',
  'ptc',
  'rede',
  'relay',
  'rele',
  'resonator',
  'ressonador',
  'sip',
  'speaker',
  'termistor',
  'thermistor',
  'transistor',
  'trim',
  'trimmer',
  'trimpot',
  'variable',
  'variavel',
  'variaveis',
  'varistor',
  'xtal',
];

function createWordPattern(words: string[]): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${words.join('|')})(?:e?s)?(?![a-z])`);
}

const KIND_PATTERNS = KIND_WORDS.map(([unit, words]) => ({
  unit,
  pattern: createWordPattern(words),
}));
const EXCLUDING_PATTERN = createWordPattern(EXCLUDING_WORDS);

export interface ComponentWords {
  /** The units of the component kinds that the text names. */
  units: ComponentUnit[];
  isExcluded: boolean;
}

export function findComponentWords(text: string): ComponentWords {
  const foldedText = foldText(text);
  return {
    units: KIND_PATTERNS.filter(({pattern}) => pattern.test(foldedText)).map(
      ({unit}) => unit,
    ),
    isExcluded: EXCLUDING_PATTERN.test(foldedText),
  };
}

export function haveSameComponentWords(
  firstText: string,
  secondText: string,
): boolean {
  const first = findComponentWords(firstText);
  const second = findComponentWords(secondText);
  return (
    first.isExcluded === second.isExcluded &&
    first.units.join() === second.units.join()
  );
}
