import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {CalculatorContent} from '../../components/calculator/CalculatorContent';
import {SegmentedControl} from '../../components/Choices';
import {IconLabel} from '../../components/IconLabel';
import {Screen} from '../../components/Screen';
import {clearDivider, updateDivider} from '../../features/dividerSlice';
import {useAppSelector} from '../../features/store';
import {OutputMode} from './components/OutputMode';
import {SizingMode} from './components/SizingMode';

const MODES = ['output', 'size'] as const;

export function DividerScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const mode = useAppSelector(state => state.calculators.divider.mode);

  return (
    <Screen title={t('divider.title')}>
      <CalculatorContent>
        <SegmentedControl
          label={t('divider.modeLabel')}
          options={MODES.map(value => ({
            value,
            label: t(`divider.modes.${value}`),
          }))}
          selected={mode}
          onSelect={value => dispatch(updateDivider({mode: value}))}
        />
        {mode === 'output' ? <OutputMode /> : <SizingMode />}
        <IconLabel icon="information-outline" text={t('divider.unloaded')} />
        <Button
          icon="eraser"
          label={t('common.clear')}
          onPress={() => dispatch(clearDivider())}
        />
      </CalculatorContent>
    </Screen>
  );
}
