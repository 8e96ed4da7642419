import type {Language} from '../models/settings';

const LOCALES: Record<Language, string> = {en: 'en-GB', pt: 'pt-BR'};

const DATE_FORMATS = {
  time: {hour: '2-digit', minute: '2-digit'},
  dayAndMonth: {day: 'numeric', month: 'short'},
  date: {day: 'numeric', month: 'short', year: 'numeric'},
} as const;

// Constructing a formatter crosses into the operating system and is slow.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  date: Date,
  format: keyof typeof DATE_FORMATS,
  language: Language,
): string {
  const key = `${language} ${format}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], DATE_FORMATS[format]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** Returns the local time as `2027-01-10-143205`, for file names. */
export function formatFileTimestamp(date: Date): string {
  const [month, day, hours, minutes, seconds] = [
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ].map(part => String(part).padStart(2, '0'));
  return `${date.getFullYear()}-${month}-${day}-${hours}${minutes}${seconds}`;
}
