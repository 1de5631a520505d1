import { buildInvoice, formatInvoiceNumber, getInvoiceErrorCode } from '@palmtill/domain';
import { ApiError } from '../api/ApiError';
import { createMutex, ignoreError } from './concurrency';
import { findLocalInvoice } from './localInvoices';
import { selectSaleReadiness } from './numberBlocks';

const RANDOM_CODE_LENGTH = 4;

function createRefusal(code, invoiceId) {
  const message = `Invoice ${invoiceId} was not issued: ${code}`;
  return new ApiError({ kind: 'refused', code, message });
}

/**
 * Creates `issueInvoice(sale)`, which numbers a cart and commits it to the queue. The invoice takes
 * `sale.id`, so a repeated call resolves to the same invoice.
 */
export function createInvoiceIssuer(dependencies) {
  const { session, queue, numberBlocks, numberSync, sync, cartStore, clock, random } = dependencies;
  const runExclusive = createMutex();

  async function commitInvoice(sale, { store, userId, block, now }) {
    const invoice = buildInvoice(sale, {
      store,
      userId,
      shiftId: sale.shiftId,
      number: formatInvoiceNumber(block.prefix, block.next),
      randomCode: random.createDigits(RANDOM_CODE_LENGTH),
      issuedAt: now,
    });
    const errorCode = getInvoiceErrorCode(invoice);
    if (errorCode) throw createRefusal(errorCode, invoice.id);
    await queue.addInvoice(invoice);
    return invoice;
  }

  // A sale waits for the server only where it would otherwise be refused.
  async function refreshNumbersIfBlocked(storeId) {
    const { canSell } = selectSaleReadiness(numberBlocks.getState(), storeId, clock.now());
    if (!canSell && sync.getState().isOnline) await numberSync.refreshNumbers().catch(ignoreError);
  }

  return function issueInvoice(sale) {
    const store = session.getActiveStore();
    const userId = session.getState().user?.id;
    return runExclusive(async () => {
      if (!store) throw createRefusal('UNAUTHENTICATED', sale.id);
      const findInvoice = () => findLocalInvoice(queue.getState(), store.id, sale.id);
      if (!findInvoice()) {
        await refreshNumbersIfBlocked(store.id);
        await numberBlocks.issueNumber(store.id, ({ block, now }) =>
          commitInvoice(sale, { store, userId, block, now }),
        );
      }
      // If these writes fail, the sender repeats them before it deletes the queue entry.
      cartStore.getState().discardIssuedCart(store.id, sale.id).catch(ignoreError);
      numberBlocks.saveCursors(store.id).catch(ignoreError);
      sync.requestSync();
      return findInvoice();
    });
  };
}
