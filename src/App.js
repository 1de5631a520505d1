// Themes must be registered before any module calls StyleSheet.create.
import { applyAppearance } from './styles/unistyles';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './context/ServicesContext';
import { usePreferences } from './hooks/usePreferences';
import { useStartup } from './hooks/useStartup';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { fontAssets } from './styles/fonts';

/** `services` are the device adapters: see services/createServices.js. */
export function App({ services }) {
  const [i18n] = useState(() => createI18n(services.locale.getLanguage()));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary onError={services.splashScreen.hide}>
              <AppContent deviceServices={services} i18n={i18n} />
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ deviceServices, i18n }) {
  const services = useStartup(deviceServices);
  // A font that fails to load must not prevent selling: the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  if (!services || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <PreferenceEffects i18n={i18n} />
        {/* A screen's render error stops here, so that the runtime keeps syncing. */}
        <ErrorBoundary onError={services.splashScreen.hide}>
          <RootNavigator onReady={services.splashScreen.hide} />
        </ErrorBoundary>
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>
  );
}

function PreferenceEffects({ i18n }) {
  const { language, appearance } = usePreferences();
  const colorScheme = useColorScheme();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);
  useLayoutEffect(() => applyAppearance(appearance, colorScheme), [appearance, colorScheme]);

  return null;
}
