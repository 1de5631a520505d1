import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import { createTestProduct, fetchProducts } from '../factories/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function postCategory(name, id = randomUUID()) {
  return (await owner.client.post('/categories').send({ id, name })).body;
}

async function fetchCategoryNames() {
  return (await owner.client.get('/categories')).body.map((category) => category.name);
}

test('a new category follows the existing ones', async () => {
  await postCategory('Snacks');
  await postCategory(' Drinks ');

  expect(await fetchCategoryNames()).toEqual(['Snacks', 'Drinks']);
});

test('a repeated request creates one category', async () => {
  const category = await postCategory('Drinks');

  expect(await postCategory('Drinks', category.id)).toEqual(category);
  expect(await fetchCategoryNames()).toEqual(['Drinks']);
});

test('a name that differs only in case or width is refused', async () => {
  await postCategory('Drinks');

  expect((await postCategory('ＤＲＩＮＫＳ')).code).toBe('CATEGORY_NAME_IN_USE');
});

test('a blank name is refused', async () => {
  expect((await postCategory('  ')).code).toBe('CATEGORY_NAME_REQUIRED');
});

test('a category can be renamed to another spelling of its own name', async () => {
  const { id } = await postCategory('drinks');

  await owner.client.patch(`/categories/${id}`).send({ name: 'Drinks' });

  expect(await fetchCategoryNames()).toEqual(['Drinks']);
});

test('reordering keeps each tint and puts unlisted categories last', async () => {
  await postCategory('Drinks');
  const snacks = await postCategory('Snacks');
  const gifts = await postCategory('Gifts');

  const { body } = await owner.client
    .put('/category-order')
    .send({ categoryIds: [gifts.id, snacks.id] });

  expect(body).toMatchObject([
    { name: 'Gifts', sort: 0, toneIndex: 2 },
    { name: 'Snacks', sort: 1, toneIndex: 1 },
    { name: 'Drinks', sort: 2, toneIndex: 0 },
  ]);
});

test('deleting a category with products is refused without a target', async () => {
  const tea = await createTestProduct(server.dependencies, owner.actor);

  const { body } = await owner.client.delete(`/categories/${tea.categoryId}`);

  expect(body.code).toBe('CATEGORY_NOT_EMPTY');
});

test('deleting a category moves its products to the target', async () => {
  const tea = await createTestProduct(server.dependencies, owner.actor);
  const snacks = await postCategory('Snacks');

  await owner.client.delete(`/categories/${tea.categoryId}?targetCategoryId=${snacks.id}`);

  expect(await fetchProducts(owner)).toMatchObject([{ name: 'Tea', categoryName: 'Snacks' }]);
  expect(await fetchCategoryNames()).toEqual(['Snacks']);
});

test("products cannot move to another store's category", async () => {
  const tea = await createTestProduct(server.dependencies, owner.actor);
  const { categoryId } = await createTestProduct(
    server.dependencies,
    (await createOwner(server)).actor,
  );

  const { body } = await owner.client.delete(
    `/categories/${tea.categoryId}?targetCategoryId=${categoryId}`,
  );

  expect(body.code).toBe('CATEGORY_NOT_FOUND');
});

test('a category whose products are all deleted can be deleted', async () => {
  const tea = await createTestProduct(server.dependencies, owner.actor);
  await owner.client.delete(`/products/${tea.id}`);

  await owner.client.delete(`/categories/${tea.categoryId}`);

  expect(await fetchCategoryNames()).toEqual([]);
});
