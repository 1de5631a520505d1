import { getButton, openMenuEntry, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { arrangeTeaSale } from './support/invoices';

async function selectAppearance(page, owner, name) {
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Settings');
  await page.getByRole('radio', { name }).click();
}

test('choosing Dark recolors the controls on screen', async ({ page, owner }) => {
  await selectAppearance(page, owner, 'Dark');

  const selectedSegment = page.getByRole('radio', { name: 'English' }).locator('> *');
  await expect(selectedSegment).toHaveCSS('background-color', 'rgb(82, 82, 91)');
});

test('a row that first appears after choosing Dark is dark', async ({ page, owner }) => {
  await selectAppearance(page, owner, 'Dark');
  await arrangeTeaSale(owner);

  await openMenuEntry(page, 'Home');

  const row = getButton(page, /^AB00000001/).locator('..');
  await expect(row).toHaveCSS('background-color', 'rgb(31, 31, 34)');
});

test('after a restart, a dark phone set to Light shows dark icons', async ({ page, owner }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await selectAppearance(page, owner, 'Light');

  await page.reload();

  await expect(getButton(page, 'Open menu').locator('> *')).toHaveCSS('color', 'rgb(28, 28, 30)');
});
