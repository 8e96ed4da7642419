import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../hooks/useAction';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {ErrorNotice} from './Notice';
import {ScrollContent} from './ScrollContent';

interface DocumentPromptProps {
  icon: IconName;
  title: string;
  message: string;
  pick: Action<void>;
}

/** The first step of an import: what it does, and the button that picks the file. */
export function DocumentPrompt({
  icon,
  title,
  message,
  pick,
}: DocumentPromptProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <ErrorNotice error={pick.error} onRetry={pick.retry} />
      <EmptyState icon={icon} title={title} message={message}>
        <Button
          variant="primary"
          icon="folder-open-outline"
          label={t('common.chooseFile')}
          disabled={pick.isPending}
          onPress={pick.run}
        />
      </EmptyState>
    </ScrollContent>
  );
}
