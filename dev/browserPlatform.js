import { createBrowserServices } from './createBrowserServices';
import { BrowserFrame } from './panel/BrowserFrame';

/** Uses a fake for every adapter that cannot run in a browser. */
export function setUpPlatform(devContext) {
  return { services: createBrowserServices(devContext.config, devContext), Frame: BrowserFrame };
}
