import { ApiError } from '../../errors/ApiError.js';
import {
  deleteItemLink,
  listItemLinks,
  listMatchableProducts,
  upsertItemLink,
} from './linkQueries.js';
import { createItemMatcher } from './matchItems.js';

export async function loadItemMatcher(db, storeId) {
  return createItemMatcher(
    await listMatchableProducts(db, storeId),
    await listItemLinks(db, storeId),
  );
}

/** Links an item to a product for all later orders. A null `productId` removes the link. */
export async function setItemLink({ pool }, { storeId }, { itemKey, productId }) {
  if (productId === null) {
    await deleteItemLink(pool, storeId, itemKey);
  } else if (!(await upsertItemLink(pool, storeId, { itemKey, productId }))) {
    throw new ApiError('PRODUCT_NOT_FOUND');
  }
}
