import { listStoreRows } from '../rows';

function getUploadSummary({ data, actor }) {
  const invoices = listStoreRows(data.invoices, actor);
  const countInvoices = (state) =>
    invoices.filter(({ uploadState }) => uploadState === state).length;
  const unsentInvoices = invoices.filter(({ uploadState }) => uploadState !== 'uploaded');
  return {
    pendingCount: countInvoices('pending'),
    failedCount: countInvoices('failed'),
    uploadedCount: countInvoices('uploaded'),
    oldestUnsentAt: unsentInvoices.map(({ issuedAt }) => issuedAt).sort()[0] ?? null,
    settledCount: 0,
    nextAttemptAt: null,
    sellerApproved: true,
  };
}

export const uploadHandlers = {
  'GET /uploads/summary': getUploadSummary,

  'POST /uploads/retry': (request) => {
    for (const invoice of listStoreRows(request.data.invoices, request.actor)) {
      if (invoice.uploadState === 'failed') invoice.uploadState = 'pending';
    }
    return getUploadSummary(request);
  },
};
