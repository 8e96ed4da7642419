import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  CalculatorContent,
  type PrefixName,
} from '../../components/calculator/CalculatorContent';
import {SegmentedControl} from '../../components/Choices';
import {Screen} from '../../components/Screen';
import {setDecoderMode, type DecoderMode} from '../../features/colorCodeSlice';
import {useAppSelector} from '../../features/store';
import {BandDecoder} from './components/BandDecoder';
import {PrintedCodeDecoder} from './components/PrintedCodeDecoder';

const MODE_PREFIXES: Record<DecoderMode, PrefixName[]> = {
  resistor: ['milli', 'kilo', 'mega'],
  inductor: ['nano', 'micro', 'milli'],
  printed: [],
};

export function ColorCodeScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const mode = useAppSelector(state => state.calculators.colorCode.mode);

  return (
    <Screen title={t('colorCode.title')}>
      <CalculatorContent prefixes={MODE_PREFIXES[mode]}>
        <SegmentedControl<DecoderMode>
          label={t('components.label')}
          options={[
            {value: 'resistor', label: t('components.resistor')},
            {value: 'inductor', label: t('components.inductor')},
            {value: 'printed', label: t('colorCode.printed')},
          ]}
          selected={mode}
          onSelect={value => dispatch(setDecoderMode(value))}
        />
        {mode === 'printed' ? (
          <PrintedCodeDecoder />
        ) : (
          <BandDecoder component={mode} />
        )}
      </CalculatorContent>
    </Screen>
  );
}
