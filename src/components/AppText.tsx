import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {typography, type TextVariant} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Lets text wrap inside a row instead of pushing its neighbors out.
  text: {flexShrink: 1, minWidth: 0},
});
