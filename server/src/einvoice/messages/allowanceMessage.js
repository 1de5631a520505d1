import {
  TAX_TYPE_CODES,
  buildBuyer,
  buildSeller,
  formatDate,
  formatSequenceNumber,
  formatUnitPrice,
} from './elements.js';
import { createTextNode, serializeMessage } from './xml.js';

/** The AllowanceType of an allowance that the seller issues. */
export const SELLER_ALLOWANCE_TYPE = 2;

function buildProductItems(allowance, invoice) {
  return allowance.lines.map((line, index) => {
    const netAmount = line.amount - line.taxAmount;
    // A price reduction has qty 0. As one unit, its quantity × unit price equals its amount.
    const qty = Math.max(line.qty, 1);
    return {
      OriginalInvoiceDate: formatDate(invoice.issuedAt),
      OriginalInvoiceNumber: invoice.number,
      OriginalSequenceNumber: formatSequenceNumber(line.lineId),
      OriginalDescription: createTextNode(line.name),
      Quantity: qty,
      UnitPrice: formatUnitPrice(netAmount, qty),
      Amount: netAmount,
      Tax: line.taxAmount,
      AllowanceSequenceNumber: formatSequenceNumber(index + 1),
      TaxType: TAX_TYPE_CODES[line.taxType],
    };
  });
}

/** Builds G0401. Its amounts exclude the tax, for a consumer too. */
export function buildAllowanceMessage({ allowance, invoice, store }) {
  return serializeMessage('G0401', 'Allowance', {
    Main: {
      AllowanceNumber: allowance.number,
      AllowanceDate: formatDate(allowance.at),
      Seller: buildSeller(store),
      Buyer: buildBuyer(invoice),
      AllowanceType: SELLER_ALLOWANCE_TYPE,
    },
    Details: { ProductItem: buildProductItems(allowance, invoice) },
    Amount: {
      TaxAmount: allowance.taxAmount,
      TotalAmount: allowance.amount - allowance.taxAmount,
    },
  });
}
