import { expect } from '@playwright/test';
import { getButton, getText } from './app';

export function addQrKey(api) {
  return api.patch('/stores/current', { qrKey: '6647A889B4B5912BECB5D01065CCD670' });
}

/** Pairs the virtual printer from the sheet that a print action opens, which resumes that print. */
export async function pairFromPrompt(page) {
  await getButton(page, /^Pair a printer/).click();
  await getButton(page, /^Virtual Printer/).click();
  await expect(getText(page, 'Connected')).toBeVisible();
  await getButton(page, 'Done').click();
}

/** Opens the virtual printer's output, and returns a locator for the slips that match `pattern`. */
export async function findPrintedSlips(page, pattern) {
  await getButton(page, 'Dev panel').click();
  await getButton(page, 'Printed paper').click();
  return page.getByRole('img', { name: pattern });
}
