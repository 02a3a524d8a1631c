import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

const initialState = {
  /** The `{ entitlement, isAutomatic }` that the store granted and the server has not yet accepted. */
  pendingPurchase: null,
  /** When the user's own subscription is due for renewal. A lapsed account no longer reports it. */
  renewalDueAt: null,
};

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    setPendingPurchase: (state, { payload: pendingPurchase }) => {
      state.pendingPurchase = pendingPurchase;
    },
    setRenewalDueAt: (state, { payload: renewalDueAt }) => {
      state.renewalDueAt = renewalDueAt;
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectPendingPurchase: state => state.pendingPurchase,
    selectRenewalDueAt: state => state.renewalDueAt,
  },
});

export const { setPendingPurchase, setRenewalDueAt } = billingSlice.actions;
export const { selectPendingPurchase, selectRenewalDueAt } =
  billingSlice.selectors;
