import { randomUUID } from 'node:crypto';
import { buildInvoice, formatInvoiceNumber, getPeriod } from '@palmtill/domain';
import { getButton } from './app';
import { addNumberRange, createTea } from './arrange';

/**
 * Sells two teas less 10 as AB00000001 from another phone, which leaves a stock of 8, and returns
 * that phone's unused numbers. Resolves with `{ tea, invoice }`.
 */
export async function arrangeTeaSale({ api, account, store }, cartOverrides) {
  const tea = await createTea(api);
  await addNumberRange(api);
  const issuedAt = new Date();
  const block = await api.post('/number-ranges/reserve', {
    id: randomUUID(),
    period: getPeriod(issuedAt),
  });
  const cart = {
    id: randomUUID(),
    lines: [{ productId: tea.id, name: tea.name, qty: 2, unitPrice: tea.price }],
    discount: { type: 'amount', value: 10 },
    paymentMethod: 'cash',
    ...cartOverrides,
  };
  const number = formatInvoiceNumber(block.prefix, block.start);
  const context = { store, userId: account.id, number, randomCode: '0042', issuedAt };
  const invoice = await api.post('/invoices', buildInvoice(cart, context));
  await api.post(`/number-blocks/${block.id}/return`, { next: block.start + 1 });
  return { tea, invoice };
}

/** Opens Invoice Detail from the list on the focused screen. */
export async function openInvoice(page, number) {
  await getButton(page, new RegExp(`^${number}`)).click();
}
