import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceInfo } from '../deviceInfo';

jest.mock('expo-constants', () => ({ deviceName: '' }));

test("the name is the system's device name", () => {
  Constants.deviceName = 'Pixel 8';

  expect(createDeviceInfo().getName()).toBe('Pixel 8');
});

test('a phone without a name is named after its platform', () => {
  Constants.deviceName = undefined;

  expect(createDeviceInfo().getName()).toBe({ ios: 'iPhone', android: 'Android' }[Platform.OS]);
});
