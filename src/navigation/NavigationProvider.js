import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useLanguage } from '../context/LanguageContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { navigationRef } from './navigationRef';

/** Gives React Navigation the app's theme and direction, and hides the splash screen once it is ready. */
export const NavigationProvider = ({ children }) => {
  const { colors, isDark } = useTheme();
  const { direction } = useLanguage();
  const { splashScreen } = useServices();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      onReady={() => splashScreen.hide()}
    >
      {children}
    </NavigationContainer>
  );
};
