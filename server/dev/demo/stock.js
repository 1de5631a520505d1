import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { listActiveProducts } from '../../src/features/products/queries.js';
import { postPurchase } from '../../src/features/purchases/service.js';
import { adjustStock } from '../../src/features/stock/service.js';
import { postStockCount, previewStockCount } from '../../src/features/stockCounts/service.js';
import {
  receiveStockTransfer,
  sendStockTransfer,
} from '../../src/features/stockTransfers/service.js';
import { saveSupplier } from '../../src/features/suppliers/service.js';

const DELIVERIES = [
  {
    supplier: { name: '南投日月茶廠', contactName: '黃小姐', phone: '049-255-0126' },
    skus: ['DR-001', 'DR-004', 'GR-007'],
    note: '送貨單 A-2041',
  },
  {
    supplier: {
      name: '台中合興餅舖',
      contactName: '張老闆',
      phone: '04-2555-0173',
      note: '每週二、五送貨',
    },
    skus: ['SN-001', 'SN-002', 'SN-004', 'SN-005', 'SN-006'],
  },
];
const DELIVERY_QTY = 24;

const COUNT_DIFFERENCES_BY_SKU = {
  'ST-001': 0,
  'ST-002': 2,
  'ST-003': -3,
  'ST-004': -1,
  'ST-005': 0,
  'ST-006': 0,
};

// What the main store keeps after supplying a branch, so that its low-stock list has entries.
const REMAINING_STOCK_BY_SKU = { 'DR-003': 0, 'DR-005': 5, 'SN-003': 3, 'HM-005': 2 };

function backdateByHours(dependencies, hourCount) {
  const time = subHours(dependencies.clock.now(), hourCount);
  return { ...dependencies, clock: { now: () => time } };
}

async function findProductsBySku({ pool }, { storeId }, skus) {
  const products = await listActiveProducts(pool, storeId);
  return skus.map((sku) => products.find((product) => product.sku === sku));
}

async function seedDelivery(dependencies, owner, { supplier, skus, note }) {
  const { id: supplierId } = await saveSupplier(dependencies, owner, {
    id: randomUUID(),
    ...supplier,
  });
  const products = await findProductsBySku(dependencies, owner, skus);
  const lines = products.map(({ id, cost }) => ({
    productId: id,
    qty: DELIVERY_QTY,
    unitCost: cost,
  }));
  await postPurchase(dependencies, owner, { id: randomUUID(), supplierId, note, lines });
}

async function seedCount(dependencies, owner) {
  const countedAt = dependencies.clock.now().toISOString();
  const count = { id: randomUUID(), categoryName: '文具 Stationery', sentAt: countedAt };
  const products = await findProductsBySku(
    dependencies,
    owner,
    Object.keys(COUNT_DIFFERENCES_BY_SKU),
  );
  const preview = await previewStockCount(dependencies, owner, {
    ...count,
    lines: products.map(({ id }) => ({ productId: id, qty: 0, countedAt })),
  });
  const lines = products.map(({ id, sku }) => {
    const { expectedQty } = preview.lines.find((line) => line.productId === id);
    return {
      productId: id,
      qty: Math.max(expectedQty + COUNT_DIFFERENCES_BY_SKU[sku], 0),
      countedAt,
    };
  });
  await postStockCount(dependencies, owner, { ...count, lines });
}

async function sendProducts(dependencies, { source, destination, skus, getQty }) {
  const products = await findProductsBySku(dependencies, source.owner, skus);
  const lines = products.map((product) => ({
    productId: product.id,
    qty: Math.max(getQty(product), 1),
  }));
  const transfer = { id: randomUUID(), destinationStoreId: destination.store.id, lines };
  return sendStockTransfer(dependencies, source.owner, transfer);
}

/** Seeds a transfer that a branch has received, and one in transit to the main store. */
async function seedTransfers(dependencies, [mainStore, secondStore, thirdStore]) {
  const { id, lines } = await sendProducts(dependencies, {
    source: mainStore,
    destination: secondStore,
    skus: Object.keys(REMAINING_STOCK_BY_SKU),
    getQty: ({ sku, stock }) => stock - REMAINING_STOCK_BY_SKU[sku],
  });
  const receivedLines = lines.map(({ productId, qty }) => ({ productId, receivedQty: qty }));
  await receiveStockTransfer(dependencies, secondStore.owner, { id, lines: receivedLines });

  await sendProducts(backdateByHours(dependencies, 3), {
    source: thirdStore,
    destination: mainStore,
    skus: ['SN-007', 'HM-001', 'GR-006'],
    getQty: ({ stock }) => Math.min(stock, 12),
  });
}

/** Adds suppliers, purchases, a count, an adjustment and transfers. Run it after the demo sales. */
export async function seedStock(dependencies, demo) {
  const [{ owner }] = demo.stores;
  await seedCount(backdateByHours(dependencies, 48), owner);
  for (const delivery of DELIVERIES) {
    await seedDelivery(backdateByHours(dependencies, 2), owner, delivery);
  }
  const [tea] = await findProductsBySku(dependencies, owner, ['DR-001']);
  const adjustment = { id: randomUUID(), productId: tea.id, delta: -2, note: '損壞' };
  await adjustStock(backdateByHours(dependencies, 1), owner, adjustment);
  await seedTransfers(dependencies, demo.stores);
}
