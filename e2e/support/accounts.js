import { randomUUID } from 'node:crypto';
import { createApiClient } from './api';
import { getButton, getField } from './app';

function createEmail() {
  return `cashier-${randomUUID().slice(0, 8)}@example.com`;
}

/** Invites `email`. A new address becomes a cashier when it signs in. */
export function inviteCashier(api, email = createEmail()) {
  return api.post('/invites', { id: randomUUID(), email });
}

/** Returns the link of the last mail that the server's SMTP sink received for `email`. */
export async function fetchInviteLink(email) {
  const mails = await createApiClient().get(`/dev/mails?to=${encodeURIComponent(email)}`);
  return mails.at(-1).link;
}

export async function submitStoreSetup(page, name) {
  await getField(page, 'Store name').fill(name);
  await getField(page, 'Business tax ID').fill('12345675');
  await getButton(page, 'Create store').click();
}
