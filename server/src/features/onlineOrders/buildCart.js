import { randomUUID } from 'node:crypto';
import { ApiError } from '../../errors/ApiError.js';
import { calculateOrderAmounts, classifyNewOrder } from './classifyOrder.js';

const SHIPPING_LINE_NAME = '運費';

function buildCartLine(item, matchItem) {
  const { name, product } = matchItem(item);
  return {
    productId: product?.id,
    name: product?.name ?? name,
    qty: item.qty,
    unitPrice: item.unitPrice,
    taxExempt: product?.taxExempt,
  };
}

/** Converts a ready order to the cart that `buildInvoice` takes. Throws for any other order. */
export function buildCart(order, { collectsShipping, matchItem }) {
  const { orderNumber } = order;
  const amounts = calculateOrderAmounts(order, collectsShipping);
  if (classifyNewOrder(order, amounts).status !== 'ready') {
    throw new ApiError('ORDER_NOT_READY', { orderNumber });
  }
  const lines = order.items.map((item) => buildCartLine(item, matchItem));
  if (amounts.shipping > 0) {
    lines.push({ name: SHIPPING_LINE_NAME, qty: 1, unitPrice: amounts.shipping });
  }
  const discount = { type: 'amount', value: amounts.discount };
  return {
    id: randomUUID(),
    orderNumber,
    lines,
    discount,
    paymentMethod: 'transfer',
    ...order.buyer,
  };
}
