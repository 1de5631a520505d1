import { countKeys, readElements, readInvoicePeriod } from './messages.js';

const COMPARED_FIELDS = ['storeId', 'userId', 'number', 'randomCode', 'total', 'taxAmount'];

// `message_key` has the format of getMessageKey.
const SELECT_DOCUMENTS = `
  SELECT id, concat_ws(' ', 'F0401', number, period, total) AS message_key FROM invoices
  UNION ALL
  SELECT voids.id, concat_ws(' ', 'F0501', number, period)
  FROM void_records voids JOIN invoices ON invoices.id = voids.invoice_id
  UNION ALL
  SELECT id, 'G0401 ' || number FROM allowances
  UNION ALL
  SELECT voids.id, 'G0501 ' || number
  FROM allowance_voids voids JOIN allowances ON allowances.id = voids.allowance_id`;

function getMessageKey({ messageType, documentNumber, xml }) {
  const invoiceFields = messageType.startsWith('F')
    ? [readInvoicePeriod(xml), ...readElements(xml, 'TotalAmount')]
    : [];
  return [messageType, documentNumber, ...invoiceFields].join(' ');
}

function* checkQueuesEmpty({ phones }) {
  for (const { key, error } of phones.flatMap(({ runtime }) => runtime.queue.getState().entries)) {
    yield `${key} is still queued (${error?.code ?? error?.message})`;
  }
}

async function* checkStoredOnce({ backend, history: { confirmedSales } }) {
  const rows = await backend.queryRows('SELECT * FROM invoices');
  const storedInvoices = new Map(rows.map((row) => [row.id, row]));
  for (const [id, shownInvoice] of confirmedSales) {
    const stored = storedInvoices.get(id);
    if (!stored) {
      yield `confirmed sale ${id} is not stored`;
    } else if (
      shownInvoice &&
      COMPARED_FIELDS.some((name) => stored[name] !== shownInvoice[name])
    ) {
      yield `invoice ${stored.number} differs from the one that the phone showed`;
    }
  }
  for (const { number } of rows.filter(({ id }) => !confirmedSales.has(id))) {
    yield `invoice ${number} belongs to no confirmed sale`;
  }
}

async function* checkAcceptedOnce({ backend, history, acceptedMessages }) {
  const documents = await backend.queryRows(SELECT_DOCUMENTS);
  const documentIds = new Set(documents.map(({ id }) => id));
  for (const id of history.correctionIds) {
    if (!documentIds.has(id)) yield `acknowledged void or allowance ${id} is not stored`;
  }

  const messages = acceptedMessages.filter(({ messageType }) => messageType !== 'E0402');
  const acceptedCounts = countKeys(messages.map(getMessageKey));
  for (const { messageKey } of documents) {
    const count = acceptedCounts.get(messageKey) ?? 0;
    if (count !== 1) yield `${messageKey} was accepted ${count} times`;
  }
  if (messages.length !== documents.length) {
    yield `${messages.length} messages were accepted for ${documents.length} documents`;
  }
}

/** Every confirmed sale is stored once and accepted once, and so is every void and allowance. */
export async function* checkSales(state) {
  yield* checkStoredOnce(state);
  yield* checkAcceptedOnce(state);
  yield* checkQueuesEmpty(state);
}
