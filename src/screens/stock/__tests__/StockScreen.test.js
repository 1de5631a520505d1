import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import {
  advanceTime,
  openMenuEntry,
  pressButton,
  renderApp,
  restartApp,
  scanCode,
} from '../../../../dev/testing/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };
const DOCUMENT = {
  id: '00000000-0000-4000-8000-000000000001',
  number: 1,
  postedAt: '2027-01-08T05:00:00Z',
  userName: 'Mei',
  lineCount: 1,
  note: null,
};

async function openStock(productOverrides, { hasBranch = false } = {}) {
  const fakeApi = createFakeApi();
  const tea = fakeApi.addProduct({ cost: 20, ...productOverrides });
  if (hasBranch) fakeApi.addStore();
  fakeApi.respond('GET /stock-transfers', EMPTY_PAGE);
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

/** Makes `document` the only item of the resource at `path`. */
function respondWithDocument(fakeApi, path, document) {
  fakeApi.respond(`GET ${path}`, { items: [document], nextCursor: null });
  fakeApi.respond(`GET ${path}/{id}`, document);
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
    await pressButton(user, /^Adjust stock of Tea/);

    await user.press(screen.getByRole('radio', { name: '− Remove' }));
    fillField('Change', '3');
    await pressButtons(user, ['Damaged', 'Next']);

    expect(screen.getByText('Confirm change from 10 to 7')).toBeOnTheScreen();
  });

  test('a change of 0 shows its error beside the field', async () => {
    const { user } = await openStock();
    await pressButton(user, /^Adjust stock of Tea/);

    fillField('Change', '0');
    await pressButton(user, 'Next');

    expect(screen.getByText('Enter a change other than 0')).toBeOnTheScreen();
  });

  test('confirming again after a lost response repeats the same request', async () => {
    const { user, fakeApi } = await openStock();
    fakeApi.dropResponse('POST /stock-moves', { times: 1 });
    await pressButton(user, /^Adjust stock of Tea/);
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

    await pressButtons(user, [/^Save/, 'Confirm']);

    const [original, correction] = fakeApi.getRequests('POST /purchases').map(({ body }) => body);
    expect(correction.replacedPurchaseId).toBe(original.id);
    expect(correction.id).not.toBe(original.id);
  });

  test('Correct posts the same lines as the replacement of a purchase', async () => {
    const { user, fakeApi, tea } = await openStock();
    const purchase = {
      ...DOCUMENT,
      supplierId: null,
      supplierName: null,
      total: 400,
      reversedAt: null,
      isReplaced: false,
      lines: [{ productId: tea.id, name: 'Tea', qty: 10, unitCost: 40 }],
    };
    respondWithDocument(fakeApi, '/purchases', purchase);
    fakeApi.respond('POST /purchases', purchase);

    await pressButtons(user, ['Purchases', /#1/, 'Correct', /^Save/, 'Confirm']);

    expect(fakeApi.getRequests('POST /purchases')).toMatchObject([
      { body: { replacedPurchaseId: purchase.id, lines: [{ qty: 10, unitCost: 40 }] } },
    ]);
  });

  test('Already counted dates the delivery before the last count', async () => {
    const { user, fakeApi, tea } = await openStock();
    const count = {
      ...DOCUMENT,
      startedAt: '2027-01-08T04:00:00Z',
      categoryName: null,
      differenceCost: 0,
    };
    respondWithDocument(fakeApi, '/stock-counts', count);
    fakeApi.refuse('POST /purchases', { status: 500, code: 'INTERNAL_ERROR' });
    await pressButtons(user, ['New purchase', 'Scan']);
    await scanCode(tea.barcode);
    await pressButtons(user, ['Done', /^Receive/]);

    await user.press(screen.getByRole('checkbox', { name: /^Already counted/ }));
    await pressButton(user, 'Confirm');

    expect(fakeApi.getRequests('POST /purchases')[0].body.receivedAt).toBe(
      '2027-01-08T03:55:00.000Z',
    );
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

test('cancelling a transfer tells the server that its goods came back', async () => {
  const { user, fakeApi } = await openStock({}, { hasBranch: true });
  const transfer = {
    ...DOCUMENT,
    status: 'inTransit',
    closedAt: null,
    sourceStoreId: fakeApi.store.id,
    sourceStoreName: 'Main',
    destinationStoreId: fakeApi.data.stores[1].id,
    destinationStoreName: 'Branch',
    lines: [],
  };
  respondWithDocument(fakeApi, '/stock-transfers', transfer);
  fakeApi.respond('POST /stock-transfers/{id}/cancel', transfer);
  await pressButtons(user, ['Transfers', /#1/, 'Cancel transfer']);

  await user.press(screen.getByRole('radio', { name: 'Came back' }));
  await user.press(screen.getAllByRole('button', { name: 'Cancel transfer' })[0]);
  await advanceTime();

  expect(fakeApi.getRequests('POST /stock-transfers/{id}/cancel')).toMatchObject([
    { body: { isReturned: true } },
  ]);
});
