import { randomUUID } from 'node:crypto';
import { buildInvoice, formatInvoiceNumber, getPeriod } from '@palmtill/domain';
import { getButton } from './app';
import { addNumberRange, createTea } from './arrange';

/** Sells `cart` from another phone with the store's next number, and returns the rest of its block. */
export async function issueInvoice({ api, account, store }, { shiftId, ...cart }) {
  const issuedAt = new Date();
  const block = await api.post('/number-ranges/reserve', {
    id: randomUUID(),
    period: getPeriod(issuedAt),
  });
  const number = formatInvoiceNumber(block.prefix, block.start);
  const context = { store, userId: account.id, shiftId, number, randomCode: '0042', issuedAt };
  const newInvoice = buildInvoice({ id: randomUUID(), paymentMethod: 'cash', ...cart }, context);
  const invoice = await api.post('/invoices', newInvoice);
  await api.post(`/number-blocks/${block.id}/return`, { next: block.start + 1 });
  return invoice;
}

/** Sells two teas less 10 as AB00000001, which leaves a stock of 8. Returns `{ tea, invoice }`. */
export async function arrangeTeaSale(owner, cartOverrides) {
  const tea = await createTea(owner.api);
  await addNumberRange(owner.api);
  const invoice = await issueInvoice(owner, {
    lines: [{ productId: tea.id, name: tea.name, qty: 2, unitPrice: tea.price }],
    discount: { type: 'amount', value: 10 },
    ...cartOverrides,
  });
  return { tea, invoice };
}

/** Opens Invoice Detail from the list on the focused screen. */
export async function openInvoice(page, number) {
  await getButton(page, new RegExp(`^${number}`)).click();
}
