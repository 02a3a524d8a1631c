import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createAppStore } from './createAppStore';

/** Renders `children` once the store is restored; the splash screen covers the wait. */
export const StoreProvider = ({ services, children }) => {
  const [restoredStore, setRestoredStore] = useState(null);

  useEffect(() => {
    const storePromise = createAppStore(services);
    storePromise.then(({ store }) => setRestoredStore(store));
    return () => {
      storePromise.then(({ closeStore }) => closeStore());
    };
  }, [services]);

  return restoredStore && <Provider store={restoredStore}>{children}</Provider>;
};
