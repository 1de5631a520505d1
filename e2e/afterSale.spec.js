import { buildInvoiceBarcode } from '@palmtill/domain';
import { getButton, getText, holdButton, openMenuEntry, scanCode, signIn } from './support/app';
import { fetchStock } from './support/arrange';
import { expect, test } from './support/fixtures';
import { arrangeTeaSale, openInvoice } from './support/invoices';

function getRemainingAmountRow(page) {
  return getText(page, 'Remaining allowable').locator('..');
}

async function confirmDialog(page, buttonName) {
  await getButton(page.getByRole('dialog'), buttonName).click();
}

test('acceptance 7: scanning and voiding an invoice returns the stock to 10', async ({
  page,
  owner,
}) => {
  const { tea, invoice } = await arrangeTeaSale(owner);
  await signIn(page, owner.account);

  await openMenuEntry(page, 'Void/Allowance/Print');
  await getButton(page, 'Scan invoice').click();
  await scanCode(page, buildInvoiceBarcode(invoice));
  await getButton(page, 'Void').click();
  await getButton(page, 'Wrong items').click();
  await getButton(page, 'Void').click();
  await confirmDialog(page, 'Void invoice');

  await expect(getButton(page, 'Reissue these items')).toBeVisible();
  expect(await owner.api.get(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'voided',
    voidRecord: { reason: 'Wrong items' },
  });
  expect(await fetchStock(owner.api, tea.id)).toBe(10);
});

test('acceptance 8: on an invoice of 90, an allowance of 100 is refused and 40 leaves 50', async ({
  page,
  owner,
}) => {
  await arrangeTeaSale(owner);
  await signIn(page, owner.account);
  await openInvoice(page, 'AB00000001');
  await getButton(page, 'Allowance').click();

  await page.getByLabel('Refund for Tea').fill('100');
  await expect(getText(page, 'At most $90')).toBeVisible();
  await expect(getButton(page, /^Issue refund/)).toBeDisabled();

  await page.getByLabel('Refund for Tea').fill('40');
  await getButton(page, /^Issue refund/).click();
  await confirmDialog(page, 'Confirm');
  await expect(getRemainingAmountRow(page)).toHaveText(['Remaining allowable$50']);
});

test('void and reissue gives the same sale a new invoice with a tax ID', async ({
  page,
  owner,
}) => {
  const { tea } = await arrangeTeaSale(owner);
  await signIn(page, owner.account);
  await openInvoice(page, 'AB00000001');

  await getButton(page, 'Void').click();
  await getButton(page, 'Add or fix tax ID').click();
  await getButton(page, 'Void and reissue').click();
  await confirmDialog(page, 'Void invoice');
  await getButton(page, /^Next/).click();
  await getButton(page, 'Tax ID').click();
  await page.getByRole('textbox', { name: /tax ID/i }).fill('04595252');
  await getButton(page, /^Next/).click();
  await holdButton(getButton(page, /Hold to confirm/));

  await expect
    .poll(() => owner.api.get('/invoices'))
    .toMatchObject({
      items: [
        { number: 'AB00000002', total: 90, buyerTaxId: '04595252', status: 'issued' },
        { number: 'AB00000001', status: 'voided' },
      ],
    });
  expect(await fetchStock(owner.api, tea.id)).toBe(8);
});
