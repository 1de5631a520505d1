import { toInvoiceSummary } from '@palmtill/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
  restartApp,
  scanCode,
} from '../../../../dev/testing/renderApp';

const LEFT_QR_CODE =
  'AB0000000111601080042000000560000005a00000000123456757C3/Dw/2dQLZyDEWyDcliQ==';
const OTHER_SELLER_QR_CODE = LEFT_QR_CODE.replace('12345675', '04595252');
const NEXT_DAY_TIME = new Date('2027-01-09T09:00:00+08:00');
const RETRY_DURATION_MS = 5000;

/** Shows Home with AB00000001 (printed) and AB00000002 (saved to a carrier). */
function renderInvoices() {
  const fakeApi = createFakeApi();
  fakeApi.addInvoice({ printCount: 1 });
  fakeApi.addInvoice({ carrier: '/AB12+34' });
  return renderApp({ fakeApi });
}

async function restartOffline() {
  const app = await renderInvoices();
  await act(async () => app.services.network.setOnline(false));
  jest.setSystemTime(NEXT_DAY_TIME);
  await restartApp(app.services);
  return app;
}

async function openLookup(startApp = renderInvoices) {
  const app = await startApp();
  await openMenuEntry(app.user, 'Void/Allowance/Print');
  return app;
}

async function searchOffline(text) {
  await openLookup(restartOffline);
  fireEvent.changeText(screen.getByLabelText(/^Number, amount/), text);
  await advanceTime();
  await advanceTime(RETRY_DURATION_MS);
}

async function scanInLookup(...texts) {
  const { user } = await openLookup();
  await pressButton(user, 'Scan invoice');
  for (const text of texts) await scanCode(text);
  await advanceTime();
  await advanceTime();
}

function listResultTexts() {
  return screen.getAllByText(/^(Printed|Not printed|AB\d{8})$/).map((text) => text.props.children);
}

test('invoices are grouped as Not printed and Printed', async () => {
  await openLookup();

  expect(listResultTexts()).toEqual(['Not printed', 'AB00000002', 'Printed', 'AB00000001']);
});

test('the scanner ignores the right QR code and opens the invoice of the left one', async () => {
  await scanInLookup('**:Tea:2:50', LEFT_QR_CODE);

  expect(screen.getByText('Can be voided through March 12')).toBeOnTheScreen();
});

test('scanning a carrier lists its invoices', async () => {
  await scanInLookup('/AB12+34');

  expect(listResultTexts()).toEqual(['Not printed', 'AB00000002']);
});

test("a number that is typed into the scanner's entry box is searched", async () => {
  await scanInLookup('ab-00000001');

  expect(listResultTexts()).toEqual(['Printed', 'AB00000001']);
});

test.each([
  ['a product barcode', '4710000000017', "This code isn't an invoice"],
  ["another seller's QR code", OTHER_SELLER_QR_CODE, 'This invoice is from another seller'],
  [
    'the same number in another period',
    '11512AB000000010042',
    "AB00000001 wasn't issued by this store",
  ],
])('scanning %s shows a message', async (description, text, expected) => {
  await scanInLookup(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Home leaves out the invoices before its range', async () => {
  const fakeApi = createFakeApi();
  fakeApi.addInvoice({ issuedAt: '2027-01-01T23:59:59+08:00' });
  fakeApi.addInvoice({ issuedAt: '2027-01-02T00:00:00+08:00' });

  await renderApp({ fakeApi });

  expect(listResultTexts()).toEqual(['AB00000002']);
});

test.each([
  ['inside', '2027-01-02T00:00:00+08:00', true],
  ['before', '2027-01-01T23:59:59+08:00', false],
])(
  "a page that ends %s Home's range (%s) loads the next one: %s",
  async (_, issuedAt, expected) => {
    const fakeApi = createFakeApi();
    const invoices = [fakeApi.addInvoice(), fakeApi.addInvoice({ issuedAt })];
    const firstPage = {
      items: invoices.map(toInvoiceSummary),
      nextCursor: '1798819200000-AB00000002',
    };
    fakeApi.respond('GET /invoices', ({ query }) =>
      query.cursor ? { items: [], nextCursor: null } : firstPage,
    );
    await renderApp({ fakeApi });

    fireEvent(screen.getByText('AB00000001'), 'endReached');
    await advanceTime();

    expect(fakeApi.getRequests('GET /invoices').some(({ query }) => query.cursor)).toBe(expected);
  },
);

test('offline past midnight, Home keeps its invoices', async () => {
  await restartOffline();

  expect(listResultTexts()).toEqual(['AB00000002', 'AB00000001']);
});

test("offline, a search finds the invoices of Home's cached list", async () => {
  await searchOffline('01');

  expect(listResultTexts()).toEqual(['Printed', 'AB00000001']);
});

test('offline, a search without a match says that only this phone was searched', async () => {
  await searchOffline('77');

  expect(screen.getByText(/^Nothing found on this phone/)).toBeOnTheScreen();
});

test("offline, a scan shows the invoice's summary and why its details are missing", async () => {
  const { user } = await openLookup(restartOffline);
  await pressButton(user, 'Scan invoice');

  await scanCode(LEFT_QR_CODE);
  await advanceTime(RETRY_DURATION_MS);

  expect(listResultTexts()).toEqual(['AB00000001']);
  expect(screen.getByText(/details aren't on this phone/)).toBeOnTheScreen();
});

test('offline, a cached invoice that another phone has voided cannot be printed', async () => {
  const { user, fakeApi, services } = await renderInvoices();
  await pressButton(user, /^AB00000001/);
  fakeApi.data.invoices[0].status = 'voided';
  await pressButton(user, 'Back');
  await act(async () => services.network.setOnline(false));

  await pressButton(user, /^AB00000001/);
  await advanceTime(RETRY_DURATION_MS);

  expect(screen.getByText('Voided')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reprint' })).toBeNull();
});
