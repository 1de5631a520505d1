import { TAX_RATE_PERCENT, getCarrierType, getInvoiceBreakdown, hasProof } from '@palmtill/domain';
import {
  GENERAL_INVOICE_TYPE,
  TAX_TYPE_CODES,
  buildBuyer,
  buildSeller,
  formatDate,
  formatSequenceNumber,
  formatTime,
  formatUnitPrice,
} from './elements.js';
import { createTextNode, serializeMessage } from './xml.js';

const CARRIER_TYPE_CODES = { mobileBarcode: '3J0002', citizenCertificate: 'CQ0001' };
const DISCOUNT_DESCRIPTION = '折扣';

function buildMain(invoice, store) {
  return {
    InvoiceNumber: invoice.number,
    InvoiceDate: formatDate(invoice.issuedAt),
    InvoiceTime: formatTime(invoice.issuedAt),
    Seller: buildSeller(store),
    Buyer: buildBuyer(invoice),
    CustomsClearanceMark: invoice.customsClearanceMark,
    InvoiceType: GENERAL_INVOICE_TYPE,
    DonateMark: invoice.donationCode ? 1 : 0,
    CarrierType: CARRIER_TYPE_CODES[getCarrierType(invoice.carrier)],
    CarrierId1: invoice.carrier,
    CarrierId2: invoice.carrier,
    PrintMark: hasProof(invoice) ? 'Y' : 'N',
    NPOBAN: invoice.donationCode,
    RandomNumber: invoice.randomCode,
    ZeroTaxRateReason: invoice.zeroTaxRateReason,
  };
}

function buildProductItems({ items }, isTaxSeparate) {
  return items.map((item, index) => {
    const amount = isTaxSeparate ? item.netAmount : item.amount;
    return {
      Description: item.kind === 'discount' ? DISCOUNT_DESCRIPTION : createTextNode(item.name),
      Quantity: item.qty,
      UnitPrice: formatUnitPrice(amount, item.qty),
      TaxType: TAX_TYPE_CODES[item.taxType],
      Amount: amount,
      SequenceNumber: formatSequenceNumber(index + 1),
    };
  });
}

function buildAmount(invoice, breakdown, isTaxSeparate) {
  const amounts = isTaxSeparate ? breakdown.netAmounts : breakdown.grossAmounts;
  const hasTaxableLines = ['taxable', 'mixed'].includes(breakdown.taxType);
  return {
    SalesAmount: amounts.taxable,
    FreeTaxSalesAmount: amounts.exempt,
    ZeroTaxSalesAmount: amounts.zero,
    TaxType: TAX_TYPE_CODES[breakdown.taxType],
    TaxRate: hasTaxableLines ? TAX_RATE_PERCENT / 100 : 0,
    TaxAmount: isTaxSeparate ? invoice.taxAmount : 0,
    TotalAmount: invoice.total,
  };
}

/** Builds F0401. A consumer's amounts include the tax; a business's state it separately. */
export function buildInvoiceMessage({ invoice, store }) {
  const breakdown = getInvoiceBreakdown(invoice);
  const isTaxSeparate = invoice.buyerTaxId !== null;
  return serializeMessage('F0401', 'Invoice', {
    Main: buildMain(invoice, store),
    Details: { ProductItem: buildProductItems(breakdown, isTaxSeparate) },
    Amount: buildAmount(invoice, breakdown, isTaxSeparate),
  });
}
