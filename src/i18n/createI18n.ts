import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '../models/settings';
import {en} from './en';
import {pt} from './pt';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, pt: {translation: pt}},
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
