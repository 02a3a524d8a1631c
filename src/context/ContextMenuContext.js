import { createContext, useCallback, useState } from 'react';

import { ContextMenu } from '../components/common/ContextMenu';
import { useRequiredContext } from './useRequiredContext';

const ContextMenuContext = createContext(null);

export const ContextMenuProvider = ({ children }) => {
  const [menu, setMenu] = useState(null);

  const openContextMenu = useCallback(({ items, event, preview }) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    setMenu({ items, preview, anchorX: pageX, anchorY: pageY });
  }, []);

  return (
    <ContextMenuContext value={openContextMenu}>
      {children}
      {menu && <ContextMenu {...menu} onClose={() => setMenu(null)} />}
    </ContextMenuContext>
  );
};

/**
 * Returns `openContextMenu({ items, event, preview })`. The menu opens at the
 * press `event`, or in the centre when an accessibility action has no position.
 */
export function useContextMenu() {
  return useRequiredContext(ContextMenuContext, 'ContextMenuProvider');
}
