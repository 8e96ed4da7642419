import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'tile' | 'raised' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tile',
  color,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      hitSlop={variant === 'raised' ? 2 : 0}
      style={[
        styles.button,
        variant === 'tile' && styles.tile,
        variant === 'raised' && styles.raised,
      ]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  tile: {
    backgroundColor: colors.card,
    borderColor: colors.controlBorder,
    borderWidth: 1,
  },
  raised: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
    borderColor: colors.raisedBorder,
    borderWidth: 1,
  },
});
