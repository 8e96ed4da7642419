import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {OptionSheet} from '../../../components/OptionSheet';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../features/store';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import {LANGUAGES, type Language} from '../../../models/settings';
import {ThresholdSheet} from './ThresholdSheet';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
};

export function PreferencesSection(): ReactElement {
  const {t} = useTranslation();
  const {formatCount, language} = useFormat();
  const {saveSettings} = useServices();
  const threshold = useAppSelector(state => state.settings.defaultLowStock);
  const [openSheet, setOpenSheet] = useState<'language' | 'threshold' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const languageChange = useAction((code: Language) =>
    saveSettings({language: code}),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="alert-outline"
          iconColor="warning"
          title={t('settings.threshold')}
          subtitle={
            threshold === null ? t('common.none') : formatCount(threshold)
          }
          onPress={() => setOpenSheet('threshold')}
        />
      </RowGroup>
      <ErrorNotice
        error={languageChange.error}
        onRetry={languageChange.retry}
      />
      {openSheet === 'language' && (
        <OptionSheet
          icon="translate"
          label={t('settings.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          selected={language}
          onSelect={languageChange.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'threshold' && (
        <ThresholdSheet threshold={threshold} onClose={closeSheet} />
      )}
    </>
  );
}
