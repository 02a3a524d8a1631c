import { createSlice, prepareAutoBatched } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

/**
 * The text so far of each reply whose stream is open, by message id. It is
 * separate from the message cache, so a delta changes neither the list nor storage.
 */
export const liveRepliesSlice = createSlice({
  name: 'liveReplies',
  initialState: {},
  reducers: {
    setLiveText: {
      // Subscribers hear of batched actions at most once per animation frame.
      prepare: prepareAutoBatched(),
      reducer: (state, { payload: { messageId, text } }) => {
        state[messageId] = text;
      },
    },
    removeLiveText: (state, { payload: messageId }) => {
      delete state[messageId];
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => ({})),
  selectors: { selectLiveText: (state, messageId) => state[messageId] },
});

export const { removeLiveText, setLiveText } = liveRepliesSlice.actions;
export const { selectLiveText } = liveRepliesSlice.selectors;
