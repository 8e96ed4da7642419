import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {joinLabels} from '../utils/text';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

interface ListRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  /** Without it, the row only informs. */
  onPress?: () => void;
  disabled?: boolean;
  trailingIcon?: IconName;
  children?: ReactNode;
}

export function ListRow({
  icon,
  iconColor,
  title,
  subtitle,
  onPress,
  disabled,
  trailingIcon = 'chevron-right',
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={joinLabels([title, subtitle])}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}>
      {content}
      <Icon name={trailingIcon} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
  },
  text: {flex: 1},
});
