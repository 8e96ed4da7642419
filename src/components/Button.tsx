import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {fill: 'accent', border: 'accent', content: 'textOnFill'},
  danger: {fill: 'danger', border: 'danger', content: 'textOnFill'},
  outline: {fill: null, border: 'controlBorder', content: 'accent'},
  dangerOutline: {fill: null, border: 'controlBorder', content: 'danger'},
} satisfies Record<
  string,
  {fill: ColorName | null; border: ColorName; content: ColorName}
>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Follows the label in the accessible name, to name the button's object. */
  labelSuffix?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  labelSuffix,
  onPress,
  variant = 'outline',
  icon,
  disabled,
}: ButtonProps): ReactElement {
  const {fill, border, content} = VARIANTS[variant];
  return (
    <Touchable
      label={labelSuffix ? `${label} ${labelSuffix}` : label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        {borderColor: colors[border]},
        fill && {backgroundColor: colors[fill]},
      ]}>
      {icon && <Icon name={icon} size={20} color={content} />}
      <AppText variant="button" color={content} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});
