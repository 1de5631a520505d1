import { randomUUID } from 'node:crypto';
import { getPeriod } from '@palmtill/domain';
import { createApiClient, createSession } from './api';

export const TEA_BARCODE = '4710000000017';

/** Creates a new account with one empty store. */
export async function createOwner() {
  const { token, user } = await createSession();
  const store = await createApiClient({ token }).post('/stores', {
    id: randomUUID(),
    name: 'Corner Market',
    taxId: '12345675',
    taxType: 'taxable',
    printerType: 'none',
  });
  return { account: user, token, store, api: createApiClient({ token, storeId: store.id }) };
}

/** Creates Tea (price 50, stock 10), in a new category Drinks unless `categoryId` is given. */
export async function createTea(api, overrides = {}) {
  const categoryId =
    overrides.categoryId ??
    (await api.post('/categories', { id: randomUUID(), name: 'Drinks' })).id;
  return api.post('/products', {
    id: randomUUID(),
    categoryId,
    name: 'Tea',
    price: 50,
    stock: 10,
    barcode: TEA_BARCODE,
    ...overrides,
  });
}

/** Adds AB00000001 to AB00000050 for the current period. */
export function addNumberRange(api, overrides = {}) {
  return api.post('/number-ranges', {
    id: randomUUID(),
    period: getPeriod(new Date()),
    prefix: 'AB',
    start: 1,
    end: 50,
    seller: { address: '臺北市中正區忠孝東路一段1號' },
    ...overrides,
  });
}

export async function fetchStock(api, productId) {
  const { products } = await api.get('/products');
  return products.find(({ id }) => id === productId).stock;
}
