import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

const initialState = { request: null };

/** `request` is the `{ code, feature? }` for which the upgrade sheet is open. */
export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState,
  reducers: {
    requestUpgrade: (state, { payload: request }) => ({ request }),
    dismissUpgrade: () => initialState,
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: { selectUpgradeRequest: state => state.request },
});

export const { dismissUpgrade, requestUpgrade } = upgradeSlice.actions;
export const { selectUpgradeRequest } = upgradeSlice.selectors;
