import { randomUUID } from 'node:crypto';
import { addNumberRange } from '../../support/arrange';
import { issueInvoice } from '../../support/invoices';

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
function issueShopInvoice(shop, cartOverrides) {
  const lines = [2, 3, 1].map((qty, index) => {
    const { id, name, price } = shop.products[index];
    return { productId: id, name, qty, unitPrice: price };
  });
  return issueInvoice(shop, { lines, discount: { type: 'percent', value: 10 }, ...cartOverrides });
}

/** Gives the store of `owner` its name, six products, 1,000 invoice numbers and a QR key. */
export async function createShop(owner, shopData) {
  const { api } = owner;
  await api.patch('/stores/current', { name: shopData.storeName, qrKey: QR_KEY });
  await addNumberRange(api, { start: 1000, end: 1999 });
  const [store] = await api.get('/stores');
  const shop = { ...owner, store, products: await createProducts(api, shopData) };
  return { ...shop, issueInvoice: (cartOverrides) => issueShopInvoice(shop, cartOverrides) };
}
