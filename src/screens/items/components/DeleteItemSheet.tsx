import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ErrorNotice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useSetToast} from '../../../context/ToastContext';
import {useWrite} from '../../../hooks/useWrite';
import type {Item} from '../../../models/inventory';
import {deleteItem} from '../../../services/inventoryWrites';

interface DeleteItemSheetProps {
  item: Item;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteItemSheet({
  item,
  onClose,
  onDeleted,
}: DeleteItemSheetProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const setToast = useSetToast();
  const deletion = useWrite(
    () => deleteItem(services, item.id),
    () => {
      setToast({
        tone: 'success',
        partCode: item.partCode,
        message: t('items.deleted'),
      });
      onClose();
      onDeleted?.();
    },
  );

  return (
    <Sheet
      icon="trash-can-outline"
      iconColor="danger"
      title={t('items.deleteTitle')}
      subtitle={item.partCode}
      confirm={{
        label: t('common.delete'),
        variant: 'danger',
        disabled: deletion.isPending,
        onPress: deletion.run,
      }}
      onClose={onClose}>
      <ErrorNotice error={deletion.error} onRetry={deletion.retry} />
      <AppText color="secondaryText">{t('items.deleteWarning')}</AppText>
    </Sheet>
  );
}
