import { createAppState } from './device/appState';
import { createBluetooth } from './device/bluetooth';
import { createCamera } from './device/camera';
import { createClock } from './device/clock';
import { createDatePicker } from './device/datePicker';
import { createDeviceInfo } from './device/deviceInfo';
import { createFiles } from './device/files';
import { createGoogleSignIn } from './device/googleSignIn';
import { createHaptics } from './device/haptics';
import { createHttpAdapter } from './device/httpAdapter';
import { createKeepAwake } from './device/keepAwake';
import { createLocale } from './device/locale';
import { createNetwork } from './device/network';
import { createPhotos } from './device/photos';
import { createRandom } from './device/random';
import { createSecureStore } from './device/secureStore';
import { createSplashScreen } from './device/splashScreen';
import { createStorage } from './device/storage';
import { createSystemPrint } from './device/systemPrint';
import { createSystemSettings } from './device/systemSettings';

/** Builds the phone's adapters, which `App` receives as `services`. */
export function createServices(config) {
  return {
    config,
    appState: createAppState(),
    bluetooth: createBluetooth(),
    camera: createCamera(),
    clock: createClock(),
    datePicker: createDatePicker(),
    deviceInfo: createDeviceInfo(),
    files: createFiles(),
    googleSignIn: createGoogleSignIn(config),
    haptics: createHaptics(),
    httpAdapter: createHttpAdapter(),
    keepAwake: createKeepAwake(),
    locale: createLocale(),
    network: createNetwork(),
    photos: createPhotos(),
    random: createRandom(),
    secureStore: createSecureStore(),
    splashScreen: createSplashScreen(),
    storage: createStorage(),
    systemPrint: createSystemPrint(),
    systemSettings: createSystemSettings(),
  };
}
