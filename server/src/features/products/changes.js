import { z } from 'zod';
import { listCategories } from '../categories/queries.js';
import { getDatabaseSnapshot, listChangedProducts } from './changeQueries.js';

const PAGE_SIZE = 2000;

const snapshotSchema = z.string().regex(/^\d+:\d+:[\d,]*$/);
const cursorSchema = z.object({
  scope: z.string(),
  since: snapshotSchema.optional(),
  until: snapshotSchema.optional(),
  afterId: z.guid().optional(),
});

function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns null for a cursor that is absent, malformed or from another `scope`. */
function decodeCursor(cursor, scope) {
  try {
    const position = cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    return position.scope === scope ? position : null;
  } catch {
    return null;
  }
}

function hideCost(product) {
  return { ...product, cost: undefined };
}

/**
 * Returns one page of the changes after `cursor`. A timestamp or a sequence would miss a write that
 * starts before a sync and commits after it, so the cursor holds a snapshot of the transactions
 * that were committed. All pages of a pass share one upper snapshot; later writes are in the next.
 */
export async function listProductChanges({ pool }, actor, { cursor = '', pageSize = PAGE_SIZE }) {
  const { snapshot, epoch } = await getDatabaseSnapshot(pool);
  // A restored database reuses transaction ids, so a restart invalidates every cursor.
  const scope = `${epoch} ${actor.storeId} ${actor.role}`;
  const position = decodeCursor(cursor, scope);
  const { since, until = snapshot, afterId } = position ?? {};

  const range = { since, until, afterId, limit: pageSize + 1 };
  const rows = await listChangedProducts(pool, actor.storeId, range);
  const hasMore = rows.length > pageSize;
  const page = rows.slice(0, pageSize);
  const products = page.filter((product) => product.active);
  const nextPosition = hasMore ? { since, until, afterId: page.at(-1).id } : { since: until };

  return {
    products: actor.role === 'owner' ? products : products.map(hideCost),
    deletedProductIds: page.filter((product) => !product.active).map((product) => product.id),
    categories: await listCategories(pool, actor.storeId),
    cursor: encodeCursor({ scope, ...nextPosition }),
    hasMore,
    reset: position === null,
  };
}
