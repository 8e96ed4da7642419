import {getPrefixExponent, PREFIX_PATTERN} from './parseValue';

const ENTRY_PARTS = new RegExp(`^([\\d.,]*)\\s*(${PREFIX_PATTERN}?)(.*)$`);

/** Sets the SI prefix of `text`, or removes it if it is already `prefix`. */
export function applyPrefixKey(text: string, prefix: string): string {
  const [, digits = '', currentPrefix = '', remainder = ''] =
    ENTRY_PARTS.exec(text.trim()) ?? [];
  if (digits === '') {
    return text;
  }
  if (getPrefixExponent(currentPrefix) !== getPrefixExponent(prefix)) {
    // In 4R7, the R is the separator that the prefix replaces.
    return digits + prefix + remainder.replace(/^[RrVv](?=\d)/, '');
  }
  const separator = /^\d/.test(remainder) ? '.' : '';
  return digits + separator + remainder;
}
