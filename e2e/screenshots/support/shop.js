import { randomUUID } from 'node:crypto';
import { buildInvoice, formatInvoiceNumber, getPeriod } from '@palmtill/domain';
import { addNumberRange } from '../../support/arrange';

const QR_KEY = '0123456789ABCDEF0123456789ABCDEF';
const FIRST_BARCODE = 4710000000100;

async function createProducts(api, { categoryNames, products }) {
  const categories = [];
  for (const name of categoryNames) {
    categories.push(await api.post('/categories', { id: randomUUID(), name }));
  }
  return Promise.all(
    products.map(({ categoryIndex, ...product }, index) =>
      api.post('/products', {
        ...product,
        id: randomUUID(),
        categoryId: categories[categoryIndex].id,
        barcode: String(FIRST_BARCODE + index),
      }),
    ),
  );
}

/** Sells two, three and one of the first three products, at 10% off, from another phone. */
async function issueInvoice({ api, account, store, products }, cartOverrides) {
  const issuedAt = new Date();
  const block = await api.post('/number-ranges/reserve', {
    id: randomUUID(),
    period: getPeriod(issuedAt),
  });
  const lines = [2, 3, 1].map((qty, index) => {
    const { id, name, price } = products[index];
    return { productId: id, name, qty, unitPrice: price };
  });
  const cart = {
    id: randomUUID(),
    lines,
    discount: { type: 'percent', value: 10 },
    paymentMethod: 'cash',
    ...cartOverrides,
  };
  const number = formatInvoiceNumber(block.prefix, block.start);
  const context = { store, userId: account.id, number, randomCode: '0042', issuedAt };
  const invoice = await api.post('/invoices', buildInvoice(cart, context));
  await api.post(`/number-blocks/${block.id}/return`, { next: block.start + 1 });
  return invoice;
}

/** Gives the store of `owner` its name, six products, 1,000 invoice numbers and a QR key. */
export async function createShop(owner, shopData) {
  const { api } = owner;
  await api.patch('/stores/current', { name: shopData.storeName, qrKey: QR_KEY });
  await addNumberRange(api, { start: 1000, end: 1999 });
  const [store] = await api.get('/stores');
  const shop = { ...owner, store, products: await createProducts(api, shopData) };
  return { ...shop, issueInvoice: (cartOverrides) => issueInvoice(shop, cartOverrides) };
}
