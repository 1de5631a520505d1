import { createAppState } from '../src/services/device/appState';
import { createClock } from '../src/services/device/clock';
import { createDeviceInfo } from '../src/services/device/deviceInfo';
import { createHaptics } from '../src/services/device/haptics';
import { createKeepAwake } from '../src/services/device/keepAwake';
import { createLocale } from '../src/services/device/locale';
import { createPhotos } from '../src/services/device/photos';
import { createRandom } from '../src/services/device/random';
import { createSplashScreen } from '../src/services/device/splashScreen';
import { createStorage } from '../src/services/device/storage';
import { createFakeBluetooth } from './fakes/bluetooth';
import { createFakeCamera } from './fakes/camera';
import { createFakeDatePicker } from './fakes/datePicker';
import { createFakeFiles } from './fakes/files';
import { createFakeGoogleSignIn } from './fakes/googleSignIn';
import { createFakeHttpAdapter } from './fakes/httpAdapter';
import { createFakeNetwork } from './fakes/network';
import { createFakeSecureStore } from './fakes/secureStore';
import { createFakeSystemPrint } from './fakes/systemPrint';
import { createFakeSystemSettings } from './fakes/systemSettings';

/** Builds `services` with a fake for each adapter that cannot run in a browser. */
export function createBrowserServices(config, devContext) {
  return {
    config,
    appState: createAppState(),
    bluetooth: createFakeBluetooth(devContext),
    camera: createFakeCamera(devContext),
    clock: createClock(),
    datePicker: createFakeDatePicker(devContext),
    deviceInfo: createDeviceInfo(),
    files: createFakeFiles(),
    googleSignIn: createFakeGoogleSignIn(devContext),
    haptics: createHaptics(),
    httpAdapter: createFakeHttpAdapter(devContext),
    keepAwake: createKeepAwake(),
    locale: createLocale(),
    network: createFakeNetwork(devContext),
    photos: createPhotos(),
    random: createRandom(),
    secureStore: createFakeSecureStore(),
    splashScreen: createSplashScreen(),
    storage: createStorage(),
    systemPrint: createFakeSystemPrint(devContext),
    systemSettings: createFakeSystemSettings(devContext),
  };
}
