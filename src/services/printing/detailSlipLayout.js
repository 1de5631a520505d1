import { getInvoiceBreakdown } from '@palmtill/domain';
import { DIVIDER, createRow, createText } from './layout';
import {
  TAX_TYPE_MARKS,
  formatPaperNumber,
  formatPaperTime,
  formatQuantityAndPrice,
  formatTaxTypes,
} from './paperFormat';

const TITLE = createText('交易明細', { align: 'center', bold: true });

/** Builds the sale details as a slip of their own, which names the store and the invoice. */
export function buildDetailSlipLayout(invoice, store) {
  return [
    createText(store.name, { align: 'center' }),
    TITLE,
    createText(formatPaperTime(invoice.issuedAt)),
    createRow('發票號碼', formatPaperNumber(invoice.number)),
    createRow('賣方', store.taxId),
    ...buildDetails(invoice),
  ];
}

/** Builds the sale details that stay attached below a business buyer's proof. */
export function buildAttachedDetailsLayout(invoice) {
  return [TITLE, ...buildDetails(invoice)];
}

function buildDetails(invoice) {
  const { items, netAmounts } = getInvoiceBreakdown(invoice);
  return [
    ...buildReferences(invoice),
    DIVIDER,
    createRow('品名 / 數量 x 單價', '金額'),
    ...items.flatMap(buildItem),
    DIVIDER,
    ...(invoice.buyerTaxId ? buildTaxSummary(netAmounts, invoice.taxAmount) : []),
    createRow('總計', invoice.total, { bold: true }),
    createRow('課稅別', formatTaxTypes(items)),
    ...(invoice.cashReceived ? buildCashSummary(invoice) : []),
  ];
}

function buildReferences({ orderNumber, carrier, donationCode }) {
  return [
    orderNumber && createRow('訂單編號', orderNumber),
    carrier && createRow('載具', carrier),
    donationCode && createRow('捐贈碼', donationCode),
  ].filter(Boolean);
}

function buildItem({ kind, name, qty, amount, taxType }) {
  const markedAmount = `${amount} ${TAX_TYPE_MARKS[taxType]}`;
  return kind === 'discount'
    ? [createRow('折扣', markedAmount)]
    : [createText(name), createRow(formatQuantityAndPrice(qty, amount), markedAmount)];
}

function buildTaxSummary(netAmounts, taxAmount) {
  return [
    createRow('應稅銷售額', netAmounts.taxable),
    createRow('免稅銷售額', netAmounts.exempt),
    createRow('零稅率銷售額', netAmounts.zero),
    createRow('稅額', taxAmount),
  ];
}

function buildCashSummary({ cashReceived, total }) {
  return [createRow('實收', cashReceived), createRow('找零', cashReceived - total)];
}
