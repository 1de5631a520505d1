import { executeStatement, queryRow } from '../../db/query.js';

export async function hasPhoto(db, ownerId, id) {
  const sql = `SELECT FROM product_photos WHERE owner_id = $1 AND id = $2`;
  return (await queryRow(db, sql, [ownerId, id])) !== null;
}

/** Returns `{ content }` if a product of the store has this photo, else null. */
export function findStorePhoto(db, storeId, id) {
  return queryRow(
    db,
    `SELECT content FROM product_photos
     WHERE id = $2 AND EXISTS (SELECT FROM products WHERE photo_id = $2 AND store_id = $1)`,
    [storeId, id],
  );
}

/** Returns false if `id` belongs to other content or another owner. */
export async function insertPhoto(db, { id, ownerId, content, now }) {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO product_photos AS photos (id, owner_id, content, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET created_at = $4
       WHERE photos.owner_id = $2 AND photos.content = $3`,
    [id, ownerId, content, now],
  );
  return rowCount === 1;
}

/** Deletes the owner's photos that no product uses, except the `retainedCount` newest. */
export function deleteUnusedPhotos(db, ownerId, retainedCount) {
  return executeStatement(
    db,
    `DELETE FROM product_photos WHERE id IN (
       SELECT id FROM product_photos AS photos
       WHERE owner_id = $1 AND NOT EXISTS (SELECT FROM products WHERE photo_id = photos.id)
       ORDER BY created_at DESC
       OFFSET $2
     )`,
    [ownerId, retainedCount],
  );
}
