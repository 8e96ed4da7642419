import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {DiscardChangesSheet} from '../../../components/DiscardChangesSheet';
import {ErrorNotice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/ScrollContent';
import {useServices} from '../../../context/ServicesContext';
import {useSetToast} from '../../../context/ToastContext';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {useWrite} from '../../../hooks/useWrite';
import type {Catalog} from '../../../models/inventory';
import {saveItem} from '../../../services/inventoryWrites';
import {
  itemFormSchema,
  type ItemFormOutput,
  type ItemFormValues,
} from '../../../validations/itemSchema';
import {CatalogField} from './CatalogField';
import {createNextValues} from './itemFormValues';
import {ItemTextFields} from './ItemTextFields';
import {PhotosField} from './PhotosField';
import {useFormDraft} from './useFormDraft';

interface ItemFormProps {
  /** Null for a new item. */
  itemId: string | null;
  catalogs: Catalog[];
  initialValues: ItemFormValues;
  draftValues?: ItemFormValues;
  createdCatalogId?: string;
}

export function ItemForm({
  itemId,
  catalogs,
  initialValues,
  draftValues,
  createdCatalogId,
}: ItemFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const setToast = useSetToast();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: draftValues ?? initialValues,
  });
  const draft = useFormDraft(itemId, draftValues);
  const [hasResumedChanges, setHasResumedChanges] = useState(
    draftValues !== undefined,
  );
  const [addsNext, setAddsNext] = useState(false);
  const guard = useLeaveGuard(
    form.formState.isDirty || hasResumedChanges,
    draft.release,
  );

  const {setValue} = form;
  useEffect(() => {
    if (createdCatalogId) {
      setValue('catalogId', createdCatalogId, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [createdCatalogId, setValue]);

  const save = useWrite(
    async ({
      values: {photos, ...fields},
    }: {
      values: ItemFormOutput;
      staysOpen: boolean;
    }) => {
      await saveItem(services, itemId, fields, photos);
      await draft.release();
    },
    (_result, {values, staysOpen}) => {
      setToast({
        tone: 'success',
        partCode: values.partCode,
        message: t('items.saved'),
      });
      if (staysOpen) {
        setHasResumedChanges(false);
        form.setFocus('partCode');
        form.reset(createNextValues(form.getValues()), {keepFieldsRef: true});
      } else if (navigation.isFocused()) {
        guard.allowLeaving();
        navigation.goBack();
      }
    },
  );

  function submit(staysOpen: boolean): void {
    setAddsNext(staysOpen);
    form.handleSubmit(values => save.run({values, staysOpen}))();
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} onRetry={() => submit(addsNext)} />
      <ButtonRow weights={[1, 4]}>
        {itemId === null && (
          <Button
            label={t('items.saveAndNext')}
            disabled={save.isPending}
            onPress={() => submit(true)}
          />
        )}
        <Button
          variant="primary"
          icon="check"
          label={t('common.save')}
          disabled={save.isPending}
          onPress={() => submit(false)}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollContent ref={scrollRef} footer={footer}>
        <CatalogField catalogs={catalogs} />
        <ItemTextFields itemId={itemId} />
        <PhotosField
          draft={draft}
          onErrorLayout={() => scrollRef.current?.scrollToEnd()}
        />
      </ScrollContent>
      <DiscardChangesSheet guard={guard} />
    </FormProvider>
  );
}
