import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import {
  addProduct,
  createCartFromInvoice,
  EMPTY_CART,
  findProductLine,
  getAddProductErrorCode,
  resetAbandonedCart,
  setBuyerFieldEnabled,
  setLineQty,
} from '../state/cart';
import { selectCheckoutRecord } from '../state/cartStore';
import { evaluateCart } from '../state/evaluateCart';
import { useActiveStore, useActiveStoreId } from './useActiveStore';
import { useStoreQuery } from './useStoreQuery';

function useCheckoutRecord(field) {
  const storeId = useActiveStoreId();
  return useStore(useServices().cartStore, (state) => selectCheckoutRecord(state, storeId)[field]);
}

const skipSubscription = () => () => {};

/** Returns the active store's cart. A covered screen does not render again until it is focused. */
export function useCart() {
  const { cartStore } = useServices();
  const storeId = useActiveStoreId();
  return useSyncExternalStore(
    useIsFocused() ? cartStore.subscribe : skipSubscription,
    () => selectCheckoutRecord(cartStore.getState(), storeId).cart,
  );
}

export function useSuspendedCarts() {
  return useCheckoutRecord('suspendedCarts');
}

export function useSoldProductIds() {
  return useCheckoutRecord('soldProductIds');
}

export function useOpenShiftId() {
  return useCheckoutRecord('shiftId');
}

/** Returns the invoice that was just issued, until the next sale starts or it is voided. */
export function useLastInvoice() {
  const storeId = useActiveStoreId();
  const invoice = useStore(useServices().cartStore, (state) => state.lastInvoices[storeId]);
  // Only observes the cache entry that the invoice screens write.
  const { data: cachedInvoice } = useStoreQuery({
    queryKey: ['invoice', invoice?.id],
    queryFn: (api) => api.invoices.getInvoice(invoice.id),
    enabled: false,
  });
  return cachedInvoice?.status === 'voided' ? undefined : invoice;
}

/** Counts the sales since the app started. */
export function useSaleCount() {
  return useStore(useServices().cartStore, (state) => state.saleCount);
}

export function useCartEvaluation(cart) {
  const { t } = useTranslation();
  const { taxType } = useActiveStore();
  return evaluateCart(cart, { taxType, unlistedLineName: t('checkout.unlistedLineName') });
}

/** Returns stable functions that change the active store's cart. Calling them needs no re-render. */
export function useCartActions() {
  const { cartStore } = useServices();
  const storeId = useActiveStoreId();

  return useMemo(() => {
    const { updateCart, replaceCart, removeCart, recordSale } = cartStore.getState();
    const getCart = () => selectCheckoutRecord(cartStore.getState(), storeId).cart;
    const setFields = (fields) => updateCart(storeId, (cart) => ({ ...cart, ...fields }));

    return {
      getCart,
      setFields,
      recordSale,
      /** Returns the line's new `{ qty }`, or the `{ errorCode }` of a limit. */
      addProduct(product) {
        const errorCode = getAddProductErrorCode(getCart(), product);
        if (errorCode) {
          return { errorCode };
        }
        updateCart(storeId, (cart) => addProduct(cart, product));
        return { qty: findProductLine(getCart(), product.id).qty };
      },
      setLineQty: (lineId, qty) => updateCart(storeId, (cart) => setLineQty(cart, lineId, qty)),
      setBuyerFieldEnabled: (field, isEnabled) =>
        updateCart(storeId, (cart) => setBuyerFieldEnabled(cart, field, isEnabled)),
      clearCart: () => updateCart(storeId, () => EMPTY_CART),
      resetAbandonedCart: () => updateCart(storeId, resetAbandonedCart),
      suspendCart: () => replaceCart(storeId, EMPTY_CART),
      resumeCart: (cart) => replaceCart(storeId, cart),
      removeSuspendedCart: (cartId) => removeCart(storeId, cartId),
      refillFromInvoice: (invoice) => replaceCart(storeId, createCartFromInvoice(invoice)),
    };
  }, [cartStore, storeId]);
}
