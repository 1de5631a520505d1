import { expect, test } from 'vitest';
import { createOwner } from '../factories/accounts.js';
import {
  createSale,
  createSeller,
  issueAllowance,
  issueInvoice,
  putPrintCount,
} from '../factories/invoices.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function fetchPage(member, query) {
  const response = await member.client.get('/invoices').query(query).expect(200);
  return response.body;
}

function getNumbers(page) {
  return page.items.map((invoice) => invoice.number);
}

/** Issues AB00000001 and AB00000002 for 90, and AB00000012 for 100 with every buyer field. */
async function createSellerWithInvoices() {
  const seller = await createSeller(server);
  await issueInvoice(server, seller);
  await issueInvoice(server, seller);
  await issueInvoice(server, seller, {
    number: 'AB00000012',
    discount: null,
    buyerTaxId: '04595252',
    carrier: '/AB12+34',
    orderNumber: 'web-17',
  });
  return seller;
}

test.each([undefined, '2'])(
  'pages of the search %s continue within one instant',
  async (search) => {
    const seller = await createSellerWithInvoices();
    const firstPage = await fetchPage(seller, { search, limit: 1 });

    const secondPage = await fetchPage(seller, { search, limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage].map(getNumbers)).toEqual([['AB00000012'], ['AB00000002']]);
  },
);

test('a full last page has no cursor', async () => {
  const seller = await createSellerWithInvoices();

  expect((await fetchPage(seller, { limit: 3 })).nextCursor).toBeNull();
});

test('a day range covers whole Taipei days', async () => {
  const seller = await createSeller(server);
  for (const time of ['06T15:59:59.999Z', '06T16:00:00Z', '07T15:59:59.999Z', '07T16:00:00Z']) {
    await issueInvoice(server, seller, { issuedAt: `2027-01-${time}` });
  }

  const page = await fetchPage(seller, { from: '2027-01-07', to: '2027-01-07' });

  expect(getNumbers(page)).toEqual(['AB00000003', 'AB00000002']);
});

test('a range without its last day is refused', async () => {
  const owner = await createOwner(server);

  const response = await owner.client.get('/invoices').query({ from: '2027-01-07' });

  expect(response.body.code).toBe('DATE_RANGE_INVALID');
});

test.each([
  ['ab-00000002', ['AB00000002']],
  ['2', ['AB00000012', 'AB00000002']],
  ['002', ['AB00000002']],
  ['$90', ['AB00000002', 'AB00000001']],
  ['04595252', ['AB00000012']],
  ['/ab12+34', ['AB00000012']],
  ['Web-17', ['AB00000012']],
  ["%' OR true --", []],
])('searching for %s finds %j', async (search, expected) => {
  const seller = await createSellerWithInvoices();

  expect(getNumbers(await fetchPage(seller, { search }))).toEqual(expected);
});

test('a row shows the total of its allowances', async () => {
  const { seller, invoice } = await createSale(server);

  await issueAllowance(seller, invoice);

  expect((await fetchPage(seller)).items).toMatchObject([{ total: 90, allowanceTotal: 45 }]);
});

test('a print count that arrives late does not lower the stored one', async () => {
  const { seller, invoice } = await createSale(server);
  await putPrintCount(seller, invoice, 2);

  await putPrintCount(seller, invoice, 1);

  expect((await fetchPage(seller)).items).toMatchObject([{ printCount: 2 }]);
});
