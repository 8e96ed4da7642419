import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {readInput} from '../../calculators/readInput';
import {
  calculateOhmsPerMeter,
  calculateVoltageDrop,
  getGauge,
  getSlashName,
} from '../../calculators/wireGauge';
import {CalculatorContent} from '../../components/calculator/CalculatorContent';
import {InputBlock} from '../../components/calculator/InputBlock';
import {ResultBlock} from '../../components/calculator/ResultBlock';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {FactList} from '../../components/FactList';
import {IconLabel} from '../../components/IconLabel';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useAppSelector} from '../../features/store';
import {updateWire} from '../../features/wireSlice';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../models/routes';
import {CrossSection} from './components/CrossSection';
import {CURRENT_ICONS, formatGauge} from './components/gaugeText';

export function AwgDetailScreen({
  route,
}: ScreenProps<'AwgDetail'>): ReactElement {
  const {t} = useTranslation();
  const {formatValue, language} = useFormat();
  const dispatch = useDispatch();
  const wire = useAppSelector(state => state.calculators.wire);
  const {awg} = route.params;
  const gauge = getGauge(awg);
  const text = formatGauge(gauge, language);
  const slashName = getSlashName(awg);

  const length = readInput(wire.length, 'm').value;
  const current = readInput(wire.current, 'A').value;
  const drop =
    length && current ? calculateVoltageDrop(awg, length, current) : null;

  return (
    <Screen title={slashName ? `AWG ${awg} (${slashName})` : `AWG ${awg}`}>
      <CalculatorContent>
        <CrossSection
          diameterMm={gauge.diameterMm}
          diameterText={`${text.diameterMm} mm`}
        />
        <RowGroup>
          <ListRow
            icon={CURRENT_ICONS.chassis}
            title={`${t('awg.chassis')}: ${text.chassisAmps} A`}
            subtitle={t('awg.chassisExplanation')}
          />
          <ListRow
            icon={CURRENT_ICONS.transmission}
            title={`${t('awg.transmission')}: ${text.transmissionAmps} A`}
            subtitle={t('awg.transmissionExplanation')}
          />
        </RowGroup>
        <IconLabel icon="information-outline" text={t('awg.note')} />
        <FactList
          facts={[
            {
              label: t('awg.diameter'),
              value: `${text.diameterMm} mm · ${text.diameterIn} in`,
            },
            {label: t('awg.crossSection'), value: `${text.areaMm2} mm²`},
            {
              label: t('awg.resistance'),
              value: `${formatValue(calculateOhmsPerMeter(awg), 'Ω')}/m`,
            },
          ]}
        />

        <SectionTitle title={t('awg.drop')} />
        <Columns>
          <InputBlock
            name={t('awg.length')}
            unit="m"
            text={wire.length}
            onChangeText={value => dispatch(updateWire({length: value}))}
          />
          <InputBlock
            name={t('quantities.current')}
            unit="A"
            text={wire.current}
            onChangeText={value => dispatch(updateWire({current: value}))}
          />
        </Columns>
        <ResultBlock
          label={`${t('awg.drop')} (V)`}
          text={drop === null ? null : formatValue(drop, 'V')}
          caption={t('awg.dropCaption')}
        />
        {current !== null && current > gauge.chassisAmps && (
          <IconLabel icon="alert" color="warning" text={t('awg.overload')} />
        )}
      </CalculatorContent>
    </Screen>
  );
}
