import { getControls, subscribeToControls } from '../controls';

export const networkStatus = {
  subscribe(listener) {
    const reportStatus = () =>
      listener(navigator.onLine && !getControls().isOffline);
    const unsubscribeFromControls = subscribeToControls(reportStatus);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();

    return () => {
      unsubscribeFromControls();
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
