import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  openMenuEntry,
  pressButton,
  renderApp,
  restartApp,
  scanCode,
} from '../../../../dev/testing/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function openStock(productOverrides) {
  const fakeApi = createFakeApi();
  const tea = fakeApi.addProduct({ cost: 20, ...productOverrides });
  fakeApi.respond('GET /stock-moves', EMPTY_PAGE);
  fakeApi.respond('GET /stock-counts', EMPTY_PAGE);
  fakeApi.respond('GET /suppliers', []);
  const app = await renderApp({ fakeApi });
  await openMenuEntry(app.user, /^Stock/);
  return { ...app, tea };
}

/** Opens a purchase of 12 Tea through the Restock button. */
async function openTeaPurchase({ unitCost = 25 } = {}) {
  const app = await openStock({ stock: 2 });
  app.fakeApi.respond('GET /purchase-suggestions', [{ productId: app.tea.id, qty: 12, unitCost }]);
  await pressButton(app.user, 'Restock 1 product');
  return app;
}

async function pressButtons(user, names) {
  for (const name of names) await pressButton(user, name);
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('stock adjustment', () => {
  test('Remove makes an unsigned quantity negative', async () => {
    const { user } = await openStock();
    await pressButtons(user, [/Tea/, 'Adjust stock']);

    await user.press(screen.getByRole('radio', { name: '− Remove' }));
    fillField('Change', '3');
    await pressButtons(user, ['Damaged', 'Next']);

    expect(screen.getByText('Confirm change from 10 to 7')).toBeOnTheScreen();
  });

  test('a change of 0 shows its error beside the field', async () => {
    const { user } = await openStock();
    await pressButtons(user, [/Tea/, 'Adjust stock']);

    fillField('Change', '0');
    await pressButton(user, 'Next');

    expect(screen.getByText('Enter a change other than 0')).toBeOnTheScreen();
  });

  test('confirming again after a lost response repeats the same request', async () => {
    const { user, fakeApi } = await openStock();
    fakeApi.dropResponse('POST /stock-moves', { times: 1 });
    await pressButtons(user, [/Tea/, 'Adjust stock']);
    fillField('Change', '-3');
    await pressButtons(user, ['Damaged', 'Next', 'Confirm']);

    await pressButton(user, 'Confirm');

    const [firstRequest, secondRequest] = fakeApi.getRequests('POST /stock-moves');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('purchase draft', () => {
  test('Restock opens a purchase with the suggested quantity and cost', async () => {
    await openTeaPurchase();

    expect(screen.getByRole('button', { name: 'Receive' })).toHaveTextContent(/\$300/);
  });

  test('after a restart, the sign-out dialog warns that it will be deleted', async () => {
    const { user, services } = await openTeaPurchase();
    await restartApp(services);

    await openMenuEntry(user, 'Sign out');

    expect(screen.getByText(/unfinished purchase/)).toBeOnTheScreen();
  });

  test('it becomes a correction when an earlier version was already posted', async () => {
    const { user, fakeApi } = await openTeaPurchase();
    fakeApi.refuse('POST /purchases', { status: 409, code: 'STOCK_DOCUMENT_ALREADY_POSTED' });
    await pressButtons(user, [/^Receive/, 'Confirm', 'Close']);

    await pressButtons(user, [/^Save correction/, 'Confirm']);

    const [original, correction] = fakeApi.getRequests('POST /purchases').map(({ body }) => body);
    expect(correction.replacedPurchaseId).toBe(original.id);
    expect(correction.id).not.toBe(original.id);
  });

  test('a line without a cost asks for it instead of confirming', async () => {
    const { user } = await openTeaPurchase({ unitCost: null });

    await pressButton(user, /^Receive/);

    expect(screen.getByLabelText('Unit cost')).toBeOnTheScreen();
  });

  test('scanning an untracked product is refused', async () => {
    const { user, tea } = await openStock({ trackStock: false });
    await pressButtons(user, ['New purchase', 'Scan']);

    await scanCode(tea.barcode);

    expect(screen.getByText("This product's stock isn't tracked")).toBeOnTheScreen();
  });
});

test('a typed count of 0 marks the product as counted', async () => {
  const { user } = await openStock();
  await pressButtons(user, ['Stock counts', 'Start a count', 'All products', /Tea/]);

  fillField('Counted quantity', '0');
  await pressButton(user, 'Save');

  expect(screen.getByText('1 of 1 counted')).toBeOnTheScreen();
});
