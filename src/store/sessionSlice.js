import { createAction, createSlice } from '@reduxjs/toolkit';

/** Never persisted: between launches the token lives in the keychain. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null },
  reducers: {
    startSession: (state, { payload: token }) => ({ token }),
    endSession: () => ({ token: null }),
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
  },
});

/** Dispatched when the server rejects the token. */
export const expireSession = createAction('session/expireSession');

export const { endSession, startSession } = sessionSlice.actions;
export const { selectIsSignedIn, selectToken } = sessionSlice.selectors;
