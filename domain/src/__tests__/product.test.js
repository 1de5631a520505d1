import { getProductChanges, PRODUCT_DEFAULTS, productInputSchema } from '../product.js';

const TEA = {
  ...PRODUCT_DEFAULTS,
  name: 'Tea',
  categoryId: '11111111-1111-4111-8111-111111111111',
  price: 50,
};

test.each([
  ['name', ' Green\u200B\n tea\u001B ', 'Green tea'],
  ['name', '烏龍茶（大）', '烏龍茶（大）'],
  ['price', '１,２００', 1200],
  ['price', '0', 0],
  ['cost', '', null],
  ['stock', '', 0],
  ['barcode', ' ４７１０ ', '4710'],
  ['sku', ' ', null],
])('the %s %j parses to %j', (field, text, expectedValue) => {
  expect(productInputSchema.parse({ ...TEA, [field]: text })[field]).toBe(expectedValue);
});

test.each([
  ['name', '\u200B', 'PRODUCT_NAME_REQUIRED'],
  ['name', 'x'.repeat(61), 'PRODUCT_NAME_TOO_LONG'],
  ['categoryId', '', 'PRODUCT_CATEGORY_REQUIRED'],
  ['price', '49.5', 'WHOLE_NUMBER_REQUIRED'],
  ['price', '', 'VALUE_REQUIRED'],
  ['stock', '-1', 'NUMBER_TOO_SMALL'],
  ['barcode', '1'.repeat(65), 'PRODUCT_CODE_TOO_LONG'],
])('the %s %j is refused with %s', (field, text, errorCode) => {
  const { error } = productInputSchema.safeParse({ ...TEA, [field]: text });

  expect(error.issues).toMatchObject([{ path: [field], message: errorCode }]);
});

test('getProductChanges returns only the editable fields that differ', () => {
  expect(getProductChanges({ ...TEA, stock: 10 }, { ...TEA, price: 55, stock: 0 })).toEqual({
    price: 55,
  });
});
