import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  MAX_COMBINATION_ROWS,
  MIN_COMBINATION_ROWS,
  type CombinedComponent,
  type Connection,
} from '../calculators/combinations';

interface CombinationsState {
  component: CombinedComponent;
  connection: Connection;
  /** Each component keeps its own rows, so that 10k never becomes 10 kF. */
  rows: Record<CombinedComponent, string[]>;
}

const EMPTY_ROWS = ['', ''];

const initialState: CombinationsState = {
  component: 'resistor',
  connection: 'series',
  rows: {resistor: EMPTY_ROWS, capacitor: EMPTY_ROWS},
};

export const combinationsSlice = createSlice({
  name: 'combinations',
  initialState,
  reducers: {
    setCombinedComponent(state, {payload}: PayloadAction<CombinedComponent>) {
      state.component = payload;
    },
    setConnection(state, {payload}: PayloadAction<Connection>) {
      state.connection = payload;
    },
    setRowText(
      {rows, component},
      {payload}: PayloadAction<{index: number; text: string}>,
    ) {
      rows[component][payload.index] = payload.text;
    },
    addRow({rows, component}) {
      if (rows[component].length < MAX_COMBINATION_ROWS) {
        rows[component].push('');
      }
    },
    removeRow({rows, component}, {payload: index}: PayloadAction<number>) {
      if (rows[component].length > MIN_COMBINATION_ROWS) {
        rows[component].splice(index, 1);
      }
    },
    clearRows({rows, component}) {
      rows[component] = EMPTY_ROWS;
    },
  },
});

export const {
  setCombinedComponent,
  setConnection,
  setRowText,
  addRow,
  removeRow,
  clearRows,
} = combinationsSlice.actions;
