import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useItemByPartCode} from '../../../hooks/inventoryQueries';
import {joinDetails} from '../../../utils/text';
import type {ItemFormValues} from '../../../validations/itemSchema';

/** Points out another item with the typed code. Repeating a code is allowed. */
export function ExistingPartLink({
  itemId,
}: {
  itemId: string | null;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const partCode = useWatch<ItemFormValues, 'partCode'>({name: 'partCode'});
  const {data: existing} = useItemByPartCode(partCode, itemId);
  if (!existing) {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="information-outline"
        iconColor="warning"
        title={t('items.alreadyExists', {partCode: existing.partCode})}
        subtitle={joinDetails([
          existing.catalogName,
          existing.storageLocation,
          t('stock.inStock', {quantity: existing.quantity}),
        ])}
        onPress={() => navigation.navigate('ItemDetail', {itemId: existing.id})}
      />
    </Card>
  );
}
