import { addPeriods, getLastReportablePeriod } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { enqueueUploads } from '../uploads/queries.js';
import {
  claimRange,
  deleteReport,
  insertReport,
  listIssuedNumbers,
  listRangesToReport,
  lockReports,
  summarizeReportsByPeriod,
} from './queries.js';
import { listUnusedSegments } from './segments.js';

// How many periods before the last one are still checked for late invoices.
const LATE_INVOICE_PERIOD_COUNT = 6;

async function reportRange(db, range, now) {
  if (!(await claimRange(db, range.id))) return;
  const reports = await lockReports(db, range.id);
  // The later file wins, so a replacement must not overtake a file that Turnkey still holds.
  if (reports.some((report) => report.hasOpenAttempt)) return;

  for (const segment of listUnusedSegments(range, await listIssuedNumbers(db, range.id))) {
    const report = reports.find(({ segmentStart }) => segmentStart === segment.segmentStart);
    if (report?.unusedCount === segment.unusedCount) continue;
    if (report) await deleteReport(db, report.id);
    const isCorrection = Boolean(report?.mayBeOnPlatform);
    // An empty correction cannot be sent. It is queued so that its failure informs the owner.
    if (segment.unusedCount === 0 && !isCorrection) continue;

    const documentId = await insertReport(db, range.id, { ...segment, isCorrection });
    await enqueueUploads(db, range.storeId, [
      { messageType: 'E0402', documentId, invoiceId: null, documentAt: now },
    ]);
  }
}

/** Queues E0402 for finished periods from their report date on, and again after a late invoice. */
export async function reportUnusedNumbers({ pool, clock }) {
  const now = clock.now();
  const lastPeriod = getLastReportablePeriod(now);
  const firstPeriod = addPeriods(lastPeriod, -LATE_INVOICE_PERIOD_COUNT);
  for (const range of await listRangesToReport(pool, { firstPeriod, lastPeriod })) {
    await withTransaction(pool, (db) => reportRange(db, range, now));
  }
}

export function listUnusedNumberReports({ pool }, actor) {
  return summarizeReportsByPeriod(pool, actor.storeId);
}
