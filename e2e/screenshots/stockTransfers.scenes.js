import { addBranchStore } from '../support/products';
import { test } from './support/fixtures';
import { openStock, pressRow } from './support/stock';

test('A transfer', async ({ page, shop, shopData, scene }) => {
  const soyMilk = shop.products[3];
  const branch = await addBranchStore(shop, shopData.selectText('Banqiao Branch', '板橋店', 60));
  await scene.captureQueryStates('transfers', '/stock-transfers', async () => {
    await openStock(page, scene, shop.account);
    await scene.pressButton('stockTransfers.title');
  });
  await scene.waitForText('stockTransfers.emptyTitle');
  await scene.capturePicture('transfers-empty');

  await scene.pressButton('stockTransfers.new');
  await pressRow(page, branch.name);
  await scene.capturePicture('transfer-form-destination');
  await scene.pressButton('common.close');
  await scene.pressButton('checkout.pickProducts');
  await scene.fillField('products.searchPlaceholder', soyMilk.name);
  await pressRow(page, soyMilk.name);
  await scene.pressButton('common.done');
  await pressRow(page, soyMilk.name);
  await scene.fillField('stock.quantity', '4');
  await scene.pressButton('common.save');
  await scene.capturePicture('transfer-form');
  await scene.pressButton('stockTransfers.sendItems', { count: 4 });
  await scene.capturePicture('transfer-form-confirm');

  await scene.captureQueryStates('transfer-detail', '/stock-transfers/.+', async () => {
    await scene.pressButton('common.confirm');
    await scene.waitForText('stockTransfers.document');
  });
  await scene.waitForText('stockTransfers.statuses.inTransit');
  await scene.capturePicture('transfer-detail');
  await scene.pressButton('stockTransfers.cancel');
  await scene.capturePicture('transfer-detail-cancel');
  await scene.pressButton('stockTransfers.keep');

  await scene.pressButton('stockTransfers.receive');
  await pressRow(page, soyMilk.name);
  await scene.fillField('stockTransfers.receivedQty', '3');
  await scene.capturePicture('transfer-receive-line');
  await scene.pressButton('common.save');
  await scene.capturePicture('transfer-receive');
  await scene.pressButton('stockTransfers.receiveItems', { count: 3 });
  await scene.capturePicture('transfer-receive-confirm');
  await scene.pressButton('common.confirm');
  await scene.waitForText('stockTransfers.statuses.received');
  await scene.capturePicture('transfer-detail-received');
  await scene.pressButton('common.back');
  await scene.capturePicture('transfers');
});
