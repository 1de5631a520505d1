import { getLocales } from 'expo-localization';

/** Reads the phone's language setting. */
export function createLocale() {
  return {
    /** Returns the supported language nearest to the phone's: 'zh-TW' or 'en'. */
    getLanguage: () => (getLocales()[0].languageCode === 'zh' ? 'zh-TW' : 'en'),
  };
}
