import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

const initialState = { items: [] };

/** Composer text that has not been sent, as `{ key, text }`, last edited first. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft: (state, { payload: draft }) => {
      const otherDrafts = state.items.filter(({ key }) => key !== draft.key);
      state.items = draft.text ? [draft, ...otherDrafts] : otherDrafts;
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectDraftText: (state, key) =>
      state.items.find(draft => draft.key === key)?.text ?? '',
  },
});

export const { setDraft } = draftsSlice.actions;
export const { selectDraftText } = draftsSlice.selectors;

/** Thunk that appends the draft `sourceKey` to `targetKey`, unless it still equals `originalText`. */
export const mergeEditedDraft =
  ({ sourceKey, targetKey, originalText }) =>
  (dispatch, getState) => {
    const sourceText = selectDraftText(getState(), sourceKey);
    const targetText = selectDraftText(getState(), targetKey);
    dispatch(setDraft({ key: sourceKey, text: '' }));
    if (sourceText && sourceText !== originalText) {
      dispatch(
        setDraft({ key: targetKey, text: `${targetText}\n\n${sourceText}` }),
      );
    }
  };
