import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { advanceTime, pressButton, renderApp, restartApp } from '../../../../dev/testing/renderApp';

function createApiWithRange(options) {
  const fakeApi = createFakeApi(options);
  fakeApi.addNumberRange();
  return fakeApi;
}

function createApiWithSale() {
  const fakeApi = createApiWithRange();
  fakeApi.addInvoice();
  return fakeApi;
}

test('a new store shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No invoices yet — start a checkout')).toBeOnTheScreen();
});

test('the checklist counts a number range as a finished step', async () => {
  await renderApp({ fakeApi: createApiWithRange() });

  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
});

test('a dismissed checklist stays hidden after a restart', async () => {
  const { services, user } = await renderApp({ fakeApi: createApiWithRange() });
  await pressButton(user, 'Hide this list');

  await restartApp(services);

  expect(screen.queryByText('Get ready to sell')).toBeNull();
});

test('a cashier has no checklist', async () => {
  await renderApp({ fakeApi: createFakeApi({ role: 'cashier' }) });

  expect(screen.queryByText('Get ready to sell')).toBeNull();
});

test("a day's heading shows its count and total", async () => {
  await renderApp({ fakeApi: createApiWithSale() });

  expect(screen.getByText('1 invoice · $90')).toBeOnTheScreen();
});

test('after an offline start, Home shows the cached invoices', async () => {
  const { services, fakeApi } = await renderApp({ fakeApi: createApiWithSale() });
  await advanceTime(5000);
  fakeApi.dropRequest('*');
  act(() => services.network.setOnline(false));

  await restartApp(services);

  expect(screen.getByText('AB00000001')).toBeOnTheScreen();
});

test('Retry loads the invoices after a server failure', async () => {
  const fakeApi = createApiWithSale();
  fakeApi.refuse('GET /invoices', { status: 500, code: 'INTERNAL_ERROR' });
  const { user } = await renderApp({ fakeApi });
  await advanceTime(10_000);
  fakeApi.clearFaults();

  await pressButton(user, 'Retry');

  expect(screen.getByText('AB00000001')).toBeOnTheScreen();
});

test("another phone's sale appears within a minute", async () => {
  const { fakeApi } = await renderApp({ fakeApi: createApiWithRange() });
  fakeApi.addInvoice();

  await advanceTime(60_000);

  expect(screen.getByText('1 invoice · $90')).toBeOnTheScreen();
});
