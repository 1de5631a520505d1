import { registerDevMenuItems } from 'expo-dev-client';
import { createServices } from '../src/services/createServices';
import { createFakeGoogleSignIn } from './fakes/googleSignIn';
import { createFakeHttpAdapter } from './fakes/httpAdapter';
import { createFakeNetwork } from './fakes/network';
import { openDevPanel } from './panel/DevPanel';
import { OverlayHost } from './panel/OverlayHost';

/** Keeps the phone's camera, Bluetooth, storage and printing. Expo's dev menu opens the panel. */
export function setUpPlatform(devContext) {
  registerDevMenuItems([
    { name: 'Dev panel', callback: () => openDevPanel(devContext), shouldCollapse: true },
  ]);

  const services = {
    ...createServices(devContext.config),
    googleSignIn: createFakeGoogleSignIn(devContext),
    httpAdapter: createFakeHttpAdapter(devContext),
    network: createFakeNetwork(devContext),
  };
  return { services, Frame: OverlayHost };
}
