import { buildInvoice, formatInvoiceNumber, getPeriod, toPendingInvoice } from '@palmtill/domain';
import { insertStore } from './handlers/accounts';
import { insertCategory, insertProduct } from './handlers/catalog';
import { insertRow, listStoreRows } from './rows';

/** Creates the functions that arrange data. Rows belong to the first user and store by default. */
export function createFactories(server) {
  const { data, clock, random } = server;
  const createStoreRow = (fields) => ({
    id: random.createId(),
    storeId: data.stores[0].id,
    ...fields,
  });

  function addUser(overrides) {
    const user = { id: random.createId(), name: 'Olivia Lin', email: 'olivia@example.com' };
    return insertRow(data.users, { ...user, ...overrides });
  }

  function addStore({ role = 'owner', userId = data.users[0].id, ...overrides } = {}) {
    const store = { id: random.createId(), name: 'Corner Tea', taxId: '12345675', ...overrides };
    return insertStore(server, { userId, role }, store);
  }

  function addCategory(overrides) {
    return insertCategory(server, createStoreRow({ name: 'Drinks', ...overrides }));
  }

  function addProduct(overrides) {
    const barcode = overrides?.name && overrides.name !== 'Tea' ? null : '4710000000017';
    const product = createStoreRow({ name: 'Tea', price: 50, stock: 10, barcode, ...overrides });
    const [firstCategory] = listStoreRows(data.categories, product);
    product.categoryId ??= (firstCategory ?? addCategory({ storeId: product.storeId })).id;
    return insertProduct(server, product);
  }

  function addNumberRange(overrides) {
    const range = { period: getPeriod(clock.now()), prefix: 'AB', start: 1, end: 50 };
    return insertRow(data.numberRanges, createStoreRow({ ...range, ...overrides }));
  }

  /** Stores an uploaded invoice, by default of two Tea less 10. It moves no stock. */
  function addInvoice({ printCount = 0, uploadState = 'uploaded', ...overrides } = {}) {
    const productId = data.products.find(({ name }) => name === 'Tea')?.id;
    const sale = createStoreRow({
      lines: [{ productId, name: 'Tea', qty: 2, unitPrice: 50 }],
      discount: overrides.lines ? null : { type: 'amount', value: 10 },
      paymentMethod: 'cash',
      userId: data.users[0].id,
      number: formatInvoiceNumber('AB', data.invoices.length + 1),
      randomCode: '0042',
      issuedAt: clock.now(),
      ...overrides,
    });
    const store = data.stores.find(({ id }) => id === sale.storeId);
    const invoice = buildInvoice(sale, { ...sale, store });
    return insertRow(data.invoices, toPendingInvoice(invoice, { printCount, uploadState }));
  }

  return { addUser, addStore, addCategory, addProduct, addNumberRange, addInvoice };
}
