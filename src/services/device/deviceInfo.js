import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Describes this phone. */
export function createDeviceInfo() {
  return {
    /** Returns the name under which the owner's list of phones shows it. */
    getName: () => Constants.deviceName || (Platform.OS === 'ios' ? 'iPhone' : 'Android'),
  };
}
