import { useSelector } from 'react-redux';
import { selectLiveText } from '../store/liveRepliesSlice';

/** Returns the text of `reply` so far. Only the calling component re-renders on a delta. */
export const useReplyText = reply =>
  useSelector(state =>
    reply.status === 'streaming'
      ? selectLiveText(state, reply.id) ?? reply.text
      : reply.text,
  );
