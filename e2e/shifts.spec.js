import { randomUUID } from 'node:crypto';
import { getButton, getField, getText, openMenuEntry, setDevSwitch, signIn } from './support/app';
import { openTeaCheckout, sellTea } from './support/checkout';
import { expect, test } from './support/fixtures';
import { findPrintedSlips, pairFromPrompt } from './support/printing';

test('closing a shift sends its queued sale, and shows the cash difference', async ({
  page,
  owner,
}) => {
  await openTeaCheckout(page, owner);
  await openMenuEntry(page, 'Shift');
  await getButton(page, 'Open shift').click();
  await getField(page, 'Opening float').fill('1000');
  await getButton(page, 'Start shift').click();
  await getButton(page, 'Cash out').click();
  await getField(page, 'Amount').fill('120');
  await getButton(page, 'Supplies').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, '−$120')).toBeVisible();
  await setDevSwitch(page, 'Refusing API', true);
  await sellTea(page);
  await setDevSwitch(page, 'Refusing API', false);

  await openMenuEntry(page, 'Shift');
  await getButton(page, 'Close shift').click();
  await expect(getText(page, '1 invoice on this phone will be sent first.')).toBeVisible();
  await getField(page, 'Counted cash').fill('965');
  await getButton(page, 'Close and see the report').click();

  await expect(getText(page, /^Expected cash\$970$/)).toBeVisible();
  await expect(getText(page, '$5 short')).toBeVisible();
});

test("a closed shift's slip is printed", async ({ page, owner }) => {
  const shift = await owner.api.post('/shifts', { id: randomUUID(), openingFloat: 1000 });
  await owner.api.post(`/shifts/${shift.id}/close`, { countedCash: 980 });
  await signIn(page, owner.account);
  await openMenuEntry(page, 'Shift');
  await getButton(page, /\$20 short/).click();

  await getButton(page, 'Print slip').click();
  await pairFromPrompt(page);

  await expect(
    await findPrintedSlips(page, /Shift report.*Cash difference\s+-\$20/s),
  ).toBeVisible();
});
