import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { decodeJwt, errors, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { buildIdentity, signIdToken } from '../../dev/fakeGoogle.js';
import { verifyGoogleIdToken } from '../../src/features/auth/googleIdToken.js';
import { createLogger } from '../../src/logger.js';
import { createOwner } from '../factories/accounts.js';
import { createTestInvite } from '../factories/invites.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ logger: createLogger({ level: 'silent' }) });

function createCredentials(claimOverrides, identity = buildIdentity()) {
  return signIdToken(identity, server.clock.now(), claimOverrides);
}

function postSignIn(credentials) {
  const device = { installationId: randomUUID(), deviceName: 'Pixel 8' };
  return server.client.post('/auth/google').send({ ...credentials, ...device });
}

test('the first sign-in creates a user with no store', async () => {
  const credentials = await createCredentials({ email: 'Mei@Example.com', name: '林美玲' });

  const response = await postSignIn(credentials).expect(200);

  expect(response.body).toMatchObject({
    firstSignIn: true,
    user: { email: 'mei@example.com', name: '林美玲' },
    stores: [],
  });
});

test("a later sign-in returns the user's stores", async () => {
  const owner = await createOwner(server, { name: 'Corner Tea' });

  const response = await postSignIn(await createCredentials({}, buildIdentity(owner.user)));

  expect(response.body).toMatchObject({ firstSignIn: false, stores: [{ name: 'Corner Tea' }] });
});

test('a user whose Google address changed keeps their account', async () => {
  const owner = await createOwner(server);
  const credentials = await createCredentials(
    { email: 'renamed@example.com' },
    buildIdentity(owner.user),
  );

  const response = await postSignIn(credentials);

  expect(response.body.user).toMatchObject({ id: owner.user.id, email: 'renamed@example.com' });
});

test('a changed Google address shows in the staff list', async () => {
  const owner = await createOwner(server);

  await postSignIn(
    await createCredentials({ email: 'lin@example.com' }, buildIdentity(owner.user)),
  );

  const response = await owner.client.get('/staff');
  expect(response.body.members).toMatchObject([{ email: 'lin@example.com' }]);
});

test("another Google subject with an owner's address does not get their stores", async () => {
  const owner = await createOwner(server);

  const response = await postSignIn(await createCredentials({ email: owner.user.email }));

  expect(response.body).toMatchObject({ firstSignIn: true, stores: [] });
});

test('the issuer is accepted without its scheme', async () => {
  const response = await postSignIn(await createCredentials({ iss: 'accounts.google.com' }));

  expect(response.status).toBe(200);
});

test.each([
  ['another issuer', { iss: 'https://accounts.example.com' }],
  ['another audience', { aud: 'other.apps.googleusercontent.com' }],
  ['a past expiry', { exp: Date.parse('2027-01-08T05:59:59Z') / 1000 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
  ['an unverified address', { email_verified: false }],
  ['no address', { email: undefined }],
])('an ID token with %s is refused', async (description, claimOverrides) => {
  const response = await postSignIn(await createCredentials(claimOverrides)).expect(401);

  expect(response.body.code).toBe('ID_TOKEN_INVALID');
});

test('an ID token signed with another key is refused', async () => {
  const { idToken, nonceSecret } = await createCredentials();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const forgedToken = await new SignJWT(decodeJwt(idToken))
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);

  const response = await postSignIn({ idToken: forgedToken, nonceSecret });

  expect(response.body.code).toBe('ID_TOKEN_INVALID');
});

test('an unsigned ID token is refused', async () => {
  const { idToken, nonceSecret } = await createCredentials();
  const unsignedToken = new UnsecuredJWT(decodeJwt(idToken)).encode();

  const response = await postSignIn({ idToken: unsignedToken, nonceSecret });

  expect(response.body.code).toBe('ID_TOKEN_INVALID');
});

test("an ID token's own nonce does not serve as its secret", async () => {
  const { idToken } = await createCredentials();

  const response = await postSignIn({ idToken, nonceSecret: decodeJwt(idToken).nonce });

  expect(response.body.code).toBe('ID_TOKEN_INVALID');
});

test('a missing client ID accepts no audience', async () => {
  const dependencies = { ...server.dependencies, config: {} };

  const verification = verifyGoogleIdToken(dependencies, await createCredentials());

  await expect(verification).rejects.toMatchObject({ code: 'ID_TOKEN_INVALID' });
});

test("a timeout of Google's keys is reported as temporary", async () => {
  vi.spyOn(server.dependencies, 'googleKeySet').mockRejectedValue(new errors.JWKSTimeout());

  const response = await postSignIn(await createCredentials()).expect(503);

  expect(response.body.code).toBe('SERVICE_UNAVAILABLE');
});

describe('with an invite code', () => {
  async function postInviteSignIn(identity, { code }) {
    return postSignIn({ ...(await createCredentials({}, identity)), inviteCode: code });
  }

  test('a user who has a store also joins the inviting one', async () => {
    const { user } = await createOwner(server);
    const inviter = await createOwner(server);
    const invite = await createTestInvite(server, inviter, user.email);

    const response = await postInviteSignIn(buildIdentity(user), invite);

    expect(response.body).toMatchObject({
      joinedStoreId: inviter.store.id,
      stores: [{ role: 'owner' }, { role: 'cashier' }],
    });
  });

  test('a new user joins once', async () => {
    const invite = await createTestInvite(server, await createOwner(server));

    const response = await postInviteSignIn(buildIdentity({ email: invite.email }), invite);

    expect(response.body.stores).toMatchObject([{ role: 'cashier' }]);
  });

  test('another Google account is not signed in', async () => {
    const invite = await createTestInvite(server, await createOwner(server));

    const response = await postInviteSignIn(buildIdentity(), invite);

    expect(response.body.code).toBe('INVITE_EMAIL_MISMATCH');
  });
});
