// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import en from './en';
import zhTW from './zh-TW';

/** Creates the translator for `language`: 'en' or 'zh-TW'. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'zh-TW': { translation: zhTW } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
