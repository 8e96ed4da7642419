import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, Path, Rect, Text} from 'react-native-svg';
import {Drawing, DRAWING_WIDTH} from '../../../components/calculator/Drawing';
import {colors} from '../../../theme/colors';
import {drawingColors} from '../../../theme/drawingColors';
import {fonts} from '../../../theme/typography';

const CENTER_X = DRAWING_WIDTH / 2;

interface PrintedPartProps {
  component: 'resistor' | 'capacitor';
  code: string;
}

export function PrintedPart({component, code}: PrintedPartProps): ReactElement {
  const {t} = useTranslation();
  const textProps = {
    x: CENTER_X,
    fontFamily: fonts.mono,
    textAnchor: 'middle',
  } as const;

  return (
    <Drawing
      label={`${t(`colorCode.printedComponents.${component}`)} ${code}`}
      height={104}>
      {component === 'resistor' ? (
        <>
          <Rect
            x={CENTER_X - 82}
            y={14}
            width={164}
            height={76}
            rx={6}
            fill={drawingColors.lead}
          />
          <Rect
            x={CENTER_X - 62}
            y={14}
            width={124}
            height={76}
            fill={drawingColors.chipBody}
          />
          <Text {...textProps} y={63} fontSize={30} fill={colors.text}>
            {code}
          </Text>
        </>
      ) : (
        <>
          <Path
            d={`M${CENTER_X - 18} 70v30m36 -30v30`}
            stroke={drawingColors.lead}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Circle
            cx={CENTER_X}
            cy={43}
            r={41}
            fill={drawingColors.ceramicBody}
          />
          <Text {...textProps} y={50} fontSize={20} fill={colors.textOnFill}>
            {code}
          </Text>
        </>
      )}
    </Drawing>
  );
}
