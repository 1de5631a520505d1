import { createPlaintextSecureStore } from '../testing/memorySecureStore';

/** Keeps secrets in localStorage, so that a session survives a reload. */
export function createFakeSecureStore() {
  return createPlaintextSecureStore(window.localStorage);
}
