import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { createManualCamera } from '../../../../dev/testing/manualCamera';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  scanCode,
} from '../../../../dev/testing/renderApp';
import { formatMoney } from '../../../utils/formatNumber';
import {
  createShopApi,
  getConfirmButton,
  holdCodeInView,
  holdConfirmButton,
  openCheckout,
  openConfirmStep,
  openDetailsStep,
  openScanner,
  openUnlistedSaleDetails,
  TEA_BARCODE,
  typeInto,
  voidLastSale,
} from './checkoutSteps';

// Every tile, cart line and total formats its amount when it renders, so the calls trace renders.
jest.mock('../../../utils/formatNumber', () => {
  const formatters = jest.requireActual('../../../utils/formatNumber');
  return { ...formatters, formatMoney: jest.fn(formatters.formatMoney) };
});

describe('Step 1', () => {
  test('picking a product renders only its tile and the cart bar', async () => {
    const fakeApi = createShopApi();
    fakeApi.addProduct({ name: 'Cake', price: 45, barcode: null });
    const { user } = await openCheckout({ fakeApi });
    await pressButton(user, 'Add Cake');
    await pressButton(user, 'Pick products');
    formatMoney.mockClear();

    await pressButton(user, /^Tea/);

    expect(new Set(formatMoney.mock.calls.flat())).toEqual(new Set([50, 95]));
    expect(formatMoney.mock.calls.filter(([amount]) => amount === 95)).toHaveLength(1);
  });

  test('a quantity above the stock shows a warning, and can still be sold', async () => {
    const { user } = await openCheckout();
    await pressButton(user, 'Add Tea');
    await user.press(screen.getAllByText('Tea')[0]);

    typeInto('Quantity', '12');
    await pressButton(user, 'Save');

    expect(screen.getByText('Only 10 in stock')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Next · 12 items/ })).toBeEnabled();
  });

  test('erasing the only amount also removes the discount', async () => {
    const { user } = await openUnlistedSaleDetails();
    typeInto('Discount', '10');
    await pressButton(user, 'Back');

    await user.clear(screen.getByLabelText('Total amount'));
    await pressButton(user, 'Add Tea');
    await pressButton(user, /^Next/);

    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('');
  });

  test('a cashier without numbers is told to ask the owner', async () => {
    await openCheckout({ fakeApi: createFakeApi({ role: 'cashier' }) });

    expect(screen.getByText('Ask the owner for invoice numbers')).toBeOnTheScreen();
  });

  test('the screen stays awake until checkout is left', async () => {
    const { user, services } = await openCheckout();
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);

    await openMenuEntry(user, 'Home');

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});

describe('scanner', () => {
  test('a barcode counts once while it is in view, and again after it was removed', async () => {
    await openScanner();

    await holdCodeInView(TEA_BARCODE, 3000);
    expect(screen.getByText('Tea × 1')).toBeOnTheScreen();
    await advanceTime(1000);
    await scanCode(TEA_BARCODE);

    expect(screen.getByText('Tea × 2')).toBeOnTheScreen();
  });

  test('a link printed beside the barcode does not interrupt the scanning', async () => {
    await openScanner();
    await scanCode(TEA_BARCODE);

    await scanCode('https://example.com/tea');

    expect(screen.getByText('Tea × 1')).toBeOnTheScreen();
    expect(screen.queryByText('Unknown barcode')).toBeNull();
  });

  test('a carrier scanned among the products is kept for Step 2', async () => {
    const { user } = await openScanner();

    await scanCode('/ab12+34');
    await scanCode(TEA_BARCODE);
    await pressButton(user, 'Next');

    expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('/AB12+34');
  });

  test('a cashier who scans an unknown code is told to ask the owner', async () => {
    await openScanner({ fakeApi: createShopApi({ role: 'cashier' }) });

    await scanCode('4719999000016');

    expect(screen.getByText(/Ask the owner to add it/)).toBeOnTheScreen();
    expect(screen.queryByText('Create product')).toBeNull();
  });

  test('the camera is released while the product form covers the scanner', async () => {
    const { user } = await openScanner();
    await scanCode('4719999000016');

    await pressButton(user, 'Create product');

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('a permission granted in the system settings starts the camera', async () => {
    const camera = createManualCamera({ granted: false, canAskAgain: false });
    const { user, services } = await openScanner({ services: { camera } });
    await pressButton(user, 'Open phone settings');
    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);

    services.appState.setActive(false);
    camera.getPermission.mockResolvedValue({ granted: true });
    services.appState.setActive(true);
    await advanceTime();

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('the carrier scanner keeps scanning until it sees a carrier', async () => {
    const { user } = await openDetailsStep();
    await pressButton(user, 'Carrier');
    await pressButton(user, 'Scan carrier');

    await scanCode(TEA_BARCODE);
    await scanCode('/AB12+34');

    expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('/AB12+34');
  });
});

describe('Step 2', () => {
  test('a tax ID that fails the checksum needs a confirmation', async () => {
    const { user } = await openDetailsStep();
    await pressButton(user, 'Tax ID');
    typeInto('Buyer tax ID', '04595253');

    await pressButton(user, 'Next');
    expect(screen.queryByText('Hold to confirm')).toBeNull();
    await pressButton(user, 'Use it');

    expect(getConfirmButton()).toBeOnTheScreen();
  });
});

describe('Step 3', () => {
  test('a hold of 900 ms issues no invoice', async () => {
    const { user, fakeApi } = await openConfirmStep();

    await holdConfirmButton(user, 900);

    expect(fakeApi.data.invoices).toEqual([]);
  });

  test('a sale finishes while the server has not answered', async () => {
    const { user, fakeApi } = await openConfirmStep();
    fakeApi.delay('*', 60_000);

    await holdConfirmButton(user);

    expect(screen.getByText('Invoice AB00000001 issued')).toBeOnTheScreen();
  });

  test('leaving Step 3 without confirming uses no number', async () => {
    const { user, fakeApi } = await openConfirmStep();
    await pressButton(user, 'Back');
    await pressButton(user, 'Next');

    await holdConfirmButton(user);

    expect(fakeApi.data.invoices).toMatchObject([{ number: 'AB00000001' }]);
  });

  test('a screen reader user who confirms twice issues one invoice', async () => {
    const { fakeApi, services } = await openConfirmStep();
    fireEvent(getConfirmButton(), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    const { onClick } = screen.getByRole('button', { name: 'Issue invoice' }).props;

    act(() => {
      onClick();
      onClick();
    });
    await advanceTime();

    expect(fakeApi.data.invoices).toMatchObject([{ number: 'AB00000001', total: 50 }]);
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('a sale that could not be saved can be confirmed again', async () => {
    const { user, fakeApi, services } = await openConfirmStep();
    const setItem = jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('Storage is full'));
    await holdConfirmButton(user);
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    setItem.mockRestore();

    await holdConfirmButton(user);

    expect(fakeApi.data.invoices).toMatchObject([{ number: 'AB00000001' }]);
  });
});

describe('after a sale', () => {
  test('Step 1 shows the change due above a collapsed unlisted sale', async () => {
    const { user } = await openUnlistedSaleDetails();
    await pressButton(user, '$500');
    await pressButton(user, 'Next');

    await holdConfirmButton(user);

    expect(screen.getByRole('button', { name: 'Change due' })).toHaveTextContent(/NT\$140$/);
    expect(screen.getByRole('button', { name: 'Unlisted sale' })).toBeCollapsed();
  });

  test('an invoice that was just voided can no longer be printed from Step 1', async () => {
    const { user } = await openConfirmStep();
    await holdConfirmButton(user);

    await voidLastSale(user);

    expect(screen.getByText('Ready to sell')).toBeOnTheScreen();
    expect(screen.queryByText('Print now')).toBeNull();
  });
});
