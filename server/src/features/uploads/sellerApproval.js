import { queryRow } from '../../db/query.js';
import { ApiError } from '../../errors/ApiError.js';

/** Whether the operator permits the store's owner to upload for the store's tax ID. */
export async function isSellerApproved({ sellerAllowlist }, db, storeId) {
  const seller = await queryRow(
    db,
    `SELECT users.email AS owner_email, stores.tax_id
     FROM stores JOIN users ON users.id = stores.owner_id
     WHERE stores.id = $1`,
    [storeId],
  );
  return sellerAllowlist.isApproved(seller);
}

export async function assertSellerApproved(dependencies, db, storeId) {
  if (!(await isSellerApproved(dependencies, db, storeId))) {
    throw new ApiError('SELLER_NOT_APPROVED');
  }
}
