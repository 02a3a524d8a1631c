import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDraftText, setDraft } from '../store/draftsSlice';

/** Like `useState('')`, but the text under `key` survives navigation and a restart. */
export const useDraft = key => {
  const dispatch = useDispatch();
  const text = useSelector(state => selectDraftText(state, key));
  const setText = useCallback(
    newText => dispatch(setDraft({ key, text: newText })),
    [dispatch, key],
  );

  return [text, setText];
};
