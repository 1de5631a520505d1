import ExcelJS from 'exceljs';
import { expect, test } from 'vitest';
import { createTestProduct } from '../factories/catalog.js';
import {
  buildCartLine,
  createSale,
  createSeller,
  issueAllowance,
  issueInvoice,
  postVoid,
} from '../factories/invoices.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const PERIOD_RANGE = { from: '2027-01-01', to: '2027-02-28' };

function readRows(sheet) {
  const [headers, ...rows] = sheet.getSheetValues().slice(1);
  return rows.map((row) =>
    Object.fromEntries(headers.flatMap((header, index) => [[header, row[index]]])),
  );
}

/** Returns each sheet's rows, by sheet name, as objects with the headers as keys. */
async function downloadWorkbook(owner, language = 'en') {
  const response = await owner.client
    .get('/reports/export')
    .query({ ...PERIOD_RANGE, language })
    .responseType('blob')
    .expect(200);
  const workbook = await new ExcelJS.Workbook().xlsx.load(response.body);
  return Object.fromEntries(workbook.worksheets.map((sheet) => [sheet.name, readRows(sheet)]));
}

/** Sells for 90 and for 100, voids the second sale, and a day later refunds 45 of the first. */
async function createCorrectedSales() {
  const { seller, invoice } = await createSale(server);
  await postVoid(seller, await issueInvoice(server, seller, { discount: null }), {
    reason: '=1+1',
  });
  server.clock.set('2027-01-09T06:00:00Z');
  await issueAllowance(seller, invoice);
  return seller;
}

test('invoices, voids and allowances each have a sheet', async () => {
  expect(await downloadWorkbook(await createCorrectedSales())).toMatchObject({
    Invoices: [{ Number: 'AB00000001', Date: '2027-01-08', Time: '14:00:00', Tax: 4, Total: 90 }],
    Voids: [{ Number: 'AB00000002', Total: 100 }],
    Allowances: [{ 'Invoice number': 'AB00000001', Date: '2027-01-09', Tax: 2, Total: 45 }],
  });
});

test('the summary sheet has the sums of the other sheets', async () => {
  const workbook = await downloadWorkbook(await createCorrectedSales());

  expect(workbook.Summary.at(-1)).toMatchObject({
    'Sales total': 90,
    Tax: 4,
    'Void total': 100,
    'Allowance total': 45,
  });
});

test('a void reason that looks like a formula stays text', async () => {
  const workbook = await downloadWorkbook(await createCorrectedSales());

  expect(workbook.Voids[0]['Void reason']).toBe('=1+1');
});

test('a tax ID keeps its leading zero', async () => {
  const seller = await createSeller(server);
  await issueInvoice(server, seller, { buyerTaxId: '04595252' });

  expect((await downloadWorkbook(seller)).Invoices[0]['Buyer tax ID']).toBe('04595252');
});

test('a mixed invoice is split into taxable and exempt sales', async () => {
  const seller = await createSeller(server);
  const rice = await createTestProduct(server.dependencies, seller.actor, {
    name: 'Rice',
    price: 100,
    taxExempt: true,
  });
  await issueInvoice(server, seller, {
    lines: [buildCartLine(seller.tea, 2), buildCartLine(rice, 1)],
  });

  expect((await downloadWorkbook(seller)).Invoices).toMatchObject([
    { 'Taxable sales': 90, 'Exempt sales': 95, Tax: 5, Total: 190 },
  ]);
});

test('the Chinese workbook has Chinese sheet names', async () => {
  const workbook = await downloadWorkbook(await createSeller(server), 'zh-TW');

  expect(Object.keys(workbook)).toEqual(['總表', '發票', '作廢', '折讓']);
});

test('an export of over 200,000 documents is refused', async () => {
  const { seller } = await createSale(server);
  await server.pool.query('UPDATE hourly_sales SET invoice_count = 200001 WHERE store_id = $1', [
    seller.store.id,
  ]);

  const response = await seller.client.get('/reports/export').query(PERIOD_RANGE);

  expect(response.body.code).toBe('EXPORT_TOO_LARGE');
});
