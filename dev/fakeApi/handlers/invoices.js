import {
  buildAllowance,
  getAllowanceErrorCode,
  getInvoiceErrorCode,
  getTaipeiDay,
  getVoidErrorCode,
  matchesInvoiceSearch,
  parseSearchText,
  toInvoiceSummary,
  toPendingInvoice,
} from '@palmtill/domain';
import { ApiError } from '../../../server/src/errors/ApiError';
import { getStoreRow, insertRow, listStoreRows } from '../rows';
import { applyStockMove } from './catalog';
import { assertNumberReserved } from './numbers';

function assertNoError(errorCode) {
  if (errorCode) throw new ApiError(errorCode);
}

function getInvoice({ data, actor, params }) {
  return getStoreRow(data.invoices, actor, params.id, 'INVOICE_NOT_FOUND');
}

function moveStock(request, lines, reason) {
  for (const { productId, qty } of lines) {
    applyStockMove(request, { productId, reason, delta: reason === 'sale' ? -qty : qty });
  }
}

function createDocument({ actor, body, clock }) {
  return { id: body.id, at: clock.now().toISOString(), userId: actor.userId, shiftId: null };
}

/** Lists the store's invoices that match `query.from`, `query.to` and `query.search`. */
export function listInvoices({ data, actor, query: { from, to, search } }) {
  return listStoreRows(data.invoices, actor)
    .filter(({ issuedAt }) => !from || getTaipeiDay(issuedAt) >= from)
    .filter(({ issuedAt }) => !to || getTaipeiDay(issuedAt) <= to)
    .filter((invoice) => !search || matchesInvoiceSearch(invoice, parseSearchText(search)))
    .sort((left, right) => left.issuedAt.localeCompare(right.issuedAt))
    .reverse();
}

export const invoiceHandlers = {
  'GET /invoices': (request) => ({
    items: listInvoices(request).map(toInvoiceSummary),
    nextCursor: null,
  }),

  'GET /invoices/{id}': getInvoice,

  'POST /invoices': (request) => {
    const { data, body } = request;
    const storedInvoice = data.invoices.find(({ id }) => id === body.id);
    if (storedInvoice) return storedInvoice;
    assertNoError(getInvoiceErrorCode(body));
    assertNumberReserved(request, body);
    moveStock(request, body.lines, 'sale');
    return insertRow(data.invoices, toPendingInvoice(body));
  },

  'PUT /invoices/{id}/print-count': (request) => {
    const invoice = getInvoice(request);
    invoice.printCount = Math.max(invoice.printCount, request.body.printCount);
    return { printCount: invoice.printCount };
  },

  'POST /invoices/{id}/void': (request) => {
    const { data, actor, body, clock } = request;
    const invoice = getInvoice(request);
    if (invoice.voidRecord?.id === body.id) return invoice;
    const { cashierCanVoid } = data.stores.find(({ id }) => id === actor.storeId);
    assertNoError(
      getVoidErrorCode(invoice, { role: actor.role, cashierCanVoid, now: clock.now() }),
    );
    moveStock(request, invoice.lines, 'void');
    const voidRecord = { ...createDocument(request), reason: body.reason };
    return Object.assign(invoice, { status: 'voided', uploadState: 'pending', voidRecord });
  },

  'POST /invoices/{id}/allowances': (request) => {
    const { id, lines } = request.body;
    const invoice = getInvoice(request);
    if (invoice.allowances.some((allowance) => allowance.id === id)) return invoice;
    assertNoError(getAllowanceErrorCode(invoice, lines));
    const allowance = { ...createDocument(request), ...buildAllowance(invoice, lines) };
    moveStock(request, allowance.lines, 'allowance');
    const initialState = { status: 'issued', uploadState: 'pending', voidRecord: null };
    invoice.allowances.push({ ...allowance, ...initialState, invoiceId: invoice.id });
    return invoice;
  },
};
