import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {Card} from './Card';

/** A faster read finishes before anything shows. */
const APPEARANCE_DELAY_MS = 200;

export function Skeleton({rowCount = 5}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withDelay(APPEARANCE_DELAY_MS, withTiming(1), ReduceMotion.Never),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, fadeStyle]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.gap},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    height: 76,
    padding: spacing.gap,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  lines: {flex: 1, gap: 10},
  line: {
    width: '80%',
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.raised,
  },
  shortLine: {width: '45%'},
});
