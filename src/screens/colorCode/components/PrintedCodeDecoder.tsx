import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  decodeCapacitorCode,
  decodeResistorCode,
  type Tolerance,
} from '../../../calculators/printedCodes';
import {AppTextInput} from '../../../components/AppTextInput';
import {BlockFrame} from '../../../components/calculator/BlockFrame';
import {ResultBlock} from '../../../components/calculator/ResultBlock';
import {ChipGroup} from '../../../components/Choices';
import {IconLabel} from '../../../components/IconLabel';
import {updatePrintedCode} from '../../../features/colorCodeSlice';
import {useAppSelector} from '../../../features/store';
import {useFormat} from '../../../hooks/useFormat';
import {fonts} from '../../../theme/typography';
import {InventoryActions} from './InventoryActions';
import {PrintedPart} from './PrintedPart';

const COMPONENTS = ['resistor', 'capacitor'] as const;
const MAX_CODE_LENGTH = 6;

export function PrintedCodeDecoder(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatValue} = useFormat();
  const dispatch = useDispatch();
  const {printedComponent: component, printedCode: code} = useAppSelector(
    state => state.calculators.colorCode,
  );

  const isResistor = component === 'resistor';
  const unit = isResistor ? 'Ω' : 'F';
  const resultLabel = `${t(isResistor ? 'quantities.resistance' : 'quantities.capacitance')} (${unit})`;
  const readings = isResistor
    ? decodeResistorCode(code)
    : decodeCapacitorCode(code);
  const examples = t(`colorCode.examples.${component}`);
  const isUnknown = code.trim() !== '' && readings.length === 0;

  function formatTolerance({
    plus,
    minus,
    unit: toleranceUnit,
  }: Tolerance): string {
    const amount =
      plus === minus ? `±${formatNumber(plus)}` : `+${plus}/−${minus}`;
    return toleranceUnit === '%' ? `${amount}%` : `${amount} pF`;
  }

  return (
    <>
      <ChipGroup
        label={t('colorCode.printed')}
        options={COMPONENTS.map(value => ({
          value,
          label: t(`colorCode.printedComponents.${value}`),
        }))}
        selected={component}
        onSelect={printedComponent =>
          dispatch(updatePrintedCode({printedComponent}))
        }
      />
      <PrintedPart component={component} code={code} />
      <BlockFrame
        kind="input"
        label={t('colorCode.marking')}
        caption={examples}
        error={
          isUnknown
            ? `${t('colorCode.unknownMarking')}. ${examples}`
            : undefined
        }>
        <AppTextInput
          label={t('colorCode.marking')}
          value={code}
          placeholder="–"
          autoCapitalize="characters"
          maxLength={MAX_CODE_LENGTH}
          onChangeText={printedCode =>
            dispatch(updatePrintedCode({printedCode}))
          }
          style={styles.input}
        />
      </BlockFrame>
      {readings.length === 0 && <ResultBlock label={resultLabel} text={null} />}
      {readings.length > 1 && (
        <IconLabel
          icon="alert-outline"
          color="warning"
          text={t('colorCode.ambiguous')}
        />
      )}
      {readings.map(({value, scheme, tolerance}) => {
        const valueText = formatValue(value, unit);
        const toleranceText = tolerance ? formatTolerance(tolerance) : '';
        return (
          <Fragment key={scheme}>
            <ResultBlock
              label={resultLabel}
              text={`${valueText} ${toleranceText}`.trim()}
              caption={t(`colorCode.schemes.${scheme}`)}
            />
            <InventoryActions
              component={component}
              value={value}
              valueText={valueText}
              toleranceText={toleranceText}
            />
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 48, fontFamily: fonts.mono, fontSize: 26},
});
