import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { subDays } from 'date-fns';
import { importProducts } from '../../src/features/productFiles/importService.js';
import { copyCatalog } from '../../src/features/products/chain.js';

// Before the first demo invoice, so that opening stock starts each product's history.
const CATALOG_AGE_DAYS = 75;

/** Imports products.csv into every demo store, and links the stores' products. */
export async function seedCatalog(dependencies, demo) {
  const createdAt = subDays(dependencies.clock.now(), CATALOG_AGE_DAYS);
  const backdated = { ...dependencies, clock: { now: () => createdAt } };
  const content = await readFile(new URL('./products.csv', import.meta.url));
  for (const { owner } of demo.stores) {
    await importProducts(backdated, owner, { id: randomUUID(), content, language: 'zh-TW' });
  }
  const [mainStore, ...otherStores] = demo.stores;
  for (const { store } of otherStores) {
    await copyCatalog(backdated, mainStore.owner, { targetStoreId: store.id });
  }
}
