import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { markNumberIssued, takeNumbers } from '../../src/features/numbers/issuing.js';
import { addDevice, createOwner } from '../factories/accounts.js';
import { createTestRange, reserveTestBlock } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const period = '202701';

async function createOwnerWithNumbers(end) {
  const owner = await createOwner(server);
  await createTestRange(server.dependencies, owner.actor, { end });
  return owner;
}

async function requestBlock({ client }, overrides) {
  const request = { id: randomUUID(), period, ...overrides };
  return (await client.post('/number-ranges/reserve').send(request)).body;
}

function returnBlock({ client }, block, next) {
  return client.post(`/number-blocks/${block.id}/return`).send({ next });
}

function issueNumber({ actor }, overrides) {
  return markNumberIssued(server.pool, actor, { number: 'AB00000001', period, ...overrides });
}

describe('reserving', () => {
  test('concurrent requests get blocks that do not overlap', async () => {
    const owner = await createOwnerWithNumbers(170);
    const secondDevice = await addDevice(server, owner);
    const members = [owner, secondDevice, owner, secondDevice];

    const blocks = await Promise.all(members.map((member) => requestBlock(member)));

    const spans = blocks.map(({ start, end }) => `${start}-${end}`);
    expect(new Set(spans)).toEqual(new Set(['1-50', '51-100', '101-150', '151-170']));
  });

  test('a repeated request gets the same block', async () => {
    const owner = await createOwnerWithNumbers(100);
    const id = randomUUID();

    const blocks = await Promise.all([requestBlock(owner, { id }), requestBlock(owner, { id })]);

    expect(blocks).toMatchObject([{ start: 1 }, { start: 1 }]);
  });

  test('the last block is withheld without canTakeLastBlock', async () => {
    const body = await requestBlock(await createOwnerWithNumbers(50), { canTakeLastBlock: false });

    expect(body.code).toBe('LAST_BLOCK_WITHHELD');
  });

  test('a period without a range is refused', async () => {
    const body = await requestBlock(await createOwnerWithNumbers(50), { period: '202703' });

    expect(body.message).toBe('Add invoice numbers in E-invoice Management');
  });

  test('the refusal says so when another phone holds all numbers', async () => {
    const owner = await createOwnerWithNumbers(50);
    await requestBlock(await addDevice(server, owner));

    expect((await requestBlock(owner)).code).toBe('NUMBERS_ON_OTHER_DEVICES');
  });

  test('a phone that holds 2,000 numbers gets no more', async () => {
    const owner = await createOwnerWithNumbers(3000);
    for (let index = 0; index < 40; index += 1) {
      await reserveTestBlock(server.dependencies, owner.actor);
    }

    expect((await requestBlock(owner)).code).toBe('RESERVE_LIMIT_REACHED');
  });

  test('availability counts the unissued numbers by holder', async () => {
    const owner = await createOwnerWithNumbers(130);
    await requestBlock(owner);
    await requestBlock(await addDevice(server, owner));
    await issueNumber(owner);

    const { body } = await owner.client.get('/number-availability');

    expect(body).toEqual({
      serverTime: '2027-01-08T06:00:00.000Z',
      periods: [
        { period: '202701', unreservedCount: 30, deviceCount: 49, otherDeviceCount: 50 },
        { period: '202703', unreservedCount: 0, deviceCount: 0, otherDeviceCount: 0 },
      ],
    });
  });
});

describe('returning', () => {
  test('returned numbers are reserved again, and a repeated return frees nothing', async () => {
    const owner = await createOwnerWithNumbers(100);
    const block = await requestBlock(owner);
    await returnBlock(owner, block, 11);
    expect(await requestBlock(owner)).toMatchObject({ start: 11, end: 60 });

    await returnBlock(owner, block, 11);

    expect(await requestBlock(owner)).toMatchObject({ start: 61, end: 100 });
  });

  test('an issued number is never freed', async () => {
    const owner = await createOwnerWithNumbers(100);
    const block = await requestBlock(owner);
    await issueNumber(owner, { number: 'AB00000007' });

    await returnBlock(owner, block, 1);

    expect(await requestBlock(owner)).toMatchObject({ start: 8 });
  });

  test("another phone's block cannot be returned", async () => {
    const owner = await createOwnerWithNumbers(100);
    const block = await requestBlock(await addDevice(server, owner));

    expect((await returnBlock(owner, block, 1)).status).toBe(404);
  });
});

describe('issuing', () => {
  test.each([
    ['already issued', { number: 'AB00000001' }],
    ["in another phone's block", { number: 'AB00000051' }],
    ['unreserved', { number: 'AB00000101' }],
    ['under another prefix', { number: 'CD00000002' }],
    ['from another period', { number: 'AB00000002', period: '202703' }],
  ])('a number that is %s is refused', async (description, overrides) => {
    const owner = await createOwnerWithNumbers(150);
    await requestBlock(owner);
    await requestBlock(await addDevice(server, owner));
    await issueNumber(owner);

    await expect(issueNumber(owner, overrides)).rejects.toMatchObject({
      code: 'NUMBER_NOT_RESERVED',
    });
  });

  function takeStoreNumbers({ store }, count) {
    const request = { storeId: store.id, period, count, now: server.clock.now() };
    return withTransaction(server.pool, (db) => takeNumbers(db, request));
  }

  test('takeNumbers takes exactly the count, around reserved blocks', async () => {
    const owner = await createOwnerWithNumbers(200);
    const firstBlock = await requestBlock(owner);
    await requestBlock(owner);
    await returnBlock(owner, firstBlock, 50);

    expect(await takeStoreNumbers(owner, 3)).toEqual(['AB00000050', 'AB00000101', 'AB00000102']);
    expect(await requestBlock(owner)).toMatchObject({ start: 103 });
  });

  test('takeNumbers refuses more than the unreserved numbers', async () => {
    const owner = await createOwnerWithNumbers(60);
    await requestBlock(owner);

    await expect(takeStoreNumbers(owner, 11)).rejects.toMatchObject({
      code: 'NOT_ENOUGH_NUMBERS',
      details: { requiredCount: 11, availableCount: 10 },
    });
  });
});
