import { executeStatement } from '../../src/db/query.js';

/**
 * Records the demo's backdated documents as uploaded in their time. Sending them all would raise the
 * 48-hour alert, and delay the first real sale behind thousands of files.
 */
export function markDemoHistoryUploaded(pool, demo) {
  return executeStatement(
    pool,
    `UPDATE uploads SET state = 'uploaded', next_attempt_at = NULL
     WHERE store_id = ANY ($1::uuid[]) AND next_attempt_at IS NOT NULL AND failure_count = 0`,
    [demo.stores.map(({ store }) => store.id)],
  );
}
