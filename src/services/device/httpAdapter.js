import { getAdapter } from 'axios';

/** Returns the axios adapter that sends requests over the phone's network stack. */
export function createHttpAdapter() {
  return getAdapter('xhr');
}
