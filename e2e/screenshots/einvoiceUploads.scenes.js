import { signIn } from '../support/app';
import { buildFailedUploads, buildSummary, stubResponse } from './support/einvoiceResponses';
import { test } from './support/fixtures';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

test('Failed uploads', async ({ page, shop, scene }) => {
  const invoice = await shop.issueInvoice();
  let uploads = buildFailedUploads(invoice);
  await stubResponse(page, '/uploads/summary', () =>
    buildSummary({
      pendingCount: 3,
      failedCount: uploads.filter(({ settledAt }) => !settledAt).length,
      settledCount: uploads.filter(({ settledAt }) => settledAt).length,
      uploadedCount: 409,
      oldestUnsentAt: new Date(Date.now() - THREE_DAYS_MS),
      nextAttemptAt: new Date(),
    }),
  );
  await stubResponse(page, '/uploads/failed', (query) => ({
    items: uploads.filter(({ settledAt }) => String(settledAt !== null) === query.get('isSettled')),
    nextCursor: null,
  }));
  await signIn(page, shop.account);
  await scene.waitForText('einvoice.alerts.overdueTitle');
  await scene.capturePicture('home-upload-overdue');
  await scene.pressButton('einvoice.alerts.view');
  await scene.capturePicture('einvoice-failures');

  await scene.captureQueryStates('failed-uploads', '/uploads/failed', () =>
    scene.pressButton('einvoice.uploads.seeCauses'),
  );
  await scene.waitForText('einvoice.causes.expired');
  await scene.capturePicture('failed-uploads');
  await scene.pressButton('einvoice.correction.open');
  await scene.capturePicture('failed-uploads-correction');
  await scene.pressButton('common.close');
  await scene.pressButton('einvoice.settlement.open');
  await scene.capturePicture('failed-uploads-settlement');
  await scene.pressButton('common.cancel');
  await page.getByRole('radio', { name: scene.t('einvoice.failed.settled') }).click();
  await scene.waitForText('einvoice.causes.duplicate');
  await scene.capturePicture('failed-uploads-settled');

  uploads = [];
  await scene.waitForText('einvoice.failed.emptyTitle');
  await scene.capturePicture('failed-uploads-empty');
});
