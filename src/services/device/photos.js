import { fromBase64 } from '@exodus/bytes/base64.js';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const MAX_PHOTO_SIDE_PX = 512;
const JPEG_QUALITY = 0.75;
const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

async function launchCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw Object.assign(new Error('Camera permission is denied'), {
      code: 'PHOTO_PERMISSION_DENIED',
    });
  }
  return launchCameraAsync(PICKER_OPTIONS);
}

/** Encoding the photo again also removes its metadata, such as its location. */
async function resizePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  const photo = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  return { uri: photo.uri, bytes: fromBase64(photo.base64) };
}

/** Takes and picks product photos, and manages the cache in which downloaded ones are kept. */
export function createPhotos() {
  return {
    /** `source` is 'camera' or 'library'. Resolves to a JPEG's `{ uri, bytes }`, or to null. */
    async pickPhoto(source) {
      const { canceled, assets } = await (source === 'camera'
        ? launchCamera()
        : launchImageLibraryAsync(PICKER_OPTIONS));
      return canceled ? null : resizePhoto(assets[0]);
    },

    /** Downloads an image to the disk cache. Resolves to false if that fails. */
    prefetchPhoto: ({ uri, headers }) => Image.prefetch(uri, { cachePolicy: 'disk', headers }),

    clearCache: () => Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]),
  };
}
