import { PAYMENT_METHODS } from '@palmtill/domain';
import { addProduct } from '../src/state/cart.js';
import { selectCheckoutRecord } from '../src/state/cartStore.js';

const RECENT_INVOICE_COUNT = 8;
const BUYERS = [
  {},
  {},
  { buyerTaxId: '04595252' },
  { carrier: '/ABC+123' },
  { donationCode: '919' },
];

function getCart({ runtime }, storeId) {
  return selectCheckoutRecord(runtime.cartStore.getState(), storeId).cart;
}

function fillCart({ runtime, sampler }, storeId) {
  const { products } = runtime.catalog.getState().productIndex;
  const unitCount = products.length > 0 ? sampler.pickInteger(1, 5) : 0;
  for (let index = 0; index < unitCount; index += 1) {
    const product = sampler.pickItem(products);
    runtime.cartStore.getState().updateCart(storeId, (cart) => addProduct(cart, product));
  }
}

function buildSale({ sampler }, { id, lines }) {
  const discount = sampler.pickItem([
    null,
    { type: 'amount', value: sampler.pickInteger(1, 9) },
    { type: 'percent', value: sampler.pickInteger(1, 60) },
  ]);
  const paymentMethod = sampler.pickItem(PAYMENT_METHODS);
  return { id, lines, discount, paymentMethod, ...sampler.pickItem(BUYERS) };
}

async function confirmSale({ runtime, sampler }, sale) {
  const closeCheckout = runtime.numberSync.openCheckout();
  // A confirm handler can fire twice.
  const sales = sampler.pickBoolean(0.05) ? [sale, sale] : [sale];
  const results = await Promise.allSettled(sales.map(runtime.issueInvoice));
  closeCheckout();
  const issued = results.find(({ status }) => status === 'fulfilled');
  if (!issued) throw results[0].reason;
  return issued.value;
}

/** Confirms the cart on the screen, after filling it if it is empty. */
export async function sellCart(phone, { history }) {
  const storeId = phone.runtime.session.getState().activeStoreId;
  if (!getCart(phone, storeId).id) fillCart(phone, storeId);
  const cart = getCart(phone, storeId);
  if (!cart.id) return phone.runtime.sync.refreshCatalog();
  if (history.confirmedSales.has(cart.id)) {
    history.violations.push(`the cart of issued invoice ${cart.id} was shown again`);
  }

  phone.unfinishedSaleId = cart.id;
  const invoice = await confirmSale(phone, buildSale(phone, cart))
    .finally(phone.appProcess.haltIfKilled)
    .finally(() => (phone.unfinishedSaleId = null));
  history.confirmedSales.set(invoice.id, invoice);
  history.recentInvoices = [...history.recentInvoices, invoice].slice(-RECENT_INVOICE_COUNT);
  if (phone.sampler.pickBoolean(0.2)) await phone.runtime.recordPrintCount(invoice, 1);
  // Otherwise the sync overlaps the next action.
  if (phone.sampler.pickBoolean(0.7)) await phone.runtime.sync.sendDueEntries();
}

/** Counts a sale that a crash interrupted as confirmed if its commit reached the storage. */
export async function resolveInterruptedSale(phone, { history }) {
  const { unfinishedSaleId } = phone;
  phone.unfinishedSaleId = null;
  const keys = await phone.storage.getAllKeys();
  if (unfinishedSaleId && keys.some((key) => key.endsWith(unfinishedSaleId))) {
    history.confirmedSales.set(unfinishedSaleId, null);
  }
}
