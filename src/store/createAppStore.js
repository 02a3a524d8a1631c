import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore, REHYDRATE } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { createRequestScope } from '../api/requestScope';
import { subscribeToDeviceEvents } from './deviceListeners';
import { deviceSlice, setDeviceLanguage } from './deviceSlice';
import { liveRepliesSlice } from './liveRepliesSlice';
import { restoreOfflineQueries } from './offlineQueries';
import { buildPersistedReducers } from './persistence';
import { expireSession, sessionSlice } from './sessionSlice';
import { clearSession, restoreSession } from './sessionThunks';
import { upgradeSlice } from './upgradeSlice';

/**
 * Resolves with the store once the persisted state and the session are restored.
 * Thunks receive `{ services, requestScope, flushStorage }` as their third argument.
 */
export async function createAppStore(services) {
  const requestScope = createRequestScope();
  const flushStorage = () => persistor.flush();
  const store = configureStore({
    reducer: {
      ...buildPersistedReducers(services.storage),
      device: deviceSlice.reducer,
      liveReplies: liveRepliesSlice.reducer,
      session: sessionSlice.reducer,
      upgrade: upgradeSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, requestScope, flushStorage } },
        // In debug builds these checks traverse every cached chat on each delta.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(buildListenerMiddleware(), baseApi.middleware),
  });
  const persistor = await rehydrateStore(store);

  store.dispatch(setDeviceLanguage(services.deviceLocale.getLanguage()));
  const unsubscribeFromDevice = store.dispatch(subscribeToDeviceEvents());
  await store.dispatch(restoreSession());

  const closeStore = () => {
    unsubscribeFromDevice();
    flushStorage();
    persistor.pause();
    requestScope.abortRequests();
  };

  return { store, closeStore };
}

function rehydrateStore(store) {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

function buildListenerMiddleware() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    actionCreator: expireSession,
    effect: (action, { dispatch }) => dispatch(clearSession()),
  });
  startListening({
    predicate: ({ type, key }) =>
      type === REHYDRATE && key === baseApi.reducerPath,
    effect: ({ payload }, { dispatch }) =>
      dispatch(restoreOfflineQueries(payload?.queries ?? [])),
  });
  return middleware;
}
