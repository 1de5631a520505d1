import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
  scanCode,
} from '../../../../dev/testing/renderApp';

const LEFT_QR_CODE =
  'AB0000000111601080042000000560000005a00000000123456757C3/Dw/2dQLZyDEWyDcliQ==';
const OTHER_SELLER_QR_CODE = LEFT_QR_CODE.replace('12345675', '04595252');

/** Opens the lookup on AB00000001 (printed) and AB00000002 (saved to a carrier). */
async function openLookup() {
  const fakeApi = createFakeApi();
  fakeApi.addInvoice({ printCount: 1 });
  fakeApi.addInvoice({ carrier: '/AB12+34' });
  const app = await renderApp({ fakeApi });
  await openMenuEntry(app.user, 'Void/Allowance/Print');
  return app;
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

test('the scanner passes over the right QR code and opens the invoice of the left one', async () => {
  await scanInLookup('**:Tea:2:50', LEFT_QR_CODE);

  expect(screen.getByText('Can be voided through March 12')).toBeOnTheScreen();
});

test('scanning a carrier lists its invoices', async () => {
  await scanInLookup('/AB12+34');

  expect(listResultTexts()).toEqual(['Not printed', 'AB00000002']);
});

test.each([
  ['a product barcode', '4710000000017', 'This code is not an invoice'],
  ["another seller's QR code", OTHER_SELLER_QR_CODE, 'This invoice is from another seller'],
  [
    'the same number in another period',
    '11512AB000000010042',
    'AB00000001 was not issued by this store',
  ],
])('scanning %s shows a message', async (description, text, expected) => {
  await scanInLookup(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
