import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Upper bounds, in unscaled dp, for deciding whether the figures fit in a row. */
const DIGIT_WIDTH = 16;
const MIN_FIGURE_WIDTH = 88;
const ICON_WIDTH = 20;

export interface Figure {
  label: string;
  value: string;
  isWarning?: boolean;
  onPress?: () => void;
}

function estimateWidth({value, isWarning, onPress}: Figure): number {
  const iconCount = (isWarning ? 1 : 0) + (onPress ? 1 : 0);
  return Math.max(
    value.length * DIGIT_WIDTH + iconCount * ICON_WIDTH,
    MIN_FIGURE_WIDTH,
  );
}

/** Headline numbers side by side, or one below the other if they do not fit. */
export function FigureStrip({figures}: {figures: Figure[]}): ReactElement {
  const {contentWidth, fontScale} = useLayout();
  const isStacked = figures.some(
    figure => estimateWidth(figure) * fontScale > contentWidth / figures.length,
  );

  return (
    <Card style={isStacked ? undefined : styles.strip}>
      {figures.map(({label, value, isWarning, onPress}, index) => {
        const style = isStacked
          ? [styles.stackedFigure, index > 0 && styles.topDivider]
          : [styles.figure, index > 0 && styles.leftDivider];
        const content = (
          <>
            <AppText
              variant="label"
              color="secondaryText"
              align={isStacked ? 'left' : 'center'}>
              {label}
            </AppText>
            <View style={styles.value}>
              {isWarning && <Icon name="alert" size={18} color="warning" />}
              <AppText variant="display" color={isWarning ? 'warning' : 'text'}>
                {value}
              </AppText>
              {onPress && (
                <Icon name="chevron-right" size={18} color="secondaryText" />
              )}
            </View>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            label={`${label}: ${value}`}
            onPress={onPress}
            style={style}>
            {content}
          </Touchable>
        ) : (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={style}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', paddingVertical: spacing.gap},
  figure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 2,
    minHeight: sizes.touchTarget,
  },
  stackedFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
  },
  leftDivider: {borderLeftWidth: 1, borderLeftColor: colors.divider},
  topDivider: {borderTopWidth: 1, borderTopColor: colors.divider},
  value: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
