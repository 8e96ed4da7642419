import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  BAND_UNITS,
  decodeBands,
  encodeBands,
  getBandRoles,
  MICROHENRY,
  type BandCount,
  type BandedComponent,
  type BandReading,
} from '../../../calculators/colorBands';
import {readInput} from '../../../calculators/readInput';
import {InputBlock} from '../../../components/calculator/InputBlock';
import {ResultBlock} from '../../../components/calculator/ResultBlock';
import {ChipGroup} from '../../../components/Choices';
import {Columns} from '../../../components/Columns';
import {
  setBandColor,
  setBandCount,
  setBandValueText,
} from '../../../features/colorCodeSlice';
import {useAppSelector} from '../../../features/store';
import {useFormat} from '../../../hooks/useFormat';
import {joinDetails} from '../../../utils/text';
import {BandedBody} from './BandedBody';
import {BandPicker} from './BandPicker';
import {InventoryActions} from './InventoryActions';

const BAND_COUNTS: BandCount[] = [4, 5, 6];

export function BandDecoder({
  component,
}: {
  component: BandedComponent;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatValue} = useFormat();
  const dispatch = useDispatch();
  const colors = useAppSelector(
    state => state.calculators.colorCode.colors[component],
  );
  const valueText = useAppSelector(
    state => state.calculators.colorCode.valueText,
  );

  const isResistor = component === 'resistor';
  const unit = BAND_UNITS[component];
  const unitLabel = isResistor ? 'Ω' : 'µH';
  const quantityName = t(
    isResistor ? 'quantities.resistance' : 'quantities.inductance',
  );
  const formatQuantity = (value: number) =>
    isResistor
      ? formatValue(value, 'Ω')
      : `${formatNumber(value / MICROHENRY)} µH`;

  const typed = readInput(valueText, unit);
  const isInexpressible =
    typed.value !== null && !encodeBands(component, colors, typed.value);
  // The bands still show an earlier value then, which would pass for this one.
  const reading =
    isInexpressible || typed.problem ? null : decodeBands(component, colors);
  const toleranceText = reading
    ? `±${formatNumber(reading.tolerancePct)}%`
    : '';

  function describeLimits({
    minimum,
    maximum,
    tempCoeffPpm,
  }: BandReading): string {
    const range = t('colorCode.range', {
      minimum: formatQuantity(minimum),
      maximum: formatQuantity(maximum),
    });
    return joinDetails([
      range,
      tempCoeffPpm === null ? null : `${tempCoeffPpm} ppm/K`,
    ]);
  }

  return (
    <>
      {isResistor && (
        <ChipGroup
          label={t('colorCode.bandCountLabel')}
          options={BAND_COUNTS.map(value => ({
            value,
            label: t('colorCode.bandCount', {bandCount: value}),
          }))}
          selected={colors.length as BandCount}
          onSelect={value => dispatch(setBandCount(value))}
        />
      )}
      <BandedBody component={component} colors={colors} isBlank={!reading} />
      <ResultBlock
        label={`${quantityName} (${unitLabel})`}
        text={reading && `${formatQuantity(reading.value)} ${toleranceText}`}
        caption={reading ? describeLimits(reading) : undefined}
      />
      <Columns>
        {getBandRoles(colors).map((role, index) => (
          <BandPicker
            key={role}
            component={component}
            role={role}
            selected={colors[index]}
            onSelect={color =>
              dispatch(setBandColor({component, index, color}))
            }
          />
        ))}
      </Columns>
      <InputBlock
        name={t('colorCode.valueToBands')}
        unit={unit}
        unitLabel={unitLabel}
        text={valueText}
        error={
          isInexpressible
            ? t('colorCode.inexpressible', {bandCount: colors.length})
            : undefined
        }
        onChangeText={text => dispatch(setBandValueText({component, text}))}
      />
      {reading && (
        <InventoryActions
          component={component}
          value={reading.value}
          valueText={formatQuantity(reading.value)}
          toleranceText={toleranceText}
        />
      )}
    </>
  );
}
