import { subDays } from 'date-fns/subDays';
import { loadDemoActors, seedAccounts } from './accounts.js';
import { seedCatalog } from './catalog.js';
import { refreshInvoices } from './invoices.js';
import { refreshNumbers, seedNumbers } from './numbers.js';
import { seedOnlineOrders } from './onlineOrders.js';
import { seedShifts } from './shifts.js';
import { seedStock } from './stock.js';
import { markDemoHistoryUploaded } from './uploads.js';

const DEMO_STORE_AGE_DAYS = 90;

async function refreshSales(dependencies, demo) {
  await refreshNumbers(dependencies, demo);
  await refreshInvoices(dependencies, demo);
  await markDemoHistoryUploaded(dependencies.pool, demo);
}

async function seedDemoData(dependencies) {
  console.log('Creating the demo stores. Only the first start needs this.');
  const openingTime = subDays(dependencies.clock.now(), DEMO_STORE_AGE_DAYS);
  await seedAccounts({ ...dependencies, clock: { now: () => openingTime } });
  const demo = await loadDemoActors(dependencies);
  await seedCatalog(dependencies, demo);
  await seedNumbers(dependencies, demo);
  await refreshSales(dependencies, demo);
  await seedStock(dependencies, demo);
  await seedShifts(dependencies, demo);
  await seedOnlineOrders(dependencies, demo);
}

/** Creates the demo stores in a new database, or brings their numbers and sales up to today. */
export async function loadDemoData(dependencies, { isNew }) {
  if (isNew) {
    await seedDemoData(dependencies);
  } else {
    await refreshSales(dependencies, await loadDemoActors(dependencies));
  }
}
