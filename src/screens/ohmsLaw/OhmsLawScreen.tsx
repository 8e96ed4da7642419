import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  OHMS_LAW_QUANTITIES,
  OHMS_LAW_UNITS,
  solveOhmsLaw,
  type OhmsLawInputs,
} from '../../calculators/ohmsLaw';
import {readInput} from '../../calculators/readInput';
import {Button} from '../../components/Button';
import {CalculatorContent} from '../../components/calculator/CalculatorContent';
import {InputBlock} from '../../components/calculator/InputBlock';
import {StockHint} from '../../components/calculator/StockHint';
import {Columns} from '../../components/Columns';
import {IconLabel} from '../../components/IconLabel';
import {Screen} from '../../components/Screen';
import {clearOhmsLaw, setOhmsLawEntry} from '../../features/ohmsLawSlice';
import {useAppSelector} from '../../features/store';

export function OhmsLawScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const entries = useAppSelector(state => state.calculators.ohmsLaw.entries);

  const inputs: OhmsLawInputs = {};
  for (const {quantity, text} of entries) {
    inputs[quantity] =
      readInput(text, OHMS_LAW_UNITS[quantity]).value ?? undefined;
  }
  const results = solveOhmsLaw(inputs);
  const resistance = inputs.resistance ?? results.resistance?.value;

  return (
    <Screen title={t('ohmsLaw.title')}>
      <CalculatorContent>
        <Columns>
          {OHMS_LAW_QUANTITIES.map(quantity => (
            <InputBlock
              key={quantity}
              name={t(`quantities.${quantity}`)}
              unit={OHMS_LAW_UNITS[quantity]}
              text={
                entries.find(entry => entry.quantity === quantity)?.text ?? ''
              }
              result={results[quantity]}
              onChangeText={text => dispatch(setOhmsLawEntry({quantity, text}))}
            />
          ))}
        </Columns>
        {entries.length < 2 && (
          <IconLabel
            icon="information-outline"
            text={t('ohmsLaw.instruction')}
          />
        )}
        <Button
          icon="eraser"
          label={t('common.clear')}
          onPress={() => dispatch(clearOhmsLaw())}
        />
        {resistance !== undefined && <StockHint unit="Ω" value={resistance} />}
      </CalculatorContent>
    </Screen>
  );
}
