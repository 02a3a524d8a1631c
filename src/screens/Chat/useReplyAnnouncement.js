import { useMemo, useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { convertToPlainText } from '../../utils/markdown/plainText';

/** Has a screen reader read a reply once, when it finishes streaming on this screen. */
export const useReplyAnnouncement = ({ messages, streamingReply }) => {
  const [replyId, setReplyId] = useState(null);
  if (streamingReply && streamingReply.id !== replyId) {
    setReplyId(streamingReply.id);
  }
  const text = messages.find(
    ({ id, status }) => id === replyId && status === 'done',
  )?.text;

  useAnnouncement(useMemo(() => text && convertToPlainText(text), [text]));
};
