import { randomUUID } from 'node:crypto';
import { MAX_ORDER_NUMBER_LENGTH } from '@palmtill/domain';
import { getButton, holdButton, setDevSwitch, signIn } from '../support/app';
import { addNumberRange } from '../support/arrange';
import { chooseFile } from '../support/files';
import { buildOrderFile } from '../support/onlineOrders';
import { test } from './support/fixtures';

const PASSWORD_REQUIRED = {
  status: 400,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'FILE_PASSWORD_REQUIRED', message: 'The scene refused this file.' },
};

function createOrderSteps(page, scene, { selectText }) {
  const pressRow = (title) => getButton(page, new RegExp(`^${title}`)).click();
  const extendOrderNumber = (text) => selectText(text, text, MAX_ORDER_NUMBER_LENGTH);
  return {
    pressRow,
    selectStatus: (status) => pressRow(`${scene.t(`onlineOrders.statuses.${status}`)} \\d+$`),
    confirmOrders: () => holdButton(getButton(page, scene.t('checkout.holdToConfirm'))),
    importRows(rows) {
      const name = `${selectText('orders-0108', '官網訂單0108', 80)}.csv`;
      const file = buildOrderFile(
        name,
        rows.map((row) => row.replace(/^WEB-\d+/, extendOrderNumber)),
      );
      return chooseFile(getButton(page, scene.t('onlineOrders.chooseFile')), file);
    },
  };
}

test('Online Orders of a new store', async ({ page, owner, shopData, scene }) => {
  const { importRows, confirmOrders } = createOrderSteps(page, scene, shopData);
  await owner.api.patch('/stores/current', { collectsShipping: true });
  await signIn(page, owner.account);
  await scene.captureQueryStates('online-orders', '/order-imports', () =>
    scene.openMenuEntry('OnlineOrders'),
  );
  await scene.waitForText('onlineOrders.emptyTitle');
  await scene.capturePicture('online-orders-empty');

  await importRows([',,Tea,1,50,,,']);
  await scene.waitForText('errors.ORDER_NUMBER_MISSING', { rowNumber: 2 });
  await scene.capturePicture('online-orders-refused-file');

  await page.route(/order-imports\?/, (route) => route.fulfill(PASSWORD_REQUIRED), { times: 1 });
  await importRows(Array.from({ length: 10 }, (_, index) => `WEB-1023${index},,Tea,2,50,60,,`));
  await page.getByLabel(scene.t('onlineOrders.password.label')).fill('345678');
  await scene.capturePicture('online-orders-password');

  await scene.captureQueryStates('order-import', /^\/order-imports\/[^/]+$/, () =>
    scene.pressButton('onlineOrders.password.open'),
  );
  await scene.pressButton('onlineOrders.shipping.change');
  await scene.capturePicture('order-import-shipping');
  await scene.pressButton('common.cancel');
  await scene.capturePicture('order-import-too-few-numbers');

  await page.getByPlaceholder(scene.t('onlineOrders.search')).pressSequentially('999');
  await scene.capturePicture('order-import-no-match');

  await addNumberRange(owner.api);
  await setDevSwitch(page, 'Airplane mode', true);
  await setDevSwitch(page, 'Airplane mode', false);
  await confirmOrders();
  await scene.pressButton('onlineOrders.sharePdf');
  await scene.waitForText('printer.qrKey.title');
  await scene.capturePicture('print-missing-qr-key');
});

test('Invoicing an order file', async ({ page, shop, shopData, scene }) => {
  const steps = createOrderSteps(page, scene, shopData);
  const [tea, cake] = shop.products.map(({ name, price }) => `${name},2,${price}`);
  const listing = shopData.selectText('Mango Gift Box', '現貨 愛文芒果乾禮盒', 120);
  await shop.api.patch('/stores/current', { collectsShipping: true });
  await signIn(page, shop.account);
  await scene.openMenuEntry('OnlineOrders');

  async function captureOrder(orderNumber, name) {
    await steps.pressRow(orderNumber);
    await scene.capturePicture(`order-sheet-${name}`);
  }

  await steps.importRows([
    `WEB-10231,,${tea},60,20,04595252`,
    `WEB-10231,,${listing},1,380,60,20,04595252`,
    `WEB-10232,,${cake},60,,`,
    `WEB-10233,,${tea},,,04595253`,
    `WEB-10234,Unpaid,${tea},60,,`,
    `WEB-10235,,${listing},1.5,380,,,`,
  ]);
  await scene.waitForText('onlineOrders.readyOrders', { count: 2 });
  await scene.capturePicture('order-import');
  await scene.pressButton('onlineOrders.items.link');
  await scene.capturePicture('order-items');
  await steps.pressRow(listing.slice(0, 5));
  await scene.capturePicture('order-item-link');
  await steps.pressRow(shop.products[2].name);
  await scene.pressButton('common.done');
  await captureOrder('WEB-10231', 'ready');
  await scene.pressButton('common.close');

  await steps.selectStatus('faulty');
  await scene.capturePicture('order-import-faulty');
  await captureOrder('WEB-10235', 'faulty');
  await scene.pressButton('common.close');
  await captureOrder('WEB-10233', 'mistyped-tax-id');
  await scene.pressButton('onlineOrders.buyer.edit');
  await scene.capturePicture('order-buyer');
  await scene.pressButton('common.save');
  await scene.capturePicture('order-buyer-confirmation');
  await scene.pressButton('stores.checksumConfirm');
  await scene.waitForText('onlineOrders.statusHints.ready');
  await scene.pressButton('common.close');

  const issueRoute = new Promise((resolve) => {
    page.route(/order-imports\/.*\/invoices$/, resolve, { times: 1 });
  });
  await steps.confirmOrders();
  await scene.capturePicture('order-import-issuing');
  await (await issueRoute).continue();
  await scene.waitForText('onlineOrders.unprinted', { count: 3 });
  await scene.capturePicture('order-import-invoiced');

  await scene.pressButton('onlineOrders.printAll');
  await steps.pressRow(scene.t('printer.failure.pair'));
  await steps.pressRow('Virtual Printer');
  await setDevSwitch(page, 'Printer has a small buffer', true);
  await scene.pressButton('common.done');
  await scene.waitForText('printer.progress.count', { doneCount: 1, totalCount: 3 });
  await scene.capturePicture('print-progress');
  await scene.pressButton('printer.progress.stop');
  await scene.pressButton('common.back');
  await scene.capturePicture('online-orders');

  const { items } = await shop.api.get('/invoices');
  const { id } = items.find(({ orderNumber }) => orderNumber.startsWith('WEB-10232'));
  const voidRecord = { id: randomUUID(), reason: 'Tax ID', isProofReturned: true };
  await shop.api.post(`/invoices/${id}/void`, voidRecord);
  await steps.importRows([`WEB-10232,,${cake},60,,`, `WEB-10233,Cancelled,${tea},,,`]);
  await scene.waitForText('onlineOrders.nothingReady');
  await scene.capturePicture('order-import-corrections');
  await captureOrder('WEB-10233', 'cancelled');
  await scene.pressButton('common.close');
  await steps.selectStatus('voided');
  await captureOrder('WEB-10232', 'voided');
  await scene.pressButton('onlineOrders.invoiceAgain');
  await scene.waitForText('onlineOrders.statusHints.ready');
  await scene.capturePicture('order-sheet-ready-again');
});
