import { getDiscountedLines } from './breakdown.js';
import { MAX_ALLOWANCE_COUNT } from './limits.js';
import { allocateAmount, calculateIncludedTax, sumBy } from './money.js';
import { formatRocYearMonth, getPeriod } from './period.js';

function getRefundedLines(invoice) {
  return invoice.allowances
    .filter((allowance) => allowance.status === 'issued')
    .flatMap((allowance) => allowance.lines);
}

/** Sums the invoice's allowances that are not voided, tax included. */
export function getAllowanceTotal(invoice) {
  return sumBy(getRefundedLines(invoice), (line) => line.amount);
}

/** Returns the part of the invoice's total that can still be refunded. */
export function getAllowableAmount(invoice) {
  return invoice.total - getAllowanceTotal(invoice);
}

/** Returns the discounted lines with the `allowableQty` and `allowableAmount` that remain. */
export function getAllowableLines(invoice) {
  const refundedLines = getRefundedLines(invoice);
  return getDiscountedLines(invoice).map((line) => {
    const refunds = refundedLines.filter((refund) => refund.lineId === line.id);
    return {
      ...line,
      allowableQty: line.qty - sumBy(refunds, (refund) => refund.qty),
      allowableAmount: line.discountedAmount - sumBy(refunds, (refund) => refund.amount),
    };
  });
}

/** Returns the refund for `qty` units of an allowable line, which carries its share of the discount. */
export function getDefaultRefundAmount({ allowableAmount, allowableQty }, qty) {
  return qty === 0 ? 0 : Math.round((allowableAmount * qty) / allowableQty);
}

function getLineErrorCode({ qty, amount }, allowableLine) {
  if (!allowableLine || qty < 0 || amount < 0 || qty + amount === 0) {
    return 'ALLOWANCE_LINE_INVALID';
  }
  if (qty > allowableLine.allowableQty) return 'ALLOWANCE_EXCEEDS_LINE_QTY';
  if (amount > allowableLine.allowableAmount) return 'ALLOWANCE_EXCEEDS_LINE_AMOUNT';
  return null;
}

/** Returns the code of the rule that refuses `lines` (`{ lineId, qty, amount }`), or null. */
export function getAllowanceErrorCode(invoice, lines) {
  if (invoice.status === 'voided') return 'INVOICE_VOIDED';
  if (invoice.allowances.length >= MAX_ALLOWANCE_COUNT) return 'TOO_MANY_ALLOWANCES';

  const amount = sumBy(lines, (line) => line.amount);
  if (amount < 1) return 'ALLOWANCE_EMPTY';
  if (amount > getAllowableAmount(invoice)) return 'ALLOWANCE_EXCEEDS_TOTAL';

  const lineIds = new Set(lines.map((line) => line.lineId));
  if (lineIds.size < lines.length) return 'ALLOWANCE_LINE_INVALID';

  const allowableLines = getAllowableLines(invoice);
  const errorCodes = lines.map((line) => getLineErrorCode(line, allowableLines[line.lineId - 1]));
  return errorCodes.find(Boolean) ?? null;
}

function getTaxableAmount(line) {
  return line.taxType === 'taxable' ? line.amount : 0;
}

/** Rounds the tax of all allowances together, so that their sum never exceeds the invoice's tax. */
function calculateAllowanceTax(invoice, lines) {
  const refundedLines = getRefundedLines(invoice);
  const taxableAmount = sumBy(lines, getTaxableAmount);
  const cumulativeTax = calculateIncludedTax(
    sumBy(refundedLines, getTaxableAmount) + taxableAmount,
  );
  const refundedTax = sumBy(refundedLines, (line) => line.taxAmount);
  return Math.min(Math.max(cumulativeTax - refundedTax, 0), taxableAmount);
}

/**
 * Joins the invoice number, the ROC year, the period of the year (1-6) and a sequence number. An
 * invoice number is unique within its period, so the result never repeats for a tax ID.
 */
function buildAllowanceNumber(invoice) {
  const yearMonth = formatRocYearMonth(getPeriod(invoice.issuedAt));
  const periodOfYear = Number(yearMonth.slice(3)) / 2;
  const sequenceNumber = String(invoice.allowances.length + 1).padStart(2, '0');
  return `${invoice.number}${yearMonth.slice(0, 3)}${periodOfYear}${sequenceNumber}`;
}

/** Builds `{ number, amount, taxAmount, lines }` from lines that `getAllowanceErrorCode` accepts. */
export function buildAllowance(invoice, requestedLines) {
  const invoiceLines = getDiscountedLines(invoice);
  const lines = requestedLines.map(({ lineId, qty, amount }) => {
    const { productId, name, taxType } = invoiceLines[lineId - 1];
    return { lineId, productId, name, qty, amount, taxType };
  });
  const taxAmount = calculateAllowanceTax(invoice, lines);
  const lineTaxAmounts = allocateAmount(taxAmount, lines.map(getTaxableAmount));
  return {
    number: buildAllowanceNumber(invoice),
    amount: sumBy(lines, (line) => line.amount),
    taxAmount,
    lines: lines.map((line, index) => ({ ...line, taxAmount: lineTaxAmounts[index] })),
  };
}
