import { randomUUID } from 'node:crypto';
import { buildTemplateFile } from '../../factories/onlineOrders.js';

const DAY_RANGE = { from: '2027-01-01', to: '2027-01-31' };

export function buildSalesRequests({ ids, newIds, newInvoice, order }) {
  const voidRecord = { id: randomUUID(), reason: 'Wrong items' };
  const cashMove = { id: randomUUID(), direction: 'out', amount: 100, reason: 'Supplies' };
  return {
    member: {
      createInvoice: { body: { ...newInvoice, id: newIds.invoice } },
      updatePrintCount: { id: ids.invoice, body: { printCount: 1 } },
      listInvoices: { query: DAY_RANGE },
      getInvoice: { id: ids.invoice },
      voidInvoice: { id: ids.invoice, body: voidRecord },
      getSalesSummary: { query: { ...DAY_RANGE, queuedInvoiceIds: ids.invoice } },
      listShifts: { query: { cursor: ids.shift } },
      openShift: { body: { id: ids.shift, openingFloat: 1000 } },
      getCurrentShift: {},
      getShift: { id: ids.shift },
      addCashMove: { id: ids.shift, body: cashMove },
      closeShift: { id: ids.shift, body: { countedCash: 1000 } },
    },
    owner: {
      createAllowance: {
        id: ids.invoice,
        body: { id: newIds.allowance, lines: [{ lineId: 1, qty: 1, amount: 45 }] },
      },
      voidAllowance: { id: ids.allowance, body: voidRecord },
      getReport: { query: { ...DAY_RANGE, scope: 'all' } },
      exportReport: { query: DAY_RANGE },
      getOrderTemplate: {},
      listOrderImports: {},
      createOrderImport: {
        query: { id: newIds.orderImport, fileName: 'orders.csv' },
        file: buildTemplateFile([{}]),
      },
      getOrderImport: { id: ids.orderImport },
      listOrderInvoices: { id: ids.orderImport },
      issueOrderBatch: {
        id: ids.orderImport,
        body: { orderKeys: [order.orderKey], collectsShipping: true },
      },
      setOrderBuyer: {
        id: ids.orderImport,
        body: { orderKey: order.orderKey, carrier: '/AB12+34' },
      },
      detachOrderInvoice: { id: ids.invoice },
      setOrderItemLink: { body: { itemKey: order.items[0].itemKey, productId: ids.product } },
    },
  };
}
