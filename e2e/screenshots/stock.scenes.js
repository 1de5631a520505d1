import { randomUUID } from 'node:crypto';
import { formatNumber } from '../../src/utils/formatNumber';
import { scanCode } from '../support/app';
import { test } from './support/fixtures';
import { openStock, postPurchase, pressRow } from './support/stock';

test('Stock without products', async ({ page, owner, scene }) => {
  await scene.captureQueryStates('stock', '/products', () => openStock(page, scene, owner.account));
  await scene.waitForText('stock.emptyTitle');
  await scene.capturePicture('stock-empty');
});

test('Stock, its history and an adjustment', async ({ page, shop, shopData, scene }) => {
  const [tea, , , , soldOutProduct] = shop.products;
  const note = shopData.selectText('Damaged', '損壞', 200);
  await postPurchase(shop);
  await shop.issueInvoice();
  await shop.api.post('/stock-moves', { id: randomUUID(), productId: tea.id, delta: -2, note });
  await openStock(page, scene, shop.account);
  await scene.waitForText('stock.valueAtCost');
  await scene.capturePicture('stock');
  await scene.scrollToText('suppliers.title');
  await scene.capturePicture('stock-levels');

  await scene.captureQueryStates('stock-history', '/stock-moves', () =>
    pressRow(page, soldOutProduct.name),
  );
  await scene.waitForText('stock.noMovesTitle');
  await scene.capturePicture('stock-history-empty');
  await scene.pressButton('common.back');

  await scene.fillField('products.searchPlaceholder', tea.name);
  await scene.capturePicture('stock-search');
  await pressRow(page, tea.name);
  await scene.waitForText('stock.moveTitles.adjust');
  await scene.capturePicture('stock-history');

  await scene.pressButton('stock.adjust');
  await scene.pressButton('common.next');
  await scene.capturePicture('stock-adjust-invalid');
  await scene.fillField('stock.change', '-3');
  await scene.pressButton('stock.adjustReasons.damaged');
  await scene.capturePicture('stock-adjust');
  await scene.pressButton('common.next');
  await scene.capturePicture('stock-adjust-confirm');
});

test('A stock count', async ({ page, shop, scene }) => {
  const [tea, , , soyMilk] = shop.products;
  await openStock(page, scene, shop.account);
  await scene.captureQueryStates('count-list', '/stock-counts', () =>
    scene.pressButton('stockCounts.title'),
  );
  await scene.waitForText('stockCounts.emptyTitle');
  await scene.capturePicture('count-list-empty');
  await scene.pressButton('stockCounts.start');
  await scene.capturePicture('count-list-scope');
  await scene.pressButton('stockCounts.allProducts');
  await scene.capturePicture('count-form');

  await scene.pressButton('common.scan');
  await scanCode(page, tea.barcode);
  await scene.capturePicture('count-scanner');
  await pressRow(page, scene.t('stock.inStock', { stock: formatNumber(tea.stock) }));
  await scene.capturePicture('count-line');
  await scene.pressButton('common.save');
  await scene.pressButton('common.done');
  await scene.fillField('products.searchPlaceholder', soyMilk.name);
  await pressRow(page, soyMilk.name);
  await scene.fillField('stockCounts.countedQty', '5');
  await scene.pressButton('common.save');
  await scene.pressButton('common.clearSearch');
  await pressRow(page, new RegExp(`^${scene.t('stockCounts.filters.counted')}`));
  await scene.capturePicture('count-form-counted');

  await scene.captureQueryStates('count-review', '/stock-count-previews', () =>
    scene.pressButton('stockCounts.review'),
  );
  await scene.waitForText('stockCounts.differenceAtCost');
  await scene.capturePicture('count-review');
  await scene.pressButton('stockCounts.countAsZero');
  await scene.capturePicture('count-review-zero');
  await scene.pressButton('common.confirm');
  await scene.pressButton('stockCounts.post');
  await scene.capturePicture('count-review-confirm');
  await scene.pressButton('common.confirm');
  await scene.waitForText('stockCounts.start');
  await scene.capturePicture('count-list');

  await scene.captureQueryStates('count-detail', '/stock-counts/.+', () => pressRow(page, '#1'));
  await scene.waitForText('stockCounts.postedStatus');
  await scene.capturePicture('count-detail');
});
