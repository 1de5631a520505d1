import { createMemoryStorage } from './memoryStorage';

// expo-secure-store throws for any other key.
const KEY_PATTERN = /^[\w.-]+$/;

function getStorageKey(key) {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(`Secure store key "${key}" does not match ${KEY_PATTERN}.`);
  }
  return `dev.secureStore.${key}`;
}

/** Implements the secure store adapter on `storage`, without encryption. */
export function createPlaintextSecureStore(storage) {
  return {
    getItem: async (key) => storage.getItem(getStorageKey(key)),
    setItem: async (key, value) => storage.setItem(getStorageKey(key), value),
    removeItem: async (key) => storage.removeItem(getStorageKey(key)),
  };
}

export function createMemorySecureStore() {
  return createPlaintextSecureStore(createMemoryStorage());
}
