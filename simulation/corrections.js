const MAX_ATTEMPT_COUNT = 3;

// Choosing among the last few invoices makes several phones act on the same one at once.
async function loadRecentInvoice({ runtime, sampler }, { history }) {
  const storeId = runtime.session.getState().activeStoreId;
  const invoice = sampler.pickItem(
    history.recentInvoices.filter((item) => item.storeId === storeId),
  );
  if (!invoice) return {};
  const api = runtime.getStoreApi(storeId).invoices;
  await runtime.sync.syncInvoice(invoice.id);
  return { api, invoice: await api.getInvoice(invoice.id) };
}

/** Sends `sendRequest(id)`, and repeats it with the same id as a user who taps again would. */
async function submitCorrection({ sampler }, { history }, eventName, sendRequest) {
  const id = sampler.createId();
  for (let attemptCount = 1; !history.correctionIds.has(id); attemptCount += 1) {
    try {
      await sendRequest(id);
      history.correctionIds.add(id);
      history.countEvent(eventName);
    } catch (error) {
      if (!error.isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
  return id;
}

export async function voidInvoice(phone, context) {
  const { api, invoice } = await loadRecentInvoice(phone, context);
  if (!invoice) return;
  await submitCorrection(phone, context, 'invoiceVoided', (id) =>
    api.voidInvoice(invoice.id, { id, reason: 'Wrong item', isProofReturned: true }),
  );
}

/** Sends up to three allowances at once, which together often exceed the line, and voids some. */
export async function createAllowances(phone, context) {
  const { sampler } = phone;
  const { api, invoice } = await loadRecentInvoice(phone, context);
  if (!invoice) return;
  const line = sampler.pickItem(invoice.lines);

  async function createAllowance() {
    const qty = sampler.pickInteger(0, line.qty);
    const lines = [{ lineId: line.id, qty, amount: sampler.pickInteger(1, line.amount) }];
    const allowanceId = await submitCorrection(phone, context, 'allowanceCreated', (id) =>
      api.createAllowance(invoice.id, { id, lines }),
    );
    if (!sampler.pickBoolean(0.25)) return;
    await submitCorrection(phone, context, 'allowanceVoided', (id) =>
      api.voidAllowance(allowanceId, { id, reason: 'Wrong amount' }),
    );
  }

  await Promise.all(Array.from({ length: sampler.pickInteger(1, 3) }, createAllowance));
}
