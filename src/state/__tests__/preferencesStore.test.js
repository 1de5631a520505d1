import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { loadPreferencesStore, selectLanguage } from '../preferencesStore';

function loadStore({ storage = createMemoryStorage(), systemLanguage = 'en' }) {
  return loadPreferencesStore({ storage, locale: { getLanguage: () => systemLanguage } });
}

test('a selected language survives a restart', async () => {
  const storage = createMemoryStorage();
  await (await loadStore({ storage })).setState({ selectedLanguage: 'zh-TW' });

  const restartedStore = await loadStore({ storage });

  expect(selectLanguage(restartedStore.getState())).toBe('zh-TW');
});

test('the language follows the phone after only the appearance was changed', async () => {
  const storage = createMemoryStorage();
  await (await loadStore({ storage })).setState({ appearance: 'dark' });

  const restartedStore = await loadStore({ storage, systemLanguage: 'zh-TW' });

  expect(selectLanguage(restartedStore.getState())).toBe('zh-TW');
});
