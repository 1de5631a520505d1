import { randomUUID } from 'node:crypto';
import { getPeriod } from '@palmtill/domain';
import { getButton, getField, getText, openMenuEntry, signIn } from './support/app';
import { addNumberRange } from './support/arrange';
import { buildRangeFile, isolateSeller } from './support/einvoice';
import { chooseFile } from './support/files';
import { expect, test } from './support/fixtures';
import { arrangeTeaSale } from './support/invoices';
import { addBranchStore } from './support/products';

async function openManagement(page, owner) {
  await signIn(page, owner.account);
  await openMenuEntry(page, 'E-invoice Management');
}

test('an unused range is corrected although this phone holds its numbers', async ({
  page,
  owner,
}) => {
  await addNumberRange(owner.api, { start: 0, end: 499 });
  await openManagement(page, owner);
  await expect(getText(page, 'On this phone')).toBeVisible();

  await getButton(page, 'Correct or delete').click();
  await getField(page, 'Prefix').fill('CD');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'CD 00000000 – 00000499')).toBeVisible();
});

test("a range file is split between two stores, without another tax ID's row", async ({
  page,
  owner,
}) => {
  const file = buildRangeFile([
    { taxId: owner.store.taxId, prefix: 'AB', start: 1000, end: 1499 },
    { taxId: '04595252', prefix: 'CD', start: 0, end: 49 },
  ]);
  await addBranchStore(owner, 'Station');
  await openManagement(page, owner);

  await getButton(page, 'Import file').click();
  await chooseFile(getButton(page, 'Choose file'), file);
  await expect(getText(page, 'These numbers belong to another tax ID.')).toBeVisible();
  await getButton(page, 'Split between stores').click();
  await getField(page, 'Station').fill('3');
  await getButton(page, 'Done').click();
  await getField(page, 'Business address').fill('臺北市大安區永康街1號');
  await getButton(page, 'Import 500 numbers').click();

  await expect(getText(page, 'AB 00001000 – 00001349')).toBeVisible();
});

test('a rejected donation code is corrected and the invoice is uploaded', async ({
  page,
  owner,
}) => {
  const setTurnkeyBehavior = await isolateSeller(owner.api);
  await setTurnkeyBehavior({ mode: 'reject', errorCode: 'E1001' });
  await arrangeTeaSale(owner, { donationCode: '000' });
  await openManagement(page, owner);
  await getButton(page, 'See why').click();
  await setTurnkeyBehavior({ mode: 'accept' });

  await getButton(page, 'Correct and resend').click();
  await getField(page, 'Donation code').fill('8999');
  await getButton(page, 'Resend').click();

  await expect(getText(page, 'No failed uploads')).toBeVisible();
  await expect.poll(() => owner.api.get('/uploads/summary')).toMatchObject({ uploadedCount: 1 });
});

test('an expired upload is settled, and then reopened', async ({ page, owner }) => {
  const setTurnkeyBehavior = await isolateSeller(owner.api);
  await setTurnkeyBehavior({ mode: 'reject', errorCode: 'E0207' });
  await arrangeTeaSale(owner);
  await openManagement(page, owner);
  await getButton(page, 'See why').click();

  await getButton(page, 'Mark as settled').click();
  await getButton(page, 'Confirm').click();
  await expect(getText(page, 'Nothing needs your attention.')).toBeVisible();

  await page.getByRole('radio', { name: 'Settled 1' }).click();
  await getButton(page, 'Reopen').click();
  await expect(getButton(page, 'Mark as settled')).toBeVisible();
});

test('a lost phone is signed out and keeps its numbers', async ({ page, owner }) => {
  await addNumberRange(owner.api);
  await owner.api.post('/number-ranges/reserve', {
    id: randomUUID(),
    period: getPeriod(new Date()),
  });
  await openManagement(page, owner);

  await getButton(page, 'Phones').click();
  await getButton(page, 'Sign out Back office').click();
  await getButton(page, 'Sign out').click();

  await expect(getText(page, 'Signed out')).toBeVisible();
  await expect(getText(page, '50 left')).toBeVisible();
  await expect(owner.api.get('/number-ranges')).rejects.toThrow('401');
});
