import { randomInt, randomUUID } from 'node:crypto';
import {
  getAllowableLines,
  getDayStart,
  getDefaultRefundAmount,
  getPeriod,
  getPeriodEnd,
  getTaipeiDay,
  hasProof,
  listDays,
  sumBy,
  toPendingInvoice,
} from '@palmtill/domain';
import { addDays, addMinutes, max, min, subDays, subMinutes } from 'date-fns';
import { executeStatement, queryRow } from '../../src/db/query.js';
import { withTransaction } from '../../src/db/transaction.js';
import { createAllowance } from '../../src/features/allowances/service.js';
import { issueSales } from '../../src/features/invoices/serverIssuing.js';
import { countUnreservedNumbers } from '../../src/features/numbers/issuing.js';
import { listActiveProducts } from '../../src/features/products/queries.js';
import { postPurchase } from '../../src/features/purchases/service.js';
import { listSuppliers, saveSupplier } from '../../src/features/suppliers/service.js';
import { voidInvoice } from '../../src/features/voids/service.js';
import { createRandomCart, createSaleTimes } from './carts.js';

const HISTORY_DAYS = 60;
const BATCH_DAYS = 7;
const DAILY_SALE_COUNTS = [42, 22, 14];
const MIN_TODAY_SALE_COUNT = 6;
const MIN_PRODUCT_PRICE = 10;
const SPARE_NUMBER_COUNT = 200;
const CASE_QTY = 48;
const WHOLESALER = { name: '永豐批發', contactName: '陳先生', phone: '02-2555-0148' };

function backdateClock(dependencies, time) {
  return { ...dependencies, clock: { now: () => min([time, dependencies.clock.now()]) } };
}

async function ensureWholesaler(dependencies, owner) {
  const suppliers = await listSuppliers(dependencies, owner);
  const supplier = suppliers.find(({ name }) => name === WHOLESALER.name);
  return supplier ?? saveSupplier(dependencies, owner, { id: randomUUID(), ...WHOLESALER });
}

/** Buys whole cases of each product that `carts` would otherwise sell out. */
async function restockProducts(dependencies, owner, { products, carts }) {
  const soldLines = carts.flatMap((cart) => cart.lines);
  const lines = products
    .filter((product) => product.trackStock)
    .map(({ id, stock, cost }) => {
      const soldQty = sumBy(soldLines, (line) => (line.productId === id ? line.qty : 0));
      const qty = Math.ceil((soldQty - stock) / CASE_QTY) * CASE_QTY;
      return { productId: id, qty, unitCost: cost };
    })
    .filter(({ qty, unitCost }) => qty > 0 && unitCost !== null);
  if (lines.length === 0) return;

  const supplier = await ensureWholesaler(dependencies, owner);
  await postPurchase(dependencies, owner, { id: randomUUID(), supplierId: supplier.id, lines });
}

function voidDemoInvoice(dependencies, owner, invoice) {
  const input = { id: randomUUID(), invoiceId: invoice.id, reason: '品項錯誤' };
  return voidInvoice(backdateClock(dependencies, addMinutes(invoice.issuedAt, 3)), owner, input);
}

function returnFirstItem(dependencies, owner, invoice) {
  const [line] = getAllowableLines(toPendingInvoice(invoice));
  const lines = [{ lineId: line.id, qty: 1, amount: getDefaultRefundAmount(line, 1) }];
  const input = { id: randomUUID(), invoiceId: invoice.id, lines };
  return createAllowance(
    backdateClock(dependencies, addMinutes(invoice.issuedAt, 25)),
    owner,
    input,
  );
}

function markProofsPrinted(pool, invoices) {
  return executeStatement(pool, 'UPDATE invoices SET print_count = 1 WHERE id = ANY($1)', [
    invoices.filter(hasProof).map((invoice) => invoice.id),
  ]);
}

async function issueBatch(dependencies, { store, owner, cashier }, saleTimes) {
  const { pool } = dependencies;
  const activeProducts = await listActiveProducts(pool, store.id);
  const products = activeProducts.filter((product) => product.price >= MIN_PRODUCT_PRICE);
  const numberCount = await countUnreservedNumbers(pool, store.id, getPeriod(saleTimes[0]));
  if (products.length === 0 || numberCount < saleTimes.length + SPARE_NUMBER_COUNT) return;

  const carts = saleTimes.map(() => createRandomCart(products));
  const deliveryTime = subMinutes(saleTimes[0], 30);
  await restockProducts(backdateClock(dependencies, deliveryTime), owner, { products, carts });

  const { userId } = cashier ?? owner;
  const sales = carts.map((cart, index) => ({ cart, userId, issuedAt: saleTimes[index] }));
  const invoices = await withTransaction(pool, (db) =>
    issueSales(db, owner, { store, sales, now: dependencies.clock.now() }),
  );
  if (invoices.length >= MIN_TODAY_SALE_COUNT) {
    await voidDemoInvoice(dependencies, owner, invoices.at(-3));
    await returnFirstItem(dependencies, owner, invoices.at(-6));
  }
  await markProofsPrinted(pool, invoices.slice(0, -1));
}

/** Lists the sale times in `(start, now)`. Before opening time, today still gets a few. */
function listSaleTimes({ start, now, dailySaleCount }) {
  const today = getTaipeiDay(now);
  const saleTimes = listDays({ from: getTaipeiDay(start), to: today })
    .flatMap((day) => createSaleTimes(day, dailySaleCount))
    .filter((time) => time > start && time < now);
  if (getTaipeiDay(saleTimes.at(-1) ?? start) === today) return saleTimes;

  const earliestMs = max([getDayStart(today), subMinutes(now, 90)]).getTime();
  const todayTimes = Array.from(
    { length: MIN_TODAY_SALE_COUNT },
    () => new Date(randomInt(earliestMs, now.getTime() + 1)),
  );
  return [...saleTimes, ...todayTimes.sort((a, b) => a - b)];
}

async function refreshStoreInvoices(dependencies, demoStore, dailySaleCount) {
  const now = dependencies.clock.now();
  const { start } = await queryRow(
    dependencies.pool,
    'SELECT least(greatest(max(issued_at), $2), $3) AS start FROM invoices WHERE store_id = $1',
    [demoStore.store.id, subDays(now, HISTORY_DAYS), now],
  );

  let saleTimes = listSaleTimes({ start, now, dailySaleCount });
  while (saleTimes.length > 0) {
    const [batchStart] = saleTimes;
    const batchEnd = min([addDays(batchStart, BATCH_DAYS), getPeriodEnd(getPeriod(batchStart))]);
    const batchTimes = saleTimes.filter((time) => time < batchEnd);
    await issueBatch(dependencies, demoStore, batchTimes);
    saleTimes = saleTimes.slice(batchTimes.length);
  }
}

/** Fills each demo store's history with sales from its last invoice, or 60 days ago, until now. */
export async function refreshInvoices(dependencies, demo) {
  await Promise.all(
    DAILY_SALE_COUNTS.map((dailySaleCount, index) =>
      refreshStoreInvoices(dependencies, demo.stores[index], dailySaleCount),
    ),
  );
}
