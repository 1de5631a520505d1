import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createOrderImport } from '../../src/features/onlineOrders/importService.js';

/** Uploads orders.csv to the main demo store, and leaves its orders for the user to issue. */
export async function seedOnlineOrders(dependencies, demo) {
  const content = await readFile(new URL('./orders.csv', import.meta.url));
  const input = { id: randomUUID(), fileName: 'orders.csv', content };
  await createOrderImport(dependencies, demo.stores[0].owner, input);
}
