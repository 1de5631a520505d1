import { getButton, getText, setDevSwitch, signIn } from './support/app';
import { addNumberRange, createTea } from './support/arrange';
import { sellTea } from './support/checkout';
import { expect, test } from './support/fixtures';
import { addQrKey, findPrintedSlips, pairFromPrompt } from './support/printing';

test('a sale without a printer is printed later while offline, and its count syncs', async ({
  page,
  owner,
}) => {
  await Promise.all([createTea(owner.api), addNumberRange(owner.api), addQrKey(owner.api)]);
  await signIn(page, owner.account);
  await sellTea(page);
  await expect(page.getByText(/^Print later/)).toBeVisible();

  await setDevSwitch(page, 'Airplane mode', true);
  await getButton(page, 'Print now').click();
  await pairFromPrompt(page);
  await expect(getText(page, 'Cash · printed')).toBeVisible();
  await setDevSwitch(page, 'Airplane mode', false);

  await expect(await findPrintedSlips(page, /電子發票證明聯 .* AB-00000001/)).toHaveCount(1);
  await expect
    .poll(() => owner.api.get('/invoices?search=AB00000001'))
    .toMatchObject({ items: [{ printCount: 1 }] });
});
