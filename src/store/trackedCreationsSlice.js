import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { creationsApi } from '../api/creationsApi';
import { getPageItems } from '../api/pagination';
import { isUnfinished } from '../utils/creations';
import { endSession } from './sessionSlice';

const initialState = { ids: [] };
const { createCreations, getCreations, getUnfinishedCreations } =
  creationsApi.endpoints;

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
 */
export const trackedCreationsSlice = createSlice({
  name: 'trackedCreations',
  initialState,
  reducers: {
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
      .addMatcher(getCreations.matchFulfilled, (state, { payload }) =>
        trackUnfinishedCreations(state, getPageItems(payload)),
      ),
  selectors: { selectTrackedCreationIds: state => state.ids },
});

export const { untrackCreation } = trackedCreationsSlice.actions;
export const { selectTrackedCreationIds } = trackedCreationsSlice.selectors;
