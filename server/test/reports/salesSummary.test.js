import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import { createSale } from '../factories/invoices.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function fetchSummary(member, query) {
  const response = await member.client
    .get('/sales-summary')
    .query({ from: '2027-01-02', to: '2027-01-08', ...query })
    .expect(200);
  return response.body;
}

test('a new store has no invoices', async () => {
  expect(await fetchSummary(await createOwner(server))).toMatchObject({
    days: [],
    hasInvoices: false,
  });
});

test('a store with a sale outside the range has invoices', async () => {
  const { seller } = await createSale(server);

  expect(await fetchSummary(seller, { to: '2027-01-07' })).toMatchObject({
    days: [],
    hasInvoices: true,
  });
});

test('the summary names the queued invoices that it has counted', async () => {
  const { seller, invoice } = await createSale(server);

  const summary = await fetchSummary(seller, { queuedInvoiceIds: `${invoice.id},${randomUUID()}` });

  expect(summary.countedInvoiceIds).toEqual([invoice.id]);
});
