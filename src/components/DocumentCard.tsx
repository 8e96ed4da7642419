import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../hooks/useAction';
import {Card} from './Card';
import {ListRow} from './ListRow';
import {ErrorNotice} from './Notice';

interface DocumentCardProps {
  name: string;
  /** What the file holds, once that is known. */
  summary?: string;
  pick: Action<void>;
  disabled?: boolean;
}

/** The picked file. Pressing it picks another. */
export function DocumentCard({
  name,
  summary,
  pick,
  disabled,
}: DocumentCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <ListRow
          icon="file-document-outline"
          title={name}
          subtitle={summary ?? t('common.chooseAnotherFile')}
          trailingIcon="folder-open-outline"
          disabled={disabled}
          onPress={pick.run}
        />
      </Card>
      <ErrorNotice error={pick.error} onRetry={pick.retry} />
    </>
  );
}
