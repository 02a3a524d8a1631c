import { createContext, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { selectThemeMode } from '../store/preferencesSlice';
import { buildTheme } from '../theme/buildTheme';
import { useLanguage } from './LanguageContext';
import { useRequiredContext } from './useRequiredContext';

const ThemeContext = createContext(null);

function usePreferredColorScheme() {
  const themeMode = useSelector(selectThemeMode);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // System dialogs, share sheets and the navigation bar follow the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'auto' : themeMode);
  }, [themeMode]);

  return themeMode === 'system' ? systemColorScheme : themeMode;
}

/** `colorScheme` overrides the user's preference for this subtree. */
export const ThemeProvider = ({ colorScheme: forcedColorScheme, children }) => {
  const preferredColorScheme = usePreferredColorScheme();
  const { language } = useLanguage();
  const { fontScale } = useWindowDimensions();
  const colorScheme = forcedColorScheme ?? preferredColorScheme;
  const theme = useMemo(
    () => buildTheme({ colorScheme, language, fontScale }),
    [colorScheme, language, fontScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

/** @returns {ReturnType<typeof buildTheme>} */
export function useTheme() {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
