import { openDevPanel } from '../panel/DevPanel';

/** In a browser, the permissions are switches of the dev panel. */
export function createFakeSystemSettings(devContext) {
  return { openAppSettings: () => openDevPanel(devContext) };
}
