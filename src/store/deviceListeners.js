import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { selectIsOnline, setIsOnline } from './deviceSlice';
import { pickOfflineQueries, restoreOfflineQueries } from './offlineQueries';

/**
 * Thunk that refetches the visible data on reconnect and on return to the
 * foreground, and saves the state before the app can be killed in the
 * background. Returns the function that unsubscribes.
 */
export const subscribeToDeviceEvents =
  () =>
  (dispatch, getState, { services, flushStorage }) =>
    setupListeners(dispatch, (_, actions) => {
      const handleAppStateChange = appState => {
        if (appState === 'active') {
          dispatch(refetchVisibleQueries(actions.onFocus()));
        } else {
          dispatch(actions.onFocusLost());
          flushStorage();
        }
      };

      const handleNetworkChange = isOnline => {
        if (isOnline === selectIsOnline(getState())) {
          return;
        }
        dispatch(setIsOnline(isOnline));
        dispatch(
          isOnline
            ? refetchVisibleQueries(actions.onOnline())
            : actions.onOffline(),
        );
      };

      const appStateSubscription = AppState.addEventListener(
        'change',
        handleAppStateChange,
      );
      const unsubscribeFromNetwork =
        services.networkStatus.subscribe(handleNetworkChange);

      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    });

/** `refetchAction` also makes RTK Query evict every unused entry, which would empty the offline copy. */
const refetchVisibleQueries = refetchAction => (dispatch, getState) => {
  const offlineQueries = pickOfflineQueries(getState().api);
  dispatch(refetchAction);
  dispatch(restoreOfflineQueries(offlineQueries));
};
