import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, Path} from 'react-native-svg';
import {Drawing} from '../../../components/calculator/Drawing';
import {SchematicLabel} from '../../../components/calculator/SchematicParts';
import {useFormat} from '../../../hooks/useFormat';
import {colors} from '../../../theme/colors';
import {drawingColors} from '../../../theme/drawingColors';

const CENTER = {x: 80, y: 58};
const FIELD_DIAMETER = 104;
/** The diameters of the dashed comparison circle, in millimeters. */
const REFERENCE_DIAMETERS = [0.5, 3, 12];

interface CrossSectionProps {
  diameterMm: number;
  diameterText: string;
}

/** Draws the conductor to scale inside a circle of a round diameter. */
export function CrossSection({
  diameterMm,
  diameterText,
}: CrossSectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const referenceMm = Math.min(
    ...REFERENCE_DIAMETERS.filter(reference => reference >= diameterMm),
  );
  const radius = (FIELD_DIAMETER / 2) * (diameterMm / referenceMm);

  return (
    <Drawing label={`${t('awg.conductor')}, ${diameterText}`} height={116}>
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={FIELD_DIAMETER / 2}
        fill="none"
        stroke={colors.raisedBorder}
        strokeDasharray="4 4"
      />
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={radius}
        fill={drawingColors.copper}
      />
      <Circle cx={160} cy={45} r={6} fill={drawingColors.copper} />
      <SchematicLabel x={174} y={50} text={`Ø ${diameterText}`} color="text" />
      <Path
        d="M153 71h14"
        stroke={colors.raisedBorder}
        strokeDasharray="4 2"
        strokeWidth={2}
      />
      <SchematicLabel
        x={174}
        y={76}
        text={`Ø ${formatNumber(referenceMm)} mm`}
        color="secondaryText"
      />
    </Drawing>
  );
}
