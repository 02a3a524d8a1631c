import { createAction, createSlice } from '@reduxjs/toolkit';

/** Dispatched when the server rejects the token. */
export const expireSession = createAction('session/expireSession');

/** Never persisted: between launches the token lives in the keychain. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, hasExpired: false },
  reducers: {
    startSession: (state, { payload: token }) => ({ token, hasExpired: false }),
    endSession: state => ({ ...state, token: null }),
  },
  extraReducers: builder =>
    builder.addCase(expireSession, state => ({ ...state, hasExpired: true })),
  selectors: {
    selectHasSessionExpired: state => state.hasExpired,
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
  },
});

export const { endSession, startSession } = sessionSlice.actions;
export const { selectHasSessionExpired, selectIsSignedIn, selectToken } =
  sessionSlice.selectors;
