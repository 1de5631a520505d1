import { z } from 'zod';
import { normalizeTypedCode, normalizeTypedText } from './typedText.js';

export const INVITE_LIFETIME_DAYS = 7;

const MAX_EMAIL_LENGTH = 254;

/** Parses to the address in lower case. */
export const inviteSchema = z.object({
  email: z
    .string('EMAIL_INVALID')
    .overwrite((text) => normalizeTypedText(text).toLowerCase())
    .max(MAX_EMAIL_LENGTH, 'EMAIL_INVALID')
    .pipe(z.email('EMAIL_INVALID')),
});

function extractInviteCode(text) {
  return normalizeTypedCode(text).split('CODE=').pop().replace(/[\s-]/g, '');
}

/** Parses a typed code, or a pasted invite link, to the code's 20 hexadecimal digits. */
export const inviteCodeSchema = z.object({
  code: z
    .string('INVITE_CODE_INVALID')
    .overwrite(extractInviteCode)
    .regex(/^[0-9A-F]{20}$/, 'INVITE_CODE_INVALID'),
});

/** Returns the key that all spellings of one Google account's address share. */
export function normalizeEmail(email) {
  const [localPart, domain] = email.toLowerCase().split('@');
  if (domain !== 'gmail.com' && domain !== 'googlemail.com') return email.toLowerCase();
  // Gmail ignores dots and everything after a plus sign.
  return `${localPart.split('+')[0].replaceAll('.', '')}@gmail.com`;
}
