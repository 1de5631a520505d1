import { getButton, setDevSwitch, signIn } from '../support/app';
import { findPrintedSlips } from '../support/printing';
import { test } from './support/fixtures';

const SCAN_DURATION_MS = 10_000;

function pressRow(page, title) {
  return getButton(page, new RegExp(`^${title}`)).click();
}

test('Pairing a printer', async ({ page, owner, scene }) => {
  await page.clock.install();
  await signIn(page, owner.account);
  await setDevSwitch(page, 'Bluetooth permission denied', true);
  await setDevSwitch(page, 'Bluetooth off', true);
  await setDevSwitch(page, 'Printer absent', true);
  await page.goto('/printer');
  await scene.waitForText('printer.scan.deniedTitle');
  await scene.capturePicture('printer-denied');

  await setDevSwitch(page, 'Bluetooth permission denied', false);
  await page.goto('/printer');
  await scene.waitForText('printer.scan.offTitle');
  await scene.capturePicture('printer-bluetooth-off');

  await setDevSwitch(page, 'Bluetooth off', false);
  await scene.capturePicture('printer-searching');
  await page.clock.fastForward(SCAN_DURATION_MS);
  await scene.capturePicture('printer-empty');

  await setDevSwitch(page, 'Printer absent', false);
  await scene.pressButton('printer.scan.again');
  await pressRow(page, 'Shop Speaker');
  await scene.waitForText('errors.PRINTER_UNSUPPORTED');
  await scene.capturePicture('printer-devices');

  await pressRow(page, 'Virtual Printer');
  await scene.waitForText('printer.connectionStates.connected');
  await scene.capturePicture('printer');

  await setDevSwitch(page, 'Printer absent', true);
  await scene.pressButton('printer.reconnect');
  await scene.waitForText('errors.PRINTER_UNREACHABLE');
  await scene.capturePicture('printer-unreachable');

  await scene.pressButton('printer.forget.action');
  await scene.capturePicture('printer-forget');
});

test('Printing an invoice', async ({ page, shop, scene }) => {
  const { number } = await shop.issueInvoice({ buyerTaxId: '04595252' });
  await signIn(page, shop.account);
  await pressRow(page, number);
  await scene.pressButton('invoices.sharePdf');
  await scene.capturePicture('print-share-original');
  await scene.pressButton('printer.shareOriginal.confirm');
  await scene.capturePicture('print-pdf');
  await getButton(page, 'Close').click();

  await scene.pressButton('invoices.reprint');
  await scene.capturePicture('print-unpaired');
  await pressRow(page, scene.t('printer.failure.pair'));
  await pressRow(page, 'Virtual Printer');
  await scene.pressButton('common.done');
  await scene.waitForText('invoices.printCount', { count: 2 });

  await setDevSwitch(page, 'Printer disconnects mid-job', true);
  await scene.pressButton('invoices.reprint');
  await scene.waitForText('errors.PRINT_INTERRUPTED');
  await scene.capturePicture('print-failed');

  await scene.pressButton('common.close');
  await setDevSwitch(page, 'Printer disconnects mid-job', false);
  await scene.pressButton('invoices.reprint');
  await scene.waitForText('invoices.printCount', { count: 3 });
  await (await findPrintedSlips(page, /補印/)).first().waitFor();
  await scene.capturePicture('print-paper');
});
