import { createHash, randomUUID as createNodeUuid } from 'node:crypto';
import { digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createGoogleSignIn } from '../googleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
  randomUUID: jest.fn(),
}));

const googleSignIn = createGoogleSignIn({
  apiUrl: 'https://pos.example.com',
  googleClientId: 'client.apps.googleusercontent.com',
  scheme: 'palmtill',
});

function hashText(algorithm, text) {
  return createHash(algorithm).update(text).digest('hex');
}

function mockRedirect(buildFragment) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#${buildFragment(state)}` };
  });
}

beforeEach(() => {
  randomUUID.mockImplementation(createNodeUuid);
  digestStringAsync.mockImplementation(async (algorithm, text) => hashText(algorithm, text));
});

test("Google receives the server's callback and only the hash of the secret", async () => {
  mockRedirect((state) => `state=${state}&id_token=a.b.c`);

  const { nonceSecret } = await googleSignIn.requestIdToken();

  const [url] = openAuthSessionAsync.mock.lastCall;
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    client_id: 'client.apps.googleusercontent.com',
    redirect_uri: 'https://pos.example.com/auth/google/callback',
    response_type: 'id_token',
    scope: 'openid email profile',
    prompt: 'select_account',
    state: expect.not.stringContaining(nonceSecret),
    nonce: hashText('SHA-256', nonceSecret),
  });
});

test("the redirect's ID token is returned", async () => {
  mockRedirect((state) => `state=${state}&id_token=a.b.c&authuser=0`);

  await expect(googleSignIn.requestIdToken()).resolves.toMatchObject({ idToken: 'a.b.c' });
});

test.each([
  ['another state', () => 'state=other&id_token=a.b.c'],
  ['an empty fragment', () => ''],
  ['an error from Google', (state) => `state=${state}&error=server_error`],
])('a redirect with %s fails', async (description, buildFragment) => {
  mockRedirect(buildFragment);

  await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({
    code: 'GOOGLE_SIGN_IN_FAILED',
  });
});

test("declining on Google's page gives null", async () => {
  mockRedirect((state) => `state=${state}&error=access_denied`);

  await expect(googleSignIn.requestIdToken()).resolves.toBeNull();
});

test.each(['cancel', 'dismiss'])('a browser result of %s gives null', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  await expect(googleSignIn.requestIdToken()).resolves.toBeNull();
});
