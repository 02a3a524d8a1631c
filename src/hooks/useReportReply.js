import { useDispatch } from 'react-redux';

import { refreshConversation } from '../api/conversationsApi';
import { removeCachedMessage } from '../api/messagesApi';
import { useReportSheet } from '../context/ReportSheetContext';
import { useServices } from '../context/ServicesContext';

/** Returns a function that opens the report sheet for `reply`. A report removes it from the phone. */
export function useReportReply(reply) {
  const dispatch = useDispatch();
  const { mediaCache } = useServices();
  const openReportSheet = useReportSheet();

  const evictReply = () => {
    dispatch(removeCachedMessage(reply));
    // The Chat list's preview may quote the reply.
    dispatch(refreshConversation(reply.conversationId));
    if (reply.audioUrl) {
      mediaCache.remove(reply.audioUrl);
    }
  };

  return () =>
    openReportSheet({
      targetType: 'message',
      targetId: reply.id,
      onReported: evictReply,
    });
}
