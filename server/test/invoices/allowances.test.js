import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDevice } from '../factories/accounts.js';
import {
  createSale,
  getSortedStatuses,
  issueAllowance,
  issueInvoice,
  listMessageTypes,
  postAllowance,
  postAllowanceVoid,
  postVoid,
} from '../factories/invoices.js';
import { readStock } from '../factories/stock.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('an allowance restores the returned quantity and uploads after the invoice', async () => {
  const { seller, invoice } = await createSale(server);

  const allowance = await issueAllowance(seller, invoice, { qty: 1, amount: 40 });

  expect(allowance).toMatchObject({
    amount: 40,
    taxAmount: 2,
    uploadState: 'pending',
    lines: [{ name: 'Tea', qty: 1 }],
  });
  expect(await readStock(server, seller.tea)).toBe(9);
  expect(await listMessageTypes(server, invoice)).toEqual(['F0401', 'G0401']);
});

test('a price reduction restores no stock', async () => {
  const { seller, invoice } = await createSale(server);

  await issueAllowance(seller, invoice, { qty: 0, amount: 40 });

  expect(await readStock(server, seller.tea)).toBe(8);
});

test('an allowance of 100 on an invoice of 90 is refused', async () => {
  const { seller, invoice } = await createSale(server);

  const response = await postAllowance(seller, invoice, { amount: 100 });

  expect(response.body.code).toBe('ALLOWANCE_EXCEEDS_TOTAL');
});

test('the third return of one of two teas is refused', async () => {
  const { seller, invoice } = await createSale(server);
  await issueAllowance(seller, invoice, { amount: 10 });
  await issueAllowance(seller, invoice, { amount: 10 });

  const response = await postAllowance(seller, invoice, { amount: 10 });

  expect(response.body.code).toBe('ALLOWANCE_EXCEEDS_LINE_QTY');
});

test('two allowances in the same second get different numbers', async () => {
  const { seller, invoice } = await createSale(server);

  const allowances = await Promise.all([
    issueAllowance(seller, invoice),
    issueAllowance(seller, invoice),
  ]);

  expect(allowances.map(({ number }) => number).sort()).toEqual([
    'AB00000001116101',
    'AB00000001116102',
  ]);
});

test('two phones that refund 60 of 90 at once cannot exceed the total', async () => {
  const { seller, invoice } = await createSale(server);
  const phones = [seller, await addDevice(server, seller)];

  const responses = await Promise.all(
    phones.map((phone) => postAllowance(phone, invoice, { amount: 60 })),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409]);
});

test('repeating an allowance refunds once', async () => {
  const { seller, invoice } = await createSale(server);
  const { id } = await issueAllowance(seller, invoice);

  const response = await postAllowance(seller, invoice, { id });

  expect(response).toMatchObject({ status: 200, body: { allowances: [{ id }] } });
  expect(await readStock(server, seller.tea)).toBe(9);
});

test('an allowance id cannot be reused with another amount', async () => {
  const { seller, invoice } = await createSale(server);
  const { id } = await issueAllowance(seller, invoice);

  expect((await postAllowance(seller, invoice, { id, amount: 5 })).body.code).toBe('ID_CONFLICT');
});

test('an allowance id cannot be reused on another invoice', async () => {
  const { seller, invoice } = await createSale(server);
  const { id } = await issueAllowance(seller, invoice);

  const response = await postAllowance(seller, await issueInvoice(server, seller), { id });

  expect(response.body.code).toBe('ID_CONFLICT');
});

test('a voided invoice gets no allowance', async () => {
  const { seller, invoice } = await createSale(server);
  await postVoid(seller, invoice);

  expect((await postAllowance(seller, invoice)).body.code).toBe('INVOICE_VOIDED');
});

test('an invoice past its void deadline still gets an allowance', async () => {
  const { seller, invoice } = await createSale(server);
  server.clock.set('2027-06-01T00:00:00Z');

  expect((await postAllowance(seller, invoice)).status).toBe(201);
});

test('voiding an allowance reverses its stock move and uploads after it', async () => {
  const { seller, invoice } = await createSale(server);
  const allowance = await issueAllowance(seller, invoice);

  const response = await postAllowanceVoid(seller, allowance);

  expect(response.body.allowances).toMatchObject([
    { status: 'voided', voidRecord: { reason: 'Wrong amount' } },
  ]);
  expect(await readStock(server, seller.tea)).toBe(8);
  expect(await listMessageTypes(server, invoice)).toEqual(['F0401', 'G0401', 'G0501']);
});

test('repeating the void of an allowance succeeds and moves the stock once', async () => {
  const { seller, invoice } = await createSale(server);
  const allowance = await issueAllowance(seller, invoice);
  const id = randomUUID();
  await postAllowanceVoid(seller, allowance, { id });

  const response = await postAllowanceVoid(seller, allowance, { id });

  expect(response.status).toBe(200);
  expect(await readStock(server, seller.tea)).toBe(8);
});

test('of two simultaneous voids of an allowance, one is refused', async () => {
  const { seller, invoice } = await createSale(server);
  const allowance = await issueAllowance(seller, invoice);

  const responses = await Promise.all([
    postAllowanceVoid(seller, allowance),
    postAllowanceVoid(seller, allowance),
  ]);

  expect(getSortedStatuses(responses)).toEqual([200, 409]);
});

test('an invoice can be voided once its allowance is voided', async () => {
  const { seller, invoice } = await createSale(server);
  await postAllowanceVoid(seller, await issueAllowance(seller, invoice));

  const response = await postVoid(seller, invoice);

  expect(response.body.status).toBe('voided');
  expect(await readStock(server, seller.tea)).toBe(10);
});
