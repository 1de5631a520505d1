import { listMissingSellerFields, sellerDetailsSchema, storeDetailsSchema } from '../store.js';

const DETAILS = {
  name: 'Corner Tea',
  taxId: '12345675',
  taxType: 'taxable',
  registeredName: '轉角茶行有限公司',
  address: '臺北市大安區永康街1號',
};

test.each([
  [{}, []],
  [{ address: null }, ['address']],
  [{ taxType: 'zero' }, ['customsClearanceMark', 'zeroTaxRateReason']],
])('a seller with %j lacks %j', (overrides, expectedFields) => {
  expect(listMissingSellerFields({ ...DETAILS, ...overrides })).toEqual(expectedFields);
});

test('a store without a number range may leave its address blank', () => {
  expect(storeDetailsSchema.parse({ ...DETAILS, address: ' ' }).address).toBeNull();
});

test('a seller may not leave its address blank', () => {
  const { error } = sellerDetailsSchema.safeParse({ ...DETAILS, address: ' ' });

  expect(error.issues).toMatchObject([{ path: ['address'], message: 'VALUE_REQUIRED' }]);
});
