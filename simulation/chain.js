import { addCashier, createOwnedStore, createSignedInUser } from '../server/dev/accounts.js';
import { createCategory } from '../server/src/features/categories/service.js';
import { createProduct } from '../server/src/features/products/service.js';

export const OWNER_EMAIL = 'owner@example.com';
export const OPENING_STOCK = 100;

const PRODUCT_COUNT = 8;
const STORE_PREFIXES = ['AB', 'CD'];

async function createProducts(dependencies, actor, sampler) {
  const categoryId = sampler.createId();
  await createCategory(dependencies, actor, { id: categoryId, name: 'Groceries' });
  for (let index = 0; index < PRODUCT_COUNT; index += 1) {
    await createProduct(dependencies, actor, {
      id: sampler.createId(),
      categoryId,
      name: `Product ${index}`,
      price: sampler.pickInteger(10, 500),
      stock: OPENING_STOCK,
      taxExempt: index === 0,
    });
  }
}

/** Creates one owner's two stores, each with a cashier and products, and no numbers yet. */
export async function createChain(dependencies, sampler) {
  const owner = await createSignedInUser(dependencies, { email: OWNER_EMAIL });
  const stores = [];
  for (const prefix of STORE_PREFIXES) {
    const fields = { id: sampler.createId(), name: `Store ${prefix}`, cashierCanVoid: true };
    const { actor } = await createOwnedStore(dependencies, owner.session, fields);
    const cashierEmail = `cashier-${prefix.toLowerCase()}@example.com`;
    const cashier = await createSignedInUser(dependencies, { email: cashierEmail });
    await addCashier(dependencies, fields.id, cashier);
    await createProducts(dependencies, actor, sampler);
    stores.push({ id: fields.id, prefix, cashierEmail, ownerActor: actor });
  }
  return stores;
}
