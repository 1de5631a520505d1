import { getButton, setDevSwitch, signIn } from '../support/app';
import { test } from './support/fixtures';

test('Home of a new store', async ({ page, owner, scene }) => {
  await signIn(page, owner.account);
  await scene.waitForText('home.emptyTitle');
  await scene.capturePicture('home-empty');
});

test('Home and the side menu', async ({ page, shop, scene }) => {
  await shop.issueInvoice({ paymentMethod: 'card', discount: null });
  const { number } = await shop.issueInvoice();
  await scene.captureQueryStates('home', /^\/(invoices|sales-summary)$/, () =>
    signIn(page, shop.account),
  );
  await getButton(page, new RegExp(`^${number}`)).waitFor();
  await scene.capturePicture('home');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.capturePicture('home-offline-cached');

  await scene.pressButton('common.openMenu');
  await scene.capturePicture('home-side-menu');
});
