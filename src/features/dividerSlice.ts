import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const EMPTY_ENTRIES = {vin: '', vout: '', r1: '', r2: '', total: ''};

export type DividerField = keyof typeof EMPTY_ENTRIES;

interface DividerState extends Record<DividerField, string> {
  mode: 'output' | 'size';
  knownResistance: 'r1' | 'total';
}

const initialState: DividerState = {
  mode: 'output',
  knownResistance: 'r1',
  ...EMPTY_ENTRIES,
};

export const dividerSlice = createSlice({
  name: 'divider',
  initialState,
  reducers: {
    updateDivider: (
      state,
      {payload}: PayloadAction<Partial<DividerState>>,
    ) => ({...state, ...payload}),
    clearDivider: state => ({...state, ...EMPTY_ENTRIES}),
  },
});

export const {updateDivider, clearDivider} = dividerSlice.actions;
