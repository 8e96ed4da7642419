import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {FigureStrip} from '../../../components/FigureStrip';
import {IconLabel} from '../../../components/IconLabel';
import {AdjustStockSheet} from '../../../components/stock/AdjustStockSheet';
import {ShortageBadge} from '../../../components/stock/ShortageBadge';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useItemQuantity, useStockActions} from '../../../hooks/useStock';
import type {ListedItem} from '../../../models/inventory';
import {isLowStock} from '../../../models/stock';
import {spacing} from '../../../theme/metrics';

const BADGE_LINE_HEIGHT = 20;

/** The item's identity, its figures and its stock buttons. */
export function ItemStock({item}: {item: ListedItem}): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormat();
  const {fontScale} = useLayout();
  const quantity = useItemQuantity(item);
  const {stepStock} = useStockActions(item);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const {partCode, description, storageLocation, lowStockThreshold} = item;
  const isLow = isLowStock(quantity, lowStockThreshold);

  return (
    <>
      <View style={styles.identity}>
        <AppText variant="largeCode" role="heading" selectable>
          {partCode}
        </AppText>
        {description ? (
          <AppText color="secondaryText" selectable>
            {description}
          </AppText>
        ) : null}
        <View
          style={[styles.footer, {minHeight: BADGE_LINE_HEIGHT * fontScale}]}>
          <View style={styles.location}>
            <IconLabel icon="archive-outline" text={item.catalogName} />
            {storageLocation ? (
              <IconLabel icon="map-marker-outline" text={storageLocation} />
            ) : null}
          </View>
          {lowStockThreshold !== null && (
            // Its space is reserved, so the buttons never move under the finger.
            <View aria-hidden={!isLow} style={!isLow && styles.invisible}>
              <ShortageBadge shortage="low" />
            </View>
          )}
        </View>
      </View>
      <FigureStrip
        figures={[
          {
            label: t('items.inStock'),
            value: formatCount(quantity),
            isWarning: isLow,
          },
          {
            label: t('items.lowAt'),
            value:
              lowStockThreshold === null ? '–' : formatCount(lowStockThreshold),
          },
          {label: t('items.initial'), value: formatCount(item.initialQuantity)},
        ]}
      />
      <ButtonRow weights={[1, 1, 2]}>
        <Button
          label="−1"
          labelSuffix={t('stock.deductOne', {partCode})}
          onPress={() => stepStock(-1)}
        />
        <Button
          label="+1"
          labelSuffix={t('stock.restockOne', {partCode})}
          onPress={() => stepStock(1)}
        />
        <Button
          variant="primary"
          icon="tune-variant"
          label={t('stock.adjust')}
          onPress={() => setIsAdjusting(true)}
        />
      </ButtonRow>
      {isAdjusting && (
        <AdjustStockSheet item={item} onClose={() => setIsAdjusting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: {gap: 3},
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
    marginTop: 2,
  },
  location: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gap,
    rowGap: 2,
  },
  invisible: {opacity: 0},
});
