import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DiscardChangesSheet} from '../../components/DiscardChangesSheet';
import {FormTextField} from '../../components/FormTextField';
import {MissingRecord} from '../../components/MissingRecord';
import {ErrorNotice} from '../../components/Notice';
import {ProgressCard} from '../../components/ProgressCard';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useCatalogs} from '../../hooks/inventoryQueries';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useLongWrite} from '../../hooks/useWrite';
import {DuplicateCatalogNameError} from '../../models/errors';
import type {Catalog, CatalogFields} from '../../models/inventory';
import {LIMITS} from '../../models/limits';
import type {ScreenProps} from '../../models/routes';
import type {ProgressReporter} from '../../utils/progress';
import {
  catalogSchema,
  type CatalogFormValues,
} from '../../validations/catalogSchema';

interface CatalogFormProps {
  /** Undefined for a new catalog. */
  catalog?: Catalog;
  onSaved: (catalogId: string) => void;
}

function CatalogForm({catalog, onSaved}: CatalogFormProps): ReactElement {
  const {t} = useTranslation();
  const {repository} = useServices();
  const form = useForm({
    resolver: zodResolver(catalogSchema),
    defaultValues: {
      name: catalog?.name ?? '',
      locationLabel: catalog?.locationLabel ?? '',
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  async function saveCatalog(
    fields: CatalogFields,
    reportProgress: ProgressReporter,
  ): Promise<string> {
    try {
      if (!catalog) {
        return (await repository.createCatalog(fields)).id;
      }
      await repository.updateCatalog(catalog.id, fields, reportProgress);
      return catalog.id;
    } catch (error) {
      if (error instanceof DuplicateCatalogNameError) {
        form.setError('name', {message: 'duplicateName'}, {shouldFocus: true});
      }
      throw error;
    }
  }

  const save = useLongWrite(saveCatalog, catalogId => {
    guard.allowLeaving();
    onSaved(catalogId);
  });
  const submit = form.handleSubmit(fields => save.run(fields));

  const footer = save.isProgressVisible ? (
    <ProgressCard
      label={t('catalogs.updatingItems')}
      progress={save.progress}
      onCancel={save.cancel}
    />
  ) : (
    <>
      <ErrorNotice
        error={
          save.error instanceof DuplicateCatalogNameError ? null : save.error
        }
        onRetry={submit}
      />
      <Button
        variant="primary"
        icon="check"
        label={t('common.save')}
        disabled={save.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollContent footer={footer}>
        <FormTextField<CatalogFormValues>
          name="name"
          label={t('catalogs.name')}
          lengthLimit={LIMITS.catalogNameLength}
          autoCapitalize="sentences"
          autoFocus={!catalog}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('locationLabel')}
        />
        <FormTextField<CatalogFormValues>
          name="locationLabel"
          label={t('catalogs.location')}
          placeholder={t('common.optional')}
          lengthLimit={LIMITS.locationLength}
          autoCapitalize="sentences"
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
        />
      </ScrollContent>
      <DiscardChangesSheet guard={guard} />
    </FormProvider>
  );
}

export function CatalogFormScreen({
  navigation,
  route,
}: ScreenProps<'CatalogForm'>): ReactElement {
  const {t} = useTranslation();
  const {catalogId, returnsToItemForm} = route.params;
  const query = useCatalogs();

  function closeForm(savedCatalogId: string): void {
    if (returnsToItemForm) {
      navigation.popTo(
        'ItemForm',
        {createdCatalogId: savedCatalogId},
        {merge: true},
      );
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t(catalogId ? 'catalogs.edit' : 'catalogs.new')}>
      <QueryContent query={query} skeletonRowCount={2}>
        {catalogs => {
          const catalog = catalogs.find(({id}) => id === catalogId);
          return catalogId && !catalog ? (
            <MissingRecord entity="catalog" />
          ) : (
            <CatalogForm catalog={catalog} onSaved={closeForm} />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
