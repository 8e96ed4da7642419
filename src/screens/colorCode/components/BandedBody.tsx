import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type {BandedComponent} from '../../../calculators/colorBands';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useLayout} from '../../../hooks/useLayout';
import type {BandColor} from '../../../models/colorBand';
import {colors as themeColors} from '../../../theme/colors';
import {bandColors, drawingColors} from '../../../theme/drawingColors';
import {spacing} from '../../../theme/metrics';

const BODY_WIDTH = 240;
const BODY_HEIGHT = 64;
const BAND_WIDTH = 15;
const LEADER_HEIGHT = 16;
const MAX_WIDTH = 400;
/** The longest color name and its line height, in unscaled dp. */
const NAME_WIDTH = 62;
const NAME_HEIGHT = 18;

const BODY_PATHS: Record<BandedComponent, string> = {
  resistor:
    'M24 0h20c12 0 14 7 26 7h100c12 0 14 -7 26 -7h20c16 0 24 14 24 32s-8 32 -24 32h-20c-12 0 -14 -7 -26 -7h-100c-12 0 -14 7 -26 7h-20c-16 0 -24 -14 -24 -32s8 -32 24 -32z',
  inductor:
    'M0 26c14 -4 12 -26 34 -26h172c22 0 20 22 34 26v12c-14 4 -12 26 -34 26h-172c-22 0 -20 -22 -34 -26z',
};

/** Band centers along the body. The tolerance band stands apart. */
const BAND_CENTERS: Record<number, number[]> = {
  4: [42, 88, 134, 198],
  5: [36, 78, 114, 150, 204],
  6: [32, 68, 98, 128, 174, 208],
};

interface BandedBodyProps {
  component: BandedComponent;
  colors: BandColor[];
  /** Draws the body without bands. */
  isBlank: boolean;
}

function getBodyColor(component: BandedComponent, bandCount: number): string {
  if (component === 'inductor') {
    return drawingColors.inductorBody;
  }
  return bandCount === 4
    ? drawingColors.resistorBody
    : drawingColors.precisionResistorBody;
}

export function BandedBody({
  component,
  colors,
  isBlank,
}: BandedBodyProps): ReactElement {
  const {t} = useTranslation();
  const {contentWidth, fontScale} = useLayout();
  const width = Math.min(contentWidth - 2 * spacing.small, MAX_WIDTH);
  const bodyLeft = (width - BODY_WIDTH) / 2;

  // Names that would collide alternate between rows.
  const nameWidth = NAME_WIDTH * fontScale;
  const nameHeight = NAME_HEIGHT * fontScale;
  const namesWidth = Math.min(
    width,
    Math.max(BODY_WIDTH, nameWidth * colors.length),
  );
  const namePitch = (namesWidth - nameWidth) / (colors.length - 1);
  const rowCount = Math.min(
    Math.ceil(nameWidth / (namePitch + 1)),
    colors.length,
  );
  const height = BODY_HEIGHT + LEADER_HEIGHT + rowCount * nameHeight;

  const bands = (isBlank ? [] : colors).map((color, index) => ({
    color,
    name: t(`colors.${color}`),
    bandX: BAND_CENTERS[colors.length][index],
    nameX: (width - namesWidth + nameWidth) / 2 + index * namePitch,
    nameY: BODY_HEIGHT + LEADER_HEIGHT + (index % rowCount) * nameHeight,
  }));

  return (
    <Card
      accessible
      role="img"
      aria-label={[
        t(`components.${component}`),
        ...bands.map(band => band.name),
      ].join(', ')}
      style={styles.card}>
      <View style={{width, height}}>
        <Svg width={width} height={height}>
          <Defs>
            <ClipPath id="body">
              <Path d={BODY_PATHS[component]} />
            </ClipPath>
            <LinearGradient id="shading" x1="0" y1="0" x2="0" y2="1">
              <Stop
                offset="0"
                stopColor={drawingColors.highlight}
                stopOpacity={0.3}
              />
              <Stop
                offset="0.35"
                stopColor={drawingColors.highlight}
                stopOpacity={0}
              />
              <Stop
                offset="0.65"
                stopColor={drawingColors.shadow}
                stopOpacity={0}
              />
              <Stop
                offset="1"
                stopColor={drawingColors.shadow}
                stopOpacity={0.35}
              />
            </LinearGradient>
          </Defs>
          <Line
            x1={4}
            x2={width - 4}
            y1={BODY_HEIGHT / 2}
            y2={BODY_HEIGHT / 2}
            stroke={drawingColors.lead}
            strokeWidth={5}
            strokeLinecap="round"
          />
          {bands.map(({bandX, nameX, nameY}) => (
            <Path
              key={bandX}
              d={`M${bodyLeft + bandX} ${BODY_HEIGHT - 8}v10L${nameX} ${BODY_HEIGHT + LEADER_HEIGHT - 3}V${nameY}`}
              fill="none"
              stroke={themeColors.controlBorder}
            />
          ))}
          <G transform={`translate(${bodyLeft} 0)`}>
            <G clipPath="url(#body)">
              <Rect
                width={BODY_WIDTH}
                height={BODY_HEIGHT}
                fill={getBodyColor(component, colors.length)}
              />
              {bands.map(({bandX, color}) => (
                <Rect
                  key={bandX}
                  x={bandX - BAND_WIDTH / 2}
                  width={BAND_WIDTH}
                  height={BODY_HEIGHT}
                  fill={bandColors[color]}
                />
              ))}
              <Rect
                width={BODY_WIDTH}
                height={BODY_HEIGHT}
                fill="url(#shading)"
              />
            </G>
          </G>
        </Svg>
        {bands.map(({bandX, name, nameX, nameY}) => (
          <View
            key={bandX}
            style={[
              styles.nameBox,
              {left: nameX - nameWidth / 2, top: nameY, width: nameWidth},
            ]}>
            <AppText variant="small" testID="band-name" style={styles.name}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingTop: 20, paddingBottom: spacing.gap},
  nameBox: {position: 'absolute', alignItems: 'center'},
  name: {backgroundColor: themeColors.card},
});
