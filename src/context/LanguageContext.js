import { createContext, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18nManager, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { DirectionView } from '../components/common/DirectionView';
import { createI18n } from '../i18n/createI18n';
import { selectLanguage } from '../store/preferencesSlice';
import { useRequiredContext } from './useRequiredContext';

const LOCALES = {
  en: { language: 'en', script: 'latin', direction: 'ltr', isRtl: false },
  ur: { language: 'ur', script: 'urdu', direction: 'rtl', isRtl: true },
};

const LanguageContext = createContext(null);

/** Applies the selected language's translations and layout direction without a restart. */
export const LanguageProvider = ({ children }) => {
  const language = useSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = LOCALES[language];

  // I18nManager takes effect at the next launch; DirectionView covers the current one.
  useEffect(() => {
    I18nManager.allowRTL(locale.isRtl);
    I18nManager.forceRTL(locale.isRtl);
  }, [locale]);

  return (
    <LanguageContext value={locale}>
      <I18nextProvider i18n={i18n}>
        <DirectionView direction={locale.direction} style={styles.root}>
          {children}
        </DirectionView>
      </I18nextProvider>
    </LanguageContext>
  );
};

export function useLanguage() {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}

const styles = StyleSheet.create({ root: { flex: 1 } });
