import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  useGetConversationsInfiniteQuery,
  useSearchConversationsInfiniteQuery,
} from '../../api/conversationsApi';
import { usePagedList } from '../../hooks/usePagedList';
import { selectUnsentMessages } from '../../store/outboxSlice';

/** A chat whose first message was never sent exists only in the outbox. */
const selectUnsentConversations = createSelector(
  selectUnsentMessages,
  messages => {
    const firstMessages = new Map(
      messages
        .filter(message => message.isNewConversation)
        .map(message => [message.conversationId, message]),
    );
    return Array.from(firstMessages.values(), message => ({
      id: message.conversationId,
      title: message.text,
      kind: message.documentId ? 'document' : 'text',
      documentId: message.documentId,
      isPinned: false,
      isUnsent: true,
      updatedAt: message.createdAt,
    }));
  },
);

/** Returns the paged list of the chats that match `query`, or of all chats if it is empty. */
export const useConversations = query => {
  const unsentConversations = useSelector(selectUnsentConversations);
  const list = usePagedList(useGetConversationsInfiniteQuery());
  const search = useSearchConversationsInfiniteQuery(query || skipToken);
  const matches = usePagedList({
    ...search,
    // The previous matches stay on screen while the next ones load.
    currentData: search.isFetching ? search.data : search.currentData,
  });

  const items = useMemo(() => {
    const listedIds = new Set(list.items.map(({ id }) => id));
    return [
      ...unsentConversations.filter(({ id }) => !listedIds.has(id)),
      ...list.items,
    ].sort((first, second) => second.isPinned - first.isPinned);
  }, [list.items, unsentConversations]);

  return query ? matches : { ...list, items };
};
