import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DocumentCard} from '../../components/DocumentCard';
import {DocumentPrompt} from '../../components/DocumentPrompt';
import {ErrorNotice} from '../../components/Notice';
import {ProgressCard} from '../../components/ProgressCard';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useLongQuery} from '../../hooks/useLongQuery';
import {
  usePickedDocument,
  type DocumentSelection,
} from '../../hooks/usePickedDocument';
import {BACKUP_LIMITS} from '../../models/backup';
import type {PickedDocument} from '../../platform/adapters';
import {inspectBackup} from '../../services/backup/inspectBackup';
import {RestoreConfirmation} from './components/RestoreConfirmation';

interface BackupInspectionProps {
  file: PickedDocument;
  selection: DocumentSelection;
}

function BackupInspection({
  file,
  selection,
}: BackupInspectionProps): ReactElement {
  const {t} = useTranslation();
  const {fileSystem} = useServices();
  const [{data: backup, error, refetch}, progress] = useLongQuery(
    ['backup', file.path],
    reportProgress => inspectBackup(fileSystem, file.path, reportProgress),
  );

  if (backup) {
    return (
      <RestoreConfirmation
        backup={backup}
        fileName={file.name}
        selection={selection}
      />
    );
  }
  return (
    <ScrollContent>
      <DocumentCard name={file.name} pick={selection.pick} />
      {error ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <ProgressCard
          label={t('backup.checking')}
          progress={progress}
          onCancel={selection.clear}
        />
      )}
    </ScrollContent>
  );
}

export function BackupImportScreen(): ReactElement {
  const {t} = useTranslation();
  const selection = usePickedDocument(BACKUP_LIMITS.fileBytes);
  const {pickedDocument, pick} = selection;

  return (
    <Screen title={t('backup.import')}>
      {pickedDocument ? (
        <BackupInspection
          key={pickedDocument.path}
          file={pickedDocument}
          selection={selection}
        />
      ) : (
        <DocumentPrompt
          icon="tray-arrow-down"
          title={t('backup.promptTitle')}
          message={t('backup.promptMessage')}
          pick={pick}
        />
      )}
    </Screen>
  );
}
