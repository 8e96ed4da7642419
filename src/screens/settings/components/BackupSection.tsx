import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/Card';
import {IconLabel} from '../../../components/IconLabel';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {useServices} from '../../../context/ServicesContext';
import {QUERY_KEYS} from '../../../hooks/queryClient';
import {useFormat} from '../../../hooks/useFormat';
import {findLatestExport} from '../../../services/backup/localExports';
import {ExportStatus} from './ExportStatus';
import {useBackupExport} from './useBackupExport';

export function BackupSection(): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const navigation = useNavigation();
  const {fileSystem} = useServices();
  const backupExport = useBackupExport();
  const {writing, sharing} = backupExport;
  const {
    data: latestExport,
    error,
    refetch,
  } = useQuery({
    queryKey: QUERY_KEYS.latestExport,
    queryFn: () => findLatestExport(fileSystem),
  });

  return (
    <>
      <IconLabel icon="cloud-off-outline" text={t('backup.noCloud')} />
      <ExportStatus backupExport={backupExport} />
      <ErrorNotice error={error} onRetry={refetch} />
      <RowGroup>
        <ListRow
          icon="tray-arrow-up"
          title={t('backup.export')}
          subtitle={t(
            latestExport === null
              ? 'backup.neverExported'
              : 'backup.exportHint',
          )}
          disabled={writing.isPending}
          onPress={() => writing.run({includePhotos: true})}
        />
        {latestExport && (
          <ListRow
            icon="history"
            title={t('backup.latestExport')}
            subtitle={formatTimestamp(latestExport.modifiedAt)}
            trailingIcon="share-variant-outline"
            disabled={writing.isPending}
            onPress={() => sharing.run(latestExport.path)}
          />
        )}
        <ListRow
          icon="tray-arrow-down"
          title={t('backup.import')}
          subtitle={t('backup.importHint')}
          disabled={writing.isPending}
          onPress={() => navigation.navigate('BackupImport')}
        />
      </RowGroup>
    </>
  );
}
