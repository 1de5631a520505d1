import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { importProducts } from '../../src/features/productFiles/importService.js';
import { addStore, createOwner } from '../factories/accounts.js';
import {
  createTestProduct,
  fetchProducts,
  importProductFile,
  previewProductFile,
} from '../factories/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const MIXED_FILE = `Name,Category,Price,Stock,Barcode
Tea,Drinks,55,25,
Nougat,Snacks,"NT$1,200",８,4710000000024
Soap,Home,90,5,4.71E+12`;

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function createTea(overrides, member = owner) {
  return createTestProduct(server.dependencies, member.actor, overrides);
}

async function exportFile(query) {
  return (await owner.client.get('/product-exports').query(query).responseType('blob')).body;
}

function adjustStock(product, delta) {
  const move = { id: randomUUID(), productId: product.id, delta, note: 'Damaged' };
  return owner.client.post('/stock-moves').send(move);
}

describe('preview', () => {
  test('lists changed, new and refused rows with their numbers', async () => {
    await createTea();

    expect((await previewProductFile(owner, MIXED_FILE)).body).toEqual({
      counts: { new: 1, changed: 1, unchanged: 0, refused: 1 },
      newCategoryNames: ['Snacks'],
      ignoredHeaders: [],
      stockDifferenceCount: 1,
      rows: [
        {
          rowNumber: 2,
          status: 'changed',
          name: 'Tea',
          changes: [{ field: 'price', from: 50, to: 55 }],
        },
        {
          rowNumber: 3,
          status: 'new',
          name: 'Nougat',
          categoryName: 'Snacks',
          price: 1200,
          stock: 8,
        },
        {
          rowNumber: 4,
          status: 'refused',
          name: 'Soap',
          error: { code: 'CELL_SCIENTIFIC_NOTATION', field: 'barcode', text: '4.71E+12' },
        },
      ],
    });
  });

  test('saves nothing', async () => {
    await previewProductFile(owner, MIXED_FILE);

    expect(await fetchProducts(owner)).toEqual([]);
  });

  test("names a missing column in the owner's language", async () => {
    const { body } = await previewProductFile(owner, 'Name,Stock\nTea,1', { language: 'zh-TW' });

    expect(body).toMatchObject({ code: 'FILE_COLUMNS_MISSING', details: { columns: '售價' } });
  });
});

describe('import', () => {
  test('applies the accepted rows, and sets the stock of new products only', async () => {
    await createTea();

    await importProductFile(owner, MIXED_FILE);

    expect(await fetchProducts(owner)).toMatchObject([
      { name: 'Nougat', categoryName: 'Snacks', price: 1200, stock: 8, barcode: '4710000000024' },
      { name: 'Tea', categoryName: 'Drinks', price: 55, stock: 10 },
    ]);
  });

  test('the same file again changes nothing', async () => {
    await importProductFile(owner, MIXED_FILE);
    const { cursor } = (await owner.client.get('/products')).body;

    const { body } = await importProductFile(owner, MIXED_FILE);

    expect(body).toEqual({ new: 0, changed: 0, unchanged: 2, refused: 1 });
    expect((await owner.client.get('/products').query({ cursor })).body.products).toEqual([]);
  });

  test('updateStock records the difference as a stock move', async () => {
    const tea = await createTea();

    await importProductFile(owner, MIXED_FILE, { updateStock: true });

    const { body } = await owner.client.get(`/stock-moves?productId=${tea.id}`);
    expect(body.items[0]).toMatchObject({ reason: 'import', delta: 15, balance: 25 });
  });

  test('a repeated request does not undo a later stock move', async () => {
    const tea = await createTea();
    const query = { id: randomUUID(), updateStock: true };
    await importProductFile(owner, 'Name,Price,Stock\nTea,50,25', query);
    await adjustStock(tea, -1);

    await importProductFile(owner, 'Name,Price,Stock\nTea,50,25', query);

    expect(await fetchProducts(owner)).toMatchObject([{ stock: 24 }]);
  });

  test('two products can swap barcodes', async () => {
    await createTea({ name: 'Coffee', sku: 'C', barcode: '111' });
    await createTea({ sku: 'T', barcode: '222' });

    await importProductFile(owner, 'Name,Price,SKU,Barcode\nCoffee,50,C,222\nTea,50,T,111');

    expect(await fetchProducts(owner)).toMatchObject([
      { name: 'Coffee', barcode: '222' },
      { name: 'Tea', barcode: '111' },
    ]);
  });

  test('a failure in the last write leaves the catalog as it was', async () => {
    await createTea();
    await server.pool.query(
      'ALTER TABLE product_imports ADD CONSTRAINT fault CHECK (false) NOT VALID',
    );
    onTestFinished(() => server.pool.query('ALTER TABLE product_imports DROP CONSTRAINT fault'));
    const input = { id: randomUUID(), content: Buffer.from(MIXED_FILE), language: 'en' };

    await expect(importProducts(server.dependencies, owner.actor, input)).rejects.toThrow('fault');

    expect(await fetchProducts(owner)).toMatchObject([{ name: 'Tea', price: 50 }]);
  });

  test('a file with more than 500 categories is refused', async () => {
    const rows = Array.from({ length: 501 }, (_, index) => `Tea,50,Category ${index}`);

    const { body } = await importProductFile(owner, ['Name,Price,Category', ...rows].join('\n'));

    expect(body.code).toBe('CATEGORY_LIMIT_REACHED');
  });
});

describe('export', () => {
  test.each([
    ['xlsx', 'zh-TW'],
    ['csv', 'en'],
  ])('a %s file in %s imports back unchanged', async (format, language) => {
    await createTea({ name: '=1+1, "烏龍"', barcode: '0036000291452', sku: '007', cost: 0 });
    await createTea({ trackStock: false, taxExempt: true });
    await adjustStock(await createTea(), -12);

    const file = await exportFile({ format, language });
    const { body } = await previewProductFile(owner, file, { updateStock: true });

    expect(body.counts).toEqual({ new: 0, changed: 0, unchanged: 3, refused: 0 });
  });

  test('another store imports every field', async () => {
    const fields = {
      name: '烏龍茶',
      barcode: '0036000291452',
      sku: '007',
      cost: 30,
      taxExempt: true,
    };
    const { chainProductId } = await createTea(fields);
    const branch = await addStore(server, owner);

    await importProductFile(branch, await exportFile({ format: 'csv' }));

    expect(await fetchProducts(branch)).toMatchObject([
      { ...fields, chainProductId, categoryName: 'Drinks', price: 50, stock: 10 },
    ]);
  });

  test('the template imports as its one example', async () => {
    const template = await exportFile({ format: 'csv', template: true, language: 'en' });

    const { body } = await previewProductFile(owner, template);

    expect(body).toMatchObject({
      rows: [{ status: 'new', name: 'Example tea' }],
      ignoredHeaders: [],
    });
  });
});
