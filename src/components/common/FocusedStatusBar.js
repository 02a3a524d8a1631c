import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Screens stay mounted in a stack, so only the focused one sets the status bar. */
export const FocusedStatusBar = ({ isOnDarkBackground }) => {
  const isFocused = useIsFocused();

  return (
    isFocused && (
      <StatusBar
        barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'}
      />
    )
  );
};
