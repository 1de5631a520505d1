import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the unencrypted key-value storage of the phone. */
export function createStorage() {
  return AsyncStorage;
}
