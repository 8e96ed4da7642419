import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';

interface ButtonRowProps {
  children: ReactNode;
  /** Each button's share of the spare width; equal by default. */
  weights?: number[];
}

/** Lays buttons side by side, and wraps one whose label would not fit. */
export function ButtonRow({
  children,
  weights = [],
}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[styles.cell, {flexGrow: weights[index] ?? 1}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  cell: {minWidth: 64, maxWidth: '100%'},
});
