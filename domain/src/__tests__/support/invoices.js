import * as fc from 'fast-check';
import { buildAllowance, buildInvoice, sumBy, toPendingInvoice } from '../../index.js';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

export const TWO_TEAS = { productId: 'tea', name: 'Tea', qty: 2, unitPrice: 50 };
export const EXEMPT_RICE = {
  productId: 'rice',
  name: 'Rice',
  qty: 1,
  unitPrice: 300,
  taxExempt: true,
};
export const ZERO_RATED_STORE = {
  id: 'store',
  taxType: 'zero',
  customsClearanceMark: '1',
  zeroTaxRateReason: '71',
};

/** Builds AB00000001 of 8 January 2027: two teas at 50 with a discount of 10. */
export function createInvoice(cartOverrides, contextOverrides) {
  const cart = {
    id: 'invoice',
    lines: [TWO_TEAS],
    discount: { type: 'amount', value: 10 },
    paymentMethod: 'cash',
    ...cartOverrides,
  };
  const context = {
    store: { id: 'store', taxType: 'taxable' },
    userId: 'user',
    number: 'AB00000001',
    randomCode: '0042',
    issuedAt: '2027-01-08T06:00:00Z',
    ...contextOverrides,
  };
  return toPendingInvoice(buildInvoice(cart, context));
}

/** Returns `invoice` with one allowance for each of `refunds`, which default to its first line. */
export function addAllowances(invoice, refunds) {
  const allowances = [...invoice.allowances];
  for (const { lineId = 1, qty = 0, amount, status = 'issued' } of refunds) {
    const allowance = buildAllowance({ ...invoice, allowances }, [{ lineId, qty, amount }]);
    allowances.push({ ...allowance, status });
  }
  return { ...invoice, allowances };
}

const lineArbitrary = fc.record({
  name: fc.constant('Item'),
  qty: fc.integer({ min: 1, max: 20 }),
  unitPrice: fc.integer({ min: 1, max: 5000 }),
  taxExempt: fc.boolean(),
});

export const invoiceArbitrary = fc
  .tuple(fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }), fc.nat())
  .map(([lines, discountSeed]) => {
    const subtotal = sumBy(lines, (line) => line.qty * line.unitPrice);
    return createInvoice({ lines, discount: { type: 'amount', value: discountSeed % subtotal } });
  });
