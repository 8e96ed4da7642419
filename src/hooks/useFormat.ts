import {useTranslation} from 'react-i18next';
import {
  formatNumber,
  formatSignedPercent,
  formatValue,
} from '../calculators/formatValue';
import type {Language} from '../models/settings';
import type {Unit} from '../models/units';
import {formatDate} from '../utils/dates';

interface Formatters {
  language: Language;
  formatCount(count: number): string;
  formatNumber(value: number): string;
  formatValue(value: number, unit: Unit | ''): string;
  formatSignedPercent(percent: number): string;
  /** Shows the time for this year's dates, and the year for older ones. */
  formatTimestamp(date: Date): string;
}

/** The formatters, bound to the app's language. */
export function useFormat(): Formatters {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;

  function formatTimestamp(date: Date): string {
    const now = new Date();
    if (date.getFullYear() !== now.getFullYear()) {
      return formatDate(date, 'date', language);
    }
    const day =
      date.toDateString() === now.toDateString()
        ? t('common.today')
        : formatDate(date, 'dayAndMonth', language);
    return `${day}, ${formatDate(date, 'time', language)}`;
  }

  return {
    language,
    formatCount: value => t('common.number', {value}),
    formatNumber: value => formatNumber(value, language),
    formatValue: (value, unit) => formatValue(value, unit, language),
    formatSignedPercent: percent => formatSignedPercent(percent, language),
    formatTimestamp,
  };
}
