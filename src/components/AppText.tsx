import type {ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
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
        typography[variant],
        {color: colors[color], textAlign: align},
        shrinkable,
        style,
      ]}
    />
  );
}

/** Lets text wrap inside a row instead of pushing its neighbors out. */
const shrinkable: TextStyle = {flexShrink: 1, minWidth: 0};
