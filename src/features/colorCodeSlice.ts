import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  adaptBands,
  BAND_UNITS,
  decodeBands,
  encodeBands,
  type BandCount,
  type BandedComponent,
} from '../calculators/colorBands';
import {readInput} from '../calculators/readInput';
import type {BandColor} from '../models/colorBand';

export type DecoderMode = BandedComponent | 'printed';

interface ColorCodeState {
  mode: DecoderMode;
  /** Each component keeps its own bands, because their tables differ. */
  colors: Record<BandedComponent, BandColor[]>;
  /** The typed value for the reverse direction. */
  valueText: string;
  printedComponent: 'resistor' | 'capacitor';
  printedCode: string;
}

const initialState: ColorCodeState = {
  mode: 'resistor',
  colors: {
    resistor: ['brown', 'black', 'red', 'gold'],
    inductor: ['brown', 'black', 'brown', 'silver'],
  },
  valueText: '',
  printedComponent: 'resistor',
  printedCode: '',
};

function applyValue(
  state: ColorCodeState,
  component: BandedComponent,
  value: number | null,
): void {
  const colors =
    value === null
      ? null
      : encodeBands(component, state.colors[component], value);
  if (colors) {
    state.colors[component] = colors;
  }
}

export const colorCodeSlice = createSlice({
  name: 'colorCode',
  initialState,
  reducers: {
    setDecoderMode(state, {payload}: PayloadAction<DecoderMode>) {
      state.mode = payload;
      state.valueText = '';
    },
    /** Keeps the resistance if the new band count can express it. */
    setBandCount(state, {payload}: PayloadAction<BandCount>) {
      const value =
        readInput(state.valueText, 'Ω').value ??
        decodeBands('resistor', state.colors.resistor)?.value ??
        null;
      state.colors.resistor = adaptBands(
        state.colors.resistor,
        'resistor',
        payload,
      );
      applyValue(state, 'resistor', value);
    },
    setBandColor(
      state,
      {
        payload,
      }: PayloadAction<{
        component: BandedComponent;
        index: number;
        color: BandColor;
      }>,
    ) {
      state.colors[payload.component][payload.index] = payload.color;
      state.valueText = '';
    },
    setBandValueText(
      state,
      {
        payload: {component, text},
      }: PayloadAction<{component: BandedComponent; text: string}>,
    ) {
      state.valueText = text;
      applyValue(
        state,
        component,
        readInput(text, BAND_UNITS[component]).value,
      );
    },
    updatePrintedCode: (
      state,
      {
        payload,
      }: PayloadAction<
        Partial<Pick<ColorCodeState, 'printedComponent' | 'printedCode'>>
      >,
    ) => ({...state, ...payload}),
  },
});

export const {
  setDecoderMode,
  setBandCount,
  setBandColor,
  setBandValueText,
  updatePrintedCode,
} = colorCodeSlice.actions;
