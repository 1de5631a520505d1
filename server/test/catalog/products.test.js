import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import { createTestProduct, ensureTestCategory, fetchProducts } from '../factories/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function createTea(overrides, member = owner) {
  return createTestProduct(server.dependencies, member.actor, overrides);
}

async function postProduct(overrides) {
  const categoryId = await ensureTestCategory(server.dependencies, owner.actor);
  const product = { id: randomUUID(), categoryId, name: 'Coffee', price: 70, ...overrides };
  return (await owner.client.post('/products').send(product)).body;
}

async function patchProduct({ id }, changes) {
  return (await owner.client.patch(`/products/${id}`).send(changes)).body;
}

describe('creating', () => {
  test('opening stock is recorded as a stock move', async () => {
    const { id } = await postProduct({ stock: 10 });

    const { body } = await owner.client.get(`/stock-moves?productId=${id}`);

    expect(body.items).toMatchObject([{ reason: 'opening', delta: 10, balance: 10 }]);
  });

  test('a repeated request adds the opening stock once', async () => {
    const { id } = await postProduct({ stock: 10, barcode: '4710000000017' });

    expect(await postProduct({ id, stock: 10, barcode: '4710000000017' })).toMatchObject({
      id,
      stock: 10,
    });
  });

  test.each(['price', 'stock'])('the same id with another %s is refused', async (field) => {
    const { id } = await postProduct({ [field]: 70 });

    expect((await postProduct({ id, [field]: 80 })).code).toBe('ID_CONFLICT');
  });

  test('another spelling of a barcode in use is refused, naming its product', async () => {
    await createTea({ barcode: '0036000291452' });

    expect(await postProduct({ barcode: '036000291452' })).toMatchObject({
      code: 'BARCODE_IN_USE',
      details: { name: 'Tea' },
    });
  });

  test('of two simultaneous products with one SKU, one is refused', async () => {
    const results = await Promise.all([postProduct({ sku: 'a-1' }), postProduct({ sku: 'A-1' })]);

    expect(results.map((result) => result.code).sort()).toEqual(['SKU_IN_USE', undefined]);
  });

  test("a deleted product's barcode can be used again", async () => {
    const tea = await createTea({ barcode: '4710000000017' });
    await owner.client.delete(`/products/${tea.id}`);

    await postProduct({ barcode: '4710000000017' });

    expect(await fetchProducts(owner)).toMatchObject([
      { name: 'Coffee', barcode: '4710000000017' },
    ]);
  });

  test("another store's category is refused", async () => {
    const { categoryId } = await createTea({}, await createOwner(server));

    expect((await postProduct({ categoryId })).code).toBe('CATEGORY_NOT_FOUND');
  });

  test('an untracked product gets no opening stock', async () => {
    expect((await postProduct({ stock: 10, trackStock: false })).stock).toBe(0);
  });
});

describe('editing', () => {
  test('only the given fields change', async () => {
    const tea = await createTea({ cost: 30, sku: 'T-1' });

    expect(await patchProduct(tea, { price: 55, taxExempt: true })).toMatchObject({
      price: 55,
      taxExempt: true,
      cost: 30,
      sku: 'T-1',
      stock: 10,
    });
  });

  test('a blank barcode removes it', async () => {
    const tea = await createTea({ barcode: '4710000000017' });

    expect((await patchProduct(tea, { barcode: ' ' })).barcode).toBeNull();
  });

  test('a deleted product is not found', async () => {
    const tea = await createTea();
    await owner.client.delete(`/products/${tea.id}`);

    expect((await patchProduct(tea, { price: 55 })).code).toBe('PRODUCT_NOT_FOUND');
  });

  test("another store's product is not found", async () => {
    const tea = await createTea({}, await createOwner(server));

    expect((await patchProduct(tea, { price: 55 })).code).toBe('PRODUCT_NOT_FOUND');
  });
});

describe('deleting', () => {
  test('a repeated request succeeds', async () => {
    const tea = await createTea();
    await owner.client.delete(`/products/${tea.id}`);

    expect((await owner.client.delete(`/products/${tea.id}`)).status).toBe(204);
  });

  test("another store's product stays", async () => {
    const otherOwner = await createOwner(server);
    const tea = await createTea({}, otherOwner);

    await owner.client.delete(`/products/${tea.id}`);

    expect(await fetchProducts(otherOwner)).toHaveLength(1);
  });
});
