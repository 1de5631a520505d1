import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';

const EMPTY_HOME_TEXT = 'No invoices yet — start a checkout';
const googleSignIn = { requestIdToken: async () => ({ idToken: 'a.b.c', nonceSecret: 'secret' }) };

async function submitStore(user, { name = 'Corner Tea', taxId = '12345675' } = {}) {
  fireEvent.changeText(screen.getByLabelText('Store name'), name);
  fireEvent.changeText(screen.getByLabelText('Business tax ID'), taxId);
  await pressButton(user, 'Create store');
}

describe('Sign-in', () => {
  test('Retry signs in after the server was unreachable', async () => {
    const { fakeApi, user } = await renderApp({ signedIn: false, services: { googleSignIn } });
    fakeApi.dropRequest('POST /auth/google', { times: 1 });
    await pressButton(user, 'Continue with Google');

    await pressButton(user, 'Retry');

    expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });

  test("cancelling on Google's page shows no error", async () => {
    const { user } = await renderApp({ signedIn: false });

    await pressButton(user, 'Continue with Google');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  });

  test('the language changes before signing in', async () => {
    const { user } = await renderApp({ signedIn: false });

    await pressButton(user, '繁體中文');

    expect(screen.getByRole('button', { name: '使用 Google 帳號繼續' })).toBeOnTheScreen();
  });

  test('a 401 returns to Sign-in with an explanation', async () => {
    const fakeApi = createFakeApi();
    fakeApi.refuse('*', { status: 401, code: 'UNAUTHENTICATED' });

    await renderApp({ fakeApi });

    expect(
      screen.getByText('Please sign in again. Your issued invoices are safe.'),
    ).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  const INVITE_CODE = '3F9A07C2B41D88E05A6C';

  async function openInviteLink({ signedIn }) {
    Linking.getInitialURL.mockResolvedValueOnce(`palmtill://join?code=${INVITE_CODE}`);
    return renderApp({ signedIn, services: { googleSignIn } });
  }

  function listSentCodes(fakeApi) {
    return fakeApi.getRequests('POST /auth/google').map(({ body }) => body.inviteCode);
  }

  test('opens Join a store with its code for a signed-in user', async () => {
    await openInviteLink({ signedIn: true });

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(INVITE_CODE);
  });

  test('reaches a Sign-in screen that is already open', async () => {
    await renderApp({ signedIn: false });
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;

    act(() => handleUrl({ url: `palmtill://join?code=${INVITE_CODE}` }));

    expect(screen.getByText('Sign in to accept your invite.')).toBeOnTheScreen();
  });

  test('keeps its code after a sign-in with another Google account', async () => {
    const { fakeApi, user } = await openInviteLink({ signedIn: false });
    fakeApi.refuse('POST /auth/google', { status: 403, code: 'INVITE_EMAIL_MISMATCH' });
    await pressButton(user, 'Continue with Google');

    await pressButton(user, 'Retry');

    expect(listSentCodes(fakeApi)).toEqual([INVITE_CODE, INVITE_CODE]);
  });

  test('does not prevent the next sign-in once it has expired', async () => {
    const { fakeApi, user } = await openInviteLink({ signedIn: false });
    fakeApi.refuse('POST /auth/google', { status: 410, code: 'INVITE_EXPIRED' });
    await pressButton(user, 'Continue with Google');

    await pressButton(user, 'Retry');

    expect(listSentCodes(fakeApi)).toEqual([INVITE_CODE, undefined]);
  });

  test('can be skipped', async () => {
    const { fakeApi, user } = await openInviteLink({ signedIn: false });
    await pressButton(user, 'Skip');

    await pressButton(user, 'Continue with Google');

    expect(listSentCodes(fakeApi)).toEqual([undefined]);
  });
});

test('a removed cashier is told why Store Setup shows', async () => {
  const { fakeApi } = await renderApp({ fakeApi: createFakeApi({ role: 'cashier' }) });
  fakeApi.respond('GET /stores', []);

  await advanceTime(60_500);

  expect(screen.getByRole('heading', { name: 'Store Setup' })).toBeOnTheScreen();
  expect(screen.getByText('You were removed from a store')).toBeOnTheScreen();
});

describe('Store Setup', () => {
  function renderStoreSetup() {
    return renderApp({ fakeApi: createFakeApi({ store: null }) });
  }

  test('a tax ID of 4 digits shows "8 digits required"', async () => {
    const { user } = await renderStoreSetup();

    await submitStore(user, { taxId: '1234' });

    expect(screen.getByText('8 digits required')).toBeOnTheScreen();
  });

  test('a tax ID that fails the checksum is saved only after a confirmation', async () => {
    const { fakeApi, user } = await renderStoreSetup();
    await submitStore(user, { taxId: '04595253' });
    expect(fakeApi.data.stores).toEqual([]);

    await pressButton(user, 'Use it');

    expect(fakeApi.data.stores).toMatchObject([{ taxId: '04595253' }]);
  });

  test('saving again after a lost response sends the same store id', async () => {
    const { fakeApi, user } = await renderStoreSetup();
    fakeApi.dropResponse('POST /stores', { times: 1 });
    await submitStore(user);

    await pressButton(user, 'Create store');

    const [firstRequest, secondRequest] = fakeApi.getRequests('POST /stores');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('choosing Bluetooth continues to pairing', async () => {
    const { user } = await renderStoreSetup();
    await user.press(screen.getByRole('radio', { name: 'Bluetooth' }));

    await submitStore(user);

    expect(screen.getByRole('heading', { name: 'Printer' })).toBeOnTheScreen();
  });

  test('a user who chose the wrong account can sign out', async () => {
    const { user } = await renderStoreSetup();
    await pressButton(user, 'Sign out');

    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });
});

describe('the store switcher', () => {
  async function openSwitcher(fakeApi) {
    const { user } = await renderApp({ fakeApi });
    await pressButton(user, 'Open menu');
    await pressButton(user, /Switch store/);
    return user;
  }

  test("hides the owner's menu entries in a store where the user is a cashier", async () => {
    const fakeApi = createFakeApi();
    fakeApi.addStore({ name: 'Night Market', role: 'cashier' });
    const user = await openSwitcher(fakeApi);

    await user.press(screen.getByRole('radio', { name: /Night Market/ }));
    await advanceTime();

    await pressButton(user, 'Open menu');
    expect(screen.getByRole('button', { name: 'Switch store: Night Market' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
  });

  test('says why an eleventh store cannot be added', async () => {
    const fakeApi = createFakeApi();
    for (let count = 1; count < 10; count += 1) fakeApi.addStore();

    await openSwitcher(fakeApi);

    expect(screen.getByRole('button', { name: /Add a store/ })).toBeDisabled();
    expect(screen.getByText('One account can own up to 10 stores.')).toBeOnTheScreen();
  });
});
