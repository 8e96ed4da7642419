import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {sizeFromR1, sizeFromTotal} from '../../../calculators/divider';
import {ResultBlock} from '../../../components/calculator/ResultBlock';
import {ChipGroup} from '../../../components/Choices';
import {Columns} from '../../../components/Columns';
import {updateDivider} from '../../../features/dividerSlice';
import {useAppSelector} from '../../../features/store';
import {useFormat} from '../../../hooks/useFormat';
import {DividerInput, useDividerValue} from './DividerInput';
import {DividerSchematic} from './DividerSchematic';
import {PairSuggestions} from './PairSuggestions';

const KNOWN_RESISTANCES = ['r1', 'total'] as const;

export function SizingMode(): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const dispatch = useDispatch();
  const known = useAppSelector(
    state => state.calculators.divider.knownResistance,
  );
  const vin = useDividerValue('vin');
  const vout = useDividerValue('vout');
  const knownValue = useDividerValue(known);

  const isR1Known = known === 'r1';
  const target = vin && vout ? {vin, vout} : null;
  const sizeResistors = isR1Known ? sizeFromR1 : sizeFromTotal;
  const pair = target && knownValue ? sizeResistors(target, knownValue) : null;
  const formatResistor = (name: 'r1' | 'r2') =>
    pair && formatValue(pair[name], 'Ω');

  return (
    <>
      <DividerSchematic
        values={{
          vin,
          vout,
          r1: isR1Known ? knownValue : (pair?.r1 ?? null),
          r2: pair?.r2 ?? null,
        }}
        computedNames={isR1Known ? ['r2'] : ['r1', 'r2']}
      />
      <Columns>
        <DividerInput field="vin" />
        <DividerInput
          field="vout"
          error={
            target && target.vout >= target.vin
              ? t('divider.outputTooHigh')
              : undefined
          }
        />
      </Columns>
      <ChipGroup
        label={t('divider.knownLabel')}
        options={KNOWN_RESISTANCES.map(value => ({
          value,
          label: t(`divider.known.${value}`),
        }))}
        selected={known}
        onSelect={knownResistance => dispatch(updateDivider({knownResistance}))}
      />
      {!isR1Known && <DividerInput field="total" />}
      <Columns>
        {isR1Known ? (
          <DividerInput field="r1" />
        ) : (
          <ResultBlock
            label="R1 (Ω)"
            text={formatResistor('r1')}
            caption="Rt − R2"
          />
        )}
        <ResultBlock
          label="R2 (Ω)"
          text={formatResistor('r2')}
          caption={isR1Known ? 'R1 × Vout / (Vin − Vout)' : 'Rt × Vout / Vin'}
        />
      </Columns>
      {target && pair && <PairSuggestions target={target} ideal={pair} />}
    </>
  );
}
