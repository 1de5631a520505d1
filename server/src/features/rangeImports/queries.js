import { queryRows } from '../../db/query.js';

/** Lists the ranges of all the owner's stores from `firstPeriod` on. */
export function listOwnerRanges(db, ownerId, firstPeriod) {
  return queryRows(
    db,
    `SELECT stores.name AS store_name, period, prefix, start_number AS start, end_number AS end
     FROM stores JOIN number_ranges ON number_ranges.store_id = stores.id
     WHERE stores.owner_id = $1 AND period >= $2`,
    [ownerId, firstPeriod],
  );
}
