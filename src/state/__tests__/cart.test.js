import { buildInvoice } from '@palmtill/domain';
import {
  addProduct,
  createCartFromInvoice,
  EMPTY_CART,
  getAddProductErrorCode,
  resetAbandonedCart,
  setBuyerFieldEnabled,
  setLineQty,
} from '../cart';
import { evaluateCart } from '../evaluateCart';

const TEA = { id: 'tea', name: 'Tea', price: 50, taxExempt: false };
const TEA_CART = addProduct({ ...EMPTY_CART, id: 'cart-1' }, TEA);
const TEA_LINE = { productId: 'tea', name: 'Tea', qty: 2, unitPrice: 50 };

function refillCart({ voidRecord, ...saleOverrides } = {}) {
  const sale = { id: 'voided', lines: [TEA_LINE], paymentMethod: 'card', ...saleOverrides };
  const invoice = buildInvoice(sale, { store: { taxType: 'taxable' }, issuedAt: 0 });
  return evaluateCart(createCartFromInvoice({ ...invoice, voidRecord }), { taxType: 'taxable' });
}

test('adding a product twice gives one line of 2', () => {
  expect(addProduct(TEA_CART, TEA).lines).toMatchObject([TEA_LINE]);
});

test('removing the last line also removes the discount and the carrier', () => {
  const cart = { ...TEA_CART, discountValue: '10', buyerFields: ['carrier'], carrier: '/AB12+34' };

  expect(setLineQty(cart, 'tea', 0)).toEqual(EMPTY_CART);
});

test('removing the last line keeps an unlisted sale', () => {
  expect(setLineQty({ ...TEA_CART, unlistedAmount: '100' }, 'tea', 0).unlistedAmount).toBe('100');
});

test('a carrier that was scanned before any item is kept', () => {
  expect(resetAbandonedCart({ ...EMPTY_CART, carrier: '/AB12+34' }).carrier).toBe('/AB12+34');
});

test('the 10,000th unit of a product is refused', () => {
  expect(getAddProductErrorCode(setLineQty(TEA_CART, 'tea', 9999), TEA)).toBe('LINE_QTY_LIMIT');
});

test('the 201st line is refused', () => {
  const lines = Array.from({ length: 200 }, (_, index) => ({ productId: index }));

  expect(getAddProductErrorCode({ lines }, TEA)).toBe('TOO_MANY_LINES');
});

test.each([
  [['carrier'], 'buyerTaxId', ['carrier', 'buyerTaxId']],
  [['carrier', 'buyerTaxId'], 'donationCode', ['donationCode']],
  [['donationCode'], 'carrier', ['carrier']],
])('with the buyer fields %j, enabling %s gives %j', (buyerFields, field, expectedFields) => {
  expect(setBuyerFieldEnabled({ buyerFields }, field, true).buyerFields).toEqual(expectedFields);
});

test('a refilled cart has the lines, discount, buyer and payment method of the invoice', () => {
  const fields = { discount: { type: 'percent', value: 12.5 }, carrier: '/AB12+34' };

  expect(refillCart(fields).sale).toMatchObject({
    ...fields,
    lines: [TEA_LINE],
    paymentMethod: 'card',
  });
});

test('a refilled cart does not reuse the ID of the invoice', () => {
  expect(refillCart().sale.id).toBeNull();
});

test('a refilled cart belongs to the shift in which the void counted', () => {
  expect(refillCart({ voidRecord: { shiftId: 'shift-1' } }).sale.shiftId).toBe('shift-1');
});

test('a refilled unlisted sale of 100 for 3 still totals 100', () => {
  expect(refillCart({ lines: [{ name: 'Miscellaneous', qty: 3, amount: 100 }] }).totals.total).toBe(
    100,
  );
});
