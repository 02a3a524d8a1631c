import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { useAppStateListener } from './useAppStateListener';

/** Calls `listener` when the screen loses focus or the app leaves the foreground. */
export function useScreenExit(listener) {
  // The content of a sheet is rendered outside its screen, without this context.
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(listener);

  useEffect(
    () => navigation?.addListener('blur', () => handleBlur()),
    [navigation],
  );
  useAppStateListener('background', listener);
}
