import { subDays } from 'date-fns';
import { loadDemoActors, seedAccounts } from './accounts.js';
import { seedCatalog } from './catalog.js';
import { markDemoHistoryUploaded } from './uploads.js';

const DEMO_STORE_AGE_DAYS = 90;

/** Creates the demo stores in a new database, and brings them up to date on every start. */
export async function loadDemoData(dependencies, { isNew }) {
  if (isNew) {
    const openingTime = subDays(dependencies.clock.now(), DEMO_STORE_AGE_DAYS);
    await seedAccounts({ ...dependencies, clock: { now: () => openingTime } });
  }
  const demo = await loadDemoActors(dependencies);
  if (isNew) {
    await seedCatalog(dependencies, demo);
    await markDemoHistoryUploaded(dependencies.pool);
  }
}
