import { scanCode, setDevSwitch } from '../support/app';
import { openCheckout } from './support/checkout';
import { test } from './support/fixtures';

test('The product scanner', async ({ page, shop, scene }) => {
  await openCheckout({ page, account: shop.account, scene });
  await scene.pressButton('common.scan');
  await scene.waitForText('scanner.productHint');
  await scene.capturePicture('scanner-empty');

  for (const { barcode } of shop.products.slice(0, 3)) {
    await scanCode(page, barcode);
  }
  await scene.capturePicture('scanner');

  await scanCode(page, '4719999000016');
  await scene.capturePicture('scanner-unknown-code');

  await scene.pressButton('common.cancel');
  await scene.pressButton('scanner.typeCode');
  await scene.capturePicture('scanner-manual-entry');

  await scene.pressButton('common.close');
  await setDevSwitch(page, 'Camera denied', true);
  await scene.pressButton('common.scan');
  await scene.waitForText('scanner.blocked.title');
  await scene.capturePicture('scanner-denied');
});
