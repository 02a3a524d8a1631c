import { createSlice } from '@reduxjs/toolkit';
import { selectDeviceLanguage } from './deviceSlice';

/** Belongs to the device, so it survives sign-out. `language` is null until the user chooses one. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, themeMode: 'system' },
  reducers: {
    setLanguage: (state, { payload: language }) => {
      state.language = language;
    },
    setThemeMode: (state, { payload: themeMode }) => {
      state.themeMode = themeMode;
    },
  },
});

export const { setLanguage, setThemeMode } = preferencesSlice.actions;

export const selectLanguage = state =>
  state.preferences.language ?? selectDeviceLanguage(state);

export const selectThemeMode = state => state.preferences.themeMode;
