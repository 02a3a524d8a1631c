import { createAction, createNextState } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { RequestError, serializeError } from './errors';
import { sendRequest } from './requests';

/** @param {string | import('./requests').ApiRequest} pathOrRequest */
async function runBaseQuery(pathOrRequest, { dispatch, signal }) {
  const request =
    typeof pathOrRequest === 'string' ? { url: pathOrRequest } : pathOrRequest;
  try {
    return { data: await dispatch(sendRequest({ ...request, signal })) };
  } catch (error) {
    if (error instanceof RequestError) {
      return { error: serializeError(error) };
    }
    throw error;
  }
}

/** Merges the payload, a partial RTK Query state, into the cache. */
export const rehydrateQueries = createAction('offline/rehydrateQueries');

export const baseApi = createApi({
  baseQuery: runBaseQuery,
  extractRehydrationInfo: action =>
    rehydrateQueries.match(action) ? action.payload : undefined,
  tagTypes: [
    'Account',
    'Conversation',
    'Document',
    'Ledger',
    'Message',
    'Passkey',
    'Team',
    'Voice',
  ],
  // Unused entries are the offline copy, which store/offlineQueries.js bounds.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default delays invalidation while any request, even an upload, is pending.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/**
 * Caches `value`, which the server has confirmed. A response that is already
 * in flight is older than `value`, so its data is ignored.
 */
export const writeQueryData = (endpointName, arg, value) =>
  baseApi.util.upsertQueryEntries([{ endpointName, arg, value }], {
    ignoreEarlierFetches: true,
    keepRequestState: true,
  });

/** Thunk that applies `recipe` through `writeQueryData`. Returns false if nothing is cached. */
export const rewriteQueryData =
  (endpointName, arg, recipe) => (dispatch, getState) => {
    const { data } = baseApi.endpoints[endpointName].select(arg)(getState());
    if (data === undefined) {
      return false;
    }
    dispatch(writeQueryData(endpointName, arg, createNextState(data, recipe)));
    return true;
  };

/** Undoes the optimistic `patches` if the mutation fails. */
export async function undoOnFailure(queryFulfilled, patches) {
  try {
    await queryFulfilled;
  } catch {
    patches.forEach(patch => patch.undo());
  }
}

/** Passes the response to `onSuccess`. The caller of the endpoint handles a failure. */
export async function runOnSuccess(queryFulfilled, onSuccess) {
  const [result] = await Promise.allSettled([queryFulfilled]);
  if (result.status === 'fulfilled') {
    onSuccess(result.value.data);
  }
}
