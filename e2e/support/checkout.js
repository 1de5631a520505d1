import { expect } from '@playwright/test';
import { getButton, getField, getText, holdButton, openMenuEntry, signIn } from './app';
import { addNumberRange, createTea } from './arrange';

/** Adds Tea and 50 numbers, opens checkout, and returns Tea once the phone holds the numbers. */
export async function openTeaCheckout(page, owner) {
  const [tea] = await Promise.all([createTea(owner.api), addNumberRange(owner.api)]);
  await signIn(page, owner.account);
  await getButton(page, 'Quick Checkout').click();
  await expect(getText(page, '50 invoice numbers left')).toBeVisible();
  await expect(getButton(page, 'Add Tea')).toBeVisible();
  return tea;
}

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
  await getField(page, 'Discount').fill('10');
  await confirmSale(page);
}
