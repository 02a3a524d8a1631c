import { setCreditBalance } from './accountApi';
import {
  baseApi,
  rewriteQueryData,
  runOnSuccess,
  writeQueryData,
} from './baseApi';
import { buildCursorQuery, removePageItem, upsertPageItem } from './pagination';
import { paths } from './paths';

/** The argument of `getCreations` that applies no filter. */
export const ALL_KINDS = 'all';

const MAX_PAGE_SIZE = 100;

export const creationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCreations: build.infiniteQuery(
      buildCursorQuery(kind => ({
        url: paths.creations,
        params: kind === ALL_KINDS ? {} : { kind },
      })),
    ),
    getUnfinishedCreations: build.query({
      query: () => ({
        url: paths.creations,
        params: { unfinished: true, limit: MAX_PAGE_SIZE },
      }),
    }),
    getCreation: build.query({
      query: paths.creation,
      // A 404 means that another device deleted it or a moderator hid it.
      onQueryStarted: (id, { dispatch, getCacheEntry, queryFulfilled }) =>
        queryFulfilled.catch(({ error }) => {
          const { data: creation } = getCacheEntry();
          if (creation && error.code === 'not_found') {
            dispatch(evictCreation(creation));
          }
        }),
    }),
    createCreations: build.mutation({
      query: ({ idempotencyKey, ...body }) => ({
        url: paths.creations,
        method: 'POST',
        body,
        idempotencyKey,
        feature: body.kind,
      }),
      onQueryStarted: (request, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, ({ items, creditBalance }) => {
          items.forEach(creation => dispatch(cacheCreation(creation)));
          dispatch(setCreditBalance(creditBalance));
        }),
    }),
    deleteCreation: build.mutation({
      query: ({ id }) => ({ url: paths.creation(id), method: 'DELETE' }),
      onQueryStarted: (creation, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, () => dispatch(evictCreation(creation))),
      // Deleting a queued creation refunds it.
      invalidatesTags: ['Account'],
    }),
  }),
});

export const {
  useCreateCreationsMutation,
  useDeleteCreationMutation,
  useGetCreationQuery,
  useGetCreationsInfiniteQuery,
  useGetUnfinishedCreationsQuery,
} = creationsApi;

export const selectCreation = (state, creationId) =>
  creationsApi.endpoints.getCreation.select(creationId)(state).data;

/** Thunk that stores `creation` in its own cache entry and in the lists that include it. */
export const cacheCreation = creation => dispatch => {
  const isOlder = other =>
    Date.parse(other.createdAt) <= Date.parse(creation.createdAt);
  dispatch(writeQueryData('getCreation', creation.id, creation));
  dispatch(
    rewriteLists(creation.kind, draft =>
      upsertPageItem(draft, creation, isOlder),
    ),
  );
};

/** Thunk that removes a deleted or reported `creation`, and its files, from the phone. */
export const evictCreation =
  ({ id, kind, fileUrl, thumbUrl }) =>
  (dispatch, getState, { services }) => {
    dispatch(writeQueryData('getCreation', id, null));
    dispatch(rewriteLists(kind, draft => removePageItem(draft, id)));
    [fileUrl, thumbUrl]
      .filter(Boolean)
      .forEach(url => services.mediaCache.remove(url));
  };

const rewriteLists = (kind, recipe) => dispatch => {
  dispatch(rewriteQueryData('getCreations', ALL_KINDS, recipe));
  dispatch(rewriteQueryData('getCreations', kind, recipe));
};
