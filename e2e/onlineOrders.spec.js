import { getButton, getText, holdButton, openMenuEntry, signIn } from './support/app';
import { addNumberRange, createTea, fetchStock } from './support/arrange';
import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';
import { buildOrderFile } from './support/onlineOrders';
import { addQrKey, findPrintedSlips, pairFromPrompt } from './support/printing';

test('a seller checks a file, links an item, holds Confirm once and prints every proof', async ({
  page,
  owner,
}) => {
  const [tea] = await Promise.all([
    createTea(owner.api),
    addNumberRange(owner.api),
    addQrKey(owner.api),
  ]);
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Online Orders');

  const file = buildOrderFile('orders (1).csv', [
    'A1,,Tea,2,50,60,10',
    'A2,,Gift tea,1,80,60,',
    'A3,Unpaid,Tea,1,50,,',
  ]);
  await chooseFile(getButton(page, 'Choose order file'), file);
  await page.getByRole('radio', { name: /^I do/ }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^A1/)).toContainText('$150');

  await getButton(page, 'Link').click();
  await getButton(page, /^Gift tea/).click();
  await getButton(page, /^Tea/).click();
  await expect(getText(page, 'Linked')).toBeVisible();
  await getButton(page, 'Done').click();

  await holdButton(getButton(page, 'Hold to confirm'));
  await expect(getText(page, '2 paper invoices to print')).toBeVisible();
  expect(await fetchStock(owner.api, tea.id)).toBe(7);

  await getButton(page, 'Print all').click();
  await pairFromPrompt(page);
  await expect(getButton(page, 'Reprint all')).toBeVisible();
  await expect(await findPrintedSlips(page, /訂單編號 A[12]/)).toHaveCount(2);
});
