import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {useDiscardDraft, useItemDraft} from '../../../hooks/useItemDraft';

/** Offers the item form that was open when the system ended the app. */
export function DraftNotice(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: draft, error, refetch} = useItemDraft();
  const discardDraft = useDiscardDraft();
  if (!draft) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }

  const {partCode, photos} = draft.values;
  return (
    <Notice
      tone="accent"
      title={t('draft.title')}
      message={
        partCode ? t('draft.namedMessage', {partCode}) : t('draft.message')
      }>
      <Button
        label={t('common.discard')}
        onPress={() => discardDraft(photos.map(photo => photo.fileUri))}
      />
      <Button
        variant="primary"
        label={t('draft.resume')}
        onPress={() =>
          navigation.navigate('ItemForm', {
            itemId: draft.itemId ?? undefined,
            resumesDraft: true,
          })
        }
      />
    </Notice>
  );
}
