import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {IconLabel} from '../../../components/IconLabel';
import {QueryContent} from '../../../components/QueryContent';
import {useMovements} from '../../../hooks/inventoryQueries';
import {useFormat} from '../../../hooks/useFormat';
import type {MovementKind, StockMovement} from '../../../models/inventory';
import {LIMITS} from '../../../models/limits';
import {spacing} from '../../../theme/metrics';

const KIND_ICONS: Record<MovementKind, IconName> = {
  initial: 'flag-outline',
  deduct: 'minus',
  restock: 'plus',
  set: 'counter',
};

function MovementRow({movement}: {movement: StockMovement}): ReactElement {
  const {t} = useTranslation();
  const {formatCount, formatTimestamp} = useFormat();
  const {kind, delta, resultingQuantity, at} = movement;
  const kindText = t(`history.kinds.${kind}`);
  const deltaText = `${delta < 0 ? '−' : '+'}${formatCount(Math.abs(delta))}`;
  const resultText = t('stock.inStock', {quantity: resultingQuantity});
  const timeText = formatTimestamp(new Date(at));

  return (
    <View
      accessible
      role="group"
      aria-label={`${kindText} ${deltaText}, ${resultText}, ${timeText}`}
      style={styles.row}>
      <Icon name={KIND_ICONS[kind]} size={20} color="secondaryText" />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="strong">{kindText}</AppText>
          <AppText variant="figure">{deltaText}</AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="secondaryText">
            {timeText}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {resultText}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function StockHistory({itemId}: {itemId: string}): ReactElement {
  const {t} = useTranslation();
  const query = useMovements(itemId);
  return (
    <QueryContent query={query} isInline skeletonRowCount={2}>
      {movements => (
        <>
          <RowGroup>
            {movements.map(movement => (
              <MovementRow key={movement.id} movement={movement} />
            ))}
          </RowGroup>
          {movements.at(-1)?.kind !== 'initial' && (
            <IconLabel
              icon="information-outline"
              text={t('history.limit', {limit: LIMITS.visibleMovements})}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
  },
  lines: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
