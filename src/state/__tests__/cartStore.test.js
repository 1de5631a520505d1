import { createManualClock } from '../../../dev/testing/manualClock';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createSeededRandom } from '../../../dev/testing/seededRandom';
import { createRecords } from '../../services/offline/records';
import { addProduct, EMPTY_CART } from '../cart';
import { createCartStore, selectCheckoutRecord } from '../cartStore';

const STORE_ID = 'store-1';
const TEA = { id: 'tea', name: 'Tea', price: 50, taxExempt: false };
const CAKE = { id: 'cake', name: 'Cake', price: 45, taxExempt: false };

async function startCartStore(storage = createMemoryStorage()) {
  const store = createCartStore({
    records: createRecords(storage),
    random: createSeededRandom(),
    clock: createManualClock(),
  });
  const actions = store.getState();
  await actions.loadCarts();
  const getRecord = (storeId = STORE_ID) => selectCheckoutRecord(store.getState(), storeId);

  return {
    ...actions,
    storage,
    getRecord,
    addToCart(product) {
      actions.updateCart(STORE_ID, (cart) => addProduct(cart, product));
      return getRecord().cart;
    },
  };
}

async function readAfterRestart({ storage }) {
  await new Promise(setImmediate);
  return (await startCartStore(storage)).getRecord();
}

test('a cart survives a restart with its ID', async () => {
  const carts = await startCartStore();

  const cart = carts.addToCart(TEA);

  expect((await readAfterRestart(carts)).cart).toEqual(cart);
});

test('another store has a cart of its own', async () => {
  const carts = await startCartStore();

  carts.addToCart(TEA);

  expect(carts.getRecord('store-2').cart).toEqual(EMPTY_CART);
});

test('a cart can be changed while storage is full', async () => {
  const carts = await startCartStore();
  jest.spyOn(carts.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

  expect(carts.addToCart(TEA).lines).toHaveLength(1);
});

test('the cart after an issued one has a new ID', async () => {
  const carts = await startCartStore();
  const issuedCart = carts.addToCart(TEA);

  await carts.discardIssuedCart(STORE_ID, issuedCart.id);

  expect(carts.addToCart(TEA).id).not.toBe(issuedCart.id);
});

test('discarding an earlier sale keeps the sale in progress', async () => {
  const carts = await startCartStore();
  const cart = carts.addToCart(TEA);

  await carts.discardIssuedCart(STORE_ID, 'earlier-invoice');

  expect(carts.getRecord().cart).toBe(cart);
});

test('discarding an issued cart again repeats a write that failed', async () => {
  const carts = await startCartStore();
  const { id } = carts.addToCart(TEA);
  await readAfterRestart(carts);
  const setItem = jest
    .spyOn(carts.storage, 'setItem')
    .mockRejectedValue(new Error('Storage is full'));
  await expect(carts.discardIssuedCart(STORE_ID, id)).rejects.toThrow('Storage is full');
  setItem.mockRestore();

  await carts.discardIssuedCart(STORE_ID, id);

  expect((await readAfterRestart(carts)).cart).toEqual(EMPTY_CART);
});

test('a held sale survives a restart', async () => {
  const carts = await startCartStore();
  const cart = carts.addToCart(TEA);

  carts.replaceCart(STORE_ID, EMPTY_CART);

  expect(await readAfterRestart(carts)).toMatchObject({ cart: EMPTY_CART, suspendedCarts: [cart] });
});

test('resuming a held sale holds the sale in progress', async () => {
  const carts = await startCartStore();
  const teaCart = carts.addToCart(TEA);
  carts.replaceCart(STORE_ID, EMPTY_CART);
  const cakeCart = carts.addToCart(CAKE);

  carts.replaceCart(STORE_ID, teaCart);

  expect(carts.getRecord()).toMatchObject({ cart: teaCart, suspendedCarts: [cakeCart] });
});

test('resuming the same sale twice leaves one cart with its ID', async () => {
  const carts = await startCartStore();
  const cart = carts.addToCart(TEA);
  carts.replaceCart(STORE_ID, EMPTY_CART);

  carts.replaceCart(STORE_ID, cart);
  carts.replaceCart(STORE_ID, cart);

  expect(carts.getRecord()).toMatchObject({ cart, suspendedCarts: [] });
});

test('erasing leaves nothing in storage, even with a write pending', async () => {
  const carts = await startCartStore();
  carts.addToCart(TEA);

  await carts.eraseCarts();

  expect(await carts.storage.getAllKeys()).toEqual([]);
});
