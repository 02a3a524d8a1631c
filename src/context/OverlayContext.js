import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useMemo, useState } from 'react';

import { useRequiredContext } from './useRequiredContext';

const OverlayContext = createContext(null);

/** Tracks the open sheets and menus, bottom to top. `OverlayHost` displays them. */
export const OverlayProvider = ({ children }) => {
  const [overlayIds, setOverlayIds] = useState([]);
  const topOverlayId = overlayIds[overlayIds.length - 1] ?? null;

  const registerOverlay = useCallback(overlayId => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, []);

  const overlayStack = useMemo(
    () => ({ topOverlayId, registerOverlay }),
    [topOverlayId, registerOverlay],
  );

  return (
    <OverlayContext value={overlayStack}>
      <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
    </OverlayContext>
  );
};

export function useOverlayStack() {
  return useRequiredContext(OverlayContext, 'OverlayProvider');
}
