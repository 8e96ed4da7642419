import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES, type Language} from '../../models/settings';

export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}
