import * as fc from 'fast-check';
import { getInvoiceErrorCode } from '../index.js';
import {
  createInvoice,
  invoiceArbitrary,
  PROPERTY_OPTIONS,
  TWO_TEAS,
  ZERO_RATED_STORE,
} from './support/invoices.js';

test('an unlisted sale of 100 for 3 totals 100 and stores the unit price 33', () => {
  const invoice = createInvoice({
    lines: [{ name: 'Miscellaneous', qty: 3, amount: 100 }],
    discount: null,
  });

  expect(invoice).toMatchObject({ total: 100, lines: [{ productId: null, unitPrice: 33 }] });
  expect(getInvoiceErrorCode(invoice)).toBeNull();
});

test('a percentage discount is recorded with its amount', () => {
  const invoice = createInvoice({ discount: { type: 'percent', value: 15 } });

  expect(invoice).toMatchObject({ discountPercent: 15, discount: 15, total: 85 });
});

test('a card payment drops the cash received', () => {
  expect(createInvoice({ paymentMethod: 'card', cashReceived: 500 }).cashReceived).toBeNull();
});

test('a zero-rated invoice carries the customs mark and the reason', () => {
  const invoice = createInvoice({}, { store: ZERO_RATED_STORE });

  expect(invoice).toMatchObject({
    taxAmount: 0,
    customsClearanceMark: '1',
    zeroTaxRateReason: '71',
  });
});

test('a store that became taxable issues without its old zero-rate fields', () => {
  const invoice = createInvoice({}, { store: { ...ZERO_RATED_STORE, taxType: 'taxable' } });

  expect(invoice).toMatchObject({ customsClearanceMark: null, zeroTaxRateReason: null });
});

test('every built invoice is consistent', () => {
  fc.assert(
    fc.property(invoiceArbitrary, (invoice) => {
      expect(getInvoiceErrorCode(invoice)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [{ total: 80 }, 'INVOICE_TOTALS_MISMATCH'],
  [{ taxAmount: 5 }, 'INVOICE_TOTALS_MISMATCH'],
  [{ discountPercent: 20 }, 'INVOICE_TOTALS_MISMATCH'],
  [{ discount: -5, total: 105, taxAmount: 5 }, 'INVOICE_TOTALS_MISMATCH'],
  [{ cashReceived: 89 }, 'CASH_BELOW_TOTAL'],
  [{ carrier: '/ABC,123' }, 'CARRIER_INVALID'],
  [{ carrier: '/ab12+34' }, 'INVALID_INPUT'],
  [{ taxType: 'zero', taxAmount: 0 }, 'ZERO_RATE_MISMATCH'],
])('an invoice changed to %j is refused with %s', (changes, expected) => {
  expect(getInvoiceErrorCode({ ...createInvoice(), ...changes })).toBe(expected);
});

test.each([{ amount: 101 }, { qty: 10_000 }, { qty: 1.5 }, { name: ' ' }])(
  'a product line with %j is refused',
  (changes) => {
    const invoice = createInvoice({ lines: [{ ...TWO_TEAS, ...changes }] });

    expect(getInvoiceErrorCode(invoice)).toBe('INVOICE_LINE_INVALID');
  },
);

test('an invoice with 201 lines is refused', () => {
  const invoice = createInvoice({ lines: new Array(201).fill(TWO_TEAS) });

  expect(getInvoiceErrorCode(invoice)).toBe('TOO_MANY_LINES');
});
