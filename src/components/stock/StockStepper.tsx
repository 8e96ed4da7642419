import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useStockActions} from '../../hooks/useStock';
import type {Item} from '../../models/inventory';
import {sizes} from '../../theme/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';
import {AdjustStockSheet} from './AdjustStockSheet';

/** From here on, the smaller figures keep the buttons where they are. */
const LARGE_QUANTITY = 1000;

interface StockStepperProps {
  item: Item;
  quantity: number;
}

/** The − and + buttons around the quantity, which opens the Adjust sheet. */
export function StockStepper({
  item,
  quantity,
}: StockStepperProps): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormat();
  const {stepStock} = useStockActions(item);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const {partCode} = item;

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="raised"
        icon="minus"
        label={t('stock.deductOne', {partCode})}
        onPress={() => stepStock(-1)}
      />
      <Touchable
        label={t('stock.adjustQuantity', {quantity, partCode})}
        onPress={() => setIsAdjusting(true)}
        style={styles.quantity}>
        <AppText variant={quantity < LARGE_QUANTITY ? 'number' : 'figure'}>
          {formatCount(quantity)}
        </AppText>
      </Touchable>
      <IconButton
        variant="raised"
        icon="plus"
        label={t('stock.restockOne', {partCode})}
        onPress={() => stepStock(1)}
      />
      {isAdjusting && (
        <AdjustStockSheet item={item} onClose={() => setIsAdjusting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto'},
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 3,
  },
});
