import { expect, test } from 'vitest';
import { buildMessage } from '../../src/einvoice/messages/buildMessage.js';
import { SELLER, buildTeaAllowance, buildTeaInvoice, parseMessage } from '../factories/messages.js';

const VOID_RECORD = { at: '2027-01-11T03:04:05Z', reason: '金額錯誤' };

function buildParsedMessage(messageType, content) {
  return parseMessage(buildMessage(messageType, { store: SELLER, ...content }));
}

test('F0501 names the invoice, and the time and reason of its void', () => {
  const invoice = { ...buildTeaInvoice(), voidRecord: VOID_RECORD };

  expect(buildParsedMessage('F0501', { invoice })).toEqual({
    '@xmlns': 'urn:GEINV:eInvoiceMessage:F0501:4.1',
    CancelInvoiceNumber: 'AB00000001',
    InvoiceDate: '20270109',
    BuyerId: '0000000000',
    SellerId: '12345675',
    CancelDate: '20270111',
    CancelTime: '11:04:05',
    CancelReason: '金額錯誤',
  });
});

test("G0401 states a consumer's refund of 40 as 38 + 2", () => {
  const invoice = buildTeaInvoice();

  const message = buildParsedMessage('G0401', { invoice, allowance: buildTeaAllowance(invoice) });

  expect(message.Amount).toEqual({ TaxAmount: '2', TotalAmount: '38' });
  expect(message.Details.ProductItem).toMatchObject({ Amount: '38', Tax: '2', TaxType: '1' });
});

test('G0401 states a price reduction as one unit', () => {
  const invoice = buildTeaInvoice();
  const allowance = buildTeaAllowance(invoice, { qty: 0, amount: 21 });

  const message = buildParsedMessage('G0401', { invoice, allowance });

  expect(message.Details.ProductItem).toMatchObject({ Quantity: '1', UnitPrice: '20' });
});

test('G0401 refunds no tax on an exempt line', () => {
  const invoice = buildTeaInvoice({
    lines: [{ name: 'Rice', qty: 1, amount: 90, taxExempt: true }],
  });

  const message = buildParsedMessage('G0401', { invoice, allowance: buildTeaAllowance(invoice) });

  expect(message.Details.ProductItem).toMatchObject({ Amount: '40', Tax: '0', TaxType: '3' });
});

test('G0501 names the allowance, its date and the business buyer', () => {
  const invoice = buildTeaInvoice({ buyerTaxId: '04595252' });
  const allowance = { ...buildTeaAllowance(invoice), voidRecord: VOID_RECORD };

  expect(buildParsedMessage('G0501', { invoice, allowance })).toMatchObject({
    CancelAllowanceNumber: 'AB00000001116101',
    AllowanceType: '2',
    AllowanceDate: '20270110',
    BuyerId: '04595252',
    CancelDate: '20270111',
  });
});
