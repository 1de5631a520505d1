import { getButton, getField, getText, openMenuEntry, scanCode, signIn } from './support/app';
import { createTea, TEA_BARCODE } from './support/arrange';
import { buildCsvFile, chooseFile } from './support/files';
import { expect, test } from './support/fixtures';
import { addBranchStore, swipeLeft } from './support/products';

const PRODUCT_FILE = buildCsvFile('products.csv', [
  'Price list',
  '',
  '商品名稱;分類;售價;庫存;條碼',
  'Tea;Drinks;55;;',
  'Nougat;Snacks;NT$1,200;８;',
  'Soap;Home;90;5;4.71E+12',
]);

async function openProducts(page, owner) {
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Products');
}

async function chooseCatalogAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test('acceptance 2: a new product is listed under its new category', async ({ page, owner }) => {
  await openProducts(page, owner);

  await getButton(page, 'Add category').click();
  await getField(page, 'Category name').fill('Drinks');
  await getButton(page, 'Save').click();
  await getButton(page, /^Drinks/).click();
  await getButton(page, 'Add product').click();
  await getField(page, 'Name').fill('Tea');
  await getField(page, 'Price').fill('50');
  await getField(page, 'Stock').fill('10');
  await getButton(page, 'Scan barcode').click();
  await scanCode(page, TEA_BARCODE);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Drinks' })).toBeVisible();
  await expect(getButton(page, 'Tea $50')).toBeVisible();
  await expect(getButton(page, /^Adjust stock of Tea/)).toHaveText('10');
  expect((await owner.api.get('/products')).products).toMatchObject([{ barcode: TEA_BARCODE }]);
});

test('a swiped product is deleted after a confirmation', async ({ page, owner }) => {
  await createTea(owner.api);
  await openProducts(page, owner);
  await getButton(page, /^Drinks/).click();

  await swipeLeft(getButton(page, 'Tea $50'));
  await getButton(page, 'Delete Tea').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No products yet')).toBeVisible();
});

test('a photo is resized, stored and shown in the list', async ({ page, owner }) => {
  await createTea(owner.api);
  await openProducts(page, owner);
  await getButton(page, /^Drinks/).click();
  await getButton(page, 'Tea $50').click();
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await getButton(page, 'Add photo').click();
  await chooseFile(getButton(page, 'Choose from library'), photo);
  await getButton(page, 'Change photo').waitFor();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Tea $50').locator('img')).toHaveJSProperty('naturalHeight', 512);
});

test('an import is previewed, then applies its accepted rows', async ({ page, owner }) => {
  await createTea(owner.api);
  await openProducts(page, owner);
  await chooseCatalogAction(page, /^Import products/);

  await chooseFile(getButton(page, 'Choose file'), PRODUCT_FILE);
  await expect(getText(page, 'Row 6')).toBeVisible();
  await expect(getText(page, /^The spreadsheet damaged this code/)).toBeVisible();
  await getButton(page, 'Changed 1').click();
  await expect(getText(page, 'Price: $50 → $55')).toBeVisible();
  await getButton(page, 'Import 2 products').click();
  await getButton(page, 'Confirm').click();
  await getButton(page, /^All products/).click();

  await expect(getButton(page, 'Nougat $1,200')).toBeVisible();
  await expect(getButton(page, 'Tea $55')).toBeVisible();
});

test('an exported workbook imports back unchanged', async ({ page, owner }) => {
  await createTea(owner.api);
  await openProducts(page, owner);

  await chooseCatalogAction(page, /^Export products/);
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const filePath = await (await download).path();
  await chooseCatalogAction(page, /^Import products/);
  await chooseFile(getButton(page, 'Choose file'), filePath);

  await expect(getText(page, '1 product is already up to date.')).toBeVisible();
  await expect(getText(page, 'This file changes nothing')).toBeVisible();
});

test("a new branch copies another store's products", async ({ page, owner }) => {
  await Promise.all([createTea(owner.api), addBranchStore(owner, 'Station')]);
  await signIn(page, owner.account);
  await openMenuEntry(page, /^Switch store/);
  await page.getByRole('radio', { name: /^Station/ }).click();
  await openMenuEntry(page, 'Products');

  await getButton(page, 'Copy from another store').click();
  await getButton(page, 'Copy products').click();

  await getButton(page, /^All products/).click();
  await expect(getButton(page, 'Tea $50')).toBeVisible();
});
