import { MAX_STORE_COUNT, MAX_STORE_NAME_LENGTH } from '@palmtill/domain';
import { inviteCashier } from '../support/accounts';
import { createSession } from '../support/api';
import {
  chooseAccount,
  getButton,
  getText,
  holdButton,
  setDevSwitch,
  signIn,
} from '../support/app';
import { addBranchStore } from '../support/products';
import { test } from './support/fixtures';

const UNKNOWN_INVITE_CODE = '3F9A07C2B41D88E05A6C';

/** Presses a row or an option whose accessible name has more text than the translation `key`. */
function pressText(page, scene, key) {
  return getText(page, scene.t(key)).last().click();
}

test('Sign-in', async ({ page, scene }) => {
  await page.goto(`/join?code=${UNKNOWN_INVITE_CODE}`);
  await scene.waitForText('auth.pendingInvite');
  await scene.capturePicture('sign-in-invite');

  await scene.pressButton('auth.continueWithGoogle');
  await getButton(page, 'New account').click();
  await scene.waitForText('errors.INVITE_NOT_FOUND');
  await scene.capturePicture('sign-in-error');

  await page.goto('/');
  await scene.waitForText('auth.tagline');
  await scene.capturePicture('sign-in');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.pressButton('auth.continueWithGoogle');
  await getButton(page, 'New account').click();
  await scene.waitForText('errors.NETWORK_UNAVAILABLE');
  await scene.capturePicture('sign-in-offline');
});

test('Store Setup and Join a store', async ({ page, scene, shopData }) => {
  await chooseAccount(page, 'New account');
  await scene.waitForText('stores.setupTitle');
  await scene.capturePicture('store-setup');

  await pressText(page, scene, 'stores.join');
  await scene.capturePicture('join-store');
  await scene.fillField('stores.inviteCode', UNKNOWN_INVITE_CODE);
  await scene.pressButton('stores.joinConfirm');
  await scene.waitForText('errors.INVITE_NOT_FOUND');
  await scene.capturePicture('join-store-error');
  await scene.pressButton('common.back');

  await scene.fillField('stores.taxId', '1234');
  await scene.pressButton('stores.create');
  await scene.capturePicture('store-setup-invalid');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.fillField('stores.name', shopData.storeName);
  await scene.fillField('stores.taxId', '04595253');
  await scene.pressButton('stores.create');
  await scene.capturePicture('store-setup-checksum');
  await scene.pressButton('stores.checksumConfirm');
  await scene.waitForText('errors.NETWORK_UNAVAILABLE');
  await scene.capturePicture('store-setup-offline');
});

test('The store switcher', async ({ page, scene, shop, shopData }) => {
  function addBranch(number) {
    const name = shopData.selectText(`Branch ${number}`, `${number} 號店`, MAX_STORE_NAME_LENGTH);
    return addBranchStore(shop, name);
  }
  async function openSwitcher() {
    await scene.pressButton('common.openMenu');
    await scene.pressButton('stores.switchLabel', { name: shop.store.name });
  }

  await addBranch(2);
  await signIn(page, shop.account);
  await openSwitcher();
  await scene.capturePicture('store-switcher');
  await scene.pressButton('stores.add');
  await scene.capturePicture('store-setup-another');

  for (let number = 3; number <= MAX_STORE_COUNT; number += 1) await addBranch(number);
  await page.goto('/');
  await openSwitcher();
  await scene.waitForText('errors.STORE_LIMIT_REACHED', { maxStoreCount: MAX_STORE_COUNT });
  await scene.scrollToText('stores.add');
  await scene.capturePicture('store-switcher-limit');
});

test('Sign-out and an ended session', async ({ page, scene, shop }) => {
  await Promise.all([page.waitForResponse('**/number-ranges/reserve'), signIn(page, shop.account)]);
  await scene.pressButton('menu.Checkout');
  await scene.pressButton('checkout.addProduct', { name: shop.products[0].name });
  await scene.openMenuEntry('signOut');
  await scene.capturePicture('sign-out');
  await scene.pressButton('common.cancel');
  await scene.pressButton('menu.close');

  await setDevSwitch(page, 'Airplane mode', true);
  await getButton(page, new RegExp(`^${scene.t('common.next')}`)).click();
  await scene.pressButton('common.next');
  await holdButton(getButton(page, scene.t('checkout.holdToConfirm')));
  await scene.openMenuEntry('signOut');
  await scene.capturePicture('sign-out-offline');

  const devices = await shop.api.get('/devices');
  await shop.api.post(`/devices/${devices.at(-1).id}/revoke`);
  await scene.pressButton('common.cancel');
  await setDevSwitch(page, 'Airplane mode', false);
  await scene.waitForText('auth.sessionExpired');
  await scene.capturePicture('sign-in-expired');
});

test('Settings and Store details', async ({ page, scene, shop }) => {
  await signIn(page, shop.account);
  await scene.openMenuEntry('Settings');
  await scene.capturePicture('settings');

  await pressText(page, scene, 'settings.lowStockThreshold');
  await scene.capturePicture('settings-low-stock');
  await scene.pressButton('common.close');

  await pressText(page, scene, 'settings.storeDetails');
  await scene.capturePicture('store-details');
  await pressText(page, scene, 'stores.taxTypes.zero.label');
  await scene.pressButton('common.save');
  await scene.scrollToText('stores.address');
  await scene.capturePicture('store-details-invalid');
  await pressText(page, scene, 'stores.choose');
  await scene.capturePicture('store-details-zero-rate-reason');
});

test('Staff', async ({ page, scene, shop, shopData }) => {
  await signIn(page, shop.account);
  await scene.openMenuEntry('Settings');
  await scene.captureQueryStates('staff', '/staff', () => pressText(page, scene, 'staff.title'));
  await scene.waitForText('staff.emptyTitle');
  await scene.capturePicture('staff-empty');

  const name = shopData.selectText('Wu Chia-hao', '吳家豪', 50);
  const { email } = await inviteCashier(shop.api);
  await Promise.all([createSession({ email, name }), inviteCashier(shop.api)]);
  await scene.pressButton('staff.invite');
  await scene.fillField('staff.email', 'mei.chen@mail.invalid');
  await scene.capturePicture('staff-invite');
  await scene.pressButton('staff.sendInvite');
  await scene.waitForText('staff.statuses.failed.label');
  await scene.capturePicture('staff');

  await scene.pressButton('staff.cancelInvite');
  await scene.capturePicture('staff-cancel-invite');
  await scene.pressButton('staff.keep');
  await scene.pressButton('common.removeItem', { name });
  await scene.capturePicture('staff-remove');
});
