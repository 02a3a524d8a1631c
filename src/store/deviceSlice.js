import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { language: 'en', isOnline: true },
  reducers: {
    setDeviceLanguage: (state, { payload: language }) => {
      state.language = language;
    },
    setIsOnline: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    selectDeviceLanguage: state => state.language,
    selectIsOnline: state => state.isOnline,
  },
});

export const { setDeviceLanguage, setIsOnline } = deviceSlice.actions;
export const { selectDeviceLanguage, selectIsOnline } = deviceSlice.selectors;
