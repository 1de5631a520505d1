import { randomUUID } from 'node:crypto';
import { ensureCategories } from '../../src/features/categories/service.js';
import { withCatalogTransaction } from '../../src/features/products/catalogTransaction.js';
import { createProduct } from '../../src/features/products/service.js';

/** Returns the id of the store's category called `name`, creating it if needed. */
export async function ensureTestCategory({ pool }, actor, name = 'Drinks') {
  const categoryIds = await withCatalogTransaction(pool, actor, (db) =>
    ensureCategories(db, actor.storeId, [name]),
  );
  return categoryIds.get(name);
}

/** Creates Tea, with price 50 and stock 10, in the category Drinks or `overrides.categoryName`. */
export async function createTestProduct(dependencies, actor, { categoryName, ...overrides } = {}) {
  const categoryId =
    overrides.categoryId ?? (await ensureTestCategory(dependencies, actor, categoryName));
  const tea = { id: randomUUID(), categoryId, name: 'Tea', price: 50, stock: 10 };
  return createProduct(dependencies, actor, { ...tea, ...overrides });
}

/** Returns the member's active products by name, each with its `categoryName`. */
export async function fetchProducts(member) {
  const { products, categories } = (await member.client.get('/products')).body;
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  return products
    .map((product) => ({ ...product, categoryName: categoryNames.get(product.categoryId) }))
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
}

function postFile(member, path, content, query) {
  return member.client
    .post(path)
    .query({ language: 'en', ...query })
    .type('application/octet-stream')
    .send(Buffer.from(content));
}

export function previewProductFile(member, content, query) {
  return postFile(member, '/product-imports/preview', content, query);
}

export function importProductFile(member, content, query) {
  return postFile(member, '/product-imports', content, { id: randomUUID(), ...query });
}
