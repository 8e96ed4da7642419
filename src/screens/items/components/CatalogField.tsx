import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {PickerField} from '../../../components/PickerField';
import type {Catalog} from '../../../models/inventory';
import type {ItemFormValues} from '../../../validations/itemSchema';

export function CatalogField({catalogs}: {catalogs: Catalog[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {field, fieldState} = useController<ItemFormValues, 'catalogId'>({
    name: 'catalogId',
  });

  function renderCreateButton(closeSheet: () => void): ReactElement {
    return (
      <Button
        icon="plus"
        label={t('catalogs.new')}
        onPress={() => {
          closeSheet();
          navigation.navigate('CatalogForm', {returnsToItemForm: true});
        }}
      />
    );
  }

  return (
    <PickerField
      icon="archive-outline"
      label={t('items.catalog')}
      placeholder={t('items.chooseCatalog')}
      options={catalogs.map(({id, name, locationLabel}) => ({
        value: id,
        label: name,
        detail: locationLabel ?? undefined,
      }))}
      selected={field.value}
      onSelect={field.onChange}
      error={fieldState.error && t('validation.catalogRequired')}
      renderAction={renderCreateButton}
    />
  );
}
