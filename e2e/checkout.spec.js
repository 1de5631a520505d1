import {
  getButton,
  getField,
  getText,
  holdButton,
  openMenuEntry,
  scanCode,
  setDevSwitch,
  signIn,
} from './support/app';
import { addNumberRange, createTea, fetchStock, TEA_BARCODE } from './support/arrange';
import {
  confirmSale,
  getNextButton,
  openDetailsStep,
  openTeaCheckout,
  sellTea,
} from './support/checkout';
import { expect, test } from './support/fixtures';

async function fetchInvoices(api) {
  const { items } = await api.get('/invoices');
  return Promise.all(items.map(({ id }) => api.get(`/invoices/${id}`)));
}

test('acceptance 3: two scanned teas with a discount of 10 give AB00000001', async ({
  page,
  owner,
}) => {
  const tea = await openTeaCheckout(page, owner);

  await getButton(page, 'Scan').click();
  await scanCode(page, TEA_BARCODE);
  await scanCode(page, TEA_BARCODE);
  await openDetailsStep(page);
  await getField(page, 'Discount').fill('10');
  await confirmSale(page);

  await expect(getText(page, 'AB00000001')).toBeVisible();
  await expect
    .poll(() => fetchInvoices(owner.api))
    .toMatchObject([{ number: 'AB00000001', total: 90, taxAmount: 4 }]);
  expect(await fetchStock(owner.api, tea.id)).toBe(8);
});

test('acceptance 4: a brief tap on Confirm creates no invoice', async ({ page, owner }) => {
  await page.clock.install();
  await openTeaCheckout(page, owner);
  await getButton(page, 'Add Tea').click();
  await openDetailsStep(page);
  await getNextButton(page).click();

  await getButton(page, 'Hold to confirm').tap();
  await page.clock.runFor(2000);

  await expect(getText(page, 'Step 3 of 3')).toBeVisible();
  expect(await fetchInvoices(owner.api)).toEqual([]);
});

test('acceptance 5: a buyer tax ID of 1234 disables Next', async ({ page, owner }) => {
  await openTeaCheckout(page, owner);
  await getButton(page, 'Add Tea').click();
  await openDetailsStep(page);

  await getButton(page, 'Tax ID').click();
  await getField(page, 'Buyer tax ID').fill('1234');

  await expect(getText(page, '8 digits required')).toBeVisible();
  await expect(getNextButton(page)).toBeDisabled();
});

test('acceptance 6: an exhausted range blocks checkout and leads to E-invoice Management', async ({
  page,
  owner,
}) => {
  await Promise.all([createTea(owner.api), addNumberRange(owner.api, { end: 1 })]);
  await signIn(page, owner.account);
  await sellTea(page);
  await openMenuEntry(page, 'Home');

  await getButton(page, 'Quick Checkout').click();

  await expect(getText(page, 'Add invoice numbers in E-invoice Management')).toBeVisible();
  await expect(getNextButton(page)).toBeHidden();
  await getButton(page, 'Add numbers').click();
  await expect(page.getByRole('heading', { name: 'E-invoice Management' })).toBeVisible();
});

test('acceptance 9: an offline invoice is pending, and uploaded after reconnecting', async ({
  page,
  owner,
}) => {
  await openTeaCheckout(page, owner);
  await setDevSwitch(page, 'Airplane mode', true);
  const invoiceRow = getButton(page, /AB00000001/);

  await sellTea(page);
  await openMenuEntry(page, 'Home');
  await expect(invoiceRow).toContainText('Pending');
  await setDevSwitch(page, 'Airplane mode', false);

  await expect(invoiceRow).toContainText('Uploaded');
});

test('acceptance 10: a denied camera shows the explanation and manual entry', async ({
  page,
  owner,
}) => {
  await openTeaCheckout(page, owner);
  await setDevSwitch(page, 'Camera denied', true);

  await getButton(page, 'Scan').click();
  await getField(page, 'Enter the code').fill(TEA_BARCODE);
  await getButton(page, 'Use this code').click();

  await expect(getText(page, /needs the camera to read barcodes/)).toBeVisible();
  await expect(getText(page, '1 item')).toBeVisible();
});

test('a cash sale of two frequent products takes five touches', async ({ page, owner }) => {
  const { categoryId } = await openTeaCheckout(page, owner);
  await createTea(owner.api, { categoryId, name: 'Cake', price: 45, barcode: null });
  await page.reload();

  await getButton(page, 'Add Tea').tap();
  await getButton(page, 'Add Cake').tap();
  await getButton(page, /^Next · 2 items/).tap();
  await getButton(page, 'Next').tap();
  await holdButton(getButton(page, 'Hold to confirm'));

  await expect
    .poll(() => fetchInvoices(owner.api))
    .toMatchObject([{ total: 95, paymentMethod: 'cash' }]);
});

test('an unknown barcode leads to a new product, which is added to the cart', async ({
  page,
  owner,
}) => {
  await openTeaCheckout(page, owner);
  await getButton(page, 'Scan').click();
  await scanCode(page, '4719999000016');

  await getButton(page, 'Create product').click();
  await getField(page, 'Name').fill('Cake');
  await getField(page, /^Price/).fill('45');
  await getButton(page, /^Save/).click();

  await expect(getButton(page, '1 item $45')).toBeVisible();
});

test('a held sale survives an offline restart and the next customer', async ({ page, owner }) => {
  await openTeaCheckout(page, owner);
  await setDevSwitch(page, 'Airplane mode', true);
  await getButton(page, 'Add Tea').click();
  await getButton(page, 'Hold this sale').click();
  await getField(page, 'Note (optional)').fill('Blue jacket');
  await getButton(page, 'Hold and start a new sale').click();
  await sellTea(page);
  await page.reload();

  await getButton(page, 'View').click();
  await getButton(page, 'Resume Blue jacket').click();
  await openDetailsStep(page);
  await confirmSale(page);

  await expect(getButton(page, 'Issued AB00000002 Total NT$ 50')).toBeVisible();
});
