import { toColumns } from '../../db/columns.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const SELECT_SUMMARIES = `
  SELECT transfers.id, number, posted_at, users.name AS user_name, status, note, closed_at,
    store_id AS source_store_id, source.name AS source_store_name,
    destination_store_id, destination.name AS destination_store_name,
    (SELECT count(*) FROM stock_transfer_lines WHERE stock_transfer_id = transfers.id) AS line_count
  FROM stock_transfers AS transfers
  JOIN users ON users.id = transfers.user_id
  JOIN stores AS source ON source.id = store_id
  JOIN stores AS destination ON destination.id = destination_store_id
  WHERE $1 IN (store_id, destination_store_id)`;

export function listTransferSummaries(db, storeId, { cursor, limit }) {
  return queryRows(
    db,
    `${SELECT_SUMMARIES}
       AND ($2::uuid IS NULL OR (closed_at IS NULL, posted_at, transfers.id) < (
         SELECT closed_at IS NULL, posted_at, id FROM stock_transfers WHERE id = $2
       ))
     ORDER BY closed_at IS NULL DESC, posted_at DESC, transfers.id DESC
     LIMIT $3`,
    [storeId, cursor, limit],
  );
}

export function findTransferSummary(db, storeId, transferId) {
  return queryRow(db, `${SELECT_SUMMARIES} AND transfers.id = $2`, [storeId, transferId]);
}

export function lockTransfer(db, storeId, transferId) {
  return queryRow(
    db,
    `SELECT id, status, posted_at, store_id AS source_store_id, destination_store_id
     FROM stock_transfers
     WHERE $1 IN (store_id, destination_store_id) AND id = $2
     FOR NO KEY UPDATE`,
    [storeId, transferId],
  );
}

export function listTransferLines(db, transferId) {
  return queryRows(
    db,
    `SELECT product_id, products.name, qty, received_qty, unit_cost,
       linked.id AS destination_product_id
     FROM stock_transfer_lines
     JOIN stock_transfers ON stock_transfers.id = stock_transfer_id
     JOIN products ON products.id = product_id
     LEFT JOIN products AS linked ON linked.chain_product_id = products.chain_product_id
       AND linked.store_id = destination_store_id AND linked.active
     WHERE stock_transfer_id = $1
     ORDER BY position`,
    [transferId],
  );
}

/** Each line's unit cost is its product's cost at the time of sending. */
export function insertTransfer(db, header, { destinationStoreId, note, lines }) {
  const { id, storeId, number, contentHash, postedAt, userId } = header;
  const lineColumns = toColumns(lines, ['productId', 'qty']);
  return executeStatement(
    db,
    `WITH header AS (
       INSERT INTO stock_transfers
         (id, store_id, number, content_hash, posted_at, user_id, destination_store_id, note)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     )
     INSERT INTO stock_transfer_lines (stock_transfer_id, product_id, qty, position, unit_cost)
     SELECT $1, lines.*, products.cost
     FROM unnest($9::uuid[], $10::integer[]) WITH ORDINALITY AS lines (product_id, qty, position)
     JOIN products ON products.id = lines.product_id`,
    [id, storeId, number, contentHash, postedAt, userId, destinationStoreId, note, ...lineColumns],
  );
}

export function updateReceivedQuantities(db, transferId, lines) {
  return executeStatement(
    db,
    `UPDATE stock_transfer_lines AS lines SET received_qty = received.qty
     FROM unnest($2::uuid[], $3::integer[]) AS received (product_id, qty)
     WHERE lines.stock_transfer_id = $1 AND lines.product_id = received.product_id`,
    [transferId, ...toColumns(lines, ['productId', 'receivedQty'])],
  );
}

export function closeTransfer(db, transferId, { status, now }) {
  return executeStatement(
    db,
    'UPDATE stock_transfers SET status = $2, closed_at = $3 WHERE id = $1',
    [transferId, status, now],
  );
}
