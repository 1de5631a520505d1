import { createApiClient } from './support/api';
import { getButton, getField, getText, openMenuEntry, scanCode, signIn } from './support/app';
import { addNumberRange, createTea, fetchStock, TEA_BARCODE } from './support/arrange';
import { sellTea } from './support/checkout';
import { expect, test } from './support/fixtures';
import { addBranchStore } from './support/products';

async function openStockEntry(page, name) {
  await openMenuEntry(page, /^Stock/);
  await getButton(page, name).click();
}

test('acceptance 11: adjusting stock by -3 and confirming 10 → 7 records an adjust move', async ({
  page,
  owner,
}) => {
  const tea = await createTea(owner.api);
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Products');
  await getButton(page, /^Drinks/).click();

  await getButton(page, /^Adjust stock of Tea/).click();
  await getField(page, 'Change').fill('-3');
  await getButton(page, 'Damaged').click();
  await getButton(page, 'Next').click();
  await expect(getText(page, 'Confirm change from 10 to 7')).toBeVisible();
  await expect(getText(page, '10 → 7')).toBeVisible();
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, 'Adjust stock of Tea, now 7')).toBeVisible();
  const { items } = await owner.api.get(`/stock-moves?productId=${tea.id}`);
  expect(items[0]).toMatchObject({ reason: 'adjust', delta: -3, note: 'Damaged' });
});

test('a scanned purchase from a new supplier raises stock and the average cost', async ({
  page,
  owner,
}) => {
  await createTea(owner.api, { cost: 20 });
  await signIn(page, owner.account);
  await openStockEntry(page, 'New purchase');

  await getButton(page, 'Choose a supplier').click();
  await getButton(page, 'Add supplier').click();
  await getField(page, 'Name').fill('Alishan Farm');
  await getButton(page, 'Save').click();
  await getButton(page, 'Scan').click();
  await scanCode(page, TEA_BARCODE);
  await getButton(page, 'Done').click();
  await getButton(page, /\$20 each/).click();
  await getField(page, 'Quantity').fill('10');
  await getField(page, 'Unit cost').fill('40');
  await getButton(page, 'Save').click();
  await getButton(page, 'Receive $400').click();
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'Purchase #1')).toBeVisible();
  expect((await owner.api.get('/purchases')).items).toMatchObject([
    { supplierName: 'Alishan Farm' },
  ]);
  expect((await owner.api.get('/products')).products).toMatchObject([{ stock: 20, cost: 30 }]);
});

test('a count that is resumed after a restart keeps the sale made meanwhile', async ({
  page,
  owner,
}) => {
  const tea = await createTea(owner.api, { cost: 20 });
  await addNumberRange(owner.api);
  await signIn(page, owner.account);
  await openStockEntry(page, 'Stock counts');
  await getButton(page, 'Start a count').click();
  await getButton(page, 'Drinks').click();
  await getButton(page, /Tea In stock 10/).click();
  await getField(page, 'Counted quantity').fill('9');
  await getButton(page, 'Save').click();
  await expect(getText(page, '1 of 1 counted')).toBeVisible();
  await page.goto('/');
  await sellTea(page);

  await openStockEntry(page, /^Stock counts/);
  await getButton(page, 'Resume count').click();
  await getButton(page, 'Review').click();
  await expect(getText(page, 'Counted 9, was 10')).toBeVisible();
  await getButton(page, 'Post count').click();
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'Count posted')).toBeVisible();
  expect(await fetchStock(owner.api, tea.id)).toBe(7);
});

test('a transfer of 2 that arrives 1 short leaves stock 8 and 1', async ({ page, owner }) => {
  const tea = await createTea(owner.api);
  const branch = await addBranchStore(owner, 'Banqiao');
  const branchApi = createApiClient({ token: owner.token, storeId: branch.id });
  await signIn(page, owner.account);
  await openStockEntry(page, 'Transfers');

  await getButton(page, 'New transfer').click();
  await getButton(page, 'Pick products').click();
  await getButton(page, /^Tea/).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Increase Tea').click();
  await getButton(page, 'Send · 2 items').click();
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Receive').click();
  await getButton(page, /Tea Sent 2/).click();
  await getField(page, 'Quantity that arrived').fill('1');
  await getButton(page, 'Save').click();
  await getButton(page, 'Receive · 1 item').click();
  await getButton(page, 'Confirm').click();

  await expect(getText(page, 'Transfer received')).toBeVisible();
  expect(await fetchStock(owner.api, tea.id)).toBe(8);
  expect((await branchApi.get('/products')).products).toMatchObject([{ name: 'Tea', stock: 1 }]);
});
