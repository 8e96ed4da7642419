const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Folds case, accents, spacing and the spellings of micro and ohm. SQLite
 * folds only ASCII, so comparisons use keys from this function.
 */
export function foldText(text: string): string {
  const folded = !NON_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .replace(COMBINING_MARKS, '')
        .toLowerCase()
        .replaceAll('\u03bc', 'u')
        .replaceAll('\u03c9', 'ohm')
        .replaceAll('\u2044', '/');
  return folded.replace(/[\s\0]{2,}|[^\S ]|\0/g, ' ').trim();
}

/** Ignores letter case but keeps accents, which tell Portuguese words apart. */
export function createNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessible name. A screen reader pauses at each comma. */
export function joinLabels(labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}

/** Returns at most `maxLength` UTF-16 units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
