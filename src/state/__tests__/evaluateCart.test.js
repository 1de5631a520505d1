import { EMPTY_CART } from '../cart';
import { evaluateCart } from '../evaluateCart';

const TEA_LINE = { id: 'tea', productId: 'tea', name: 'Tea', qty: 2, unitPrice: 50 };

function evaluateTeaCart(fields, taxType = 'taxable') {
  return evaluateCart(
    { ...EMPTY_CART, lines: [TEA_LINE], ...fields },
    { taxType, unlistedLineName: 'Miscellaneous' },
  );
}

test('two teas with a discount of 10 total 90 with tax 4', () => {
  expect(evaluateTeaCart({ discountValue: '10' }).totals).toEqual({
    subtotal: 100,
    discount: 10,
    taxAmount: 4,
    total: 90,
  });
});

test('a zero-rated store charges no tax', () => {
  expect(evaluateTeaCart({}, 'zero').totals.taxAmount).toBe(0);
});

test('a tax-exempt line adds no tax', () => {
  const riceLine = { ...TEA_LINE, id: 'rice', unitPrice: 500, taxExempt: true };

  expect(evaluateTeaCart({ lines: [TEA_LINE, riceLine] }).totals).toMatchObject({
    total: 1100,
    taxAmount: 5,
  });
});

test('an unlisted sale adds one Miscellaneous line with its exact amount', () => {
  const { sale } = evaluateTeaCart({ unlistedQty: '3', unlistedAmount: '１００' });

  expect(sale.lines).toMatchObject([TEA_LINE, { name: 'Miscellaneous', qty: 3, amount: 100 }]);
});

test('a carrier typed in lower case and full width is normalized', () => {
  expect(evaluateTeaCart({ buyerFields: ['carrier'], carrier: ' ／ab12+34' }).sale.carrier).toBe(
    '/AB12+34',
  );
});

test('a buyer field that is switched off is left out', () => {
  expect(evaluateTeaCart({ buyerTaxId: '04595252' }).sale.buyerTaxId).toBeNull();
});

test('a card sale ignores the cash field', () => {
  expect(evaluateTeaCart({ paymentMethod: 'card', cashReceived: '1' })).toMatchObject({
    isValid: true,
    sale: { cashReceived: null },
  });
});

test.each([
  [{ unlistedAmount: '9.5' }, { unlistedAmount: 'WHOLE_NUMBER_REQUIRED' }],
  [{ unlistedAmount: '100', unlistedQty: '0' }, { unlistedQty: 'NUMBER_TOO_SMALL' }],
  [{ unlistedAmount: '99999999' }, { lines: 'TOTAL_TOO_LARGE' }],
  [{ lines: [] }, { lines: 'TOTAL_TOO_SMALL' }],
  [{ discountValue: '101' }, { discountValue: 'DISCOUNT_EXCEEDS_SUBTOTAL' }],
  [{ discountValue: '100' }, { discountValue: 'TOTAL_TOO_SMALL' }],
  [{ discountValue: '-1' }, { discountValue: 'NUMBER_TOO_SMALL' }],
  [{ buyerFields: ['buyerTaxId'], buyerTaxId: '1234' }, { buyerTaxId: 'TAX_ID_LENGTH' }],
  [{ buyerFields: ['carrier'], carrier: '/ABC,123' }, { carrier: 'CARRIER_INVALID' }],
  [{ cashReceived: '99' }, { cashReceived: 'CASH_BELOW_TOTAL' }],
])('a cart with %j is invalid with %j', (fields, errorCodes) => {
  expect(evaluateTeaCart(fields)).toMatchObject({ isValid: false, errorCodes });
});
