import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState = {filter: '', length: '', current: ''};

export const wireSlice = createSlice({
  name: 'wire',
  initialState,
  reducers: {
    updateWire: (
      state,
      {payload}: PayloadAction<Partial<typeof initialState>>,
    ) => ({...state, ...payload}),
  },
});

export const {updateWire} = wireSlice.actions;
