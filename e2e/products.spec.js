import { randomUUID } from 'node:crypto';
import { createApiClient } from './support/api';
import { getButton, getText, openMenuEntry, scanCode, signIn } from './support/app';
import { createTea, TEA_BARCODE } from './support/arrange';
import { expect, test } from './support/fixtures';

const PRODUCT_FILE = `Price list

商品名稱;分類;售價;庫存;條碼
Tea;Drinks;55;;
Nougat;Snacks;NT$1,200;８;
Soap;Home;90;5;4.71E+12`;

async function openProducts(page, owner) {
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Products');
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

async function chooseCatalogAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance 2: a new product is listed under its new category', async ({ page, owner }) => {
  await openProducts(page, owner);

  await getButton(page, 'Add category').click();
  await fillField(page, 'Category name', 'Drinks');
  await getButton(page, 'Save').click();
  await getButton(page, /^Drinks/).click();
  await getButton(page, 'Add product').click();
  await fillField(page, 'Name', 'Tea');
  await fillField(page, 'Price', '50');
  await fillField(page, 'Stock', '10');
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

  await swipeLeft(page, getButton(page, 'Tea $50'));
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
  await chooseFile(page, 'Choose from library', photo);
  await getButton(page, 'Change photo').waitFor();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Tea $50').locator('img')).toHaveJSProperty('naturalHeight', 512);
});

test('an import is previewed, then applies its accepted rows', async ({ page, owner }) => {
  await createTea(owner.api);
  await openProducts(page, owner);
  await chooseCatalogAction(page, /^Import products/);

  await chooseFile(page, 'Choose file', {
    name: 'products.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PRODUCT_FILE),
  });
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
  await chooseFile(page, 'Choose file', filePath);

  await expect(getText(page, '1 product is already up to date.')).toBeVisible();
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test('a copied product takes a price that is applied to all stores', async ({ page, owner }) => {
  await createTea(owner.api);
  const { taxId, taxType, printerType } = owner.store;
  const branch = await owner.api.post('/stores', {
    id: randomUUID(),
    name: 'Branch',
    taxId,
    taxType,
    printerType,
  });
  await openProducts(page, owner);

  await chooseCatalogAction(page, 'Copy to another store');
  await getButton(page, 'Copy products').click();
  await getButton(page, /^Drinks/).click();
  await getButton(page, 'Tea $50').click();
  await fillField(page, 'Price', '55');
  await page.getByRole('switch', { name: 'Apply changes to all stores' }).check();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Tea $55')).toBeVisible();
  const branchApi = createApiClient({ token: owner.token, storeId: branch.id });
  expect((await branchApi.get('/products')).products).toMatchObject([{ price: 55, stock: 0 }]);
});
