import {
  findValues,
  splitAroundValues,
  type ValueToken,
} from '../../calculators/findValues';
import {removeNoise} from '../../calculators/formatValue';
import {getPrefixExponent} from '../../calculators/parseValue';
import {COMPONENT_UNITS, type ComponentValue} from '../../models/units';
import {foldText} from '../../utils/text';
import {createValueKeys} from './valueKeys';

const MILLI_TO_MEGA = 1e9;

/** An item matches a term if it has one of the keys or all of the words. */
export interface SearchTerm {
  words: string[];
  valueKeys: string[];
}

export interface SearchQuery {
  codeKey: string;
  terms: SearchTerm[];
  /** The query's first resistance, capacitance or inductance. */
  component: ComponentValue | null;
}

function splitWords(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

function createValueTerm(token: ValueToken): SearchTerm {
  const valueKeys = createValueKeys(token);
  // People type without the shift key, so 1m also finds 1 MΩ.
  if (token.exponent === getPrefixExponent('m') && token.units.includes('Ω')) {
    const values = token.values.map(value =>
      removeNoise(value * MILLI_TO_MEGA),
    );
    valueKeys.push(...createValueKeys({values, units: ['Ω']}));
  }
  return {words: splitWords(token.text), valueKeys};
}

export function parseSearchQuery(text: string): SearchQuery {
  const tokens = findValues(text);
  const words = splitAroundValues(text, tokens).flatMap(splitWords);
  // Punctuation around a value says nothing, nor does the R of "R-4K7".
  const wordTerms = words
    .filter(
      word => tokens.length === 0 || !/^(?:[rcl][-_]|[-_,;/()x])$/.test(word),
    )
    .map(word => ({words: [word], valueKeys: []}));
  const [component = null] = tokens.flatMap(({units, values: [value]}) =>
    COMPONENT_UNITS.filter(unit => units.includes(unit)).map(unit => ({
      unit,
      value,
    })),
  );
  return {
    codeKey: foldText(text),
    terms: [...tokens.map(createValueTerm), ...wordTerms],
    component,
  };
}
