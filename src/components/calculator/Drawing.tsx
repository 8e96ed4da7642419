import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {spacing} from '../../theme/metrics';
import {Card} from '../Card';

/** Fits the narrowest phone unscaled, so that labels keep their size. */
export const DRAWING_WIDTH = 284;

interface DrawingProps {
  /** What the drawing shows, for screen readers. */
  label: string;
  height: number;
  children: ReactNode;
}

export function Drawing({label, height, children}: DrawingProps): ReactElement {
  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
        {children}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.small}});
