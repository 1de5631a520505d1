import { HttpStatusCode } from 'axios';
import { createUnexpectedResponseError } from '../api/toApiError';

// These failures can be caused by one entry's content, so the other entries are still tried.
function isEntrySpecific(error) {
  return error.kind === 'refused' || error.status === HttpStatusCode.InternalServerError;
}

/** Creates the step that sends queue entries. The sync coordinator decides when it runs. */
export function createQueueSender({ session, queue, numberBlocks, cartStore, getStoreApi }) {
  // A member sends every entry of the store. A removed member still sends their own.
  function canSend({ storeId, userId }) {
    const { user, stores } = session.getState();
    return user?.id === userId || stores.some((store) => store.id === storeId);
  }

  /** Lists what the signed-in user may send. A print count waits for its invoice. */
  function listSendableEntries() {
    const { entries } = queue.getState();
    const queuedInvoiceIds = new Set(entries.map((entry) => entry.invoice?.id));
    return entries.filter(
      (entry) => canSend(entry) && (entry.invoice || !queuedInvoiceIds.has(entry.invoiceId)),
    );
  }

  async function sendInvoice(entry) {
    const { storeId, invoice } = entry;
    const storedInvoice = await getStoreApi(storeId).invoices.createInvoice(invoice);
    if (storedInvoice?.id !== invoice.id) throw createUnexpectedResponseError();
    // Until both are saved, only the entry shows that its number and its cart are used.
    await numberBlocks.saveCursors(storeId);
    await cartStore.getState().discardIssuedCart(storeId, invoice.id);
    await queue.removeInvoice(entry, storedInvoice);
  }

  async function sendPrintCount(entry) {
    await getStoreApi(entry.storeId).invoices.updatePrintCount(entry.invoiceId, entry.printCount);
    await queue.removePrintCount(entry);
  }

  async function sendInOrder(entries, sendEntry) {
    let sentCount = 0;
    for (const [index, entry] of entries.entries()) {
      if (!canSend(entry)) continue;
      try {
        await sendEntry(entry);
        sentCount += 1;
      } catch (error) {
        const canContinue = isEntrySpecific(error);
        queue.recordFailure(canContinue ? [entry] : entries.slice(index), error);
        if (entry.invoice && error.kind === 'refused') await queue.recordRefusal(entry, error);
        if (!canContinue) break;
      }
    }
    return sentCount;
  }

  /** Sends the entries that `isSelected` accepts. Resolves to the count that the server stored. */
  async function sendEntries(isSelected) {
    const listEntries = (type) =>
      listSendableEntries().filter((entry) => entry.type === type && isSelected(entry));
    const invoiceCount = await sendInOrder(listEntries('invoice'), sendInvoice);
    return invoiceCount + (await sendInOrder(listEntries('printCount'), sendPrintCount));
  }

  return { listSendableEntries, sendEntries };
}
