import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { createLocalJWKSet, SignJWT } from 'jose';
import { hashSecret } from '../src/secrets.js';

export const FAKE_GOOGLE_CLIENT_ID = 'dev.apps.googleusercontent.com';

const ID_TOKEN_LIFETIME_SECONDS = 3600;

// Generated at start-up, so no key that signs test logins exists outside this process.
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const fakeGoogleKeySet = createLocalJWKSet({ keys: [publicKey.export({ format: 'jwk' })] });

/** Returns the Google identity of `email`, or a new identity when `email` is omitted. */
export function buildIdentity({ email, name = 'Chen Yi-chun' } = {}) {
  const address = (email ?? `new-${randomBytes(5).toString('hex')}@example.com`).toLowerCase();
  return { subject: `fake:${address}`, email: address, name };
}

/** Returns `{ idToken, nonceSecret }`, as the app holds them after Google's redirect. */
export async function signIdToken(identity, now, claimOverrides) {
  const nonceSecret = randomBytes(32).toString('hex');
  const issuedAtSeconds = Math.floor(now.getTime() / 1000);
  const idToken = await new SignJWT({
    iss: 'https://accounts.google.com',
    aud: FAKE_GOOGLE_CLIENT_ID,
    sub: identity.subject,
    email: identity.email,
    email_verified: true,
    name: identity.name,
    nonce: hashSecret(nonceSecret).toString('hex'),
    iat: issuedAtSeconds,
    exp: issuedAtSeconds + ID_TOKEN_LIFETIME_SECONDS,
    ...claimOverrides,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
  return { idToken, nonceSecret };
}
