import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name, which begins with the visible label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
