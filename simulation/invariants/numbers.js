import { formatInvoiceNumber, parseRocYearMonth } from '@palmtill/domain';
import { countKeys, readElements, readInvoicePeriod } from './messages.js';

function listNumberKeys({ period, prefix, start, end }) {
  return Array.from(
    { length: end - start + 1 },
    (_, index) => `${formatInvoiceNumber(prefix, start + index)} of ${period}`,
  );
}

function listUnusedNumberKeys({ documentNumber: prefix, xml }) {
  const period = parseRocYearMonth(readElements(xml, 'YearMonth')[0]);
  const ends = readElements(xml, 'InvoiceEndNo');
  return readElements(xml, 'InvoiceBeginNo').flatMap((start, index) =>
    listNumberKeys({ period, prefix, start: Number(start), end: Number(ends[index]) }),
  );
}

async function* checkReportedOnce({ backend, acceptedMessages }) {
  const listMessages = (type) => acceptedMessages.filter(({ messageType }) => messageType === type);
  const issuedKeys = listMessages('F0401').map(
    ({ documentNumber, xml }) => `${documentNumber} of ${readInvoicePeriod(xml)}`,
  );
  // A late invoice replaces an E0402, so only the server's current reports count.
  const acceptedUnusedKeys = new Set(listMessages('E0402').flatMap(listUnusedNumberKeys));
  const unusedSpans = await backend.queryRows(
    `SELECT period, prefix, spans.*
     FROM unused_number_reports JOIN number_ranges ON number_ranges.id = range_id,
       jsonb_to_recordset(intervals) AS spans (start integer, "end" integer)`,
  );
  const unusedKeys = unusedSpans
    .flatMap(listNumberKeys)
    .filter((key) => acceptedUnusedKeys.has(key));

  const counts = countKeys([...issuedKeys, ...unusedKeys]);
  const ranges = await backend.queryRows(
    'SELECT period, prefix, start_number AS start, end_number AS end FROM number_ranges',
  );
  for (const key of ranges.flatMap(listNumberKeys)) {
    const count = counts.get(key) ?? 0;
    if (count !== 1) yield `${key} was reported as issued or unused ${count} times`;
  }
}

async function* checkBlocksHeld({ backend, phones, stores }) {
  const heldBlocks = phones.flatMap(({ runtime }) =>
    stores.flatMap((store) => runtime.numberBlocks.getRecord(store.id).blocks),
  );
  const heldCounts = new Map(heldBlocks.map(({ id, next, end }) => [id, end - next + 1]));
  const blocks = await backend.queryRows('SELECT id, unissued_count FROM number_blocks');
  for (const { id, unissuedCount } of blocks) {
    const heldCount = heldCounts.get(id) ?? 0;
    if (heldCount !== unissuedCount) {
      yield `block ${id} has ${unissuedCount} unissued numbers, but its phone holds ${heldCount}`;
    }
  }
}

/** No number is used twice or stranded, and each ends up either issued or reported unused. */
export async function* checkNumbers(state) {
  yield* checkReportedOnce(state);
  yield* checkBlocksHeld(state);
}
