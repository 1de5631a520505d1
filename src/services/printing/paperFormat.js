import { formatTaipeiTime } from '@palmtill/domain';

const TAX_TYPE_NAMES = { taxable: '應稅', zero: '零稅率', exempt: '免稅' };

/** The mark that follows a line's amount. Each is two columns wide. */
export const TAX_TYPE_MARKS = { taxable: 'TX', zero: 'TZ', exempt: '免' };

/** Formats `'AB00000001'` as `'AB-00000001'`. */
export function formatPaperNumber(number) {
  return `${number.slice(0, 2)}-${number.slice(2)}`;
}

/** Formats `date` as `'2027-01-08 14:05:22'` in Taipei time. */
export function formatPaperTime(date) {
  return formatTaipeiTime(date, 'yyyy-MM-dd HH:mm:ss');
}

/** Formats the second line of an item. A fractional unit price keeps two decimals. */
export function formatQuantityAndPrice(qty, amount) {
  return `  ${qty} x ${Number((amount / qty).toFixed(2))}`;
}

/** Lists the distinct tax types of `items` with their marks: `'應稅(TX) 免稅(免)'`. */
export function formatTaxTypes(items) {
  return Object.keys(TAX_TYPE_NAMES)
    .filter((taxType) => items.some((item) => item.taxType === taxType))
    .map((taxType) => `${TAX_TYPE_NAMES[taxType]}(${TAX_TYPE_MARKS[taxType]})`)
    .join(' ');
}
