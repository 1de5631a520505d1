import { getLocales } from 'expo-localization';
import { createLocale } from '../locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['zh', 'zh-TW'],
  ['en', 'en'],
  ['ja', 'en'],
])('a phone set to %s uses %s', (languageCode, expectedLanguage) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(createLocale().getLanguage()).toBe(expectedLanguage);
});
