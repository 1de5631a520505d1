import { executeStatement, queryRow, queryRows } from '../../db/query.js';
import { selectUploadState } from '../uploads/queries.js';

/** Formats a timestamp as `Date.toISOString` does. In JSON it would carry the session's offset. */
function selectIsoTime(column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const LINE_JSON = `json_build_object(
  'id', id, 'productId', product_id, 'name', name, 'qty', qty, 'unitPrice', unit_price,
  'amount', amount, 'taxExempt', tax_exempt
)`;

const VOID_RECORD_JSON = `json_build_object(
  'id', id, 'reason', reason, 'at', ${selectIsoTime('at')}, 'userId', user_id, 'shiftId', shift_id
)`;

const ALLOWANCE_JSON = `json_build_object(
  'id', id, 'invoiceId', invoice_id, 'number', number, 'at', ${selectIsoTime('at')},
  'amount', amount, 'taxAmount', tax_amount, 'lines', lines, 'userId', user_id,
  'shiftId', shift_id, 'status', status, 'uploadState', ${selectUploadState('allowances.id')},
  'voidRecord', (SELECT ${VOID_RECORD_JSON} FROM allowance_voids WHERE allowance_id = allowances.id)
)`;

/** Returns the store's invoices among `invoiceIds`, complete and in the order of `invoiceIds`. */
export function findInvoices(db, storeId, invoiceIds) {
  return queryRows(
    db,
    `SELECT id, store_id, user_id, shift_id, number, ${selectIsoTime('issued_at')} AS issued_at,
       random_code, tax_type, customs_clearance_mark, zero_tax_rate_reason, subtotal, discount,
       discount_percent, tax_amount, total, buyer_tax_id, carrier, donation_code, payment_method,
       cash_received, order_number, print_count, status,
       ${selectUploadState('invoices.id')} AS upload_state,
       (SELECT json_agg(${LINE_JSON} ORDER BY id) FROM invoice_lines WHERE invoice_id = invoices.id)
         AS lines,
       (SELECT ${VOID_RECORD_JSON} FROM void_records WHERE invoice_id = invoices.id) AS void_record,
       (SELECT coalesce(json_agg(${ALLOWANCE_JSON} ORDER BY number), '[]')
        FROM allowances WHERE invoice_id = invoices.id) AS allowances
     FROM invoices
     WHERE id = ANY($2) AND store_id = $1
     ORDER BY array_position($2, id)`,
    [storeId, invoiceIds],
  );
}

/** Serializes the voids and allowances of one invoice until the transaction ends. */
export function lockInvoiceRow(db, storeId, invoiceId) {
  return executeStatement(
    db,
    'SELECT FROM invoices WHERE id = $2 AND store_id = $1 FOR NO KEY UPDATE',
    [storeId, invoiceId],
  );
}

/** Returns the resulting `{ printCount }`, or null if the store has no such invoice. */
export function raisePrintCount(db, storeId, { invoiceId, printCount }) {
  return queryRow(
    db,
    `UPDATE invoices SET print_count = greatest(print_count, $3)
     WHERE id = $2 AND store_id = $1
     RETURNING print_count`,
    [storeId, invoiceId, printCount],
  );
}
