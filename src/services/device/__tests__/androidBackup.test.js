import { expo } from '../../../../app.json';

// AsyncStorage holds the reserved number blocks, so a copy on a second phone would reuse numbers.

test('cloud backup is disabled', () => {
  expect(expo.android.allowBackup).toBe(false);
});

// Since Android 12, device-to-device transfer ignores allowBackup.
test("expo-secure-store's extraction rules, which exclude databases, are enabled", () => {
  const [, options] = expo.plugins.find(([name]) => name === 'expo-secure-store');

  expect(options.configureAndroidBackup).toBe(true);
});
