import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** The next actions. */
  children?: ReactNode;
}

/** Fills its scrolling parent with an icon, a sentence and the next action. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.topSpace} />
      <IconTile icon={icon} color={iconColor} size={88} />
      <View style={styles.text}>
        <AppText variant="title" role="heading" aria-level={1} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
      <View style={styles.bottomSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, alignItems: 'center', gap: 20},
  topSpace: {flexGrow: 1},
  bottomSpace: {flexGrow: 2},
  text: {gap: spacing.small, width: '100%', maxWidth: 320},
  actions: {gap: spacing.gap, width: '100%', maxWidth: 288},
});
