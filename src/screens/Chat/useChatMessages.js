import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  dropOlderMessages,
  useGetMessagesInfiniteQuery,
} from '../../api/messagesApi';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedList } from '../../hooks/usePagedList';
import { selectLiveText } from '../../store/liveRepliesSlice';
import { selectUnsentMessages } from '../../store/outboxSlice';
import { resumeReply } from '../../store/replyThunks';
import { hideSupersededMessages } from '../../utils/messages';

/** Loads the sent and unsent messages of a chat, oldest first. A new chat has no `conversationId`. */
export const useChatMessages = conversationId => {
  const dispatch = useDispatch();
  const unsentMessages = useSelector(
    state =>
      selectUnsentMessages(state)
        .filter(message => message.conversationId === conversationId)
        .reverse(),
    shallowEqual,
  );
  const isNewConversation =
    !conversationId ||
    unsentMessages.some(message => message.isNewConversation);
  const { items, ...list } = usePagedList(
    useGetMessagesInfiniteQuery(isNewConversation ? skipToken : conversationId),
  );
  const messages = useMemo(
    () => hideSupersededMessages(items).reverse(),
    [items],
  );
  const streamingReply = items.find(({ status }) => status === 'streaming');

  useResumeReply(streamingReply);

  useEffect(
    () => () => {
      dispatch(dropOlderMessages(conversationId));
    },
    [dispatch, conversationId],
  );

  return {
    ...list,
    messages,
    unsentMessages,
    streamingReply,
    isNewConversation,
  };
};

/** Reopens the stream of `reply` after a restart or a lost connection. */
const useResumeReply = reply => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const needsStream = useSelector(
    state => Boolean(reply) && selectLiveText(state, reply.id) === undefined,
  );

  useEffect(() => {
    if (needsStream && isOnline) {
      dispatch(resumeReply(reply));
    }
  }, [dispatch, isOnline, needsStream, reply]);
};
