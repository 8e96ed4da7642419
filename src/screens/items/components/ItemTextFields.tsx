import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Columns} from '../../../components/Columns';
import {FormTextField} from '../../../components/FormTextField';
import {LIMITS} from '../../../models/limits';
import {fonts} from '../../../theme/typography';
import type {ItemFormValues} from '../../../validations/itemSchema';
import {ExistingPartLink} from './ExistingPartLink';

const ItemTextField = FormTextField<ItemFormValues>;

/** `itemId` is null for a new item. An existing item's count changes through Adjust. */
export function ItemTextFields({
  itemId,
}: {
  itemId: string | null;
}): ReactElement {
  const {t} = useTranslation();
  const {setFocus} = useFormContext<ItemFormValues>();

  function createNextKeyProps(nextField: keyof ItemFormValues) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField),
    } as const;
  }

  return (
    <>
      <ItemTextField
        name="partCode"
        label={t('items.partCode')}
        lengthLimit={LIMITS.partCodeLength}
        style={styles.partCode}
        {...createNextKeyProps('description')}
      />
      <ExistingPartLink itemId={itemId} />
      <ItemTextField
        name="description"
        label={t('items.description')}
        lengthLimit={LIMITS.descriptionLength}
        {...createNextKeyProps('storageLocation')}
      />
      <ItemTextField
        name="storageLocation"
        label={t('items.location')}
        lengthLimit={LIMITS.locationLength}
        autoCapitalize="sentences"
        {...createNextKeyProps(
          itemId === null ? 'initialQuantity' : 'lowStockThreshold',
        )}
      />
      <Columns>
        {itemId === null && (
          <ItemTextField
            name="initialQuantity"
            label={t('items.initialQuantity')}
            placeholder="0"
            inputMode="numeric"
          />
        )}
        <ItemTextField
          name="lowStockThreshold"
          label={t('items.threshold')}
          placeholder={t('common.none')}
          inputMode="numeric"
        />
      </Columns>
      <ItemTextField
        name="notes"
        label={t('items.notes')}
        lengthLimit={LIMITS.notesLength}
        autoCapitalize="sentences"
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({partCode: {fontFamily: fonts.mono}});
