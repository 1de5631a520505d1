import { beforeEach, describe, expect, test } from 'vitest';
import { addStore, createOwner } from '../factories/accounts.js';
import {
  createTestProduct,
  ensureTestCategory,
  fetchProducts,
  importProductFile,
} from '../factories/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;
let branch;

beforeEach(async () => {
  owner = await createOwner(server);
  branch = await addStore(server, owner, { name: 'Branch' });
});

function createTea(overrides, member = owner) {
  return createTestProduct(server.dependencies, member.actor, overrides);
}

async function copyCatalog(source, target) {
  return (await source.client.post('/catalog-copies').send({ targetStoreId: target.store.id }))
    .body;
}

async function fetchChainStock(product) {
  return (await owner.client.get(`/products/${product.id}/chain-stock`)).body;
}

describe('copying a catalog', () => {
  test('products arrive in their categories, with stock 0', async () => {
    await createTea({ barcode: '4710000000017' });

    await copyCatalog(owner, branch);

    expect(await fetchProducts(branch)).toMatchObject([
      { name: 'Tea', categoryName: 'Drinks', barcode: '4710000000017', price: 50, stock: 0 },
    ]);
  });

  test('a second copy adds nothing', async () => {
    await createTea();
    await copyCatalog(owner, branch);

    expect(await copyCatalog(owner, branch)).toEqual({ copiedCount: 0, existingCount: 1 });
  });

  test('a product with the same barcode is linked and keeps its own values', async () => {
    const { chainProductId } = await createTea({ barcode: '4710000000017' });
    await createTea({ barcode: '4710000000017', name: 'Green tea', price: 45 }, branch);

    await copyCatalog(owner, branch);

    expect(await fetchProducts(branch)).toMatchObject([
      { chainProductId, name: 'Green tea', price: 45, stock: 10 },
    ]);
  });

  test('linking a product keeps its link with a third store', async () => {
    const tea = await createTea();
    await createTea({ stock: 4 }, branch);
    await copyCatalog(branch, await addStore(server, owner, { name: 'Kiosk' }));

    await copyCatalog(owner, branch);

    expect(await fetchChainStock(tea)).toMatchObject([
      { storeName: 'Branch', stock: 4 },
      { storeName: 'Kiosk', stock: 0 },
    ]);
  });

  test("another owner's store is refused", async () => {
    expect((await copyCatalog(owner, await createOwner(server))).code).toBe('COPY_TARGET_INVALID');
  });
});

describe('editing a linked product', () => {
  let tea;

  beforeEach(async () => {
    tea = await createTea({ cost: 30 });
    await copyCatalog(owner, branch);
  });

  function patchTea(changes) {
    return owner.client.patch(`/products/${tea.id}`).send(changes);
  }

  test('by default other stores do not change', async () => {
    await patchTea({ price: 55 });

    expect(await fetchProducts(branch)).toMatchObject([{ price: 50 }]);
  });

  test('applyToAllStores changes the price there, but not the cost', async () => {
    await patchTea({ price: 55, cost: 35, applyToAllStores: true });

    expect(await fetchProducts(branch)).toMatchObject([{ price: 55, cost: 30 }]);
  });

  test('applyToAllStores creates the new category there', async () => {
    const categoryId = await ensureTestCategory(server.dependencies, owner.actor, 'Gifts');

    await patchTea({ categoryId, applyToAllStores: true });

    expect(await fetchProducts(branch)).toMatchObject([{ categoryName: 'Gifts' }]);
  });

  test('a SKU in use in one store changes no store', async () => {
    await createTea({ name: 'Coffee', sku: 'A-1' }, branch);

    const { body } = await patchTea({ sku: 'A-1', applyToAllStores: true });

    expect(body).toMatchObject({
      code: 'CHAIN_CODE_IN_USE',
      details: { name: 'Coffee', storeName: 'Branch' },
    });
    expect(await fetchProducts(owner)).toMatchObject([{ sku: null }]);
  });

  test('another owner who imported the same chainProductId is not linked', async () => {
    const otherOwner = await createOwner(server);
    await importProductFile(otherOwner, `Name,Price,Palmtill ID\nTea,50,${tea.chainProductId}`);

    await patchTea({ price: 55, applyToAllStores: true });

    expect(await fetchProducts(otherOwner)).toMatchObject([
      { chainProductId: tea.chainProductId, price: 50 },
    ]);
    expect(await fetchChainStock(tea)).toMatchObject([{ storeName: 'Branch' }]);
  });
});
