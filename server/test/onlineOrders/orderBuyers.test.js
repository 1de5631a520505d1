import { expect, test } from 'vitest';
import {
  buildTemplateFile,
  createOnlineSeller,
  fetchFirstOrder,
  importOrders,
  invoiceOrders,
} from '../factories/onlineOrders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const MISTYPED_ROW = { 'Buyer tax ID': '04595253' };

async function arrangeMistypedOrder() {
  const seller = await createOnlineSeller(server);
  const preview = await importOrders(seller, buildTemplateFile([MISTYPED_ROW]));
  const putBuyer = (buyer) =>
    seller.client.put(`/order-imports/${preview.id}/buyers`).send({ orderKey: 'A1', ...buyer });
  return { seller, preview, putBuyer };
}

test('an order is ready once the owner confirms a tax ID that fails the checksum', async () => {
  const { seller, preview, putBuyer } = await arrangeMistypedOrder();

  await putBuyer({ buyerTaxId: '04595253' }).expect(204);

  expect((await fetchFirstOrder(seller, preview)).status).toBe('ready');
});

test('the invoice has the entered buyer, also after the same file is imported again', async () => {
  const { seller, putBuyer } = await arrangeMistypedOrder();
  await putBuyer({ carrier: '/ab12+34' });

  const [invoice] = await invoiceOrders(seller, buildTemplateFile([MISTYPED_ROW]));

  expect(invoice).toMatchObject({ buyerTaxId: null, carrier: '/AB12+34' });
});

test('a later file with another buyer replaces the entered one', async () => {
  const { seller, putBuyer } = await arrangeMistypedOrder();
  await putBuyer({ buyerTaxId: '04595253' });

  const [invoice] = await invoiceOrders(
    seller,
    buildTemplateFile([{ 'Buyer tax ID': '04595252' }]),
  );

  expect(invoice.buyerTaxId).toBe('04595252');
});

test('an invalid carrier is refused', async () => {
  const { putBuyer } = await arrangeMistypedOrder();
  expect((await putBuyer({ carrier: '/ABC,123' })).body.code).toBe('CARRIER_INVALID');
});

test('the buyer of an invoiced order cannot be changed', async () => {
  const { seller, putBuyer } = await arrangeMistypedOrder();
  await invoiceOrders(seller, buildTemplateFile([{}]));

  expect((await putBuyer({ buyerTaxId: '04595252' })).body.code).toBe('ORDER_ALREADY_INVOICED');
});
