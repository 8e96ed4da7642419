import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LeaveGuard} from '../hooks/useLeaveGuard';
import {Sheet} from './Sheet';

export function DiscardChangesSheet({
  guard,
}: {
  guard: LeaveGuard;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!guard.isAsking) {
    return null;
  }
  return (
    <Sheet
      icon="pencil-off-outline"
      iconColor="warning"
      title={t('form.discardTitle')}
      subtitle={t('form.discardMessage')}
      cancelLabel={t('form.keepEditing')}
      confirm={{
        label: t('common.discard'),
        variant: 'danger',
        onPress: guard.discard,
      }}
      onClose={guard.stay}
    />
  );
}
