import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { readConfig } from '../src/config/readConfig';
import { createDevContext } from './createDevContext';
import { findApiUrl } from './findApiUrl';

// Loaded conditionally, because some native modules throw when a browser imports them.
const { setUpPlatform } =
  Platform.OS === 'web' ? require('./browserPlatform') : require('./phonePlatform');

const devContext = createDevContext({ ...readConfig(), apiUrl: findApiUrl() });
const { services, Frame } = setUpPlatform(devContext);

registerRootComponent(() => (
  <Frame devContext={devContext}>
    <App services={services} />
  </Frame>
));
