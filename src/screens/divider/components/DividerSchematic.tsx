import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Drawing} from '../../../components/calculator/Drawing';
import {
  ComponentSymbol,
  Junction,
  SchematicLabel,
  Terminal,
  Wire,
} from '../../../components/calculator/SchematicParts';
import {useFormat} from '../../../hooks/useFormat';

const LABELS = [
  {name: 'vin', symbol: 'Vin', unit: 'V', x: 72, y: 15},
  {name: 'r1', symbol: 'R1', unit: 'Ω', x: 72, y: 47},
  {name: 'vout', symbol: 'Vout', unit: 'V', x: 152, y: 75},
  {name: 'r2', symbol: 'R2', unit: 'Ω', x: 72, y: 103},
] as const;

type ValueName = (typeof LABELS)[number]['name'];

interface DividerSchematicProps {
  values: Record<ValueName, number | null>;
  /** Results, which get the result color and an equals sign. */
  computedNames: ValueName[];
}

export function DividerSchematic({
  values,
  computedNames,
}: DividerSchematicProps): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFormat();
  const labels = LABELS.map(({name, symbol, unit, x, y}) => {
    const value = values[name];
    const isComputed = computedNames.includes(name);
    const text =
      value === null
        ? symbol
        : `${symbol} ${isComputed ? '= ' : ' '}${formatValue(value, unit)}`;
    return {
      x,
      y,
      text,
      color: isComputed ? ('success' as const) : ('input' as const),
    };
  });

  return (
    <Drawing
      label={`${t('divider.schematic')}: ${labels.map(label => label.text).join(', ')}`}
      height={144}>
      <Wire path="M54 10v8M54 66v8M54 70h84M54 122v4m-13 0h26m-21 6h16m-12 6h8" />
      <ComponentSymbol component="resistor" x={54} y={18} isVertical />
      <ComponentSymbol component="resistor" x={54} y={74} isVertical />
      <Terminal x={54} y={10} />
      <Junction x={54} y={70} />
      <Terminal x={140} y={70} />
      {labels.map(label => (
        <SchematicLabel key={label.y} {...label} />
      ))}
    </Drawing>
  );
}
