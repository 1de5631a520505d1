import { allocateAmount, sumBy } from '@palmtill/domain';

const ORDER_FIELDS = ['shipping', 'discount', 'buyerTaxId', 'carrier', 'donationCode'];
const CANCELLED_PATTERN = /不成立|已取消|cancell?ed/i;
const UNPAID_PATTERN = /未付款|待付款|unpaid/i;
const WITHDRAWN_RETURN_PATTERN = /取消|拒絕/;

/** An order's value is on one of its rows or repeats on several, and counts once. */
function mergeOrderValues(rows) {
  const values = {};
  let fault = null;
  for (const row of rows) {
    for (const field of ORDER_FIELDS.filter((name) => row.values[name])) {
      values[field] ??= row.values[field];
      if (values[field] !== row.values[field]) {
        fault ??= { code: 'ORDER_VALUES_DIFFER', field, rowNumber: row.rowNumber };
      }
    }
  }
  return { values, fault };
}

function buildItem({ values }) {
  const { qty = 0, returnedQty = 0 } = values;
  const codes = [values.sku, values.parentSku, values.barcode].filter(Boolean);
  return {
    name: values.name ?? codes[0] ?? '',
    optionName: values.optionName ?? '',
    codes,
    qty: Math.max(qty - returnedQty, 0),
    returnedQty,
    unitPrice: values.promotionPrice ?? values.unitPrice ?? 0,
  };
}

function getOrderState(rows, items) {
  const hasStatus = (pattern) => rows.some(({ values }) => pattern.test(values.status ?? ''));
  if (hasStatus(CANCELLED_PATTERN)) return 'cancelled';
  if (hasStatus(UNPAID_PATTERN)) return 'unpaid';
  if (items.some((item) => item.returnedQty > 0)) {
    return items.some((item) => item.qty > 0) ? 'partlyReturned' : 'returned';
  }
  const hasReturnRequest = rows.some(
    ({ values }) => values.returnStatus && !WITHDRAWN_RETURN_PATTERN.test(values.returnStatus),
  );
  return hasReturnRequest ? 'returnRequested' : 'paid';
}

/** As in an allowance, returned items take their share of the discount with them. */
function getKeptDiscount(discount, items) {
  const returnedAmount = sumBy(items, (item) => item.returnedQty * item.unitPrice);
  if (returnedAmount === 0) return discount;
  const keptAmount = sumBy(items, (item) => item.qty * item.unitPrice);
  return allocateAmount(discount, [keptAmount, returnedAmount])[0];
}

/** Combines the parsed rows of one order. Its `items` and `discount` are net of returns. */
export function buildOrder(orderKey, rows) {
  const [{ rowNumber, values: firstValues }] = rows;
  const { values, fault } = mergeOrderValues(rows);
  const { shipping = 0, discount = 0, ...buyer } = values;
  const items = rows.map(buildItem);
  return {
    orderKey,
    orderNumber: firstValues.orderNumber,
    rowNumber,
    state: getOrderState(rows, items),
    fault: rows.find((row) => row.fault)?.fault ?? fault,
    items: items.filter((item) => item.qty > 0),
    discount: getKeptDiscount(discount, items),
    shipping,
    buyer: { buyerTaxId: null, carrier: null, donationCode: null, ...buyer },
  };
}
