import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionTitle} from '../../components/SectionTitle';
import type {ScreenProps} from '../../models/routes';
import {BackupSection} from './components/BackupSection';
import {PreferencesSection} from './components/PreferencesSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <PreferencesSection />

        <SectionTitle title={t('backup.title')} />
        <BackupSection />

        <SectionTitle title={t('spreadsheet.title')} />
        <RowGroup>
          <ListRow
            icon="table-arrow-down"
            title={t('spreadsheet.import')}
            subtitle={t('spreadsheet.importHint')}
            onPress={() => navigation.navigate('SpreadsheetImport', {})}
          />
          <ListRow
            icon="table-arrow-up"
            title={t('spreadsheet.export')}
            subtitle={t('spreadsheet.exportHint')}
            onPress={() => navigation.navigate('SpreadsheetExport', {})}
          />
        </RowGroup>

        <SectionTitle title={t('settings.about')} />
        <RowGroup>
          <ListRow
            icon="airplane"
            iconColor="success"
            title={t('settings.offlineTitle')}
            subtitle={t('settings.offlineMessage')}
          />
          <ListRow
            icon="omega"
            title="Stockohm"
            subtitle={t('settings.version', {version})}
          />
          <ListRow
            icon="scale-balance"
            title={t('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
