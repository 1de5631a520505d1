import { getReport } from '../../server/src/features/reports/service.js';

const SELECT_DAILY_TOTALS = `
  SELECT (at AT TIME ZONE 'Asia/Taipei')::date AS day,
    count(*) FILTER (WHERE kind = 'issued') AS invoice_count,
    sum(amount) FILTER (WHERE kind = 'issued') AS sales_total,
    sum(tax_amount) FILTER (WHERE kind = 'issued') AS tax_total,
    count(*) FILTER (WHERE kind = 'voided') AS void_count,
    sum(amount) FILTER (WHERE kind = 'voided') AS void_total,
    count(*) FILTER (WHERE kind = 'issued allowance') AS allowance_count,
    sum(amount) FILTER (WHERE kind = 'issued allowance') AS allowance_total,
    sum(tax_amount) FILTER (WHERE kind = 'issued allowance') AS allowance_tax_total
  FROM (
    SELECT store_id, issued_at AS at, status AS kind, total AS amount, tax_amount FROM invoices
    UNION ALL
    SELECT store_id, at, status || ' allowance', amount, tax_amount FROM allowances
  ) documents
  WHERE store_id = $1
  GROUP BY day`;

/** Each store's report of each day equals the sum of that day's documents. */
export async function* checkReports({ backend, stores }) {
  for (const { id, prefix, ownerActor } of stores) {
    for (const { day, ...sums } of await backend.queryRows(SELECT_DAILY_TOTALS, [id])) {
      const filter = { from: day, to: day, scope: 'store' };
      const { totals } = await getReport(backend.getDependencies(), ownerActor, filter);
      for (const [field, sum] of Object.entries(sums)) {
        if (totals[field] !== (sum ?? 0)) {
          yield `store ${prefix} reports ${field} ${totals[field]} on ${day}, but the sum is ${sum}`;
        }
      }
    }
  }
}
