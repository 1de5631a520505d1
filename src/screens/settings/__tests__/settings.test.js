import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const RECORD_ID = '00000000-0000-4000-8000-000000000001';

async function openSettings(fakeApi = createFakeApi()) {
  const app = await renderApp({ fakeApi });
  await openMenuEntry(app.user, 'Settings');
  return app;
}

describe('Settings', () => {
  test('a language applies at once', async () => {
    const { user } = await openSettings();

    await user.press(screen.getByRole('radio', { name: '繁體中文' }));

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('a saved low-stock threshold shows in its row', async () => {
    const { user } = await openSettings();
    await pressButton(user, /Low-stock threshold/);
    fireEvent.changeText(screen.getByLabelText('Quantity'), '１２');

    await pressButton(user, 'Save');

    expect(screen.getByText('12 or fewer left')).toBeOnTheScreen();
  });

  test('the void permission is saved when it is switched on', async () => {
    const { fakeApi } = await openSettings();

    fireEvent(screen.getByLabelText('Cashiers can void'), 'valueChange', true);
    await advanceTime();

    expect(fakeApi.data.stores).toMatchObject([{ cashierCanVoid: true }]);
  });

  test('the void permission switches back, with the cause, when saving fails', async () => {
    const { fakeApi } = await openSettings();
    fakeApi.refuse('PATCH /stores/current', { status: 503, code: 'SERVICE_UNAVAILABLE' });

    fireEvent(screen.getByLabelText('Cashiers can void'), 'valueChange', true);
    await advanceTime();

    // The native switch's prop is `value` on iOS and `on` on Android.
    const { value, on } = screen.getByLabelText('Cashiers can void').props;
    expect(value ?? on).toBe(false);
    expect(
      screen.getByText('The server is unavailable. Please try again shortly.'),
    ).toBeOnTheScreen();
  });
});

describe('Store details of a store with invoice numbers', () => {
  async function openStoreDetails() {
    const fakeApi = createFakeApi({ store: { registeredName: '轉角茶行', address: '永康街1號' } });
    fakeApi.addNumberRange();
    const { user } = await openSettings(fakeApi);
    await pressButton(user, /Store details/);
    return user;
  }

  test('the tax ID cannot be edited', async () => {
    await openStoreDetails();

    expect(screen.getByLabelText('Business tax ID')).toBeDisabled();
  });

  test('becoming zero-rated needs the customs clearance and the reason', async () => {
    const user = await openStoreDetails();
    await user.press(screen.getByRole('radio', { name: 'Zero-rated' }));

    await pressButton(user, 'Save');

    expect(screen.getAllByText('Required')).toHaveLength(2);
  });

  test('saving returns to Settings with the new name', async () => {
    const user = await openStoreDetails();
    await user.paste(screen.getByLabelText('Store name'), 'Corner Coffee');

    await pressButton(user, 'Save');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText('Corner Coffee')).toBeOnTheScreen();
  });
});

describe('Staff', () => {
  test('an invite that was not sent can be resent', async () => {
    const invite = { id: RECORD_ID, email: 'carl@example.com', expiresAt: '2027-01-15T06:00:00Z' };
    const { fakeApi, user } = await openSettings();
    fakeApi.respond('GET /staff', { members: [], invites: [{ ...invite, status: 'failed' }] });
    fakeApi.respond('POST /invites/{id}/resend', { ...invite, status: 'sent' });
    await pressButton(user, /^Staff/);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();

    await pressButton(user, 'Resend');

    expect(screen.getByText('Invite sent')).toBeOnTheScreen();
  });

  test('a cashier is removed only after a confirmation', async () => {
    const member = {
      id: RECORD_ID,
      userId: RECORD_ID,
      role: 'cashier',
      name: 'Carl Wu',
      email: 'carl@example.com',
    };
    const { fakeApi, user } = await openSettings();
    fakeApi.respond('GET /staff', { members: [member], invites: [] });
    fakeApi.respond('DELETE /members/{id}', undefined);
    await pressButton(user, /^Staff/);
    await pressButton(user, 'Remove Carl Wu');
    expect(fakeApi.getRequests('DELETE /members/{id}')).toEqual([]);

    await user.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
    await advanceTime();

    expect(fakeApi.getRequests('DELETE /members/{id}')).toMatchObject([
      { params: { id: RECORD_ID } },
    ]);
  });
});
