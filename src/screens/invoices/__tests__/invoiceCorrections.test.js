import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { holdConfirmButton, openConfirmStep } from '../../checkout/__tests__/checkoutSteps';

const DECEMBER_SALE_TIME = '2026-12-20T06:00:00Z';
// Longer than the request timeout.
const FAILURE_DELAY_MS = 20_000;

async function pressButtons(user, names) {
  for (const name of names) await pressButton(user, name);
}

async function openInvoiceDetail({ invoiceFields, ...fakeApiOptions } = {}) {
  const fakeApi = createFakeApi(fakeApiOptions);
  const invoice = fakeApi.addInvoice(invoiceFields);
  fakeApi.addNumberRange({ prefix: 'CD' });
  const app = await renderApp({ fakeApi });
  if (invoiceFields?.issuedAt) await pressButton(app.user, /^Find/);
  await pressButton(app.user, /^AB00000001/);
  return { ...app, invoice };
}

async function openForm(buttonName, options) {
  const app = await openInvoiceDetail(options);
  await pressButton(app.user, buttonName);
  return app;
}

/** Confirms an allowance of 45 that the server stores without the phone learning of it. */
async function interruptAllowance() {
  const app = await openForm('Allowance');
  app.fakeApi.dropResponse('*');
  await pressButtons(app.user, ['Increase Tea', /^Issue refund/, 'Confirm']);
  await advanceTime(FAILURE_DELAY_MS);
  app.fakeApi.clearFaults();
  return app;
}

test('a pending invoice becomes uploaded without a refresh', async () => {
  const { invoice } = await openInvoiceDetail({ invoiceFields: { uploadState: 'pending' } });

  invoice.uploadState = 'uploaded';
  await advanceTime(3000);

  expect(screen.getByText('Uploaded')).toBeOnTheScreen();
});

test('an upload that stays pending for ten minutes is polled once a minute', async () => {
  const { fakeApi } = await openInvoiceDetail({ invoiceFields: { uploadState: 'pending' } });
  await advanceTime(600_000);
  const requestCount = fakeApi.getRequests('GET /invoices/{id}').length;

  await advanceTime(120_000);

  expect(fakeApi.getRequests('GET /invoices/{id}')).toHaveLength(requestCount + 2);
});

test('a printed invoice cannot be voided until the paper is taken back', async () => {
  const { user } = await openForm('Void', { invoiceFields: { printCount: 1 } });
  await pressButton(user, 'Wrong items');
  expect(screen.getByRole('button', { name: 'Void' })).toBeDisabled();

  await user.press(screen.getByRole('checkbox'));

  expect(screen.getByRole('button', { name: 'Void' })).toBeEnabled();
});

test('voiding an invoice that is still queued sends the invoice first', async () => {
  const { user, fakeApi } = await openConfirmStep();
  fakeApi.refuse('POST /invoices', { status: 503, code: 'SERVICE_UNAVAILABLE' });
  await holdConfirmButton(user);
  await openMenuEntry(user, 'Home');
  await pressButtons(user, [/^AB00000001/, 'Void', 'Wrong items', 'Void']);
  fakeApi.clearFaults();

  await pressButton(user, 'Void invoice');

  expect(fakeApi.data.invoices).toMatchObject([{ number: 'AB00000001', status: 'voided' }]);
});

test('"Void and reissue" refills the cart although the response is lost', async () => {
  const { user, fakeApi } = await openForm('Void');
  fakeApi.dropResponse('POST /invoices/{id}/void');

  await pressButtons(user, ['Wrong items', 'Void and reissue', 'Void invoice']);
  await advanceTime(FAILURE_DELAY_MS);

  expect(screen.getByRole('button', { name: 'Increase Tea' })).toBeOnTheScreen();
});

test('offline, the void form says that it needs a connection', async () => {
  const { services } = await openForm('Void');

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText('Voiding needs a connection.')).toBeOnTheScreen();
});

test('after the void deadline, the screen says so and offers an allowance', async () => {
  jest.setSystemTime(new Date('2027-01-13T00:00:00+08:00'));

  await openForm('Void', { invoiceFields: { issuedAt: DECEMBER_SALE_TIME } });

  expect(screen.getByText(/^The deadline for voiding has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Give an allowance' })).toBeOnTheScreen();
});

test('a cashier who may not void is sent to the owner and offered no allowance', async () => {
  await openForm('Void', { role: 'cashier' });

  expect(screen.getByText(/^Only the owner can void/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /allowance/i })).toBeNull();
});

test('returning 1 of 2 teas with a discount of 10 fills in a refund of 45', async () => {
  const { user } = await openForm('Allowance');

  await pressButton(user, 'Increase Tea');

  expect(screen.getByLabelText('Refund for Tea')).toHaveDisplayValue('45');
});

test('leaving after "Return everything" asks before discarding the form', async () => {
  const { user } = await openForm('Allowance');
  await pressButton(user, 'Return everything');
  expect(screen.getByLabelText('Refund for Tea')).toHaveDisplayValue('90');

  await pressButton(user, 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a fractional refund is refused beside its field', async () => {
  await openForm('Allowance');

  fireEvent.changeText(screen.getByLabelText('Refund for Tea'), '4.5');
  await advanceTime();

  expect(screen.getAllByText('Enter a whole number')).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^Issue refund/ })).toBeDisabled();
});

test('an allowance whose response is lost succeeds once the refetched invoice has it', async () => {
  const { user, fakeApi } = await openForm('Allowance');
  fakeApi.dropResponse('POST /invoices/{id}/allowances');

  await pressButtons(user, ['Increase Tea', /^Issue refund/, 'Confirm']);
  await advanceTime(FAILURE_DELAY_MS);

  expect(screen.getByText('Refunded')).toBeOnTheScreen();
});

test('confirming an allowance again after a lost response refunds once', async () => {
  const { user, invoice } = await interruptAllowance();

  await pressButton(user, 'Confirm');

  expect(screen.getByText('Allowance of $45 issued')).toBeOnTheScreen();
  expect(invoice.allowances).toHaveLength(1);
});

test('an allowance that is edited after a lost response reports the stored amount', async () => {
  const { user, fakeApi } = await interruptAllowance();
  fakeApi.refuse('POST /invoices/{id}/allowances', { status: 409, code: 'ID_CONFLICT' });

  await pressButtons(user, ['Cancel', 'Increase Tea', /^Issue refund/, 'Confirm', 'Cancel']);

  expect(screen.getByText('Allowance of $45 issued')).toBeOnTheScreen();
});

test('"Return everything" includes the lines that are not shown yet', async () => {
  const lines = new Array(26).fill({ name: 'Tea', qty: 1, unitPrice: 10 });
  const { user } = await openForm('Allowance', { invoiceFields: { lines } });

  await pressButton(user, 'Return everything');

  expect(screen.getByRole('button', { name: /^Issue refund/ })).toHaveTextContent(/\$260$/);
});

test('a voided allowance shows its reason on Invoice Detail', async () => {
  const { user, fakeApi, invoice } = await openForm('Allowance');
  await pressButtons(user, ['Increase Tea', /^Issue refund/, 'Confirm']);
  fakeApi.respond('POST /allowances/{id}/void', ({ body }) => {
    const [allowance] = invoice.allowances;
    const { at, userId, shiftId } = allowance;
    Object.assign(allowance, { status: 'voided', voidRecord: { ...body, at, userId, shiftId } });
    return invoice;
  });

  await pressButtons(user, ['Void allowance', 'Return cancelled']);
  await user.press(screen.getAllByRole('button', { name: 'Void' })[0]);
  await advanceTime();

  expect(screen.getByText('Return cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void allowance' })).toBeNull();
});

test('the invoice of an online order cannot be reissued through the cart', async () => {
  await openForm('Void', { invoiceFields: { orderNumber: 'A1' } });

  expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void and reissue' })).toBeNull();
});
