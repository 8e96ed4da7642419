import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors} from '../theme/colors';
import {fonts} from '../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** Leaves typing alone by default: m and M are different prefixes. */
export function AppTextInput({
  label,
  style,
  ...props
}: AppTextInputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={colors.accent}
      disableFullscreenUI
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondaryText}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding box shows the focus.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
