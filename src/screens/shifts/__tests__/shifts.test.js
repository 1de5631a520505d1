import { buildShiftReport } from '@palmtill/domain';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../dev/testing/renderApp';
import {
  createShopApi,
  holdConfirmButton,
  openCheckout,
  openConfirmStep,
  typeInto,
} from '../../checkout/__tests__/checkoutSteps';

const OPEN_SHIFT = {
  id: '5b1c0a52-3a67-4b0e-9d55-0c6f1f0e7a01',
  userId: '5b1c0a52-3a67-4b0e-9d55-0c6f1f0e7a02',
  userName: 'Mei Lin',
  deviceName: 'Pixel 8',
  openedAt: '2027-01-08T01:00:00.000Z',
  openingFloat: 1000,
  closedAt: null,
  countedCash: null,
  cashMoves: [],
  report: null,
};

function createApiWithOpenShift() {
  const fakeApi = createShopApi();
  let shift = OPEN_SHIFT;
  fakeApi.respond('GET /shifts/current', () => (shift.closedAt ? {} : { shift }));
  fakeApi.respond('GET /shifts/{id}', () => shift);
  fakeApi.respond('POST /shifts/{id}/cash-moves', ({ body }) => ({
    ...shift,
    cashMoves: [{ ...body, at: new Date().toISOString() }],
  }));
  fakeApi.respond('POST /shifts/{id}/close', ({ body }) => {
    shift = { ...shift, ...body, closedAt: new Date().toISOString() };
    shift.report = buildShiftReport(shift, []);
    return shift;
  });
  return fakeApi;
}

async function closeShift(user) {
  await openMenuEntry(user, 'Shift');
  await pressButton(user, 'Close shift');
  typeInto('Counted cash', '980');
  await pressButton(user, 'Close and see the report');
}

async function confirmSavedCart(user) {
  await pressButton(user, /^Next/);
  await pressButton(user, 'Next');
  await holdConfirmButton(user);
}

test('a sale made after an offline restart keeps its shift', async () => {
  const { user, fakeApi, services } = await openConfirmStep({ fakeApi: createApiWithOpenShift() });
  act(() => services.network.setOnline(false));
  await restartApp(services);
  await pressButton(user, 'Quick Checkout');

  await confirmSavedCart(user);
  act(() => services.network.setOnline(true));
  await advanceTime();

  expect(fakeApi.data.invoices).toMatchObject([{ shiftId: OPEN_SHIFT.id }]);
});

test('a shift stays open while one of its sales cannot be sent', async () => {
  const { user, fakeApi } = await openConfirmStep({ fakeApi: createApiWithOpenShift() });
  fakeApi.dropRequest('POST /invoices');
  await holdConfirmButton(user);

  await closeShift(user);

  expect(screen.getByText('1 invoice on this phone will be sent first.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /shifts/{id}/close')).toEqual([]);
});

test('a saved cash move is listed even if the shift cannot be fetched again', async () => {
  const { user, fakeApi } = await renderApp({ fakeApi: createApiWithOpenShift() });
  await openMenuEntry(user, 'Shift');
  await pressButton(user, 'Cash out');
  typeInto('Amount', '120');
  await pressButton(user, 'Supplies');
  fakeApi.dropRequest('GET /shifts/current');

  await pressButton(user, 'Save');

  expect(screen.getByText('−$120')).toBeOnTheScreen();
});

test('the report follows the close even if the shift cannot be fetched again', async () => {
  const { user, fakeApi } = await renderApp({ fakeApi: createApiWithOpenShift() });
  fakeApi.dropRequest('GET /shifts/{id}');

  await closeShift(user);

  expect(screen.getByText('$20 short')).toBeOnTheScreen();
});

test('a sale after the close belongs to no shift, even if the shift cannot be fetched again', async () => {
  const { user, fakeApi } = await openCheckout({ fakeApi: createApiWithOpenShift() });
  await pressButton(user, 'Add Tea');
  fakeApi.dropRequest('GET /shifts/current');
  await closeShift(user);
  await pressButton(user, 'Back');
  await openMenuEntry(user, 'Quick Checkout');

  await confirmSavedCart(user);

  expect(fakeApi.data.invoices).toMatchObject([{ shiftId: null }]);
});
