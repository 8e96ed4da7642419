import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  CombinedComponent,
  Connection,
} from '../../../calculators/combinations';
import {Drawing, DRAWING_WIDTH} from '../../../components/calculator/Drawing';
import {
  ComponentSymbol,
  Junction,
  SchematicLabel,
  SYMBOL_LENGTH,
  Terminal,
  Wire,
} from '../../../components/calculator/SchematicParts';

const MAX_SLOT_COUNT = 4;
const MARGIN = 10;
const HEIGHT = 112;
const SERIES_Y = 56;
const TOP_RAIL_Y = 10;
const BOTTOM_RAIL_Y = TOP_RAIL_Y + SYMBOL_LENGTH + 12;

interface Part {
  name: string;
  valueText: string;
}

interface Slot {
  x: number;
  /** Null stands for the parts that are left out. */
  part: Part | null;
}

interface NetworkProps {
  component: CombinedComponent;
  slots: Slot[];
}

/** A long network shows its first parts, an ellipsis and its last part. */
function createSlots(parts: Part[]): Slot[] {
  const shownParts =
    parts.length <= MAX_SLOT_COUNT
      ? parts
      : [...parts.slice(0, MAX_SLOT_COUNT - 2), null, parts[parts.length - 1]];
  const slotWidth = (DRAWING_WIDTH - 2 * MARGIN - 8) / shownParts.length;
  return shownParts.map((part, index) => ({
    x: MARGIN + 4 + slotWidth * (index + 0.5),
    part,
  }));
}

interface PartLabelsProps {
  part: Part;
  x: number;
  nameY: number;
  valueY: number;
}

function PartLabels({part, x, nameY, valueY}: PartLabelsProps): ReactElement {
  return (
    <>
      <SchematicLabel x={x} y={nameY} text={part.name} anchor="middle" />
      <SchematicLabel
        x={x}
        y={valueY}
        text={part.valueText}
        color="text"
        anchor="middle"
        size={12}
      />
    </>
  );
}

function Ellipsis({x, y}: {x: number; y: number}): ReactElement {
  return (
    <SchematicLabel x={x} y={y + 4} text="• • •" color="text" anchor="middle" />
  );
}

function SeriesNetwork({component, slots}: NetworkProps): ReactElement {
  const halfLength = SYMBOL_LENGTH / 2;
  const segments = slots.map(({x}) => `H${x - halfLength}m${SYMBOL_LENGTH} 0`);
  return (
    <>
      <Wire
        path={`M${MARGIN} ${SERIES_Y}${segments.join('')}H${DRAWING_WIDTH - MARGIN}`}
      />
      {slots.map(({x, part}) =>
        part ? (
          <Fragment key={x}>
            <ComponentSymbol
              component={component}
              x={x - halfLength}
              y={SERIES_Y}
            />
            <PartLabels
              part={part}
              x={x}
              nameY={SERIES_Y - 20}
              valueY={SERIES_Y + 30}
            />
          </Fragment>
        ) : (
          <Ellipsis key={x} x={x} y={SERIES_Y} />
        ),
      )}
      <Terminal x={MARGIN} y={SERIES_Y} />
      <Terminal x={DRAWING_WIDTH - MARGIN} y={SERIES_Y} />
    </>
  );
}

function ParallelNetwork({component, slots}: NetworkProps): ReactElement {
  const lastX = slots[slots.length - 1].x;
  const railYs = [TOP_RAIL_Y, BOTTOM_RAIL_Y];
  return (
    <>
      <Wire path={railYs.map(y => `M${MARGIN} ${y}H${lastX}`).join('')} />
      {slots.map(({x, part}) =>
        part ? (
          <Fragment key={x}>
            <Wire path={`M${x} ${TOP_RAIL_Y}v6m0 ${SYMBOL_LENGTH}v6`} />
            <ComponentSymbol
              component={component}
              x={x}
              y={TOP_RAIL_Y + 6}
              isVertical
            />
            {x !== lastX && railYs.map(y => <Junction key={y} x={x} y={y} />)}
            <PartLabels
              part={part}
              x={x}
              nameY={BOTTOM_RAIL_Y + 21}
              valueY={BOTTOM_RAIL_Y + 37}
            />
          </Fragment>
        ) : (
          <Ellipsis key={x} x={x} y={(TOP_RAIL_Y + BOTTOM_RAIL_Y) / 2} />
        ),
      )}
      {railYs.map(y => (
        <Terminal key={y} x={MARGIN} y={y} />
      ))}
    </>
  );
}

interface NetworkDrawingProps {
  component: CombinedComponent;
  connection: Connection;
  parts: Part[];
}

export function NetworkDrawing({
  component,
  connection,
  parts,
}: NetworkDrawingProps): ReactElement {
  const {t} = useTranslation();
  const Network = connection === 'series' ? SeriesNetwork : ParallelNetwork;
  return (
    <Drawing
      label={`${t(`combinations.${connection}`)}: ${parts.map(part => part.name).join(', ')}`}
      height={HEIGHT}>
      <Network component={component} slots={createSlots(parts)} />
    </Drawing>
  );
}
