import { Image } from 'expo-image';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createPhotos } from '../photos';

const mockResize = jest.fn();

jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: async () => ({ uri: 'file:///small.jpg', base64: '/9j/' }),
    release: jest.fn(),
  };
  const createContext = () => ({
    resize: mockResize,
    renderAsync: async () => image,
    release: jest.fn(),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: createContext } };
});

function buildPickerResult(width, height) {
  return { canceled: false, assets: [{ uri: 'file:///original.heic', width, height }] };
}

test('a photo from the camera is returned as JPEG bytes', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(buildPickerResult(3000, 3000));

  const { uri, bytes } = await createPhotos().pickPhoto('camera');

  expect([uri, ...bytes]).toEqual(['file:///small.jpg', 0xff, 0xd8, 0xff]);
});

test.each([
  [4000, 3000, [[{ width: 512 }]]],
  [3000, 4000, [[{ height: 512 }]]],
  [300, 300, []],
])('a %i × %i photo is resized with %j', async (width, height, expectedCalls) => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(width, height));

  await createPhotos().pickPhoto('library');

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test('a cancelled picker returns null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotos().pickPhoto('library')).toBeNull();
});

test('a denied camera permission rejects with its own code', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(createPhotos().pickPhoto('camera')).rejects.toMatchObject({
    code: 'PHOTO_PERMISSION_DENIED',
  });
});

test("prefetchPhoto downloads to disk with the source's headers", async () => {
  const headers = { Authorization: 'Bearer token' };

  await createPhotos().prefetchPhoto({ uri: 'https://api.palmtill.test/1', headers });

  expect(Image.prefetch).toHaveBeenCalledWith('https://api.palmtill.test/1', {
    cachePolicy: 'disk',
    headers,
  });
});

test('clearCache clears the disk cache even if clearing the memory cache fails', async () => {
  Image.clearMemoryCache.mockRejectedValue(new Error('No current activity'));

  await createPhotos().clearCache();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
