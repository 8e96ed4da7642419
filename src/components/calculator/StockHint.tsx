import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {roundToDisplayed} from '../../calculators/formatValue';
import {useComponentStock} from '../../hooks/inventoryQueries';
import {useFormat} from '../../hooks/useFormat';
import type {ListedItem} from '../../models/inventory';
import type {ComponentValue} from '../../models/units';
import {sizes, spacing} from '../../theme/metrics';
import {joinDetails, joinLabels} from '../../utils/text';
import {AppText} from '../AppText';
import {RowGroup} from '../Card';
import {Icon} from '../Icon';
import {IconLabel} from '../IconLabel';
import {ListRow} from '../ListRow';
import {Touchable} from '../Touchable';

function OwnedItemRow({item}: {item: ListedItem}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {partCode, description, quantity} = item;
  const location = joinDetails([item.catalogName, item.storageLocation]);

  return (
    <Touchable
      label={joinLabels([
        partCode,
        description,
        location,
        t('stock.inStock', {quantity}),
      ])}
      onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
      style={styles.item}>
      <View style={styles.itemText}>
        <AppText variant="code">{partCode}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
        <IconLabel icon="map-marker-outline" text={location} />
      </View>
      <AppText variant="number">
        {t('common.number', {value: quantity})}
      </AppText>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

/**
 * Says whether the user owns a value, or else the nearest one. It is an
 * extra, so it shows nothing without such parts or after a failed read.
 */
export function StockHint({unit, value}: ComponentValue): ReactElement | null {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const displayedValue = roundToDisplayed(value);
  const {data: stock} = useComponentStock({unit, value: displayedValue});
  if (!stock) {
    return null;
  }

  const isExact = roundToDisplayed(stock.value) === displayedValue;
  const owned = {
    value: formatValue(stock.value, unit),
    quantity: stock.quantity,
  };
  const hiddenCount = stock.itemCount - stock.items.length;
  return (
    <RowGroup>
      {isExact ? (
        <ListRow
          icon="archive-check-outline"
          iconColor="success"
          title={t('stockHint.owned', owned)}
        />
      ) : (
        <ListRow
          icon="approximately-equal"
          iconColor="warning"
          title={t('stockHint.notOwned', {value: formatValue(value, unit)})}
          subtitle={t('stockHint.nearest', owned)}
        />
      )}
      {stock.items.map(item => (
        <OwnedItemRow key={item.id} item={item} />
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.hiddenCount}>
          {t('stockHint.moreItems', {count: hiddenCount})}
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    padding: spacing.gap,
  },
  itemText: {flex: 1},
  hiddenCount: {padding: spacing.gap},
});
