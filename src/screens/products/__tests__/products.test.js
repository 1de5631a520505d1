import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
  scanCode,
} from '../../../../dev/testing/renderApp';
import { formatMoney } from '../../../utils/formatNumber';

// A tile formats its price once per render, so the calls show which tiles rendered.
jest.mock('../../../utils/formatNumber', () => {
  const actual = jest.requireActual('../../../utils/formatNumber');
  return { ...actual, formatMoney: jest.fn(actual.formatMoney) };
});

function createStockedApi(options) {
  const fakeApi = createFakeApi(options);
  fakeApi.addNumberRange();
  fakeApi.addProduct();
  fakeApi.addProduct({ name: 'Soy Milk', price: 30, stock: 3, barcode: '0036000291452' });
  fakeApi.addProduct({ name: 'Soda', price: 35, stock: -2, barcode: null });
  return fakeApi;
}

async function openProducts(fakeApi = createStockedApi()) {
  const app = await renderApp({ fakeApi });
  await openMenuEntry(app.user, 'Products');
  return app;
}

async function openDrinks(fakeApi) {
  const app = await openProducts(fakeApi);
  await pressButton(app.user, /Drinks/);
  return app;
}

async function openTeaForm() {
  const app = await openDrinks();
  await pressButton(app.user, /^Tea/);
  return app;
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

describe('product list', () => {
  test('the Out of stock filter leaves the negative product, with its mark', async () => {
    const { user } = await openDrinks();

    await pressButton(user, 'Out of stock 1');

    expect(screen.getByText('Soda')).toBeOnTheScreen();
    expect(screen.getByText('Check')).toBeOnTheScreen();
    expect(screen.queryByText('Soy Milk')).toBeNull();
  });

  test('scanning another spelling of a barcode finds its product', async () => {
    const { user } = await openProducts();

    await pressButton(user, 'Scan');
    await scanCode('036000291452');

    expect(screen.getByText('Soy Milk')).toBeOnTheScreen();
    expect(screen.queryByText('Tea')).toBeNull();
  });

  test('a cashier sees stock but has no way to edit', async () => {
    await openDrinks(createStockedApi({ role: 'cashier' }));

    expect(screen.getByLabelText('Stock of Tea: 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add|Adjust|Delete|More/ })).toBeNull();
  });
});

describe('categories', () => {
  async function openCategories() {
    const fakeApi = createStockedApi();
    fakeApi.addCategory({ name: 'Snacks' });
    const app = await openProducts(fakeApi);
    await pressButton(app.user, 'More actions');
    await pressButton(app.user, /Edit categories/);
    return app;
  }

  test('a category moved up becomes the first', async () => {
    const { user } = await openCategories();

    await pressButton(user, 'Move Snacks up');

    expect(screen.getByRole('button', { name: 'Move Snacks up' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move Drinks up' })).toBeEnabled();
  });

  test('deleting a category moves its products to the chosen one', async () => {
    const { user } = await openCategories();

    await pressButton(user, /^Drinks/);
    await pressButton(user, 'Delete category');
    await user.press(screen.getByRole('radio', { name: 'Snacks' }));
    await pressButton(user, 'Delete');

    expect(screen.getByRole('button', { name: /^Snacks/ })).toHaveTextContent(/3 products/);
    expect(screen.queryByText('Drinks')).toBeNull();
  });
});

describe('product form', () => {
  test('saving sends only the changed fields', async () => {
    const { user, fakeApi } = await openTeaForm();

    fireEvent(screen.getByLabelText('Tax-exempt'), 'valueChange', true);
    await enterText('Price', '５５');
    await pressButton(user, 'Save');

    const [{ body }] = fakeApi.getRequests('PATCH /products/{id}');
    expect(body).toEqual({ price: 55, taxExempt: true, applyToAllStores: false });
  });

  test('a failed save shows its cause and keeps what was typed', async () => {
    const { user, fakeApi } = await openTeaForm();
    fakeApi.refuse('PATCH /products/{id}', { status: 404, code: 'PRODUCT_NOT_FOUND' });

    await enterText('Name', 'Green tea');
    await pressButton(user, 'Save');

    expect(screen.getByText('This product has been deleted.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Green tea');
  });

  test('closing a changed form asks first', async () => {
    const { user } = await openTeaForm();

    await enterText('Price', '55');
    await pressButton(user, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a denied camera leads to the system settings', async () => {
    const { user, services } = await openTeaForm();
    services.photos.pickPhoto.mockRejectedValue({ code: 'PHOTO_PERMISSION_DENIED' });

    await pressButton(user, 'Add photo');
    await pressButton(user, 'Take photo');
    await pressButton(user, 'Open Settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('product grid', () => {
  test('changing one quantity renders no other tile', async () => {
    const { user } = await renderApp({ fakeApi: createStockedApi() });
    await openMenuEntry(user, 'Quick Checkout');
    await pressButton(user, 'Pick products');
    expect(formatMoney).toHaveBeenCalledWith(30);
    formatMoney.mockClear();

    await pressButton(user, 'Tea, $50, Stock 10');

    expect(screen.getByLabelText('Tea, $50, Stock 10, 1 selected')).toBeOnTheScreen();
    expect(formatMoney).not.toHaveBeenCalledWith(30);
  });
});
