import * as fc from 'fast-check';
import { getDiscountedLines, getInvoiceBreakdown, sumBy } from '../index.js';
import {
  createInvoice,
  EXEMPT_RICE,
  invoiceArbitrary,
  PROPERTY_OPTIONS,
  TWO_TEAS,
  ZERO_RATED_STORE,
} from './support/invoices.js';

test('a sale of 90 has a net amount of 86 and a negative discount item', () => {
  expect(getInvoiceBreakdown(createInvoice())).toMatchObject({
    taxType: 'taxable',
    grossAmounts: { taxable: 90, zero: 0, exempt: 0 },
    netAmounts: { taxable: 86, zero: 0, exempt: 0 },
    items: [
      { kind: 'line', amount: 100, netAmount: 96 },
      { kind: 'discount', amount: -10, netAmount: -10 },
    ],
  });
});

test('a mixed invoice keeps its line order and has one discount item per tax type', () => {
  const invoice = createInvoice({
    lines: [EXEMPT_RICE, TWO_TEAS],
    discount: { type: 'percent', value: 10 },
  });

  expect(getInvoiceBreakdown(invoice)).toMatchObject({
    taxType: 'mixed',
    netAmounts: { taxable: 86, exempt: 270 },
    items: [
      { name: 'Rice', taxType: 'exempt' },
      { name: 'Tea', taxType: 'taxable' },
      { kind: 'discount', taxType: 'taxable', amount: -10 },
      { kind: 'discount', taxType: 'exempt', amount: -30 },
    ],
  });
});

test('an invoice with only exempt lines is exempt', () => {
  expect(getInvoiceBreakdown(createInvoice({ lines: [EXEMPT_RICE] })).taxType).toBe('exempt');
});

test('an exempt product of a zero-rated store is zero-rated', () => {
  const invoice = createInvoice({ lines: [EXEMPT_RICE, TWO_TEAS] }, { store: ZERO_RATED_STORE });

  expect(getInvoiceBreakdown(invoice)).toMatchObject({
    taxType: 'zero',
    netAmounts: { zero: 390, exempt: 0 },
  });
});

test('items always sum to the total, with and without tax', () => {
  fc.assert(
    fc.property(invoiceArbitrary, (invoice) => {
      const { items } = getInvoiceBreakdown(invoice);
      expect(sumBy(items, (item) => item.amount)).toBe(invoice.total);
      expect(sumBy(items, (item) => item.netAmount)).toBe(invoice.total - invoice.taxAmount);
    }),
    PROPERTY_OPTIONS,
  );
});

test('discounted lines always sum to the total and the tax', () => {
  fc.assert(
    fc.property(invoiceArbitrary, (invoice) => {
      const lines = getDiscountedLines(invoice);
      expect(sumBy(lines, (line) => line.discountedAmount)).toBe(invoice.total);
      expect(sumBy(lines, (line) => line.taxAmount)).toBe(invoice.taxAmount);
    }),
    PROPERTY_OPTIONS,
  );
});
