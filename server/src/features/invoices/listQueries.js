import { queryRows } from '../../db/query.js';
import { selectUploadState } from '../uploads/queries.js';

const NEWEST_FIRST = 'ORDER BY issued_at DESC, number DESC';

/** Selects the keys of one page of the invoices that meet `condition`. */
function selectPageKeys(condition) {
  return `(
    SELECT id, issued_at, number FROM invoices
    WHERE store_id = $1 AND issued_at >= $2 AND (issued_at, number) < ($3, $4) AND ${condition}
    ${NEWEST_FIRST} LIMIT $5
  )`;
}

function selectSummaries(pageKeys) {
  return `
    SELECT id, number, issued_at, random_code, total, payment_method, buyer_tax_id, carrier,
      donation_code, order_number, print_count, status,
      ${selectUploadState('invoices.id')} AS upload_state,
      (SELECT coalesce(sum(amount), 0) FROM allowances
       WHERE invoice_id = invoices.id AND status = 'issued') AS allowance_total
    FROM invoices
    WHERE id = ANY(ARRAY(SELECT id FROM (${pageKeys}) AS page ${NEWEST_FIRST} LIMIT $5))
    ${NEWEST_FIRST}`;
}

// MATERIALIZED stops the planner from walking the store's whole history in time order instead.
const NUMBER_SUFFIX_PAGE_KEYS = `(
  WITH matches AS MATERIALIZED (
    SELECT id, issued_at, number FROM invoices
    WHERE store_id = $1 AND reverse(number) BETWEEN reverse($6) AND reverse($6) || '~'
  )
  SELECT * FROM matches
  WHERE issued_at >= $2 AND (issued_at, number) < ($3, $4)
  ${NEWEST_FIRST} LIMIT $5
)`;

const LIST_SQL = selectSummaries(selectPageKeys('true'));

// Each reading of the search text has its own index, which one condition with OR could not use.
const SEARCH_SQL = selectSummaries(
  [
    NUMBER_SUFFIX_PAGE_KEYS,
    selectPageKeys('total = $7'),
    selectPageKeys('buyer_tax_id = $8'),
    selectPageKeys('carrier = $8'),
    selectPageKeys('upper(order_number) = $8 AND order_number IS NOT NULL'),
  ].join(' UNION '),
);

/**
 * Returns up to `limit` summaries, newest first, issued at or after `start` and ordered before the
 * key `before` (`{ issuedAt, number }`). `search` is a result of `parseSearchText`, or null.
 */
export function listInvoiceSummaries(db, storeId, { start, before, limit, search }) {
  const values = [storeId, start, before.issuedAt, before.number, limit];
  if (!search) return queryRows(db, LIST_SQL, values);
  return queryRows(db, SEARCH_SQL, [...values, search.numberSuffix, search.total, search.code]);
}
