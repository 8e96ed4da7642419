import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  calculateOperatingPoint,
  type ResistorPair,
} from '../../../calculators/divider';
import {StockHint} from '../../../components/calculator/StockHint';
import {FactList} from '../../../components/FactList';
import {useFormat} from '../../../hooks/useFormat';

interface PairDetailsProps {
  vin: number;
  pair: ResistorPair;
}

export function PairDetails({vin, pair}: PairDetailsProps): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const {current, r1Power, r2Power} = calculateOperatingPoint(vin, pair);

  return (
    <>
      <FactList
        facts={[
          {label: t('quantities.current'), value: formatValue(current, 'A')},
          {
            label: t('divider.powerIn', {name: 'R1'}),
            value: formatValue(r1Power, 'W'),
          },
          {
            label: t('divider.powerIn', {name: 'R2'}),
            value: formatValue(r2Power, 'W'),
          },
        ]}
      />
      <StockHint unit="Ω" value={pair.r1} />
      {pair.r2 !== pair.r1 && <StockHint unit="Ω" value={pair.r2} />}
    </>
  );
}
