import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectLanguage } from '../state/preferencesStore';

export function usePreferences() {
  const { preferencesStore } = useServices();
  const preferences = useStore(preferencesStore);

  return {
    language: selectLanguage(preferences),
    appearance: preferences.appearance,
    setLanguage: (selectedLanguage) => preferencesStore.setState({ selectedLanguage }),
    setAppearance: (appearance) => preferencesStore.setState({ appearance }),
  };
}
