import { getText, setDevSwitch, signIn } from './support/app';
import { addNumberRange, createTea, fetchStock } from './support/arrange';
import { sellTea } from './support/checkout';
import { expect, test } from './support/fixtures';

test('an offline sale survives an offline restart and is stored once', async ({ page, owner }) => {
  const tea = await createTea(owner.api);
  await addNumberRange(owner.api, { end: 200 });
  await Promise.all([
    page.waitForResponse('**/number-ranges/reserve'),
    page.waitForResponse('**/products'),
    signIn(page, owner.account),
  ]);
  await setDevSwitch(page, 'Airplane mode', true);
  await sellTea(page);

  await page.goto('/');
  await expect(getText(page, 'AB00000001')).toBeVisible();
  await setDevSwitch(page, 'Airplane mode', false);

  await expect.poll(() => fetchStock(owner.api, tea.id)).toBe(8);
  await expect(getText(page, 'AB00000001')).toHaveCount(1);
});
