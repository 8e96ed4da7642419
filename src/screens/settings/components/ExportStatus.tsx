import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {ProgressCard} from '../../../components/ProgressCard';
import type {BackupExport} from './useBackupExport';

export function ExportStatus({
  backupExport: {writing, sharing, result},
}: {
  backupExport: BackupExport;
}): ReactElement {
  const {t} = useTranslation();
  if (writing.isPending) {
    return (
      <ProgressCard
        label={t('backup.exporting')}
        progress={writing.progress}
        onCancel={writing.cancel}
      />
    );
  }

  const missingCount = result?.missingPhotoCount ?? 0;
  return (
    <>
      <ErrorNotice
        error={writing.error}
        onRetry={writing.retry}
        remedy={
          <Button
            label={t('backup.exportWithoutPhotos')}
            onPress={() => writing.run({includePhotos: false})}
          />
        }
      />
      <ErrorNotice error={sharing.error} onRetry={sharing.retry} />
      {result && (
        <Notice
          tone={missingCount > 0 ? 'warning' : 'success'}
          title={t('backup.exported')}
          message={
            missingCount > 0
              ? t('backup.missingPhotos', {count: missingCount})
              : t('backup.exportedHint')
          }
        />
      )}
    </>
  );
}
