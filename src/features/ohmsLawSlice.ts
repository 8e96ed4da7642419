import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {OhmsLawQuantity} from '../calculators/ohmsLaw';

const INPUT_COUNT = 2;

interface Entry {
  quantity: OhmsLawQuantity;
  text: string;
}

/** `entries` holds the inputs in the order in which they were first typed. */
const initialState: {entries: Entry[]} = {entries: []};

export const ohmsLawSlice = createSlice({
  name: 'ohmsLaw',
  initialState,
  reducers: {
    setOhmsLawEntry(state, {payload}: PayloadAction<Entry>) {
      const existingEntry = state.entries.find(
        entry => entry.quantity === payload.quantity,
      );
      if (payload.text === '') {
        state.entries = state.entries.filter(entry => entry !== existingEntry);
      } else if (existingEntry) {
        existingEntry.text = payload.text;
      } else {
        state.entries = [...state.entries, payload].slice(-INPUT_COUNT);
      }
    },
    clearOhmsLaw: () => initialState,
  },
});

export const {setOhmsLawEntry, clearOhmsLaw} = ohmsLawSlice.actions;
