import { createAppState } from './device/appState';
import { createCamera } from './device/camera';
import { createClock } from './device/clock';
import { createHaptics } from './device/haptics';
import { createHttpAdapter } from './device/httpAdapter';
import { createKeepAwake } from './device/keepAwake';
import { createNetwork } from './device/network';
import { createRandom } from './device/random';
import { createSecureStore } from './device/secureStore';
import { createStorage } from './device/storage';
import { createSystemSettings } from './device/systemSettings';

/** Builds the phone's adapters, which `App` receives as `services`. */
export function createServices(config) {
  return {
    config,
    appState: createAppState(),
    camera: createCamera(),
    clock: createClock(),
    haptics: createHaptics(),
    httpAdapter: createHttpAdapter(),
    keepAwake: createKeepAwake(),
    network: createNetwork(),
    random: createRandom(),
    secureStore: createSecureStore(),
    storage: createStorage(),
    systemSettings: createSystemSettings(),
  };
}
