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

test('an invite sent over SMTP is accepted by opening its link and signing in', async ({
  page,
  owner,
}) => {
  await owner.api.patch('/stores/current', { name: 'Night Market' });
  const { account: invitee } = await createOwner();

  await test.step('the owner invites and signs out', async () => {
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
  });

  await page.goto(await fetchInviteLink(invitee.email), { waitUntil: 'commit' });
  const appUrl = await page.getByRole('link').getAttribute('href');
  // A new page, because the first one is left waiting on the browser's prompt to open an app.
  const appPage = await page.context().newPage();
  await appPage.goto(appUrl.replace('palmtill://', '/'));
  await getButton(appPage, 'Continue with Google').click();
  await getButton(appPage, invitee.email).click();

  await expect(getHeading(appPage, 'Night Market')).toBeVisible();
});

test('a signed-in user joins a store by pasting the invite link', async ({ page, owner }) => {
  await owner.api.patch('/stores/current', { name: 'Night Market' });
  const { account: invitee } = await createOwner();
  await inviteCashier(owner.api, invitee.email);
  await signIn(page, invitee);

  await openMenuEntry(page, /Switch store/);
  await getButton(page, 'Join a store').click();
  await getField(page, 'Invite code').fill(await fetchInviteLink(invitee.email));
  await getButton(page, 'Join store').click();

  await expect(getHeading(page, 'Night Market')).toBeVisible();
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
