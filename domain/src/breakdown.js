import { allocateAmount, calculateIncludedTax } from './money.js';
import { groupLinesByTaxType } from './totals.js';

function getLineAmounts(group) {
  return group.lines.map((line) => line.amount);
}

function getNetDiscount({ taxType, discount }) {
  return taxType === 'taxable' ? discount - calculateIncludedTax(discount) : discount;
}

function buildLineItems(group) {
  const netSubtotal = group.total - group.taxAmount + getNetDiscount(group);
  const netAmounts = allocateAmount(netSubtotal, getLineAmounts(group));
  return group.lines.map((line, index) => ({
    kind: 'line',
    lineId: line.id,
    name: line.name,
    qty: line.qty,
    taxType: group.taxType,
    amount: line.amount,
    netAmount: netAmounts[index],
  }));
}

function buildDiscountItem(group) {
  return {
    kind: 'discount',
    lineId: null,
    name: null,
    qty: 1,
    taxType: group.taxType,
    amount: -group.discount,
    netAmount: -getNetDiscount(group),
  };
}

function getAmountsByTaxType(groups, getAmount) {
  const entries = groups.map((group) => [group.taxType, getAmount(group)]);
  return { taxable: 0, zero: 0, exempt: 0, ...Object.fromEntries(entries) };
}

/**
 * Returns the figures that the uploaded XML and the paper share. `items` holds the lines in order,
 * then one negative discount item per tax type. Their `amount` sums to the total, and their
 * `netAmount` to the total without tax.
 */
export function getInvoiceBreakdown(invoice) {
  const groups = groupLinesByTaxType(invoice);
  const lineItems = groups.flatMap(buildLineItems).sort((a, b) => a.lineId - b.lineId);
  const discountItems = groups.filter((group) => group.discount > 0).map(buildDiscountItem);
  return {
    taxType: groups.length > 1 ? 'mixed' : groups[0].taxType,
    grossAmounts: getAmountsByTaxType(groups, (group) => group.total),
    netAmounts: getAmountsByTaxType(groups, (group) => group.total - group.taxAmount),
    items: [...lineItems, ...discountItems],
  };
}

function allocateGroupTotals(group) {
  const discountedAmounts = allocateAmount(group.total, getLineAmounts(group));
  const taxAmounts = allocateAmount(group.taxAmount, discountedAmounts);
  return group.lines.map((line, index) => ({
    taxType: group.taxType,
    discountedAmount: discountedAmounts[index],
    taxAmount: taxAmounts[index],
    ...line,
  }));
}

/** Returns the lines with their `taxType` and their shares of the invoice's total and tax. */
export function getDiscountedLines(invoice) {
  return groupLinesByTaxType(invoice)
    .flatMap(allocateGroupTotals)
    .sort((a, b) => a.id - b.id);
}
