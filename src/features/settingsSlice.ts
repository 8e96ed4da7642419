import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../models/settings';

const initialState: Settings = {language: null, defaultLowStock: null};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setSettings(state, {payload}: PayloadAction<Settings>) {
      state.language = payload.language;
      state.defaultLowStock = payload.defaultLowStock;
    },
  },
});

export const {setSettings} = settingsSlice.actions;
