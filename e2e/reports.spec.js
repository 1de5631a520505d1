import { getTaipeiDay } from '@palmtill/domain';
import { getButton, getText, openMenuEntry, signIn } from './support/app';
import { addNumberRange, createTea } from './support/arrange';
import { sellTea } from './support/checkout';
import { expect, test } from './support/fixtures';

test('a sale appears in Reports', async ({ page, owner }) => {
  await Promise.all([createTea(owner.api, { cost: 20 }), addNumberRange(owner.api)]);
  await signIn(page, owner.account);
  await sellTea(page);

  await openMenuEntry(page, 'Reports');

  await expect(getText(page, 'Gross profit$46')).toBeVisible();
  await expect(getText(page, 'Tea$90× 2')).toBeVisible();
});

test("the accountant's export covers the dates on screen", async ({ page, owner }) => {
  const today = getTaipeiDay(new Date());
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Reports');
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Export for your accountant').click();
  const download = page.waitForEvent('download');

  await getButton(page, 'Share Excel file').click();

  expect((await download).suggestedFilename()).toBe(`palmtill_${today}_${today}.xlsx`);
});
