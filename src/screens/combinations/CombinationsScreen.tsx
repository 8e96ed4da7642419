import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  calculateEquivalent,
  isAdditive,
  MAX_COMBINATION_ROWS,
  MIN_COMBINATION_ROWS,
} from '../../calculators/combinations';
import {readInput} from '../../calculators/readInput';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {
  CalculatorContent,
  type PrefixName,
} from '../../components/calculator/CalculatorContent';
import {InputBlock} from '../../components/calculator/InputBlock';
import {ResultBlock} from '../../components/calculator/ResultBlock';
import {StockHint} from '../../components/calculator/StockHint';
import {ChipGroup, SegmentedControl} from '../../components/Choices';
import {Columns} from '../../components/Columns';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {
  addRow,
  clearRows,
  removeRow,
  setCombinedComponent,
  setConnection,
  setRowText,
} from '../../features/combinationsSlice';
import {useAppSelector} from '../../features/store';
import {useFormat} from '../../hooks/useFormat';
import {NetworkDrawing} from './components/NetworkDrawing';

const COMPONENTS = ['resistor', 'capacitor'] as const;
const CONNECTIONS = ['series', 'parallel'] as const;
const COMPONENT_FACTS = {
  resistor: {
    symbol: 'R',
    unit: 'Ω',
    prefixes: ['milli', 'kilo', 'mega'] as PrefixName[],
  },
  capacitor: {
    symbol: 'C',
    unit: 'F',
    prefixes: ['pico', 'nano', 'micro', 'milli'] as PrefixName[],
  },
} as const;

export function CombinationsScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const dispatch = useDispatch();
  const {
    component,
    connection,
    rows: rowsByComponent,
  } = useAppSelector(state => state.calculators.combinations);
  const {symbol, unit, prefixes} = COMPONENT_FACTS[component];

  const rows = rowsByComponent[component].map((text, index) => ({
    name: `${symbol}${index + 1}`,
    text,
    ...readInput(text, unit),
  }));
  const invalidRow = rows.find(row => row.problem);
  // A total that left out an invalid row would be wrong.
  const equivalent = invalidRow
    ? null
    : calculateEquivalent(
        component,
        connection,
        rows.map(row => row.value),
      );

  function getResultCaption(): string {
    if (invalidRow) {
      return t('combinations.correctRow', {name: invalidRow.name});
    }
    if (equivalent === null) {
      return t('combinations.instruction');
    }
    return isAdditive(component, connection)
      ? `Σ ${symbol}`
      : `1 / Σ (1 / ${symbol})`;
  }

  return (
    <Screen title={t('combinations.title')}>
      <CalculatorContent prefixes={prefixes}>
        <SegmentedControl
          label={t('components.label')}
          options={COMPONENTS.map(value => ({
            value,
            label: t(`components.${value}`),
          }))}
          selected={component}
          onSelect={value => dispatch(setCombinedComponent(value))}
        />
        <ChipGroup
          label={t('combinations.connection')}
          options={CONNECTIONS.map(value => ({
            value,
            label: t(`combinations.${value}`),
          }))}
          selected={connection}
          onSelect={value => dispatch(setConnection(value))}
        />
        <NetworkDrawing
          component={component}
          connection={connection}
          parts={rows.map(({name, value}) => ({
            name,
            valueText: value === null ? '' : formatValue(value, unit),
          }))}
        />
        <ResultBlock
          label={`${t(`combinations.equivalent.${component}`)} (${unit})`}
          text={equivalent === null ? null : formatValue(equivalent, unit)}
          caption={getResultCaption()}
        />
        <Columns>
          {rows.map(({name, text}, index) => (
            <InputBlock
              key={name}
              name={name}
              unit={unit}
              text={text}
              onChangeText={newText =>
                dispatch(setRowText({index, text: newText}))
              }
              accessory={
                rows.length > MIN_COMBINATION_ROWS && (
                  <IconButton
                    variant="plain"
                    icon="close"
                    color="secondaryText"
                    label={t('combinations.remove', {name})}
                    onPress={() => dispatch(removeRow(index))}
                  />
                )
              }
            />
          ))}
        </Columns>
        <ButtonRow>
          <Button
            icon="plus"
            label={t('combinations.add')}
            disabled={rows.length >= MAX_COMBINATION_ROWS}
            onPress={() => dispatch(addRow())}
          />
          <Button
            icon="eraser"
            label={t('common.clear')}
            onPress={() => dispatch(clearRows())}
          />
        </ButtonRow>
        {equivalent !== null && <StockHint unit={unit} value={equivalent} />}
      </CalculatorContent>
    </Screen>
  );
}
