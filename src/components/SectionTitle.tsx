import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

export function SectionTitle({title}: {title: string}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <AppText variant="title" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.small,
  },
  bar: {width: 4, height: 16, borderRadius: 2, backgroundColor: colors.accent},
});
