import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { createHaptics } from '../haptics';
import { createKeepAwake } from '../keepAwake';
import { createSystemSettings } from '../systemSettings';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test.each([
  ['playLight', 'light', impactAsync],
  ['playMedium', 'medium', impactAsync],
  ['playSuccess', 'success', notificationAsync],
  ['playError', 'error', notificationAsync],
])('haptics.%s plays the %s pattern', async (methodName, pattern, nativeFunction) => {
  await createHaptics()[methodName]();

  expect(nativeFunction).toHaveBeenCalledWith(pattern);
});

test('haptics do not reject on a phone without a vibration motor', async () => {
  impactAsync.mockRejectedValueOnce(new Error('Haptics are unavailable'));

  await expect(createHaptics().playLight()).resolves.toBeUndefined();
});

test('keepAwake releases the lock that it acquired', async () => {
  const keepAwake = createKeepAwake();

  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('palmtill');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('palmtill');
});

test('systemSettings opens the settings page of the app', async () => {
  await createSystemSettings().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
