import { Linking } from 'react-native';

/** Opens the system page where the user grants a permission that they denied permanently. */
export function createSystemSettings() {
  return { openAppSettings: () => Linking.openSettings() };
}
