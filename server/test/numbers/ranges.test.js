import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { markNumberIssued } from '../../src/features/numbers/issuing.js';
import { addDevice, addStore, createOwner } from '../factories/accounts.js';
import { createTestRange, reserveTestBlock } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const NUMBERS = { period: '202701', prefix: 'AB', start: 1, end: 100 };

function postRange(owner, overrides) {
  return owner.client.post('/number-ranges').send({ id: randomUUID(), ...NUMBERS, ...overrides });
}

async function createOwnerWithRange() {
  const owner = await createOwner(server);
  const range = await createTestRange(server.dependencies, owner.actor, NUMBERS);
  return { owner, rangePath: `/number-ranges/${range.id}` };
}

async function issueNumbers({ actor }, numbers) {
  await reserveTestBlock(server.dependencies, actor);
  for (const number of numbers) {
    await markNumberIssued(server.pool, actor, { number, period: '202701' });
  }
}

describe('adding a range', () => {
  test('a repeated request adds one range', async () => {
    const owner = await createOwner(server);
    const id = randomUUID();

    const responses = await Promise.all([postRange(owner, { id }), postRange(owner, { id })]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    const { body } = await owner.client.get('/number-ranges');
    expect(body).toMatchObject([{ next: 1, remaining: 100, unreservedCount: 100 }]);
  });

  test("of two overlapping ranges added to one owner's stores at once, one is refused", async () => {
    const owner = await createOwner(server);
    const branchOwner = await addStore(server, owner);

    const responses = await Promise.all([
      postRange(owner),
      postRange(branchOwner, { start: 100, end: 149 }),
    ]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['RANGE_OVERLAP', undefined]);
  });

  test.each([{ period: '202703' }, { prefix: 'CD' }, { start: 101, end: 150 }])(
    'a second range with %j is no overlap',
    async (overrides) => {
      const { owner } = await createOwnerWithRange();

      expect((await postRange(owner, overrides)).status).toBe(201);
    },
  );

  test('an ended period is refused', async () => {
    const response = await postRange(await createOwner(server), { period: '202611' });

    expect(response.body.code).toBe('PERIOD_ENDED');
  });

  test('the first range needs the business address', async () => {
    const response = await postRange(await createOwner(server, { address: null }));

    expect(response.body).toMatchObject({
      code: 'SELLER_FIELD_REQUIRED',
      details: { field: 'address' },
    });
  });

  test("the seller's fields are saved, and the registered name defaults to the store name", async () => {
    const owner = await createOwner(server, {
      name: 'Tea Stop',
      registeredName: null,
      address: null,
    });

    await postRange(owner, { seller: { address: '1 Main Road' } });

    const { body } = await owner.client.get('/stores');
    expect(body).toMatchObject([{ registeredName: 'Tea Stop', address: '1 Main Road' }]);
  });
});

describe('listing ranges', () => {
  test('next is the lowest unissued number, and remaining includes reserved ones', async () => {
    const { owner } = await createOwnerWithRange();
    await issueNumbers(owner, ['AB00000001', 'AB00000003']);
    await issueNumbers(await addDevice(server, owner), ['AB00000051']);

    const { body } = await owner.client.get('/number-ranges');

    expect(body).toMatchObject([{ next: 2, remaining: 97, unreservedCount: 0 }]);
  });

  test('a used-up range has next above its end', async () => {
    const owner = await createOwner(server);
    await postRange(owner, { end: 2 });
    await issueNumbers(owner, ['AB00000001', 'AB00000002']);

    const { body } = await owner.client.get('/number-ranges');

    expect(body).toMatchObject([{ next: 3, remaining: 0 }]);
  });
});

describe('changing a range', () => {
  test('a range whose block was returned can be corrected, and is reserved from anew', async () => {
    const { owner, rangePath } = await createOwnerWithRange();
    const block = await reserveTestBlock(server.dependencies, owner.actor);
    await owner.client.post(`/number-blocks/${block.id}/return`).send({ next: 1 });

    await owner.client.put(rangePath).send({ ...NUMBERS, prefix: 'CD', start: 0 });

    const nextBlock = await reserveTestBlock(server.dependencies, owner.actor);
    expect(nextBlock).toMatchObject({ prefix: 'CD', start: 0, end: 49 });
  });

  test('deleting an unused range is safe to repeat', async () => {
    const { owner, rangePath } = await createOwnerWithRange();
    await owner.client.delete(rangePath);

    const response = await owner.client.delete(rangePath);

    expect(response.status).toBe(204);
    expect((await owner.client.get('/number-ranges')).body).toEqual([]);
  });

  test('a range of which a phone holds a block cannot be deleted', async () => {
    const { owner, rangePath } = await createOwnerWithRange();
    await reserveTestBlock(server.dependencies, owner.actor);

    expect((await owner.client.delete(rangePath)).body.code).toBe('RANGE_RESERVED');
  });

  test('a range with an issued number cannot be corrected', async () => {
    const { owner, rangePath } = await createOwnerWithRange();
    await issueNumbers(owner, ['AB00000001']);

    const response = await owner.client.put(rangePath).send({ ...NUMBERS, prefix: 'CD' });

    expect(response.body.code).toBe('RANGE_IN_USE');
  });

  test("another store's owner cannot delete the range", async () => {
    const { owner, rangePath } = await createOwnerWithRange();

    await (await createOwner(server)).client.delete(rangePath);

    expect((await owner.client.get('/number-ranges')).body).toHaveLength(1);
  });
});
