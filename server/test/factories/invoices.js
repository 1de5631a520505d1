import { randomUUID } from 'node:crypto';
import { buildInvoice, formatInvoiceNumber } from '@palmtill/domain';
import { queryRows } from '../../src/db/query.js';
import { createInvoice } from '../../src/features/invoices/service.js';
import { createCashier, createOwner } from './accounts.js';
import { createTestProduct } from './catalog.js';
import { createTestRange, reserveTestBlock } from './numbers.js';

/** Reserves a block for the phone of `member`, and returns them as a seller of `tea`. */
export async function equipSeller(server, member, tea) {
  const block = await reserveTestBlock(server.dependencies, member.actor);
  return { ...member, tea, nextSerial: block.start };
}

/** Creates an owner with Tea (price 50, cost 20, stock 10), AB 1–200 and the block AB 1–50. */
export async function createSeller(server, storeOverrides) {
  const owner = await createOwner(server, storeOverrides);
  const tea = await createTestProduct(server.dependencies, owner.actor, { cost: 20 });
  await createTestRange(server.dependencies, owner.actor, { end: 200 });
  return equipSeller(server, owner, tea);
}

export async function createSellingCashier(server, seller) {
  return equipSeller(server, await createCashier(server, seller), seller.tea);
}

export function buildCartLine({ id, name, price, taxExempt }, qty) {
  return { productId: id, name, qty, unitPrice: price, taxExempt };
}

/** Builds the seller's next invoice: two teas with a discount of 10, unless `overrides` differ. */
export function buildTestInvoice(server, seller, overrides) {
  const fields = {
    id: randomUUID(),
    lines: [buildCartLine(seller.tea, 2)],
    discount: { type: 'amount', value: 10 },
    paymentMethod: 'cash',
    store: seller.store,
    userId: seller.user.id,
    number: formatInvoiceNumber('AB', seller.nextSerial++),
    randomCode: '0042',
    issuedAt: server.clock.now(),
    ...overrides,
  };
  return buildInvoice(fields, fields);
}

export async function issueInvoice(server, seller, overrides) {
  const newInvoice = buildTestInvoice(server, seller, overrides);
  const { invoice } = await createInvoice(server.dependencies, seller.actor, newInvoice);
  return invoice;
}

/** Creates a seller and their invoice AB00000001 with the total 90, which leaves 8 teas. */
export async function createSale(server, storeOverrides) {
  const seller = await createSeller(server, storeOverrides);
  return { seller, invoice: await issueInvoice(server, seller) };
}

export function postInvoice(member, invoice) {
  return member.client.post('/invoices').send(invoice);
}

export async function fetchInvoice(member, invoice) {
  const response = await member.client.get(`/invoices/${invoice.id}`).expect(200);
  return response.body;
}

export function putPrintCount(member, invoice, printCount) {
  return member.client.put(`/invoices/${invoice.id}/print-count`).send({ printCount });
}

export function postVoid(member, invoice, overrides) {
  const body = { id: randomUUID(), reason: 'Wrong items', ...overrides };
  return member.client.post(`/invoices/${invoice.id}/void`).send(body);
}

/** Requests an allowance on one line. By default it returns one tea for 45. */
export function postAllowance(member, invoice, { id = randomUUID(), ...lineOverrides } = {}) {
  const lines = [{ lineId: 1, qty: 1, amount: 45, ...lineOverrides }];
  return member.client.post(`/invoices/${invoice.id}/allowances`).send({ id, lines });
}

export async function issueAllowance(member, invoice, overrides) {
  const response = await postAllowance(member, invoice, overrides).expect(201);
  return response.body.allowances.at(-1);
}

export function postAllowanceVoid(member, allowance, overrides) {
  const body = { id: randomUUID(), reason: 'Wrong amount', ...overrides };
  return member.client.post(`/allowances/${allowance.id}/void`).send(body);
}

export async function listMessageTypes(server, invoice) {
  const sql = 'SELECT message_type FROM uploads WHERE invoice_id = $1 ORDER BY id';
  const uploads = await queryRows(server.pool, sql, [invoice.id]);
  return uploads.map((upload) => upload.messageType);
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}
