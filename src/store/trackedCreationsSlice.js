import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';
import { creationsApi } from '../api/creationsApi';
import { getPageItems } from '../api/pagination';
import { isUnfinished } from '../utils/creations';
import { endSession } from './sessionSlice';

const initialState = { ids: [], unconfirmedRequests: {} };
const { createCreations, getCreations, getUnfinishedCreations } =
  creationsApi.endpoints;

function hasKnownOutcome(action) {
  const isRefused =
    createCreations.matchRejected(action) && action.payload?.status < 500;
  return isRefused || createCreations.matchFulfilled(action);
}

function trackUnfinishedCreations(state, creations) {
  creations
    .filter(
      creation => isUnfinished(creation) && !state.ids.includes(creation.id),
    )
    .forEach(creation => state.ids.push(creation.id));
}

/**
 * Ids of the creations that were unfinished when last seen. They are persisted,
 * so that a video that finishes while the app is closed is announced at launch.
 * `unconfirmedRequests` holds, by kind, the last request without a known outcome.
 */
export const trackedCreationsSlice = createSlice({
  name: 'trackedCreations',
  initialState,
  reducers: {
    setUnconfirmedRequest: (state, { payload: { kind, body, key } }) => {
      state.unconfirmedRequests[kind] = { body, key };
    },
    untrackCreation: (state, { payload: creationId }) => {
      state.ids = state.ids.filter(id => id !== creationId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(endSession, () => initialState)
      .addMatcher(
        isAnyOf(
          createCreations.matchFulfilled,
          getUnfinishedCreations.matchFulfilled,
        ),
        (state, { payload }) => trackUnfinishedCreations(state, payload.items),
      )
      .addMatcher(hasKnownOutcome, (state, { meta }) => {
        delete state.unconfirmedRequests[meta.arg.originalArgs.kind];
      })
      .addMatcher(getCreations.matchFulfilled, (state, { payload }) =>
        trackUnfinishedCreations(state, getPageItems(payload)),
      ),
  selectors: { selectTrackedCreationIds: state => state.ids },
});

export const { untrackCreation } = trackedCreationsSlice.actions;
export const { selectTrackedCreationIds } = trackedCreationsSlice.selectors;

/**
 * Thunk that returns the idempotency key for `request`. A request whose response
 * was lost may have been charged, so its repetition gets the same key.
 */
export const acquireIdempotencyKey = request => (dispatch, getState) => {
  const { kind } = request;
  const body = JSON.stringify(request);
  const lastRequest = getState().trackedCreations.unconfirmedRequests[kind];
  const key = lastRequest?.body === body ? lastRequest.key : nanoid();
  dispatch(
    trackedCreationsSlice.actions.setUnconfirmedRequest({ kind, body, key }),
  );
  return key;
};
