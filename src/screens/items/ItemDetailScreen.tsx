import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {PaddedCard} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {MissingRecord} from '../../components/MissingRecord';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionTitle} from '../../components/SectionTitle';
import {useItem} from '../../hooks/inventoryQueries';
import type {DetailedItem} from '../../models/inventory';
import type {ScreenProps} from '../../models/routes';
import {DeleteItemSheet} from './components/DeleteItemSheet';
import {ItemStock} from './components/ItemStock';
import {PhotoCarousel} from './components/PhotoCarousel';
import {StockHistory} from './components/StockHistory';

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<'ItemDetail'>): ReactElement {
  const {t} = useTranslation();
  const {itemId} = route.params;
  const query = useItem(itemId);
  const [isDeleting, setIsDeleting] = useState(false);

  function renderItem(item: DetailedItem): ReactElement {
    return (
      <ScrollContent>
        {item.photos.length > 0 && (
          <PhotoCarousel
            photos={item.photos}
            onOpen={photoIndex =>
              navigation.navigate('PhotoViewer', {itemId, photoIndex})
            }
          />
        )}
        <ItemStock item={item} />
        {item.notes !== '' && (
          <PaddedCard>
            <AppText variant="label" color="accent">
              {t('items.notes')}
            </AppText>
            <AppText selectable>{item.notes}</AppText>
          </PaddedCard>
        )}
        <ButtonRow>
          <Button
            icon="content-copy"
            label={t('items.duplicate')}
            labelSuffix={item.partCode}
            onPress={() =>
              navigation.navigate('ItemForm', {sourceItemId: itemId})
            }
          />
          <Button
            variant="dangerOutline"
            icon="trash-can-outline"
            label={t('common.delete')}
            labelSuffix={item.partCode}
            onPress={() => setIsDeleting(true)}
          />
        </ButtonRow>
        <SectionTitle title={t('history.title')} />
        <StockHistory itemId={itemId} />
        {isDeleting && (
          <DeleteItemSheet
            item={item}
            onClose={() => setIsDeleting(false)}
            onDeleted={navigation.goBack}
          />
        )}
      </ScrollContent>
    );
  }

  const editButton = query.data && (
    <IconButton
      icon="pencil-outline"
      label={`${t('common.edit')} ${query.data.partCode}`}
      onPress={() => navigation.navigate('ItemForm', {itemId})}
    />
  );

  return (
    <Screen title={t('items.detailTitle')} action={editButton}>
      <QueryContent query={query}>
        {item => (item ? renderItem(item) : <MissingRecord entity="item" />)}
      </QueryContent>
    </Screen>
  );
}
