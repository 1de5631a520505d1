import { useEffect, useState } from 'react';
import { Appearance } from 'react-native';
import { createRuntime } from '../state/createRuntime';
import { loadPreferencesStore } from '../state/preferencesStore';
import { applyAppearance } from '../styles/unistyles';

/**
 * Loads the stored state. Returns `deviceServices` extended with the runtime and the preferences,
 * or null while loading. A storage failure is thrown to the enclosing error boundary.
 */
export function useStartup(deviceServices) {
  const [result, setResult] = useState({ services: null, error: null });

  useEffect(() => {
    const runtime = createRuntime(deviceServices);
    Promise.all([loadPreferencesStore(deviceServices), runtime.start()]).then(
      ([preferencesStore]) => {
        // Views subscribe to the theme after mounting, so they would miss a change during it.
        applyAppearance(preferencesStore.getState().appearance, Appearance.getColorScheme());
        setResult({ services: { ...deviceServices, ...runtime, preferencesStore } });
      },
      (error) => setResult({ error }),
    );
    return () => {
      runtime.stop();
    };
  }, [deviceServices]);

  if (result.error) {
    throw result.error;
  }
  return result.services;
}
