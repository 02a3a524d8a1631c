import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app enters `appState`: 'active' or 'background'. */
export function useAppStateListener(appState, listener) {
  const handleChange = useEffectEvent(nextAppState => {
    if (nextAppState === appState) {
      listener();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', nextAppState =>
      handleChange(nextAppState),
    );
    return () => subscription.remove();
  }, []);
}
