import { createClock } from '../../src/services/device/clock';
import { createVirtualBluetooth } from '../printer/virtualBluetooth';
import { createManualAppState } from './manualAppState';
import { createManualCamera } from './manualCamera';
import { createManualNetwork } from './manualNetwork';
import { createMemorySecureStore } from './memorySecureStore';
import { createMemoryStorage } from './memoryStorage';
import { createSeededRandom } from './seededRandom';

const CONFIG = { apiUrl: 'https://api.palmtill.test', appVersion: '0.1.0', scheme: 'palmtill' };

/** Every method resolves with null, which a picker uses to report that it was cancelled. */
function createMockAdapter(...methodNames) {
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn(async () => null)]));
}

/** Builds the `services` of a screen test, except `httpAdapter`. The clock follows Jest's timers. */
export function createTestServices() {
  return {
    config: CONFIG,
    appState: createManualAppState(),
    bluetooth: createVirtualBluetooth(),
    camera: createManualCamera(),
    clock: createClock(),
    datePicker: { DayPicker: ({ renderButton }) => renderButton(jest.fn()) },
    deviceInfo: { getName: () => 'Pixel 8' },
    files: createMockAdapter('pickTable', 'shareFile'),
    googleSignIn: createMockAdapter('requestIdToken'),
    haptics: createMockAdapter('playLight', 'playMedium', 'playSuccess', 'playError'),
    keepAwake: createMockAdapter('activate', 'deactivate'),
    locale: { getLanguage: () => 'en' },
    network: createManualNetwork(),
    photos: createMockAdapter('pickPhoto', 'prefetchPhoto', 'clearCache'),
    random: createSeededRandom(),
    secureStore: createMemorySecureStore(),
    splashScreen: createMockAdapter('hide'),
    storage: createMemoryStorage(),
    systemPrint: createMockAdapter('printDocument', 'shareDocument'),
    systemSettings: createMockAdapter('openAppSettings'),
  };
}
