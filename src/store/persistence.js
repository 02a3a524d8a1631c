import { createTransform, persistReducer } from 'redux-persist';
import * as v from 'valibot';
import { baseApi } from '../api/baseApi';
import { billingSlice } from './billingSlice';
import { draftsSlice } from './draftsSlice';
import { pickOfflineQueries } from './offlineQueries';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { MAX_STORED_VALUE_BYTES, takeWithinBudget } from './storageBudget';
import { trackedCreationsSlice } from './trackedCreationsSlice';

const WRITE_INTERVAL_MS = 500;

const limitItems = items => takeWithinBudget(items, MAX_STORED_VALUE_BYTES);

const markAsFailed = messages =>
  messages.map(message => ({ ...message, status: 'failed' }));

/**
 * Returns the persisted reducers, each with its own storage value. Raise a
 * `version` when the shape of its state, or of an API response, changes.
 */
export function buildPersistedReducers(storage) {
  const persistSlice = (slice, { schema, ...config }) =>
    persistReducer(
      {
        key: slice.reducerPath,
        storage,
        whitelist: Object.keys(schema.entries),
        migrate: discardIncompatibleState(schema),
        // The default abandons rehydration after 5 s and overwrites the stored state.
        timeout: 0,
        ...config,
      },
      slice.reducer,
    );

  return {
    preferences: persistSlice(preferencesSlice, {
      version: 1,
      schema: v.object({
        language: v.nullable(v.picklist(['en', 'ur'])),
        themeMode: v.picklist(['system', 'light', 'dark']),
      }),
    }),
    billing: persistSlice(billingSlice, {
      version: 1,
      schema: v.object({
        pendingPurchase: v.nullable(
          v.object({
            entitlement: v.object({ plan: v.string(), receipt: v.string() }),
          }),
        ),
        renewalDueAt: v.nullable(v.string()),
      }),
    }),
    drafts: persistSlice(draftsSlice, {
      version: 1,
      schema: v.object({
        items: v.array(v.object({ key: v.string(), text: v.string() })),
      }),
      transforms: [transformField('items', limitItems)],
      throttle: WRITE_INTERVAL_MS,
    }),
    outbox: persistSlice(outboxSlice, {
      version: 1,
      schema: v.object({
        items: v.array(
          v.object({
            id: v.string(),
            conversationId: v.string(),
            text: v.string(),
            createdAt: v.pipe(v.string(), v.isoTimestamp()),
          }),
        ),
      }),
      transforms: [transformField('items', limitItems, markAsFailed)],
    }),
    trackedCreations: persistSlice(trackedCreationsSlice, {
      version: 1,
      schema: v.object({
        ids: v.array(v.string()),
        unconfirmedRequests: v.record(
          v.string(),
          v.object({ body: v.string(), key: v.string() }),
        ),
      }),
    }),
    api: persistSlice(baseApi, {
      version: 1,
      schema: v.object({
        queries: v.array(
          v.object({
            cacheKey: v.string(),
            query: v.object({ endpointName: v.string(), data: v.unknown() }),
            tags: v.array(v.object({ type: v.string() })),
          }),
        ),
      }),
      transforms: [
        transformField('queries', (queries, key, apiState) =>
          pickOfflineQueries(apiState),
        ),
      ],
      throttle: WRITE_INTERVAL_MS,
      // A listener in createAppStore.js passes the entries to RTK Query.
      stateReconciler: false,
    }),
  };
}

function transformField(fieldName, beforeWrite, afterRead) {
  return createTransform(beforeWrite, afterRead, { whitelist: [fieldName] });
}

function discardIncompatibleState(schema) {
  return async (storedState, version) =>
    storedState?._persist?.version === version && v.is(schema, storedState)
      ? storedState
      : undefined;
}
