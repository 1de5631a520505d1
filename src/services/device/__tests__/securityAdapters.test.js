import { getRandomValues, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createRandom } from '../random';
import { createSecureStore } from '../secureStore';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('secureStore', () => {
  test('a secret is saved for this device only', async () => {
    await createSecureStore().setItem('token', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
      keychainAccessible: 'thisDeviceOnly',
    });
  });

  test('a saved secret is read', async () => {
    SecureStore.getItemAsync.mockResolvedValue('secret');

    expect(await createSecureStore().getItem('token')).toBe('secret');
  });

  test('a removed secret is deleted', async () => {
    await createSecureStore().removeItem('token');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', expect.anything());
  });
});

describe('random', () => {
  test('an ID is a system UUID', () => {
    randomUUID.mockReturnValue('system-uuid');

    expect(createRandom().createId()).toBe('system-uuid');
  });

  test('digits keep their leading zeros', () => {
    getRandomValues.mockReturnValue(Uint32Array.of(0, 10, 4, 4_294_967_292));

    expect(createRandom().createDigits(4)).toBe('0042');
  });

  test('hexadecimal text has two digits per byte', () => {
    getRandomValues.mockImplementation((values) => values.fill(255));

    expect(createRandom().createHex(2)).toBe('ffff');
  });
});
