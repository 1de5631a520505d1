import { submitStoreSetup } from './support/accounts';
import { chooseAccount, getButton, getField, getText, openMenuEntry } from './support/app';
import { sellTea } from './support/checkout';
import { expect, test } from './support/fixtures';

async function submitForm(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

test('a new account goes from sign-in to an uploaded invoice, using only the app', async ({
  page,
}) => {
  await test.step('set up the store', async () => {
    await chooseAccount(page, 'New account');
    await submitStoreSetup(page, 'Corner Tea');
  });

  await test.step('add invoice numbers', async () => {
    await openMenuEntry(page, 'E-invoice Management');
    await getButton(page, 'Add numbers').click();
    await submitForm(page, {
      Prefix: 'AB',
      'Start number': '00000001',
      'End number': '00000050',
      'Business address': '臺北市大安區永康街1號',
    });
  });

  await test.step('add Tea', async () => {
    await openMenuEntry(page, 'Products');
    await getButton(page, 'Add category').click();
    await submitForm(page, { 'Category name': 'Drinks' });
    await getButton(page, /^Drinks/).click();
    await getButton(page, 'Add product').click();
    await submitForm(page, { Name: 'Tea', Price: '50', Stock: '10' });
    await getButton(page, 'Back').click();
  });

  await sellTea(page);

  await getButton(page, /AB00000001/).click();
  await expect(getText(page, 'Uploaded')).toBeVisible();
  await expect(getText(page, /^Total\$90$/)).toBeVisible();
  await expect(getText(page, /^Tax included \(5%\)\$4$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Pick products').click();
  await expect(getText(page, 'Stock 8')).toBeVisible();
});
