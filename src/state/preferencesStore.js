import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Loads the language and appearance. They belong to the phone, so they survive a sign-out.
 * `selectedLanguage` is null until the user chooses one; `systemLanguage` applies until then.
 */
export async function loadPreferencesStore({ storage, locale }) {
  const createInitialState = () => ({
    systemLanguage: locale.getLanguage(),
    selectedLanguage: null,
    appearance: 'system',
    dismissedSetupStoreIds: [],
  });
  const preferencesStore = createStore(
    persist(createInitialState, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({ systemLanguage, ...selections }) => selections,
      skipHydration: true,
    }),
  );
  await preferencesStore.persist.rehydrate();
  return preferencesStore;
}

/** Returns the language in effect: 'en' or 'zh-TW'. */
export function selectLanguage(preferences) {
  return preferences.selectedLanguage ?? preferences.systemLanguage;
}
