import { MAX_PHOTO_BYTES } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { withCatalogTransaction } from '../products/catalogTransaction.js';
import { deleteUnusedPhotos, findStorePhoto, insertPhoto } from './queries.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// A photo is uploaded just before its product is saved, so the newest unused ones are kept.
const RETAINED_UNUSED_PHOTO_COUNT = 20;

function isValidPhoto(content) {
  return (
    Buffer.isBuffer(content) &&
    content.length <= MAX_PHOTO_BYTES &&
    content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)
  );
}

export function uploadPhoto({ pool, clock }, actor, { id, content }) {
  if (!isValidPhoto(content)) throw new ApiError('PHOTO_INVALID');
  return withCatalogTransaction(pool, actor, async (db) => {
    const ownerId = actor.userId;
    await deleteUnusedPhotos(db, ownerId, RETAINED_UNUSED_PHOTO_COUNT);
    const isStored = await insertPhoto(db, { id, ownerId, content, now: clock.now() });
    if (!isStored) throw new ApiError('ID_CONFLICT');
  });
}

export async function getPhotoContent({ pool }, actor, id) {
  const photo = await findStorePhoto(pool, actor.storeId, id);
  if (!photo) throw new ApiError('PHOTO_NOT_FOUND');
  return photo.content;
}
