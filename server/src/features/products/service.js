import {
  getProductChanges,
  MAX_PRODUCT_COUNT,
  PRODUCT_DEFAULTS,
  productFieldsSchema,
  productInputSchema,
} from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { listCategories } from '../categories/queries.js';
import { ensureCategories } from '../categories/service.js';
import { hasPhoto } from '../productPhotos/queries.js';
import { applyStockMoves } from '../stock/ledger.js';
import { withCatalogTransaction } from './catalogTransaction.js';
import { lockLinkedProducts } from './chainQueries.js';
import { CODE_IN_USE_ERRORS } from './productCodes.js';
import {
  countActiveProducts,
  deactivateProduct,
  findCodeConflict,
  findProduct,
  getOpeningStock,
  insertProducts,
  updateProducts,
} from './queries.js';

export function assertProductCount(productCount) {
  if (productCount > MAX_PRODUCT_COUNT) throw new ApiError('PRODUCT_LIMIT_REACHED');
}

async function getCategory(db, storeId, categoryId) {
  const category = (await listCategories(db, storeId)).find(({ id }) => id === categoryId);
  if (!category) throw new ApiError('CATEGORY_NOT_FOUND', { field: 'categoryId' });
  return category;
}

async function assertValidProduct(db, actor, product) {
  await getCategory(db, actor.storeId, product.categoryId);
  if (product.photoId && !(await hasPhoto(db, actor.userId, product.photoId))) {
    throw new ApiError('PHOTO_NOT_FOUND');
  }
  const conflict = await findCodeConflict(db, actor.storeId, product);
  if (conflict) throw new ApiError(CODE_IN_USE_ERRORS[conflict.field], conflict);
}

/** Sales change the stock, so a repeated request is compared with the opening stock. */
async function assertSameContent(db, storedProduct, input) {
  const isSame =
    storedProduct.active &&
    Object.keys(getProductChanges(storedProduct, input)).length === 0 &&
    (!input.trackStock || input.stock === (await getOpeningStock(db, storedProduct.id)));
  if (!isSame) throw new ApiError('ID_CONFLICT');
}

export function createProduct({ pool, clock }, actor, input) {
  const { storeId, userId } = actor;
  const { id } = input;
  const { stock, ...fields } = parseInput(productInputSchema, { ...PRODUCT_DEFAULTS, ...input });
  const product = { ...fields, id, chainProductId: id };

  return withCatalogTransaction(pool, actor, async (db) => {
    const storedProduct = await findProduct(db, storeId, id);
    if (storedProduct) {
      await assertSameContent(db, storedProduct, { ...fields, stock });
      return storedProduct;
    }

    await assertValidProduct(db, actor, product);
    assertProductCount((await countActiveProducts(db, storeId)) + 1);
    const context = { storeId, now: clock.now() };
    if ((await insertProducts(db, context, [product])) === 0) throw new ApiError('ID_CONFLICT');
    await applyStockMoves(db, context, [
      { productId: id, delta: stock, reason: 'opening', userId },
    ]);
    return findProduct(db, storeId, id);
  });
}

/** Applies `changes` to another store's product. Cost follows each store's own purchases. */
async function buildLinkedProduct(db, actor, linkedProduct, changes) {
  const { storeId, storeName } = linkedProduct;
  const product = { ...linkedProduct, ...changes, cost: linkedProduct.cost };
  if (changes.categoryId) {
    const { name } = await getCategory(db, actor.storeId, changes.categoryId);
    product.categoryId = (await ensureCategories(db, storeId, [name])).get(name);
  }
  const conflict = await findCodeConflict(db, storeId, product);
  if (conflict) throw new ApiError('CHAIN_CODE_IN_USE', { name: conflict.name, storeName });
  return product;
}

/** Changes only the given fields, so that edits of different fields do not overwrite each other. */
export function updateProduct({ pool, clock }, actor, { id, applyToAllStores = false, ...input }) {
  const { storeId } = actor;
  const fieldMask = Object.fromEntries(Object.keys(input).map((field) => [field, true]));
  const changes = parseInput(productFieldsSchema.pick(fieldMask), input);

  return withCatalogTransaction(pool, actor, async (db) => {
    const products = await lockLinkedProducts(db, { storeId, id, includeLinked: applyToAllStores });
    const storedProduct = products.find((product) => product.id === id);
    if (!storedProduct) throw new ApiError('PRODUCT_NOT_FOUND');

    const changedProducts = [{ ...storedProduct, ...changes }];
    await assertValidProduct(db, actor, changedProducts[0]);
    for (const linkedProduct of products.filter((product) => product !== storedProduct)) {
      changedProducts.push(await buildLinkedProduct(db, actor, linkedProduct, changes));
    }
    await updateProducts(db, changedProducts, clock.now());
    return findProduct(db, storeId, id);
  });
}

export function deleteProduct({ pool, clock }, actor, id) {
  return withCatalogTransaction(pool, actor, async (db) => {
    const exists = await deactivateProduct(db, { storeId: actor.storeId, id, now: clock.now() });
    if (!exists) throw new ApiError('PRODUCT_NOT_FOUND');
  });
}
