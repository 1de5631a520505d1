import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addDevice, createCashier, createOwner } from '../factories/accounts.js';
import {
  closeTestShift,
  openTestShift,
  postCashMove,
  postShift,
  postShiftClose,
} from '../factories/shifts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createOwnerShift() {
  const owner = await createOwner(server);
  return { owner, shift: await openTestShift(owner) };
}

async function fetchCurrentShift(member) {
  const response = await member.client.get('/shifts/current').expect(200);
  return response.body.shift;
}

async function fetchShiftPage(member, cursor) {
  const response = await member.client.get('/shifts').query({ cursor }).expect(200);
  return response.body;
}

describe('opening', () => {
  test('an open shift is the current one, and has no report yet', async () => {
    const { owner, shift } = await createOwnerShift();

    expect(await fetchCurrentShift(owner)).toMatchObject({
      id: shift.id,
      openingFloat: 1000,
      report: null,
    });
  });

  test("the user's other phone has no current shift", async () => {
    const { owner } = await createOwnerShift();

    expect(await fetchCurrentShift(await addDevice(server, owner))).toBeUndefined();
  });

  test('repeating the request returns the same shift', async () => {
    const { owner, shift } = await createOwnerShift();

    const response = await postShift(owner, { id: shift.id });

    expect(response.body).toEqual(shift);
  });

  test('of two shifts opened at once on one phone, one is refused', async () => {
    const owner = await createOwner(server);

    const responses = await Promise.all([postShift(owner), postShift(owner)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'SHIFT_ALREADY_OPEN',
      undefined,
    ]);
  });

  test("the ID of another store's shift is refused", async () => {
    const { shift } = await createOwnerShift();

    const response = await postShift(await createOwner(server), { id: shift.id });

    expect(response.body.code).toBe('ID_CONFLICT');
  });
});

describe('cash moves', () => {
  test('a repeated cash move is recorded once', async () => {
    const { owner, shift } = await createOwnerShift();
    const id = randomUUID();
    await postCashMove(owner, shift, { id });

    const response = await postCashMove(owner, shift, { id });

    expect(response.body.cashMoves).toMatchObject([{ direction: 'out', amount: 100 }]);
  });

  test('the same ID with another amount is refused', async () => {
    const { owner, shift } = await createOwnerShift();
    const id = randomUUID();
    await postCashMove(owner, shift, { id });

    const response = await postCashMove(owner, shift, { id, amount: 200 });

    expect(response.body.code).toBe('ID_CONFLICT');
  });

  test('a blank reason is refused', async () => {
    const { owner, shift } = await createOwnerShift();

    const response = await postCashMove(owner, shift, { reason: ' ' });

    expect(response.body.code).toBe('VALUE_REQUIRED');
  });

  test('a closed shift takes no cash move', async () => {
    const { owner, shift } = await createOwnerShift();
    await closeTestShift(owner, shift);

    const response = await postCashMove(owner, shift);

    expect(response.body.code).toBe('SHIFT_CLOSED');
  });
});

describe('closing', () => {
  test('a closed shift is no longer the current one', async () => {
    const { owner, shift } = await createOwnerShift();

    await closeTestShift(owner, shift, 0);

    expect(await fetchCurrentShift(owner)).toBeUndefined();
  });

  test('repeating the close keeps the first closing time', async () => {
    const { owner, shift } = await createOwnerShift();
    await closeTestShift(owner, shift);
    server.clock.advance(60_000);

    const { closedAt } = await closeTestShift(owner, shift);

    expect(closedAt).toBe('2027-01-08T06:00:00.000Z');
  });

  test('the counted cash cannot be changed afterwards', async () => {
    const { owner, shift } = await createOwnerShift();
    await closeTestShift(owner, shift, 980);

    const response = await postShiftClose(owner, shift, 1000);

    expect(response.body.code).toBe('SHIFT_CLOSED');
  });
});

describe('visibility', () => {
  test('a cashier lists their own shifts, and the owner lists all', async () => {
    const { owner } = await createOwnerShift();
    const cashier = await createCashier(server, owner);

    const cashierShift = await openTestShift(cashier);

    expect((await fetchShiftPage(cashier)).items).toEqual([cashierShift]);
    expect((await fetchShiftPage(owner)).items).toHaveLength(2);
  });

  test("a cashier cannot close another user's shift", async () => {
    const { owner, shift } = await createOwnerShift();

    const response = await postShiftClose(await createCashier(server, owner), shift);

    expect(response.body.code).toBe('SHIFT_NOT_FOUND');
  });

  test("the owner can close a cashier's shift", async () => {
    const owner = await createOwner(server);
    const shift = await openTestShift(await createCashier(server, owner));

    const { countedCash } = await closeTestShift(owner, shift);

    expect(countedCash).toBe(1000);
  });

  test("another store's owner cannot read a shift", async () => {
    const { shift } = await createOwnerShift();
    const otherOwner = await createOwner(server);

    const response = await otherOwner.client.get(`/shifts/${shift.id}`);

    expect(response.body.code).toBe('SHIFT_NOT_FOUND');
  });

  test('a cursor continues with the older shifts', async () => {
    const { owner, shift: olderShift } = await createOwnerShift();
    await closeTestShift(owner, olderShift);
    server.clock.advance(60_000);
    const newerShift = await openTestShift(owner);

    const { items } = await fetchShiftPage(owner, newerShift.id);

    expect(items).toMatchObject([{ id: olderShift.id }]);
  });
});
