import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateOperatingPoint} from '../../../calculators/divider';
import {ResultBlock} from '../../../components/calculator/ResultBlock';
import {Columns} from '../../../components/Columns';
import {useFormat} from '../../../hooks/useFormat';
import {DividerInput, useDividerValue} from './DividerInput';
import {DividerSchematic} from './DividerSchematic';
import {PairDetails} from './PairDetails';

export function OutputMode(): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const vin = useDividerValue('vin');
  const r1 = useDividerValue('r1');
  const r2 = useDividerValue('r2');
  const pair = r1 && r2 ? {r1, r2} : null;
  const vout = vin && pair ? calculateOperatingPoint(vin, pair).vout : null;

  return (
    <>
      <DividerSchematic values={{vin, r1, r2, vout}} computedNames={['vout']} />
      <Columns>
        <DividerInput field="vin" />
        <DividerInput field="r1" />
        <DividerInput field="r2" />
        <ResultBlock
          label={`${t('divider.fields.vout')} (V)`}
          text={vout === null ? null : formatValue(vout, 'V')}
          caption="Vin × R2 / (R1 + R2)"
        />
      </Columns>
      {vin && pair ? <PairDetails vin={vin} pair={pair} /> : null}
    </>
  );
}
