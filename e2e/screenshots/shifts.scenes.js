import { randomUUID } from 'node:crypto';
import { MAX_CASH_MOVE_REASON_LENGTH } from '@palmtill/domain';
import { getButton, setDevSwitch, signIn } from '../support/app';
import { holdConfirmButton, pressNext } from './support/checkout';
import { test } from './support/fixtures';

async function sellProduct({ page, shop, scene }) {
  await scene.openMenuEntry('Checkout');
  await scene.pressButton('checkout.addProduct', shop.products[2]);
  await pressNext({ page, scene });
  await pressNext({ page, scene });
  await holdConfirmButton({ page, scene });
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

test('A shift, from its opening to its report', async ({ page, shop, shopData, scene }) => {
  await signIn(page, shop.account);
  await scene.captureQueryStates('shift', /^\/shifts/, () => scene.openMenuEntry('Shift'));
  await scene.waitForText('shifts.emptyTitle');
  await scene.capturePicture('shift-empty');

  await scene.pressButton('shifts.openShift');
  await scene.fillField('shifts.openingFloat', '3000');
  await scene.capturePicture('shift-opening');

  await scene.pressButton('shifts.confirmOpen');
  await scene.pressButton('shifts.directions.out');
  await scene.fillField('shifts.amount', '120');
  const reason = shopData.selectText('Supplies', '雜項支出', MAX_CASH_MOVE_REASON_LENGTH);
  await scene.fillField('shifts.reason', reason);
  await scene.capturePicture('shift-cash-move');

  await scene.pressButton('common.save');
  await scene.waitForText('shifts.cashMoves');
  await scene.capturePicture('shift');

  await sellProduct({ page, shop, scene });
  await scene.openMenuEntry('Shift');
  await scene.pressButton('shifts.closeShift');
  await scene.fillField('shifts.countedCash', '3025');
  await scene.capturePicture('shift-closing');

  await scene.pressButton('shifts.confirmClose');
  await scene.waitForText('shifts.expectedCash');
  await scene.capturePicture('shift-report');

  await scene.scrollToText('shifts.byPaymentMethod');
  await scene.capturePicture('shift-report-sales');

  await scene.pressButton('common.back');
  await setDevSwitch(page, 'Airplane mode', true);
  await scene.capturePicture('shift-history-offline');
});

test('A shift that is open on another phone', async ({ page, owner, scene }) => {
  const shift = await owner.api.post('/shifts', { id: randomUUID(), openingFloat: 3000 });
  await signIn(page, owner.account);
  await scene.openMenuEntry('Shift');
  await scene.captureQueryStates('shift-detail', `/shifts/${shift.id}`, () =>
    getButton(page, new RegExp(`^${shift.userName}`)).click(),
  );
  await scene.waitForText('shifts.openingFloat');
  await scene.capturePicture('shift-detail');
});
