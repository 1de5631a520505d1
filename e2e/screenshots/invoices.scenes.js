import { randomUUID } from 'node:crypto';
import { MAX_ORDER_NUMBER_LENGTH, MAX_VOID_REASON_LENGTH } from '@palmtill/domain';
import { getField, scanCode, setDevSwitch, signIn } from '../support/app';
import { TEA_BARCODE } from '../support/arrange';
import { openInvoice } from '../support/invoices';
import { stubResponse } from './support/einvoiceResponses';
import { test } from './support/fixtures';

async function issuePrintedInvoice(shop) {
  const invoice = await shop.issueInvoice({ buyerTaxId: '04595252' });
  await shop.api.put(`/invoices/${invoice.id}/print-count`, { printCount: 1 });
  return invoice;
}

test('Invoice lookup', async ({ page, shop, scene }) => {
  await signIn(page, shop.account);
  await scene.waitForText('home.emptyTitle');
  await scene.captureQueryStates('invoice-lookup', '/invoices', () =>
    scene.openMenuEntry('InvoiceLookup'),
  );
  await scene.waitForText('lookup.empty');
  await scene.capturePicture('invoice-lookup-empty');

  await setDevSwitch(page, 'Airplane mode', true);
  await issuePrintedInvoice(shop);
  const { id } = await issuePrintedInvoice(shop);
  const lines = [{ lineId: 1, qty: 1, amount: 45 }];
  await shop.api.post(`/invoices/${id}/allowances`, { id: randomUUID(), lines });
  await shop.issueInvoice({ carrier: '/AB12+34', discount: null });
  await setDevSwitch(page, 'Airplane mode', false);
  await scene.waitForText('lookup.groups.printed');
  await scene.capturePicture('invoice-lookup');

  await scene.pressButton('lookup.scan');
  await scanCode(page, TEA_BARCODE);
  await scene.waitForText('lookup.notInvoiceCode');
  await scene.capturePicture('invoice-lookup-scanner');
  await scanCode(page, 'ZZ00000000');
  await scene.waitForText('lookup.noMatch');
  await scene.capturePicture('invoice-lookup-no-match');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.fillField('lookup.placeholder', '04595252');
  await scene.waitForText('lookup.offline');
  await scene.capturePicture('invoice-lookup-offline-cached');
});

test('Invoice Detail and a void', async ({ page, shop, shopData, scene }) => {
  const { id, number } = await issuePrintedInvoice(shop);
  await signIn(page, shop.account);
  await scene.captureQueryStates('invoice-detail', `/invoices/${id}`, () =>
    openInvoice(page, number),
  );
  await scene.waitForText('invoices.total');
  await scene.waitForText('invoices.uploadStates.uploaded');
  await scene.capturePicture('invoice-detail');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.pressButton('invoices.void');
  await scene.capturePicture('void-invoice-offline');
  await scene.pressButton('common.back');
  await scene.pressButton('invoices.allowance');
  await scene.capturePicture('allowance-offline');
  await scene.pressButton('common.back');
  await scene.waitForText('invoices.offlineWithCopy');
  await scene.capturePicture('invoice-detail-offline-cached');
  await setDevSwitch(page, 'Airplane mode', false);

  await scene.pressButton('invoices.void');
  await scene.capturePicture('void-invoice');
  const reason = shopData.selectText('Wrong items', '品項錯誤', MAX_VOID_REASON_LENGTH);
  await scene.fillField('voids.reason', reason);
  await page.getByRole('checkbox').click();
  await scene.capturePicture('void-invoice-filled');
  await scene.pressButton('invoices.void');
  await scene.capturePicture('void-invoice-confirm');
  await scene.pressButton('voids.title');
  await scene.waitForText('invoices.reissue');
  await scene.capturePicture('invoice-detail-voided');
});

test('Allowances', async ({ page, shop, shopData, scene }) => {
  const orderNumber = shopData.selectText('A1024', 'A1024', MAX_ORDER_NUMBER_LENGTH);
  const invoice = await shop.issueInvoice({ carrier: '/AB12+34', orderNumber });
  const [firstLine, secondLine] = invoice.lines;
  const refundField = getField(page, scene.t('allowances.refundFor', secondLine));
  await signIn(page, shop.account);
  await openInvoice(page, invoice.number);

  await scene.pressButton('invoices.allowance');
  await scene.capturePicture('allowance');
  await scene.pressButton('common.increaseItem', firstLine);
  await refundField.fill(String(secondLine.amount));
  await scene.capturePicture('allowance-invalid');
  await refundField.fill('20');
  await page.getByRole('button', { name: scene.t('allowances.issue') }).click();
  await scene.capturePicture('allowance-confirm');
  await scene.pressButton('common.confirm');
  await scene.scrollToText('allowances.sectionTitle');
  await scene.capturePicture('invoice-detail-allowance');

  await scene.pressButton('invoices.void');
  await scene.capturePicture('void-invoice-refused');
  await scene.pressButton('voids.giveAllowance');
  await scene.pressButton('allowances.returnAll');
  await page.getByRole('button', { name: scene.t('allowances.issue') }).click();
  await scene.pressButton('common.confirm');
  await scene.pressButton('invoices.allowance');
  await scene.capturePicture('allowance-refused');
  await scene.pressButton('common.back');

  await scene.pressButton('allowances.void');
  await scene.pressButton('voids.reasons.returnCancelled');
  await scene.capturePicture('invoice-detail-void-allowance');
  await scene.pressButton('invoices.void');
  await scene.waitForText('allowances.voided');
  await scene.capturePicture('invoice-detail-allowance-voided');

  await stubResponse(page, `/invoices/${invoice.id}`, () => ({
    ...invoice,
    uploadState: 'failed',
  }));
  await scene.pressButton('common.back');
  await openInvoice(page, invoice.number);
  await scene.waitForText('invoices.uploadFailed');
  await scene.capturePicture('invoice-detail-upload-failed');
});
