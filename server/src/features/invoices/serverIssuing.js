import { randomInt } from 'node:crypto';
import { buildInvoice, getPeriod } from '@palmtill/domain';
import { takeNumbers } from '../numbers/issuing.js';
import { storeInvoices } from './storing.js';

/**
 * Issues `sales` (`{ cart, issuedAt, userId }`, all of one period) from the store's unreserved
 * numbers, in the caller's transaction. Returns the invoices.
 */
export async function issueSales(db, actor, { store, sales, now }) {
  if (sales.length === 0) return [];
  const period = getPeriod(sales[0].issuedAt);
  const numbers = await takeNumbers(db, { storeId: store.id, period, count: sales.length, now });
  const invoices = sales.map(({ cart, ...context }, index) => {
    const randomCode = String(randomInt(10_000)).padStart(4, '0');
    return buildInvoice(cart, { ...context, store, number: numbers[index], randomCode });
  });
  await storeInvoices(db, actor, invoices, now);
  return invoices;
}
