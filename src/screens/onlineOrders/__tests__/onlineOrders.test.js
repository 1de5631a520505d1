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
const BUYER_ROUTE = 'PUT /order-imports/{id}/buyers';
const NO_BUYER = { buyerTaxId: null, carrier: null, donationCode: null };

function buildReadyOrder(orderNumber) {
  const amounts = { itemsTotal: 100, discount: 0, shipping: 0, total: 100 };
  return {
    orderKey: orderNumber,
    orderNumber,
    status: 'ready',
    items: [],
    buyer: NO_BUYER,
    invoice: null,
    ...amounts,
  };
}

function buildInvoicedOrder(fakeApi, overrides) {
  fakeApi.addProduct();
  fakeApi.addNumberRange();
  const { id, number, issuedAt, total, printCount } = fakeApi.addInvoice();
  const status = overrides.status === 'voided' ? 'voided' : 'issued';
  const invoice = { id, number, issuedAt, total, printCount, status };
  return {
    ...buildReadyOrder('A1'),
    invoice: { ...invoice, allowanceTotal: 0, includesShipping: false },
    ...overrides,
  };
}

function respondWithImport(fakeApi, overrides) {
  fakeApi.respond('GET /order-imports/{id}', {
    id: IMPORT_ID,
    fileName: 'orders.xlsx',
    createdAt: '2027-01-08T06:00:00.000Z',
    ignoredHeaders: [],
    collectsShipping: false,
    availableNumberCount: 50,
    orders: ['A1', 'A2', 'A3'].map(buildReadyOrder),
    ...overrides,
  });
}

function createOrdersApi(importOverrides) {
  const fakeApi = createFakeApi();
  fakeApi.respond('GET /order-imports', []);
  fakeApi.respond('POST /order-imports', { id: IMPORT_ID });
  respondWithImport(fakeApi, importOverrides);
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

test('a search lists only the orders whose number contains it', async () => {
  const orders = Array.from({ length: 10 }, (_, index) => buildReadyOrder(`A${index}`));
  await chooseOrderFile(createOrdersApi({ orders }));
  await screen.findByText('10 orders ready to invoice');

  typeInto('Search order number', 'a7');

  expect(screen.getByRole('button', { name: /^A\d/ })).toHaveTextContent(/^A7/);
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

test("orders that need this phone's numbers are issued after it returns them", async () => {
  const fakeApi = createOrdersApi({ availableNumberCount: 2 });
  fakeApi.addNumberRange({ end: 52 });
  fakeApi.respond(ISSUE_ROUTE, { remainingCount: 0 });
  const details = { requiredCount: 3, availableCount: 2 };
  fakeApi.refuse(ISSUE_ROUTE, { status: 409, code: 'NOT_ENOUGH_NUMBERS', details }, { times: 1 });
  const user = await chooseOrderFile(fakeApi);
  await screen.findByText('3 orders ready to invoice');

  await holdConfirmButton(user);

  expect(fakeApi.getRequests('POST /number-blocks/{id}/return')).toHaveLength(1);
  expect(screen.getByText('3 invoices issued')).toBeOnTheScreen();
});

test('a tax ID that fails the checksum is saved after a confirmation', async () => {
  const buyer = { ...NO_BUYER, buyerTaxId: '04595253' };
  const cause = { code: 'ORDER_TAX_ID_MISTYPED' };
  const fakeApi = createOrdersApi({
    orders: [{ ...buildReadyOrder('A1'), status: 'faulty', cause, correction: 'buyer', buyer }],
  });
  fakeApi.respond(BUYER_ROUTE, () => undefined);
  const user = await chooseOrderFile(fakeApi);
  await pressButton(user, /^A1/);
  await pressButton(user, 'Edit tax ID or carrier');

  await pressButton(user, 'Save');
  await pressButton(user, /^Use it/);

  expect(fakeApi.getRequests(BUYER_ROUTE)).toMatchObject([{ body: { orderKey: 'A1', ...buyer } }]);
});

test('"Invoice again" makes an order with a voided invoice ready', async () => {
  const fakeApi = createOrdersApi();
  respondWithImport(fakeApi, { orders: [buildInvoicedOrder(fakeApi, { status: 'voided' })] });
  fakeApi.respond('DELETE /order-invoices/{id}', () => respondWithImport(fakeApi));
  const user = await chooseOrderFile(fakeApi);
  await pressButton(user, /^A1/);

  await pressButton(user, 'Invoice again');

  expect(await screen.findByText('It is invoiced when you confirm the list.')).toBeOnTheScreen();
});

describe('an invoiced order that the file cancels', () => {
  async function openCancelledOrderFile() {
    const fakeApi = createOrdersApi();
    const order = buildInvoicedOrder(fakeApi, { status: 'needsCorrection', correction: 'void' });
    respondWithImport(fakeApi, { orders: [order] });
    const user = await chooseOrderFile(fakeApi);
    await screen.findByText('1 order invoiced');
    return user;
  }

  test('leads to its void form', async () => {
    const user = await openCancelledOrderFile();

    await pressButton(user, /^A1/);
    await pressButton(user, 'Void');

    expect(await screen.findByLabelText('Reason')).toBeOnTheScreen();
  });

  test('is not offered for printing', async () => {
    await openCancelledOrderFile();
    expect(screen.queryByRole('button', { name: 'Print all' })).toBeNull();
  });
});
