import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../services/offline/concurrency';
import { EMPTY_CART, isCartEmpty } from './cart';
import { createCartStorage } from './cartStorage';

const SOLD_PRODUCT_HISTORY_LENGTH = 300;
const EMPTY_RECORD = { cart: EMPTY_CART, suspendedCarts: [], soldProductIds: [], shiftId: null };

/** Returns the store's record. Its lists are newest first. */
export function selectCheckoutRecord(state, storeId) {
  return state.records[storeId] ?? EMPTY_RECORD;
}

function omitCart(record, cartId) {
  const { cart, suspendedCarts } = record;
  if (cart.id === cartId) {
    return { ...record, cart: EMPTY_CART };
  }
  return suspendedCarts.some(({ id }) => id === cartId)
    ? { ...record, suspendedCarts: suspendedCarts.filter(({ id }) => id !== cartId) }
    : record;
}

/** Holds each store's cart, held carts, recently sold products, open shift and last invoice. */
export function createCartStore({ records, random, clock }) {
  const cartStorage = createCartStorage(records);

  function assignId(cart) {
    return cart.id || isCartEmpty(cart) ? cart : { ...cart, id: random.createId() };
  }

  function switchCart(record, nextCart) {
    const suspendedCarts = isCartEmpty(record.cart)
      ? record.suspendedCarts
      : [{ ...record.cart, suspendedAt: clock.now().toISOString() }, ...record.suspendedCarts];
    return { ...record, cart: assignId(nextCart), suspendedCarts };
  }

  return createStore((set, get) => {
    const getRecord = (storeId) => selectCheckoutRecord(get(), storeId);
    const saveRecord = (storeId) => cartStorage.saveRecord(storeId, () => get().records[storeId]);

    function setRecord(storeId, record) {
      if (record !== getRecord(storeId)) {
        set({ records: { ...get().records, [storeId]: record } });
        // A full storage must not prevent a sale. The next change repeats the write.
        saveRecord(storeId).catch(ignoreError);
      }
    }

    function setLastInvoice(storeId, invoice) {
      set({ lastInvoices: { ...get().lastInvoices, [storeId]: invoice } });
    }

    /** Starting the next sale removes the previous sale's change due from the screen. */
    function setActiveRecord(storeId, record) {
      setRecord(storeId, record);
      if (get().lastInvoices[storeId] && !isCartEmpty(record.cart)) {
        setLastInvoice(storeId, undefined);
      }
    }

    return {
      records: {},
      lastInvoices: {},
      saleCount: 0,

      async loadCarts() {
        set({ records: await cartStorage.loadRecords() });
      },

      async eraseCarts() {
        const storeIds = Object.keys(get().records);
        set({ records: {}, lastInvoices: {} });
        await Promise.all(storeIds.map(saveRecord));
      },

      updateCart(storeId, getNextCart) {
        const record = getRecord(storeId);
        setActiveRecord(storeId, { ...record, cart: assignId(getNextCart(record.cart)) });
      },

      /** Holds the sale in progress, if there is one, and continues with `cart`. */
      replaceCart(storeId, cart) {
        setActiveRecord(storeId, switchCart(omitCart(getRecord(storeId), cart.id), cart));
      },

      removeCart(storeId, cartId) {
        setRecord(storeId, omitCart(getRecord(storeId), cartId));
      },

      /** Resolves once storage holds no cart with the ID `invoiceId`. Rejects if the write fails. */
      discardIssuedCart(storeId, invoiceId) {
        get().removeCart(storeId, invoiceId);
        return saveRecord(storeId);
      },

      setShiftId(storeId, shiftId) {
        if (getRecord(storeId).shiftId !== shiftId) {
          setRecord(storeId, { ...getRecord(storeId), shiftId });
        }
      },

      recordSale(invoice) {
        const record = getRecord(invoice.storeId);
        const soldProductIds = invoice.lines
          .flatMap((line) => line.productId ?? [])
          .concat(record.soldProductIds)
          .slice(0, SOLD_PRODUCT_HISTORY_LENGTH);
        setRecord(invoice.storeId, { ...record, soldProductIds });
        setLastInvoice(invoice.storeId, invoice);
        set({ saleCount: get().saleCount + 1 });
      },
    };
  });
}
