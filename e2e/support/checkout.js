import { expect } from '@playwright/test';
import { getButton, getText, holdButton, openMenuEntry } from './app';

export function getNextButton(page) {
  return getButton(page, /^Next/);
}

export async function openDetailsStep(page) {
  await getNextButton(page).click();
  await expect(getText(page, 'Step 2 of 3')).toBeVisible();
}

/** Continues from Step 2, and returns when Step 1 shows the issued invoice. */
export async function confirmSale(page) {
  await getNextButton(page).click();
  await holdButton(getButton(page, 'Hold to confirm'));
  await expect(getText(page, 'Issued')).toBeVisible();
}

/** Sells two teas with a discount of 10, for a total of 90. */
export async function sellTea(page) {
  await openMenuEntry(page, 'Quick Checkout');
  await getButton(page, 'Add Tea').click();
  await getButton(page, 'Increase Tea').click();
  await openDetailsStep(page);
  await page.getByRole('textbox', { name: 'Discount' }).fill('10');
  await confirmSale(page);
}
