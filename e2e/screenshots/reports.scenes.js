import { chooseAccount, signIn } from '../support/app';
import { test } from './support/fixtures';

test('Reports without sales', async ({ page, owner, scene }) => {
  await signIn(page, owner.account);
  await scene.captureQueryStates('reports', '/reports', () => scene.openMenuEntry('Reports'));
  await scene.waitForText('reports.emptyTitle');
  await scene.capturePicture('reports-empty');
});

test('Reports of one store', async ({ page, shop, scene }) => {
  await shop.issueInvoice();
  await signIn(page, shop.account);
  await scene.openMenuEntry('Reports');
  await page.getByRole('radio', { name: scene.t('reports.presets.custom') }).click();
  await scene.waitForText('reports.grossProfit');
  await scene.capturePicture('reports-custom-dates');

  await scene.scrollToText('reports.tax');
  await scene.capturePicture('reports-totals');

  await scene.pressButton('reports.export.title');
  await scene.capturePicture('reports-export');
});

test('Home and Reports of the demo chain', async ({ page, scene }) => {
  await chooseAccount(page, 'Demo owner');
  await page.getByText('NT$').waitFor();
  await scene.capturePicture('home-demo');

  await scene.openMenuEntry('Reports');
  await scene.pressButton('reports.allStores');
  await scene.waitForText('reports.byStore');
  await scene.capturePicture('reports');

  await scene.scrollToText('reports.byStore');
  await scene.capturePicture('reports-breakdowns');

  await scene.scrollToText('reports.byHour');
  await scene.capturePicture('reports-hours-and-stock');
});
