import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listBandOptions,
  type BandedComponent,
  type BandRole,
} from '../../../calculators/colorBands';
import {PickerField} from '../../../components/PickerField';
import {useFormat} from '../../../hooks/useFormat';
import type {BandColor} from '../../../models/colorBand';
import {colors} from '../../../theme/colors';
import {bandColors} from '../../../theme/drawingColors';

interface BandPickerProps {
  component: BandedComponent;
  role: BandRole;
  selected: BandColor;
  onSelect: (color: BandColor) => void;
}

/** Offers only the colors that are valid in `role`. */
export function BandPicker({
  component,
  role,
  selected,
  onSelect,
}: BandPickerProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatValue} = useFormat();

  function formatMeaning(meaning: number): string {
    switch (role) {
      case 'multiplier':
        return `×${meaning < 1 ? formatNumber(meaning) : formatValue(meaning, '').replace(' ', '')}`;
      case 'tolerance':
        return `±${formatNumber(meaning)}%`;
      case 'tempCoefficient':
        return `${meaning} ppm/K`;
      default:
        return String(meaning);
    }
  }

  const options = listBandOptions(component, role).map(({color, meaning}) => ({
    value: color,
    label: t(`colors.${color}`),
    leading: (
      <View style={[styles.swatch, {backgroundColor: bandColors[color]}]} />
    ),
    trailingText: formatMeaning(meaning),
  }));

  return (
    <PickerField
      icon="palette-outline"
      label={t(`colorCode.roles.${role}`)}
      options={options}
      selected={selected}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 20,
    height: 20,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.secondaryText,
  },
});
