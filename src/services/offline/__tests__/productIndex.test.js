import { buildProductIndex, filterProducts, findProductByBarcode } from '../productIndex';

const productIndex = buildProductIndex([
  { id: '1', categoryId: 'drinks', name: 'Oolong Tea', barcode: '036000291452', sku: null },
  { id: '2', categoryId: 'snacks', name: '茶葉蛋', barcode: null, sku: 'EGG-1' },
  { id: '3', categoryId: 'drinks', name: 'black tea', barcode: '4710000000017', sku: null },
]);

test.each([
  [{}, ['black tea', 'Oolong Tea', '茶葉蛋']],
  [{ categoryId: 'snacks' }, ['茶葉蛋']],
  [{ searchText: ' ＴＥＡ ' }, ['black tea', 'Oolong Tea']],
  [{ searchText: 'tea oolong' }, ['Oolong Tea']],
  [{ searchText: '蛋' }, ['茶葉蛋']],
  [{ searchText: 'egg-1' }, ['茶葉蛋']],
  [{ searchText: '00017' }, ['black tea']],
  [{ searchText: '0036000291452' }, ['Oolong Tea']],
  [{ categoryId: 'snacks', searchText: 'tea' }, []],
])('the filter %j lists %j', (filter, expectedNames) => {
  expect(filterProducts(productIndex, filter).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['0036000291452', '036000291452'],
  ['036000291452', '0036000291452'],
])('a product saved with barcode %s is found by scanning %s', (savedBarcode, scannedBarcode) => {
  const index = buildProductIndex([{ id: '1', name: 'Tissues', barcode: savedBarcode }]);

  expect(findProductByBarcode(index, scannedBarcode).name).toBe('Tissues');
});
