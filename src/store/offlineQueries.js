import { weakMapMemoize } from '@reduxjs/toolkit';
import { rehydrateQueries } from '../api/baseApi';
import {
  MAX_STORED_VALUE_BYTES,
  takePrefixWithinBudget,
  takeWithinBudget,
} from './storageBudget';

const MAX_PAGE_BYTES = 150_000;
const MAX_MESSAGES_BYTES = 500_000;
const ESSENTIAL_ENDPOINTS = ['getAccount', 'getCatalog'];

/**
 * Chooses the part of the RTK Query cache that stays readable offline: the
 * most recently loaded entries, with a separate budget for messages so that
 * long chats cannot displace the lists.
 *
 * @returns {Array<{ cacheKey: string, query: object, tags: object[] }>}
 */
export function pickOfflineQueries({ queries, provided }) {
  const entries = Object.entries(queries)
    .filter(([, query]) => query.data !== undefined)
    .map(([key, query]) => buildOfflineEntry(query, key, provided.keys[key]))
    .sort(compareByPriority);
  const isMessageList = ({ query }) => query.endpointName === 'getMessages';

  return [
    ...takeWithinBudget(
      entries.filter(entry => !isMessageList(entry)),
      MAX_STORED_VALUE_BYTES - MAX_MESSAGES_BYTES,
    ),
    ...takeWithinBudget(entries.filter(isMessageList), MAX_MESSAGES_BYTES),
  ];
}

/** Thunk that puts back those of `entries` that the cache lacks. */
export const restoreOfflineQueries = entries => (dispatch, getState) => {
  const apiState = { queries: {}, mutations: {}, provided: { keys: {} } };
  entries
    .filter(({ cacheKey }) => !getState().api.queries[cacheKey])
    .forEach(({ cacheKey, query, tags }) => {
      apiState.queries[cacheKey] = query;
      apiState.provided.keys[cacheKey] = tags;
    });
  dispatch(rehydrateQueries(apiState));
};

function compareByPriority({ query: first }, { query: second }) {
  const isEssential = query => ESSENTIAL_ENDPOINTS.includes(query.endpointName);
  return (
    isEssential(second) - isEssential(first) ||
    second.fulfilledTimeStamp - first.fulfilledTimeStamp
  );
}

/** Memoized so that an unchanged entry is not measured again on each write. */
const buildOfflineEntry = weakMapMemoize((query, cacheKey, tags = []) => ({
  cacheKey,
  tags,
  query: {
    status: 'fulfilled',
    endpointName: query.endpointName,
    originalArgs: query.originalArgs,
    requestId: query.requestId,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    data: query.data?.pageParams ? keepFirstPage(query.data) : query.data,
  },
}));

function keepFirstPage({ pages: [page], pageParams: [pageParam] }) {
  const items = takePrefixWithinBudget(page.items, MAX_PAGE_BYTES);
  // The cursor of a shortened page would skip the items that were left out.
  const nextCursor = items.length < page.items.length ? null : page.nextCursor;
  return { pages: [{ ...page, items, nextCursor }], pageParams: [pageParam] };
}
