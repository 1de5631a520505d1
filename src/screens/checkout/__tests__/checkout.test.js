import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  restartApp,
} from '../../../../dev/testing/renderApp';
import { formatMoney } from '../../../utils/formatNumber';
import {
  createShopApi,
  getConfirmButton,
  holdConfirmButton,
  openCheckout,
  openConfirmStep,
  openDetailsStep,
  typeInto,
} from './checkoutSteps';

// Every tile, cart line and total formats its amount when it renders, so the calls trace renders.
jest.mock('../../../utils/formatNumber', () => {
  const formatters = jest.requireActual('../../../utils/formatNumber');
  return { ...formatters, formatMoney: jest.fn(formatters.formatMoney) };
});

describe('Step 1', () => {
  test('the cart survives a restart', async () => {
    const { user, services } = await openCheckout();
    await pressButton(user, 'Add Tea');

    await restartApp(services);
    await pressButton(user, 'Quick Checkout');

    expect(screen.getByText('Next · 1 item')).toBeOnTheScreen();
  });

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

  test('50 remaining numbers show a warning', async () => {
    await openCheckout();

    expect(screen.getByText('50 invoice numbers left')).toBeOnTheScreen();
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
