import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { readConfig } from '../src/config/readConfig';
import { createDevContext } from './createDevContext';
import { withExhaustedNumbers } from './exhaustedNumbers';
import { findApiUrl } from './findApiUrl';
import { addTurnkeyActions } from './turnkeyActions';

// Loaded conditionally, because some native modules throw when a browser imports them.
const { setUpPlatform } =
  Platform.OS === 'web' ? require('./browserPlatform') : require('./phonePlatform');

const devContext = createDevContext({ ...readConfig(), apiUrl: findApiUrl() });
const { services, Frame } = setUpPlatform(devContext);
const exhaustedServices = withExhaustedNumbers(services);
const exhaustedNumbers = devContext.addSwitch({
  key: 'exhaustedNumbers',
  label: 'Exhausted numbers',
});
addTurnkeyActions(devContext);

function DevApp() {
  const isExhausted = useSyncExternalStore(exhaustedNumbers.subscribe, exhaustedNumbers.isOn);

  // The app reads its number blocks at start-up, so the changed key restarts it.
  return (
    <Frame devContext={devContext}>
      <App key={String(isExhausted)} services={isExhausted ? exhaustedServices : services} />
    </Frame>
  );
}

registerRootComponent(DevApp);
