import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { createVirtualBluetooth } from '../../../../dev/printer/virtualBluetooth';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import {
  createPairedPrinter,
  readPaper,
} from '../../../services/printing/__tests__/printerSupport';
import { QR_KEY } from '../../../services/printing/__tests__/support';
import {
  createShopApi,
  holdConfirmButton,
  openConfirmStep,
} from '../../checkout/__tests__/checkoutSteps';

async function openInvoice({ role, qrKey = QR_KEY, conditions = {} } = {}) {
  const fakeApi = createFakeApi({ role, store: { qrKey } });
  fakeApi.addProduct();
  fakeApi.addNumberRange();
  fakeApi.addInvoice();
  const bluetooth = createVirtualBluetooth();
  bluetooth.setConditions(conditions);
  const app = await renderApp({ fakeApi, services: { bluetooth } });
  await pressButton(app.user, /AB00000001/);
  return { ...app, bluetooth };
}

async function openPairing(options) {
  const app = await openInvoice(options);
  await pressButton(app.user, 'Print');
  await pressButton(app.user, /Pair a printer/);
  return app;
}

describe('pairing', () => {
  test('a cashier pairs a printer, which prints the test page and is recorded', async () => {
    const { user, bluetooth, fakeApi } = await openPairing({ role: 'cashier' });

    await pressButton(user, /Virtual Printer/);

    expect(readPaper(bluetooth)).toEqual([expect.arrayContaining(['1. 掌中櫃 電子發票'])]);
    expect(fakeApi.data.stores[0].printerAddress).toBe('02:00:00:00:58:01');
  });

  test('the invoice prints once on returning with a paired printer', async () => {
    const { user, bluetooth } = await openPairing();
    await pressButton(user, /Virtual Printer/);

    await pressButton(user, 'Done');

    expect(readPaper(bluetooth).filter((slip) => slip.includes('AB-00000001'))).toHaveLength(1);
  });

  test('returning without a printer cancels the print', async () => {
    const { user } = await openPairing();

    await pressButton(user, 'Not now');

    expect(screen.queryByText('No printer paired yet')).toBeNull();
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });

  test('turning Bluetooth on starts the search', async () => {
    const { bluetooth } = await openPairing({ conditions: { isOff: true } });
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

    await act(async () => bluetooth.setConditions({ isOff: false }));
    await advanceTime();

    expect(screen.getByText('Virtual Printer')).toBeOnTheScreen();
  });

  test('granting the permission in the system settings starts the search', async () => {
    const { user, services, bluetooth } = await openPairing({ conditions: { isDenied: true } });

    await pressButton(user, 'Open phone settings');
    await act(async () => services.appState.setActive(false));
    bluetooth.setConditions({ isDenied: false });
    await act(async () => services.appState.setActive(true));
    await advanceTime();

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
    expect(screen.getByText('Virtual Printer')).toBeOnTheScreen();
  });

  test('a search that finds nothing says so', async () => {
    await openPairing({ conditions: { isAbsent: true } });

    await advanceTime(10_000);

    expect(screen.getByText('No printer found')).toBeOnTheScreen();
  });
});

describe('sharing a PDF', () => {
  test('the first is the original after a confirmation, and the second a reprint', async () => {
    const { user, services } = await openInvoice();
    const shareDocument = services.systemPrint.shareDocument.mockResolvedValue(true);

    await pressButton(user, 'Share PDF');
    await pressButton(user, 'Share original');
    await pressButton(user, 'Share PDF');

    expect(shareDocument.mock.calls.map(([{ html }]) => html.includes('補印'))).toEqual([
      false,
      true,
    ]);
  });

  test('without a QR key, a cashier is told to ask the owner', async () => {
    const { user } = await openInvoice({ role: 'cashier', qrKey: null });

    await pressButton(user, 'Share PDF');

    expect(screen.getByText(/^Ask the owner to enter the QR code key/)).toBeOnTheScreen();
  });
});

describe('a sale with a paired printer', () => {
  async function sellTea({ qrKey }) {
    const { storage, bluetooth } = await createPairedPrinter();
    const fakeApi = createShopApi({ store: { qrKey } });
    const { user } = await openConfirmStep({ fakeApi, services: { storage, bluetooth } });
    await holdConfirmButton(user);
    return { paper: readPaper(bluetooth), invoice: fakeApi.data.invoices[0] };
  }

  test('prints the proof and syncs its print count', async () => {
    const { paper, invoice } = await sellTea({ qrKey: QR_KEY });

    expect(paper[0]).toContain('AB-00000001');
    expect(invoice.printCount).toBe(1);
  });

  test('but no QR key is issued unprinted, with the cause', async () => {
    const { invoice } = await sellTea({ qrKey: null });

    expect(screen.getByText('Print later · The store has no QR code key yet.')).toBeOnTheScreen();
    expect(invoice.printCount).toBe(0);
  });
});
