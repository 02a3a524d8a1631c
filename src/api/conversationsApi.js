import {
  baseApi,
  rewriteQueryData,
  runOnSuccess,
  undoOnFailure,
} from './baseApi';
import { clearCitations, initializeMessages } from './messagesApi';
import {
  buildCursorQuery,
  findPageItem,
  getPageItems,
  removePageItem,
  upsertPageItem,
} from './pagination';
import { paths } from './paths';

const SEARCH_RESULTS_TAG = { type: 'Conversation', id: 'SEARCH_RESULTS' };

const conversationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getConversations: build.infiniteQuery(
      buildCursorQuery(() => ({ url: paths.conversations })),
    ),
    searchConversations: build.infiniteQuery({
      ...buildCursorQuery(query => ({
        url: paths.conversations,
        params: { query },
      })),
      providesTags: [SEARCH_RESULTS_TAG],
      keepUnusedDataFor: 0,
    }),
    getConversation: build.query({
      query: paths.conversation,
      providesTags: (data, error, id) => [{ type: 'Conversation', id }],
    }),
    createConversation: build.mutation({
      query: body => ({ url: paths.conversations, method: 'POST', body }),
      onQueryStarted: (body, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, ({ id }) =>
          dispatch(initializeMessages(id)),
        ),
    }),
    updateConversation: build.mutation({
      query: ({ id, ...body }) => ({
        url: paths.conversation(id),
        method: 'PATCH',
        body,
      }),
      onQueryStarted: (changes, { dispatch, queryFulfilled }) =>
        undoOnFailure(queryFulfilled, [
          dispatch(
            baseApi.util.updateQueryData('getConversation', changes.id, draft =>
              Object.assign(draft, changes),
            ),
          ),
          ...dispatch(patchLists(draft => applyChanges(draft, changes))),
        ]),
    }),
    deleteConversation: build.mutation({
      query: id => ({ url: paths.conversation(id), method: 'DELETE' }),
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        undoOnFailure(
          queryFulfilled,
          dispatch(patchLists(draft => removePageItem(draft, id))),
        ),
      invalidatesTags: (data, error, id) =>
        error
          ? []
          : [
              { type: 'Conversation', id },
              { type: 'Message', id },
            ],
    }),
  }),
});

export const {
  useDeleteConversationMutation,
  useGetConversationQuery,
  useGetConversationsInfiniteQuery,
  useSearchConversationsInfiniteQuery,
  useUpdateConversationMutation,
} = conversationsApi;

export const createConversation = body =>
  conversationsApi.endpoints.createConversation.initiate(body, {
    track: false,
  });

/**
 * Thunk that refetches one conversation and moves it to its position in the
 * cached list, which costs one request however many pages are loaded.
 * Resolves with the conversation, or `undefined` if the request fails.
 */
export const refreshConversation = id => async dispatch => {
  await dispatch(baseApi.util.getRunningQueryThunk('getConversation', id));
  const { data: conversation, isSuccess } = await dispatch(
    conversationsApi.endpoints.getConversation.initiate(id, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
  if (!isSuccess) {
    return undefined;
  }
  dispatch(
    rewriteQueryData('getConversations', undefined, draft =>
      repositionConversation(draft, conversation),
    ),
  );
  dispatch(baseApi.util.invalidateTags([SEARCH_RESULTS_TAG]));
  return conversation;
};

/** Thunk that turns the cached conversations of a deleted document into ordinary chats. */
export const unbindConversations = documentId => (dispatch, getState) => {
  const { getConversation, getConversations } = conversationsApi.endpoints;
  const state = getState();
  const cachedConversations = [
    ...getPageItems(getConversations.select()(state).data),
    ...baseApi.util
      .selectCachedArgsForQuery(state, 'getConversation')
      .map(id => getConversation.select(id)(state).data),
  ];
  const boundIds = cachedConversations
    .filter(conversation => conversation?.documentId === documentId)
    .map(({ id }) => id);

  new Set(boundIds).forEach(id => {
    dispatch(clearCitations(id));
    dispatch(refreshConversation(id));
  });
};

/** Thunk that applies `recipe` to the list and to every cached search. */
const patchLists = recipe => (dispatch, getState) => {
  const { selectCachedArgsForQuery, updateQueryData } = baseApi.util;
  return [
    dispatch(updateQueryData('getConversations', undefined, recipe)),
    ...selectCachedArgsForQuery(getState(), 'searchConversations').map(query =>
      dispatch(updateQueryData('searchConversations', query, recipe)),
    ),
  ];
};

function applyChanges(draft, changes) {
  const conversation = findPageItem(draft, changes.id);
  if (conversation) {
    repositionConversation(draft, { ...conversation, ...changes });
  }
}

/** Keeps the server's order: pinned first, then newest first. */
function repositionConversation(draft, conversation) {
  removePageItem(draft, conversation.id);
  upsertPageItem(draft, conversation, other =>
    other.isPinned === conversation.isPinned
      ? Date.parse(other.updatedAt) <= Date.parse(conversation.updatedAt)
      : conversation.isPinned,
  );
}
