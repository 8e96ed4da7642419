import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {useItemQuantity} from '../../hooks/useStock';
import type {ListedItem} from '../../models/inventory';
import {isLowStock} from '../../models/stock';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {joinLabels} from '../../utils/text';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconLabel} from '../IconLabel';
import {Photo} from '../Photo';
import {Touchable} from '../Touchable';
import {ShortageBadge} from './ShortageBadge';
import {StockStepper} from './StockStepper';

const THUMBNAIL_SIZE = 44;

interface ItemRowProps {
  item: ListedItem;
  /** The part of the notes that a search matched. */
  notesExcerpt?: string | null;
  /** Says "Out of stock" instead of "Low" at zero. */
  marksOutOfStock?: boolean;
}

function ItemRowContent({
  item,
  notesExcerpt,
  marksOutOfStock,
}: ItemRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow} = useLayout();
  const quantity = useItemQuantity(item);
  const {partCode, description, storageLocation} = item;
  const isLow = isLowStock(quantity, item.lowStockThreshold);
  const shortage = marksOutOfStock && quantity === 0 ? 'out' : 'low';

  const status = (storageLocation || isLow) && (
    <View style={styles.status}>
      {storageLocation ? (
        <IconLabel
          icon="map-marker-outline"
          text={storageLocation}
          numberOfLines={2}
        />
      ) : null}
      {isLow && <ShortageBadge shortage={shortage} />}
    </View>
  );
  const stepper = <StockStepper item={item} quantity={quantity} />;

  // The stepper's position never depends on the badge, so it cannot move
  // away from under the finger when the part becomes low.
  return (
    <Card
      style={[
        styles.card,
        !isNarrow && styles.wideCard,
        isLow && styles.lowCard,
      ]}>
      <Touchable
        label={joinLabels([
          partCode,
          description,
          storageLocation,
          isLow ? t(`stock.${shortage}`) : null,
          notesExcerpt,
        ])}
        onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
        style={[styles.summary, !isNarrow && styles.wideSummary]}>
        <View style={!isNarrow && styles.centeredOnFirstLines}>
          <Photo
            fileUri={item.thumbnailFileUri}
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            borderRadius={radii.field}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="code">{partCode}</AppText>
          {description ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {description}
            </AppText>
          ) : null}
          {notesExcerpt ? (
            <IconLabel
              icon="note-text-outline"
              color="accent"
              text={notesExcerpt}
            />
          ) : null}
          {!isNarrow && status}
        </View>
      </Touchable>
      {isNarrow ? (
        <View style={styles.secondLine}>
          <View style={styles.narrowStatus}>{status}</View>
          {stepper}
        </View>
      ) : (
        <View style={styles.centeredOnFirstLines}>{stepper}</View>
      )}
    </Card>
  );
}

export const ItemRow = memo(ItemRowContent);

const styles = StyleSheet.create({
  card: {gap: 4, padding: 10},
  wideCard: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  lowCard: {borderColor: `${colors.warning}99`},
  summary: {flexDirection: 'row', gap: 10, minHeight: 48},
  wideSummary: {flex: 1},
  centeredOnFirstLines: {
    justifyContent: 'center',
    minHeight: 58,
    alignSelf: 'flex-start',
  },
  text: {flex: 1, justifyContent: 'center'},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: 2,
    marginTop: 2,
  },
  secondLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
  },
  narrowStatus: {flex: 1, justifyContent: 'center', minHeight: 48},
});
