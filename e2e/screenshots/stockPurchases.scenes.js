import { setDevSwitch } from '../support/app';
import { test } from './support/fixtures';
import { createSupplier, openStock, postCount, postPurchase, pressRow } from './support/stock';

test('A first purchase', async ({ page, shop, scene }) => {
  await postCount(shop);
  await openStock(page, scene, shop.account);
  for (const list of ['suppliers', 'purchases']) {
    await scene.captureQueryStates(list, `/${list}`, () => scene.pressButton(`${list}.title`));
    await scene.waitForText(`${list}.emptyTitle`);
    await scene.capturePicture(`${list}-empty`);
    await scene.pressButton('common.back');
  }

  await scene.pressButton('stock.restock', { count: 2 });
  await scene.waitForText('stock.addNote');
  await scene.capturePicture('purchase-form');
  await scene.pressButton('checkout.pickProducts');
  await scene.capturePicture('purchase-picker');
  await scene.pressButton('common.done');
  await scene.pressButton('stock.addNote');
  await scene.capturePicture('purchase-form-note');
  await scene.pressButton('common.close');

  await pressRow(page, scene.t('purchases.form.post'));
  await scene.fillField('stock.unitCost', '18');
  await scene.capturePicture('purchase-form-line');
  await scene.pressButton('common.save');
  await setDevSwitch(page, 'Airplane mode', true);
  await pressRow(page, scene.t('purchases.form.post'));
  await scene.capturePicture('purchase-form-confirm');
  await scene.pressButton('common.confirm');
  await scene.waitForText('errors.NETWORK_UNAVAILABLE');
  await scene.capturePicture('purchase-form-offline');
  await scene.pressButton('common.cancel');

  await scene.pressButton('stock.discardDraft');
  await scene.capturePicture('purchase-form-discard');
  await scene.pressButton('common.discard');
  await scene.pressButton('purchases.title');
  await scene.pressButton('purchases.new');
  await scene.capturePicture('purchase-form-empty');
});

test('Suppliers and posted purchases', async ({ page, shop, shopData, scene }) => {
  const supplier = await createSupplier(shop.api, shopData);
  const wrongPurchase = await postPurchase(shop);
  await shop.api.post(`/purchases/${wrongPurchase.id}/reverse`);
  const note = shopData.selectText('Delivery slip A-2041', '送貨單 A-2041', 200);
  await postPurchase(shop, { supplierId: supplier.id, note });
  await openStock(page, scene, shop.account);

  await scene.pressButton('suppliers.title');
  await page.getByText(supplier.name).waitFor();
  await scene.capturePicture('suppliers');
  await pressRow(page, supplier.name);
  await scene.capturePicture('suppliers-edit');
  await scene.pressButton('common.delete');
  await scene.capturePicture('suppliers-delete');
  await scene.pressButton('common.cancel');
  await scene.pressButton('common.back');

  await scene.pressButton('purchases.title');
  await scene.waitForText('purchases.reversed');
  await scene.capturePicture('purchases');
  await scene.captureQueryStates('purchase-detail', '/purchases/.+', () => pressRow(page, '#2'));
  await scene.waitForText('purchases.received');
  await scene.capturePicture('purchase-detail');
  await scene.pressButton('purchases.reverse');
  await scene.capturePicture('purchase-detail-reverse');
  await scene.pressButton('common.cancel');

  await scene.pressButton('purchases.correct');
  await scene.capturePicture('purchase-form-correction');
  await pressRow(page, scene.t('purchases.correction.post'));
  await scene.capturePicture('purchase-form-correction-confirm');
  await scene.pressButton('common.cancel');
  await pressRow(page, supplier.name);
  await scene.capturePicture('purchase-form-supplier');
});
