import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {spacing} from '../theme/metrics';

/** Two equal columns, or one when the screen is narrow. */
export function Columns({children}: {children: ReactNode}): ReactElement {
  const {isNarrow} = useLayout();
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={isNarrow ? styles.fullCell : styles.halfCell}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.gap / 2},
  halfCell: {flexGrow: 1, width: '50%', padding: spacing.gap / 2},
  fullCell: {width: '100%', padding: spacing.gap / 2},
});
