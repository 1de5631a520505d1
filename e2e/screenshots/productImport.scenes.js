import { getButton, setDevSwitch, signIn } from '../support/app';
import { buildCsvFile, chooseFile } from '../support/files';
import { test } from './support/fixtures';

const HEADER = 'Name,Category,Price,Stock,Barcode';

function listMixedRows({ products, categoryNames, selectText }) {
  const selectName = (en, zh) => selectText(en, zh, 60);
  return [
    `${products[0].name},,55,25,`,
    `${products[1].name},,${products[1].price},,`,
    `${selectName('Nougat', '牛軋糖')},${categoryNames[1]},120,8,`,
    `${selectName('Notebook', '筆記本')},${selectText('Stationery', '文具', 30)},60,20,`,
    `${selectName('Camphor Soap', '樟腦皂')},,90,5,4.71E+12`,
    `${selectName('Plum Juice', '酸梅湯')},,#N/A,12,`,
  ];
}

test('Product import and export', async ({ page, shop, shopData, scene }) => {
  const getButtonByPrefix = (key) => getButton(page, new RegExp(`^${scene.t(key)}`)).last();
  const chooseLines = (key, lines) =>
    chooseFile(getButtonByPrefix(key), buildCsvFile('products.csv', lines));
  await signIn(page, shop.account);
  await scene.openMenuEntry('Products');
  await scene.pressButton('products.moreActions');
  await getButtonByPrefix('productFiles.exportTitle').click();
  await scene.capturePicture('products-export');
  await scene.pressButton('common.close');

  await scene.pressButton('products.moreActions');
  await getButtonByPrefix('productFiles.importTitle').click();
  await scene.capturePicture('product-import');
  await setDevSwitch(page, 'Airplane mode', true);
  await chooseLines('productFiles.chooseFile', ['Name', 'Tea']);
  await scene.capturePicture('product-import-offline');
  await setDevSwitch(page, 'Airplane mode', false);

  async function captureLoadingState(route) {
    await scene.capturePicture('product-import-loading');
    await route.continue();
  }
  await page.route('**/product-imports/preview?*', captureLoadingState, { times: 1 });
  await scene.pressButton('common.retry');
  const columns = scene.t('products.fields.price');
  await scene.waitForText('errors.FILE_COLUMNS_MISSING', { columns });
  await scene.capturePicture('product-import-error');

  const rows = listMixedRows(shopData);
  await chooseLines('productFiles.chooseFile', [HEADER, rows[1]]);
  await scene.waitForText('productFiles.noChanges');
  await scene.capturePicture('product-import-empty');

  await chooseLines('productFiles.chooseAnotherFile', [HEADER, ...rows]);
  await scene.waitForText('productFiles.updateStock');
  for (const status of ['refused', 'new', 'changed']) {
    await getButton(page, new RegExp(`^${scene.t(`productFiles.statuses.${status}`)} \\d`)).click();
    await scene.capturePicture(`product-import-${status}`);
  }
  await page.getByRole('switch').click();
  await scene.pressButton('productFiles.importCount', { count: 3 });
  await scene.capturePicture('product-import-confirm');
});
