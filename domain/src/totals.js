import { MAX_AMOUNT } from './limits.js';
import { allocateAmount, calculateIncludedTax, sumBy } from './money.js';

const LINE_TAX_TYPES = ['taxable', 'zero', 'exempt'];

/**
 * Returns `'taxable'`, `'zero'` or `'exempt'`. The Ministry's mixed invoice requires a taxable
 * line, so every line of a zero-rated invoice is zero-rated.
 */
export function getLineTaxType(line, invoiceTaxType) {
  if (invoiceTaxType === 'zero') return 'zero';
  return line.taxExempt ? 'exempt' : 'taxable';
}

/**
 * Groups `lines` by tax type and allocates the `discount` amount between the groups.
 * Returns `{ taxType, lines, subtotal, discount, taxAmount, total }` for each type in use.
 */
export function groupLinesByTaxType({ lines, discount, taxType: invoiceTaxType }) {
  const groups = LINE_TAX_TYPES.map((taxType) => ({
    taxType,
    lines: lines.filter((line) => getLineTaxType(line, invoiceTaxType) === taxType),
  })).filter((group) => group.lines.length > 0);
  const subtotals = groups.map((group) => sumBy(group.lines, (line) => line.amount));
  const discounts = allocateAmount(discount, subtotals);

  return groups.map((group, index) => {
    const total = subtotals[index] - discounts[index];
    const taxAmount = group.taxType === 'taxable' ? calculateIncludedTax(total) : 0;
    return { subtotal: subtotals[index], discount: discounts[index], taxAmount, total, ...group };
  });
}

function calculateDiscountAmount(subtotal, discount) {
  if (!discount?.value) return 0;
  if (discount.type === 'amount') return discount.value;
  // Integer arithmetic keeps an exact half from rounding down: 90 * 0.35 is 31.499999999999996.
  const basisPoints = Math.round(discount.value * 100);
  return Math.round((subtotal * basisPoints) / 10_000);
}

/** Returns `{ subtotal, discount, taxAmount, total }`. `getTotalsErrorCode` validates the result. */
export function calculateTotals({ lines, discount, taxType }) {
  const subtotal = sumBy(lines, (line) => line.amount);
  const discountAmount = calculateDiscountAmount(subtotal, discount);
  const groups = groupLinesByTaxType({ lines, discount: discountAmount, taxType });
  return {
    subtotal,
    discount: discountAmount,
    taxAmount: sumBy(groups, (group) => group.taxAmount),
    total: subtotal - discountAmount,
  };
}

/** Returns the code of the rule that prevents issuing these totals, or null. */
export function getTotalsErrorCode({ subtotal, discount, total }) {
  if (subtotal > MAX_AMOUNT) return 'TOTAL_TOO_LARGE';
  if (discount > subtotal) return 'DISCOUNT_EXCEEDS_SUBTOTAL';
  if (total < 1) return 'TOTAL_TOO_SMALL';
  return null;
}
