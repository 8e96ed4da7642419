import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';

export function Card({style, ...props}: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

export function PaddedCard({style, ...props}: ViewProps): ReactElement {
  return <Card {...props} style={[styles.padded, style]} />;
}

/** A card whose children are rows with a line between them. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: {padding: 14, gap: spacing.small},
  divider: {height: 1, backgroundColor: colors.divider},
});
