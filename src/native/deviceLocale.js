import { findBestLanguageTag } from 'react-native-localize';

export const deviceLocale = {
  getLanguage: () => findBestLanguageTag(['en', 'ur'])?.languageTag ?? 'en',
};
