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

const ID_CONFLICT = { status: 409, code: 'ID_CONFLICT' };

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

async function openTeaForm(fakeApi) {
  const app = await openDrinks(fakeApi);
  await pressButton(app.user, /^Tea/);
  return app;
}

async function chooseCatalogAction(user, name) {
  await pressButton(user, 'More actions');
  await pressButton(user, name);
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

  test("a category's search finds another category's product by its barcode", async () => {
    const fakeApi = createStockedApi();
    const { id } = fakeApi.addCategory({ name: 'Snacks' });
    fakeApi.addProduct({ name: 'Nougat', categoryId: id, barcode: '4710000000024' });
    await openDrinks(fakeApi);

    await enterText('Search name or barcode', '4710000000024');

    expect(screen.getByText('Nougat')).toBeOnTheScreen();
  });

  test('an unknown barcode leads to a new product with that barcode', async () => {
    const { user } = await openProducts();

    await enterText('Search name or barcode', '4719999999999');
    await pressButton(user, 'Create product');

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4719999999999');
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
    await chooseCatalogAction(app.user, /Edit categories/);
    return app;
  }

  test('a category moved up becomes the first', async () => {
    const { user } = await openCategories();

    await pressButton(user, 'Move Snacks up');

    expect(screen.getByRole('button', { name: 'Move Snacks up' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move Drinks up' })).toBeEnabled();
  });

  test('a new category that is renamed after a lost response has the last name', async () => {
    const { user, fakeApi } = await openProducts();
    fakeApi.dropResponse('POST /categories', { times: 1 });
    fakeApi.refuse('POST /categories', ID_CONFLICT);
    await pressButton(user, 'Add category');
    await enterText('Category name', 'Snack');
    await pressButton(user, 'Save');

    await enterText('Category name', 'Snacks');
    await pressButton(user, 'Save');

    expect(fakeApi.data.categories.map(({ name }) => name)).toEqual(['Drinks', 'Snacks']);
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

  test('a barcode in use is an error of its field, until the field changes', async () => {
    const { user, fakeApi } = await openTeaForm();
    const details = { field: 'barcode', name: 'Soy Milk' };
    fakeApi.refuse('PATCH /products/{id}', { status: 409, code: 'BARCODE_IN_USE', details });
    await enterText('Barcode', '036000291452');
    await pressButton(user, 'Save');
    expect(screen.getByText('Soy Milk already has this barcode')).toBeOnTheScreen();

    await enterText('Barcode', '111');

    expect(screen.queryByText('Soy Milk already has this barcode')).toBeNull();
  });

  test('a price that is restored after a lost response is saved', async () => {
    const { user, fakeApi } = await openTeaForm();
    fakeApi.dropResponse('PATCH /products/{id}', { times: 1 });
    await enterText('Price', '55');
    await pressButton(user, 'Save');

    await enterText('Price', '50');
    await pressButton(user, 'Save');

    expect(fakeApi.data.products[0].price).toBe(50);
  });

  test('a new product that is edited after a lost response is saved once, as edited', async () => {
    const { user, fakeApi } = await openDrinks();
    fakeApi.dropResponse('POST /products', { times: 1 });
    fakeApi.refuse('POST /products', ID_CONFLICT);
    await pressButton(user, 'Add product');
    await enterText('Name', 'Coffee');
    await enterText('Price', '70');
    await pressButton(user, 'Save');

    await enterText('Price', '80');
    await pressButton(user, 'Save');
    expect(screen.getByText(/already added this product/)).toBeOnTheScreen();
    await pressButton(user, 'Save');

    expect(fakeApi.data.products.slice(3)).toMatchObject([{ name: 'Coffee', price: 80 }]);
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
    await pressButton(user, 'Open phone settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('chain', () => {
  test('the catalog is copied to the other store', async () => {
    const fakeApi = createStockedApi();
    const branch = fakeApi.addStore({ name: 'Branch' });
    fakeApi.respond('POST /catalog-copies', { copiedCount: 3, existingCount: 0 });
    const { user } = await openProducts(fakeApi);

    await chooseCatalogAction(user, /Copy to another store/);
    await pressButton(user, 'Copy products');

    const [{ body }] = fakeApi.getRequests('POST /catalog-copies');
    expect(body).toEqual({ targetStoreId: branch.id });
  });

  test('an edit can be applied to all stores', async () => {
    const fakeApi = createStockedApi();
    const branch = fakeApi.addStore({ name: 'Branch' });
    const entry = { storeId: branch.id, storeName: 'Branch', stock: 4, trackStock: true };
    fakeApi.respond('GET /products/{id}/chain-stock', [entry]);
    const { user } = await openTeaForm(fakeApi);

    fireEvent(screen.getByLabelText('Apply changes to all stores'), 'valueChange', true);
    await enterText('Price', '55');
    await pressButton(user, 'Save');

    const [{ body }] = fakeApi.getRequests('PATCH /products/{id}');
    expect(body).toEqual({ price: 55, applyToAllStores: true });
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
