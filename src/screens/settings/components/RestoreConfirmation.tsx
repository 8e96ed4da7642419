import {StackActions, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {DocumentCard} from '../../../components/DocumentCard';
import {IconLabel} from '../../../components/IconLabel';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {ProgressCard} from '../../../components/ProgressCard';
import {QueryContent} from '../../../components/QueryContent';
import {ScrollContent} from '../../../components/ScrollContent';
import {useServices} from '../../../context/ServicesContext';
import {useSetToast} from '../../../context/ToastContext';
import {setSettings} from '../../../features/settingsSlice';
import {useRecordCounts} from '../../../hooks/inventoryQueries';
import {resetInventoryQueries} from '../../../hooks/queryClient';
import {useFormat} from '../../../hooks/useFormat';
import {useLongTask} from '../../../hooks/useLongTask';
import type {DocumentSelection} from '../../../hooks/usePickedDocument';
import type {InspectedBackup} from '../../../services/backup/inspectBackup';
import {restoreBackup} from '../../../services/backup/restoreBackup';
import {CountComparison} from './CountComparison';
import {ExportStatus} from './ExportStatus';
import {useBackupExport} from './useBackupExport';

interface RestoreConfirmationProps {
  backup: InspectedBackup;
  fileName: string;
  selection: DocumentSelection;
}

export function RestoreConfirmation({
  backup,
  fileName,
  selection,
}: RestoreConfirmationProps): ReactElement {
  const {t, i18n} = useTranslation();
  const {formatTimestamp} = useFormat();
  const navigation = useNavigation();
  const services = useServices();
  const queryClient = useQueryClient();
  const setToast = useSetToast();
  const currentCounts = useRecordCounts();
  const backupExport = useBackupExport();

  const restore = useLongTask(
    (_: void, reportProgress) =>
      restoreBackup(services, backup, reportProgress),
    () => {
      services.store.dispatch(setSettings(backup.settings));
      resetInventoryQueries(queryClient);
      // i18n.t, because the backup may just have changed the language.
      setToast({tone: 'success', message: i18n.t('backup.restored')});
      navigation.dispatch(StackActions.popTo('Home'));
    },
  );
  const isBusy = restore.isPending || backupExport.writing.isPending;

  const footer = restore.isPending ? (
    <ProgressCard
      label={t('backup.restoring')}
      progress={restore.progress}
      onCancel={restore.cancel}
    />
  ) : (
    <>
      <ErrorNotice error={restore.error} onRetry={restore.retry} />
      <ButtonRow weights={[1, 4]}>
        <Button label={t('common.cancel')} onPress={selection.clear} />
        <Button
          variant="danger"
          label={t('backup.replace')}
          disabled={isBusy || !currentCounts.data}
          onPress={restore.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <DocumentCard
        name={fileName}
        summary={t('backup.exportedAt', {
          date: formatTimestamp(new Date(backup.exportedAt)),
        })}
        pick={selection.pick}
        disabled={isBusy}
      />
      <QueryContent query={currentCounts} isInline skeletonRowCount={2}>
        {counts => (
          <>
            <CountComparison
              currentCounts={counts}
              backupCounts={backup.counts}
            />
            {backup.missingPhotoCount > 0 && (
              <IconLabel
                icon="image-off-outline"
                text={t('backup.missingPhotos', {
                  count: backup.missingPhotoCount,
                })}
              />
            )}
            <Notice
              tone="warning"
              title={t('backup.replaceTitle')}
              message={t('backup.replaceMessage')}>
              {counts.catalogs > 0 && (
                <Button
                  icon="tray-arrow-up"
                  label={t('backup.exportFirst')}
                  disabled={isBusy}
                  onPress={() =>
                    backupExport.writing.run({includePhotos: true})
                  }
                />
              )}
            </Notice>
          </>
        )}
      </QueryContent>
      <ExportStatus backupExport={backupExport} />
    </ScrollContent>
  );
}
