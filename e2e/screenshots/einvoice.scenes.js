import { randomUUID } from 'node:crypto';
import { addPeriods, getPeriod } from '@palmtill/domain';
import { getButton, setDevSwitch, signIn } from '../support/app';
import { buildRangeFile } from '../support/einvoice';
import { chooseFile } from '../support/files';
import { addBranchStore } from '../support/products';
import { buildSummary, stubResponse } from './support/einvoiceResponses';
import { test } from './support/fixtures';

const PREVIOUS_PERIOD = addPeriods(getPeriod(new Date()), -1);

function openQrKey(page, scene) {
  return getButton(page, new RegExp(`^${scene.t('einvoice.qrKey.title')}`)).click();
}

function chooseRangeFile(page, scene, ranges) {
  return chooseFile(getButton(page, scene.t('einvoice.import.chooseFile')), buildRangeFile(ranges));
}

async function fillRange(scene, { prefix, start, end }) {
  await scene.fillField('einvoice.rangeForm.prefix', prefix);
  await scene.fillField('einvoice.rangeForm.start', start);
  await scene.fillField('einvoice.rangeForm.end', end);
}

test('E-invoice Management of a new store', async ({ page, owner, scene }) => {
  await scene.captureQueryStates('einvoice', /^\/(number-ranges|uploads\/summary)$/, async () => {
    await signIn(page, owner.account);
    await scene.openMenuEntry('EInvoice');
  });
  await scene.waitForText('einvoice.periods.firstTitle');
  await scene.capturePicture('einvoice-empty');

  await openQrKey(page, scene);
  await scene.capturePicture('qr-key');
  await scene.pressButton('common.save');
  await scene.capturePicture('qr-key-invalid');
  await scene.pressButton('common.back');

  await scene.pressButton('einvoice.addNumbers');
  await scene.capturePicture('range-form');
  await scene.pressButton('common.save');
  await scene.capturePicture('range-form-invalid');
  await fillRange(scene, { prefix: 'AB', start: '1', end: '50' });
  await scene.capturePicture('range-form-unaligned');
  await scene.pressButton('common.back');
  await scene.pressButton('common.discard');

  await stubResponse(page, '/uploads/summary', () => buildSummary({ sellerApproved: false }));
  await scene.pressButton('einvoice.importFile');
  await scene.waitForText('einvoice.approval.title');
  await scene.capturePicture('range-import-unapproved');
});

test('E-invoice Management of a chain', async ({ page, shop, shopData, scene }) => {
  const { taxId } = shop.store;
  await addBranchStore(shop, shopData.selectText('Station Branch', '車站店', 60));
  await signIn(page, shop.account);
  await scene.openMenuEntry('EInvoice');

  await scene.pressButton('einvoice.range.correct');
  await scene.capturePicture('range-form-correction');
  await scene.pressButton('einvoice.rangeForm.delete');
  await scene.capturePicture('range-form-delete');
  await scene.pressButton('common.cancel');
  await scene.pressButton('common.back');

  await scene.pressButton('einvoice.importFile');
  await scene.capturePicture('range-import');
  await chooseRangeFile(page, scene, []);
  await page.getByRole('alert').waitFor();
  await scene.capturePicture('range-import-error');
  await chooseRangeFile(page, scene, [
    { taxId, prefix: 'CD', start: 2000, end: 2499 },
    { taxId, prefix: 'AB', start: 1000, end: 1999 },
    { taxId: '04595252', prefix: 'EF', start: 0, end: 49 },
  ]);
  await scene.waitForText('einvoice.import.statuses.new');
  await scene.capturePicture('range-import-preview');
  await scene.pressButton('einvoice.split.title');
  await scene.capturePicture('range-import-split');
});

test('Periods and phones', async ({ page, shop, scene }) => {
  await shop.issueInvoice();
  const [range] = await shop.api.get('/number-ranges');
  await shop.api.post('/number-ranges/reserve', { id: randomUUID(), period: range.period });
  await stubResponse(page, '/number-ranges', () => [
    { ...range, next: 1413, remaining: 587 },
    { ...range, id: randomUUID(), period: PREVIOUS_PERIOD, prefix: 'ZY', remaining: 128 },
  ]);
  await stubResponse(page, '/unused-number-reports', () => [
    { period: PREVIOUS_PERIOD, unusedCount: 128, uploadState: 'uploaded', isSettled: false },
  ]);
  await stubResponse(page, '/uploads/summary', () => buildSummary({ uploadedCount: 413 }));
  await signIn(page, shop.account);
  await scene.openMenuEntry('EInvoice');
  await scene.waitForText('einvoice.range.onThisPhone');
  await scene.capturePicture('einvoice');
  await setDevSwitch(page, 'Airplane mode', true);
  await scene.capturePicture('einvoice-offline-cached');
  await setDevSwitch(page, 'Airplane mode', false);
  await scene.scrollToText('einvoice.phonesAndPrinting');
  await scene.capturePicture('einvoice-past-period');

  await scene.captureQueryStates('phones', '/devices', () =>
    scene.pressButton('einvoice.devices.title'),
  );
  await scene.waitForText('einvoice.devices.current');
  await scene.capturePicture('phones');
  await scene.pressButton('einvoice.devices.signOutLabel', { name: 'Back office' });
  await scene.capturePicture('phones-sign-out');
});
