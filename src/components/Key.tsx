import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '../theme/metrics';
import {AppText} from './AppText';
import {fieldBoxStyle} from './Field';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface KeyProps {
  label: string;
  text?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** One key in a row of a keypad. */
export function Key({
  label,
  text,
  icon,
  disabled,
  onPress,
}: KeyProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[fieldBoxStyle, styles.key]}>
      {icon ? <Icon name={icon} /> : <AppText variant="key">{text}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
  },
});
