import { isEarlierAttempt, isUsableReply } from '../utils/messages';
import { baseApi, rewriteQueryData, writeQueryData } from './baseApi';
import {
  buildCursorQuery,
  EMPTY_PAGES,
  getPageItems,
  removeMatchingPageItems,
  removePageItem,
  upsertPageItem,
} from './pagination';
import { paths } from './paths';

const messagesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMessages: build.infiniteQuery({
      ...buildCursorQuery(id => ({ url: paths.messages(id) })),
      providesTags: (data, error, id) => [{ type: 'Message', id }],
    }),
    stopReply: build.mutation({
      query: id => ({ url: paths.stopReply(id), method: 'POST' }),
    }),
  }),
});

export const { useGetMessagesInfiniteQuery, useStopReplyMutation } =
  messagesApi;

/** Thunk that caches an empty list for a new conversation, ready for its first turn. */
export const initializeMessages = conversationId => (dispatch, getState) => {
  const selectMessages =
    messagesApi.endpoints.getMessages.select(conversationId);
  if (!selectMessages(getState()).data) {
    dispatch(writeQueryData('getMessages', conversationId, EMPTY_PAGES));
  }
};

/** Caches both messages of a `start` event. Earlier replies without text leave the turn. */
export const cacheStartedReply = ({ userMessage, assistantMessage }) =>
  rewriteMessages(userMessage.conversationId, draft => {
    removeMatchingPageItems(
      draft,
      message => isEarlierAttempt(message, assistantMessage) && !message.text,
    );
    upsertMessage(draft, userMessage);
    upsertMessage(draft, assistantMessage);
  });

/** Caches the latest state of `reply`. A usable reply supersedes the earlier attempts of its turn. */
export const cacheReply = reply =>
  rewriteMessages(reply.conversationId, draft => {
    upsertMessage(draft, reply);
    if (isUsableReply(reply)) {
      removeMatchingPageItems(draft, message =>
        isEarlierAttempt(message, reply),
      );
    }
  });

export const removeCachedMessage = ({ conversationId, id }) =>
  rewriteMessages(conversationId, draft => removePageItem(draft, id));

export const clearCitations = conversationId =>
  rewriteMessages(conversationId, draft =>
    getPageItems(draft).forEach(message => {
      message.citations = [];
    }),
  );

/** A chat opens at its newest message, so one that is closed keeps only that page. */
export const dropOlderMessages = conversationId =>
  baseApi.util.updateQueryData('getMessages', conversationId, draft => {
    draft.pages.splice(1);
    draft.pageParams.splice(1);
  });

const rewriteMessages = (id, recipe) => dispatch => {
  const isCached = dispatch(rewriteQueryData('getMessages', id, recipe));
  if (!isCached) {
    dispatch(baseApi.util.invalidateTags([{ type: 'Message', id }]));
  }
};

function upsertMessage(draft, message) {
  upsertPageItem(
    draft,
    message,
    other => other.turnNumber <= message.turnNumber,
  );
}
