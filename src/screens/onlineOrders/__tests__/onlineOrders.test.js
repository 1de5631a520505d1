import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { holdConfirmButton, typeInto } from '../../checkout/__tests__/checkoutSteps';

const IMPORT_ID = '3f0c8a52-6f0e-4c1b-9d55-0a1b2c3d4e5f';
const ISSUE_ROUTE = 'POST /order-imports/{id}/invoices';

function buildReadyOrder(orderNumber) {
  const amounts = { itemsTotal: 100, discount: 0, shipping: 0, total: 100 };
  return {
    orderKey: orderNumber,
    orderNumber,
    status: 'ready',
    items: [],
    buyer: {},
    invoice: null,
    ...amounts,
  };
}

function createOrdersApi({ availableNumberCount = 50 } = {}) {
  const fakeApi = createFakeApi();
  fakeApi.respond('GET /order-imports', []);
  fakeApi.respond('POST /order-imports', { id: IMPORT_ID });
  fakeApi.respond('GET /order-imports/{id}', {
    id: IMPORT_ID,
    fileName: 'orders.xlsx',
    createdAt: '2027-01-08T06:00:00.000Z',
    ignoredHeaders: [],
    collectsShipping: false,
    availableNumberCount,
    orders: ['A1', 'A2', 'A3'].map(buildReadyOrder),
  });
  return fakeApi;
}

async function chooseOrderFile(fakeApi) {
  const { user, services } = await renderApp({ fakeApi });
  services.files.pickTable.mockResolvedValue({ name: 'orders.xlsx', bytes: Uint8Array.of(1) });
  await openMenuEntry(user, 'Online Orders');
  await pressButton(user, 'Choose order file');
  return user;
}

test('a protected file opens after its password is entered', async () => {
  const fakeApi = createOrdersApi();
  fakeApi.refuse(
    'POST /order-imports',
    { status: 400, code: 'FILE_PASSWORD_REQUIRED' },
    { times: 1 },
  );
  const user = await chooseOrderFile(fakeApi);

  typeInto('File password', '345678');
  await pressButton(user, 'Open');

  expect(await screen.findByText('3 orders ready to invoice')).toBeOnTheScreen();
});

test('too few numbers replace the confirm button with the cause', async () => {
  await chooseOrderFile(createOrdersApi({ availableNumberCount: 2 }));

  expect(await screen.findByText(/3 needed, 2 available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hold to confirm' })).toBeNull();
});

test('issuing shows its progress while it requests the next batch', async () => {
  const fakeApi = createOrdersApi();
  const remainingCounts = [1, 0];
  fakeApi.respond(ISSUE_ROUTE, () => ({ remainingCount: remainingCounts.shift() }));
  fakeApi.delay(ISSUE_ROUTE, 2000);
  const user = await chooseOrderFile(fakeApi);
  await screen.findByText('3 orders ready to invoice');

  await holdConfirmButton(user);
  await advanceTime(2000);

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});
