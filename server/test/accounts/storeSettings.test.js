import { describe, expect, test } from 'vitest';
import { addStore, createCashier, createOwner } from '../factories/accounts.js';
import { createTestRange } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function patchStore({ client }, changes) {
  return client.patch('/stores/current').send(changes);
}

test('a change keeps the fields that it does not name', async () => {
  const owner = await createOwner(server, { qrKey: '6647A889B4B5912BECB5D01065CCD670' });

  const response = await patchStore(owner, { lowStockThreshold: 12 }).expect(200);

  expect(response.body).toEqual({ ...owner.store, lowStockThreshold: 12 });
});

test('concurrent changes of different fields are both kept', async () => {
  const owner = await createOwner(server);

  await Promise.all([
    patchStore(owner, { cashierCanVoid: true }),
    patchStore(owner, { name: 'Renamed' }),
  ]);

  const response = await owner.client.get('/stores');
  expect(response.body).toMatchObject([{ cashierCanVoid: true, name: 'Renamed' }]);
});

test("a change leaves the owner's other store as it was", async () => {
  const owner = await createOwner(server);
  await addStore(server, owner);

  await patchStore(owner, { cashierCanVoid: true });

  const response = await owner.client.get('/stores');
  expect(response.body.map((store) => store.cashierCanVoid)).toEqual([true, false]);
});

test('a QR key pasted in lower case with spaces is normalized', async () => {
  const owner = await createOwner(server);

  const response = await patchStore(owner, { qrKey: '6647a889 b4b5912b ecb5d010 65ccd670\n' });

  expect(response.body.qrKey).toBe('6647A889B4B5912BECB5D01065CCD670');
});

test('a QR key of 31 digits is refused', async () => {
  const response = await patchStore(await createOwner(server), { qrKey: 'A'.repeat(31) });

  expect(response.body.code).toBe('QR_KEY_INVALID');
});

test('the tax ID can change before the store has a number range', async () => {
  const response = await patchStore(await createOwner(server), { taxId: '04595252' });

  expect(response.body.taxId).toBe('04595252');
});

test('a cashier records the printer that they paired', async () => {
  const cashier = await createCashier(server, await createOwner(server));

  const response = await cashier.client
    .put('/stores/current/printer')
    .send({ printerAddress: 'DC:0D:30:11:22:33' });

  expect(response.body).toMatchObject({
    printerType: 'bluetooth',
    printerAddress: 'DC:0D:30:11:22:33',
  });
});

describe('with a number range', () => {
  async function createOwnerWithRange() {
    const owner = await createOwner(server);
    await createTestRange(server.dependencies, owner.actor);
    return owner;
  }

  test.each([
    [{ taxId: '04595252' }, 'TAX_ID_LOCKED', 'taxId'],
    [{ address: '' }, 'SELLER_FIELD_REQUIRED', 'address'],
    [{ registeredName: null }, 'SELLER_FIELD_REQUIRED', 'registeredName'],
    [{ taxType: 'zero' }, 'SELLER_FIELD_REQUIRED', 'customsClearanceMark'],
  ])('%j is refused with %s', async (changes, code, field) => {
    const response = await patchStore(await createOwnerWithRange(), changes);

    expect(response.body).toMatchObject({ code, details: { field } });
  });

  test('the unchanged tax ID is accepted', async () => {
    const response = await patchStore(await createOwnerWithRange(), { taxId: '12345675' });

    expect(response.body).toMatchObject({ taxId: '12345675', isTaxIdLocked: true });
  });

  test('the store becomes zero-rated together with its customs mark and reason', async () => {
    const changes = { taxType: 'zero', customsClearanceMark: '2', zeroTaxRateReason: '71' };

    const response = await patchStore(await createOwnerWithRange(), changes);

    expect(response.body).toMatchObject(changes);
  });
});
