import type {ReactElement} from 'react';
import {Circle, Path, Text} from 'react-native-svg';
import {colors, type ColorName} from '../../theme/colors';
import {fonts} from '../../theme/typography';

/** The length of a symbol, with its leads. */
export const SYMBOL_LENGTH = 48;

const SYMBOL_PATHS = {
  resistor: 'M0 0h6l3 -7l6 14l6 -14l6 14l6 -14l6 14l3 -7h6',
  capacitor: 'M0 0h20m0 -11v22m8 -22v22m0 -11h20',
};

export function Wire({
  path,
  transform,
}: {
  path: string;
  transform?: string;
}): ReactElement {
  return (
    <Path
      d={path}
      transform={transform}
      fill="none"
      stroke={colors.text}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface Point {
  x: number;
  y: number;
}

interface ComponentSymbolProps extends Point {
  component: keyof typeof SYMBOL_PATHS;
  isVertical?: boolean;
}

/** Starts at the point and runs to the right, or downwards. */
export function ComponentSymbol({
  component,
  x,
  y,
  isVertical,
}: ComponentSymbolProps): ReactElement {
  return (
    <Wire
      path={SYMBOL_PATHS[component]}
      transform={`translate(${x} ${y}) rotate(${isVertical ? 90 : 0})`}
    />
  );
}

export function Terminal({x, y}: Point): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={4}
      fill={colors.card}
      stroke={colors.text}
      strokeWidth={2}
    />
  );
}

export function Junction({x, y}: Point): ReactElement {
  return <Circle cx={x} cy={y} r={3.5} fill={colors.text} />;
}

interface SchematicLabelProps extends Point {
  text: string;
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
  size?: number;
}

export function SchematicLabel({
  x,
  y,
  text,
  color = 'input',
  anchor = 'start',
  size = 14,
}: SchematicLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={colors[color]}
      // On iOS, SVG text selects the family's face that is nearest to weight 400.
      fontFamily={fonts.medium}
      fontSize={size}
      textAnchor={anchor}>
      {text}
    </Text>
  );
}
