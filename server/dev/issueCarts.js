import { randomInt } from 'node:crypto';
import { buildInvoice, getPeriod } from '@palmtill/domain';
import { withTransaction } from '../src/db/transaction.js';
import { storeInvoices } from '../src/features/invoices/storing.js';
import { takeNumbers } from '../src/features/numbers/issuing.js';

/**
 * Issues `sales` (`{ cart, issuedAt, userId }`, all of one period) from the store's unreserved
 * numbers, in one transaction. Returns the invoices.
 */
export function issueCarts({ pool, clock }, { store, actor }, sales) {
  const now = clock.now();
  const period = getPeriod(sales[0].issuedAt);

  return withTransaction(pool, async (db) => {
    const numbers = await takeNumbers(db, { storeId: store.id, period, count: sales.length, now });
    const invoices = sales.map(({ cart, ...context }, index) => {
      const randomCode = String(randomInt(10_000)).padStart(4, '0');
      return buildInvoice(cart, { ...context, store, number: numbers[index], randomCode });
    });
    await storeInvoices(db, actor, invoices, now);
    return invoices;
  });
}
