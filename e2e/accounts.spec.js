import { fetchInviteLink, inviteCashier, submitStoreSetup } from './support/accounts';
import { chooseAccount, getButton, getField, getText, openMenuEntry, signIn } from './support/app';
import { createOwner } from './support/arrange';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('acceptance 1: a new account sets up a store and sees the empty Home', async ({ page }) => {
  await chooseAccount(page, 'New account');
  await expect(getHeading(page, 'Store Setup')).toBeVisible();

  await submitStoreSetup(page, 'Corner Tea');

  await expect(getText(page, 'No invoices yet — start a checkout')).toBeVisible();
});

test("acceptance 12: a cashier's side menu hides Reports and Settings", async ({ page, owner }) => {
  await signIn(page, await inviteCashier(owner.api));

  await getButton(page, 'Open menu').click();

  const menu = page.getByRole('navigation');
  await expect(getButton(menu, 'Quick Checkout')).toBeVisible();
  await expect(getButton(menu, 'Reports')).toHaveCount(0);
  await expect(getButton(menu, 'Settings')).toHaveCount(0);
});

test("a cashier's deep link to Settings opens Home", async ({ page, owner }) => {
  await signIn(page, await inviteCashier(owner.api));

  await page.goto('/settings');

  await expect(getText(page, 'No invoices yet — start a checkout')).toBeVisible();
});

test('an invite sent over SMTP is accepted by pasting its link', async ({ page, owner }) => {
  await owner.api.patch('/stores/current', { name: 'Night Market' });
  const { account: invitee } = await createOwner();
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Settings');
  await getButton(page, /^Staff/).click();
  await getButton(page, 'Invite a cashier').click();
  await getField(page, 'Google account email').fill(invitee.email);
  await getButton(page, 'Send invite').click();
  await expect(getText(page, 'Sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await openMenuEntry(page, 'Sign out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Continue with Google')).toBeVisible();

  await signIn(page, invitee);
  await openMenuEntry(page, /Switch store/);
  await getButton(page, 'Join a store').click();
  await getField(page, 'Invite code').fill(await fetchInviteLink(invitee.email));
  await getButton(page, 'Join store').click();

  await expect(getHeading(page, 'Night Market')).toBeVisible();
});

test("the invite page links into the app with the mail's code", async ({ page, owner }) => {
  const { email } = await inviteCashier(owner.api);
  const link = await fetchInviteLink(email);

  await page.goto(link, { waitUntil: 'commit' });

  await expect(page.getByRole('link')).toHaveAttribute(
    'href',
    `palmtill://join?code=${link.slice(-20)}`,
  );
});

test("an invite's deep link opens Join a store with its code", async ({ page, owner }) => {
  await signIn(page, owner.account);

  await page.goto('/join?code=3F9A07C2B41D88E05A6C');

  await expect(getField(page, 'Invite code')).toHaveValue('3F9A07C2B41D88E05A6C');
});

test("Google's callback page links into the app with its fragment", async ({ page }) => {
  await page.goto(`${API_URL}/auth/google/callback#state=1&id_token=a.b.c`, {
    waitUntil: 'commit',
  });

  await expect(page.getByRole('link')).toHaveAttribute(
    'href',
    'palmtill://auth#state=1&id_token=a.b.c',
  );
});

test('a removed cashier loses the store on their next request', async ({ page, owner }) => {
  await signIn(page, await inviteCashier(owner.api));
  const { members } = await owner.api.get('/staff');
  await owner.api.delete(`/members/${members.at(-1).id}`);

  await page.reload();

  await expect(getHeading(page, 'Store Setup')).toBeVisible();
});

test('an owner adds a second store and switches back to the first', async ({ page, owner }) => {
  await signIn(page, owner.account);
  await openMenuEntry(page, /Switch store/);
  await getButton(page, 'Add a store').click();
  await submitStoreSetup(page, 'Night Market');
  await expect(getHeading(page, 'Night Market')).toBeVisible();

  await openMenuEntry(page, /Switch store/);
  await page.getByRole('radio', { name: /Corner Market/ }).click();

  await expect(getHeading(page, 'Corner Market')).toBeVisible();
});
