import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {RowGroup} from './Card';

/** A card of labels with their values. */
export function FactList({
  facts,
}: {
  facts: {label: string; value: string}[];
}): ReactElement {
  return (
    <RowGroup>
      {facts.map(({label, value}) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="strong" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="figure" align="right" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  value: {flexGrow: 1},
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
  },
});
