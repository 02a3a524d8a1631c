import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Blocks leaving the screen while `hasChanges` is true. Returns the props of `DiscardSheet`. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return {
    isVisible: blockedAction !== null,
    onClose: () => setBlockedAction(null),
    onDiscard: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
