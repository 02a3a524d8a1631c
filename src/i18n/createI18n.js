import { createInstance } from 'i18next';

import { formatNumber } from '../utils/formatNumber';
import * as en from './locales/en';
import * as ur from './locales/ur';

/** @param {'en' | 'ur'} language */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { ...en }, ur: { ...ur } },
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', formatNumber);
  return i18n;
}
