import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCashier, createOwner } from '../factories/accounts.js';
import { createTestProduct } from '../factories/catalog.js';
import { setUpTestServer } from '../support/testServer.js';

const JPEG = Buffer.from('ffd8ffe000104a464946ffd9', 'hex');

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function createTea(overrides, member = owner) {
  return createTestProduct(server.dependencies, member.actor, overrides);
}

function putPhoto(id, content) {
  return owner.client.put(`/product-photos/${id}`).type('application/octet-stream').send(content);
}

async function uploadPhoto() {
  const id = randomUUID();
  await putPhoto(id, JPEG);
  return id;
}

test("a cashier can download a product's photo", async () => {
  const { photoId } = await createTea({ photoId: await uploadPhoto() });
  const cashier = await createCashier(server, owner);

  const response = await cashier.client.get(`/product-photos/${photoId}`);

  expect(response.type).toBe('image/jpeg');
  expect(response.body).toEqual(JPEG);
});

test('another owner cannot download the photo', async () => {
  const { photoId } = await createTea({ photoId: await uploadPhoto() });
  const otherOwner = await createOwner(server);

  expect((await otherOwner.client.get(`/product-photos/${photoId}`)).status).toBe(404);
});

test('another owner cannot give the photo to a product', async () => {
  const photoId = await uploadPhoto();

  await expect(createTea({ photoId }, await createOwner(server))).rejects.toMatchObject({
    code: 'PHOTO_NOT_FOUND',
  });
});

test('a repeated upload succeeds', async () => {
  expect((await putPhoto(await uploadPhoto(), JPEG)).status).toBe(204);
});

test.each([
  ['is not a JPEG', Buffer.from('<svg></svg>')],
  ['exceeds 512 KB', Buffer.concat([JPEG, Buffer.alloc(512 * 1024)])],
])('a file that %s is refused', async (_condition, content) => {
  expect((await putPhoto(randomUUID(), content)).body.code).toBe('PHOTO_INVALID');
});

test('later uploads remove an old unused photo, but not one in use', async () => {
  const { photoId } = await createTea({ photoId: await uploadPhoto() });
  const unusedPhotoId = await uploadPhoto();
  server.clock.advance(1000);

  await Promise.all(Array.from({ length: 21 }, uploadPhoto));

  const { rows } = await server.pool.query('SELECT id FROM product_photos WHERE id IN ($1, $2)', [
    photoId,
    unusedPhotoId,
  ]);
  expect(rows).toEqual([{ id: photoId }]);
});
