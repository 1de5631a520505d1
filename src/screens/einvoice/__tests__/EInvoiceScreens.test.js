import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { MINUTE_MS, createShopApi, startPhone } from '../../../../dev/testing/testPhone';

function respondWithSummary(fakeApi, overrides) {
  const counts = { pendingCount: 0, failedCount: 0, settledCount: 0, uploadedCount: 0 };
  fakeApi.respond('GET /uploads/summary', {
    ...counts,
    oldestUnsentAt: null,
    sellerApproved: true,
    ...overrides,
  });
  return fakeApi;
}

function buildFailedUpload(id, cause) {
  return {
    id,
    cause,
    messageType: 'E0402',
    invoiceId: null,
    number: 'AB',
    period: '202611',
    documentAt: '2027-01-05T00:00:00Z',
    amount: null,
    buyerTaxId: null,
    carrier: null,
    donationCode: null,
    errorCode: '-022',
    errorMessage: null,
    isCorrectable: false,
    isSettleable: true,
    settledAt: null,
  };
}

/** Sells a tea whose sync meets the fault set on `fakeApi`. Returns `renderApp`'s options. */
async function queueSale(fakeApi) {
  const phone = await startPhone(fakeApi);
  await phone.sellTea();
  phone.runtime.stop();
  const { storage, secureStore } = phone.services;
  return { fakeApi, services: { storage, secureStore }, signedIn: false };
}

async function openManagement(options) {
  const app = await renderApp(options);
  await openMenuEntry(app.user, 'E-invoice Management');
  return app;
}

describe('Home', () => {
  test('the amber alert of an invoice on this phone turns red at 48 hours', async () => {
    const fakeApi = createShopApi();
    fakeApi.dropRequest('POST /invoices');
    const options = await queueSale(fakeApi);
    jest.setSystemTime(new Date('2027-01-10T05:59:30Z'));
    await renderApp(options);
    expect(screen.getByText('Not uploaded after 24 hours')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Not uploaded after 48 hours')).toBeOnTheScreen();
  });

  test('an overdue upload on the server sends a cashier to the owner', async () => {
    const fakeApi = createFakeApi({ role: 'cashier' });
    respondWithSummary(fakeApi, { failedCount: 1, oldestUnsentAt: '2027-01-06T06:00:00Z' });

    await renderApp({ fakeApi });

    expect(screen.getByText(/tell the owner/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
  });

  test("the reminder in a period's last 10 days opens the form on the next period", async () => {
    jest.setSystemTime(new Date('2027-02-19T06:00:00Z'));
    const { user } = await renderApp({ fakeApi: createShopApi() });

    await pressButton(user, 'Add');

    expect(screen.getByRole('radio', { name: 'Mar – Apr 2027' })).toBeChecked();
  });
});

describe('E-invoice Management', () => {
  test("the counts and the next number include this phone's queue", async () => {
    const fakeApi = respondWithSummary(createShopApi(), { pendingCount: 2 });
    fakeApi.dropRequest('POST /invoices');

    await openManagement(await queueSale(fakeApi));

    expect(screen.getByLabelText('Pending: 3')).toBeOnTheScreen();
    expect(screen.getByText('AB00000002')).toBeOnTheScreen();
  });

  test("the next number skips another phone's block", async () => {
    const fakeApi = createShopApi();
    const otherPhone = await startPhone(fakeApi, { seed: 'other phone' });
    otherPhone.runtime.stop();

    await openManagement({ fakeApi });

    expect(screen.getByText('AB00000051')).toBeOnTheScreen();
  });

  test("Retry sends a refused queue entry and retries the server's uploads", async () => {
    const fakeApi = createShopApi();
    fakeApi.respond('GET /uploads/failed', { items: [], nextCursor: null });
    fakeApi.refuse('POST /invoices', { status: 409, code: 'NUMBER_NOT_RESERVED' });
    const { user } = await openManagement(await queueSale(fakeApi));
    await pressButton(user, 'See why');
    expect(screen.getByText(/invoice number is already used/)).toBeOnTheScreen();
    fakeApi.clearFaults();

    await pressButton(user, 'Retry now');

    expect(screen.getByText('No failed uploads')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /uploads/retry')).toHaveLength(1);
  });

  test('a settlement can include the other failures with the same cause', async () => {
    const fakeApi = respondWithSummary(createFakeApi(), { failedCount: 3 });
    const items = [
      buildFailedUpload(1, 'expired'),
      buildFailedUpload(2, 'refused'),
      buildFailedUpload(3, 'expired'),
    ];
    fakeApi.respond('GET /uploads/failed', { items, nextCursor: null });
    fakeApi.respond('PUT /uploads/settlement');
    const { user } = await openManagement({ fakeApi });
    await pressButton(user, 'See why');
    await user.press(screen.getAllByRole('button', { name: 'Mark as settled' })[0]);
    await user.press(screen.getByRole('checkbox', { name: 'Also 1 more with this cause' }));

    await pressButton(user, 'Confirm');

    expect(fakeApi.getRequests('PUT /uploads/settlement')).toMatchObject([
      { body: { uploadIds: [1, 3], isSettled: true } },
    ]);
  });

  test('an owner who is not approved is told what to ask the operator for', async () => {
    await openManagement({
      fakeApi: respondWithSummary(createFakeApi(), { sellerApproved: false }),
    });

    expect(screen.getByText(/approve olivia@example.com for tax ID 12345675/)).toBeOnTheScreen();
  });

  test('a server failure with nothing cached is shown once', async () => {
    const fakeApi = createFakeApi();
    const failure = { status: 503, code: 'SERVICE_UNAVAILABLE' };
    fakeApi.refuse('GET /uploads/summary', failure);
    fakeApi.refuse('GET /number-ranges', failure);

    await openManagement({ fakeApi });

    expect(await screen.findAllByText(/^The server is unavailable/)).toHaveLength(1);
  });

  test('Reserve 50 more leaves 100 numbers on this phone', async () => {
    const { user } = await openManagement({ fakeApi: createShopApi() });

    await pressButton(user, 'Reserve 50 more');

    // On the range's card and on the phone's.
    expect(screen.getAllByText('100')).toHaveLength(2);
  });

  test('an unused range is deleted after a confirmation', async () => {
    const { user } = await openManagement({ fakeApi: createShopApi() });
    await pressButton(user, 'Correct or delete');
    await pressButton(user, 'Delete these numbers');

    await pressButton(user, 'Delete');

    expect(await screen.findByText('No numbers for this period')).toBeOnTheScreen();
  });

  test('a QR code key that is pasted in lower case with spaces is saved', async () => {
    const { user, fakeApi } = await openManagement();
    await pressButton(user, /^QR code key/);
    fireEvent.changeText(screen.getByLabelText('Key'), ' 6647a889b4b5912b ecb5d01065ccd670 ');

    await pressButton(user, 'Save');

    expect(fakeApi.getRequests('PATCH /stores/current')).toMatchObject([
      { body: { qrKey: '6647A889B4B5912BECB5D01065CCD670' } },
    ]);
  });
});

describe("a store's first range", () => {
  async function openRangeForm({ branch } = {}) {
    const fakeApi = createFakeApi({ store: { registeredName: null, address: null } });
    if (branch) fakeApi.addStore(branch);
    const app = await renderApp({ fakeApi });
    await pressButton(app.user, /^Add invoice numbers/);
    return app;
  }

  test('Save marks the empty start number, end number and address at once', async () => {
    const { user } = await openRangeForm();

    await pressButton(user, 'Save');

    expect(screen.getAllByText('Required')).toHaveLength(3);
  });

  test('the business details default to those of a branch with the same tax ID', async () => {
    await openRangeForm({ branch: { registeredName: 'Corner Ltd', address: '1 Yongkang St' } });

    expect(screen.getByLabelText('Registered name')).toHaveDisplayValue('Corner Ltd');
    expect(screen.getByLabelText('Business address')).toHaveDisplayValue('1 Yongkang St');
  });

  test('the form leads to the file import', async () => {
    const { user } = await openRangeForm();

    await pressButton(user, 'Import file');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});
