import { SELLER_ALLOWANCE_TYPE } from './allowanceMessage.js';
import { formatDate, formatTime, getBuyerIdentifier } from './elements.js';
import { createTextNode, serializeMessage } from './xml.js';

function buildCancellation(invoice, store, voidRecord) {
  return {
    BuyerId: getBuyerIdentifier(invoice),
    SellerId: store.taxId,
    CancelDate: formatDate(voidRecord.at),
    CancelTime: formatTime(voidRecord.at),
    CancelReason: createTextNode(voidRecord.reason),
  };
}

/** Builds F0501, the void (作廢) of an invoice. */
export function buildInvoiceVoidMessage({ invoice, store }) {
  return serializeMessage('F0501', 'CancelInvoice', {
    CancelInvoiceNumber: invoice.number,
    InvoiceDate: formatDate(invoice.issuedAt),
    ...buildCancellation(invoice, store, invoice.voidRecord),
  });
}

/** Builds G0501, the void of an allowance. */
export function buildAllowanceVoidMessage({ allowance, invoice, store }) {
  return serializeMessage('G0501', 'CancelAllowance', {
    CancelAllowanceNumber: allowance.number,
    AllowanceType: SELLER_ALLOWANCE_TYPE,
    AllowanceDate: formatDate(allowance.at),
    ...buildCancellation(invoice, store, allowance.voidRecord),
  });
}

/** Builds F0701, which erases (註銷) the platform's record so that its number can be sent again. */
export function buildErasureMessage({ erasure, invoice, store }) {
  return serializeMessage('F0701', 'VoidInvoice', {
    VoidInvoiceNumber: invoice.number,
    InvoiceDate: formatDate(invoice.issuedAt),
    BuyerId: getBuyerIdentifier(invoice),
    SellerId: store.taxId,
    VoidDate: formatDate(erasure.at),
    VoidTime: formatTime(erasure.at),
    VoidReason: createTextNode(erasure.reason),
  });
}
