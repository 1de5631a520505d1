import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from '../../support/fakeClock.js';

export function buildStockRequests({ ids, newIds }) {
  const line = { productId: ids.product, qty: 4 };
  const stockCount = {
    id: newIds.stockCount,
    sentAt: TEST_START_TIME,
    lines: [{ ...line, countedAt: TEST_START_TIME }],
  };
  return {
    owner: {
      listStockMoves: { query: { productId: ids.product } },
      adjustStock: {
        body: { id: randomUUID(), productId: ids.product, delta: -3, note: 'Damaged' },
      },
      listSuppliers: {},
      saveSupplier: { id: ids.supplier, body: { name: 'Alishan Tea Farm' } },
      deleteSupplier: { id: ids.supplier },
      listPurchases: { query: { cursor: ids.purchase } },
      listPurchaseSuggestions: {},
      postPurchase: {
        body: {
          id: newIds.purchase,
          supplierId: ids.supplier,
          receivedAt: TEST_START_TIME,
          lines: [{ ...line, unitCost: 30 }],
        },
      },
      getPurchase: { id: ids.purchase },
      reversePurchase: { id: ids.purchase },
      listStockCounts: { query: { cursor: ids.stockCount } },
      previewStockCount: { body: stockCount },
      postStockCount: { body: stockCount },
      getStockCount: { id: ids.stockCount },
      listStockTransfers: { query: { cursor: ids.incomingTransfer } },
      sendStockTransfer: {
        body: { id: newIds.outgoingTransfer, destinationStoreId: ids.branch, lines: [line] },
      },
      getStockTransfer: { id: ids.outgoingTransfer },
      cancelStockTransfer: { id: ids.outgoingTransfer, body: { isReturned: true } },
      receiveStockTransfer: {
        id: ids.incomingTransfer,
        body: {
          receivedAt: TEST_START_TIME,
          lines: [{ productId: ids.branchProduct, receivedQty: 3 }],
        },
      },
    },
  };
}
