import { randomUUID } from 'node:crypto';

/** Gives the owner a second store with the same tax details. */
export function addBranchStore({ api, store: { taxId, taxType, printerType } }, name) {
  return api.post('/stores', { id: randomUUID(), name, taxId, taxType, printerType });
}

export async function swipeLeft(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 10 });
  await mouse.up();
}
