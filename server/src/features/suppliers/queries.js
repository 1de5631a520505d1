import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const SUPPLIER_COLUMNS = 'id, name, contact_name, phone, note';

export function listActiveSuppliers(db, storeId) {
  return queryRows(
    db,
    `SELECT ${SUPPLIER_COLUMNS} FROM suppliers WHERE store_id = $1 AND active ORDER BY lower(name)`,
    [storeId],
  );
}

export function findActiveSupplier(db, storeId, supplierId) {
  return queryRow(
    db,
    `SELECT ${SUPPLIER_COLUMNS} FROM suppliers WHERE store_id = $1 AND id = $2 AND active`,
    [storeId, supplierId],
  );
}

/** Returns null when `id` belongs to another store or to a deleted supplier. */
export function upsertSupplier(db, storeId, { id, name, contactName, phone, note }) {
  return queryRow(
    db,
    `INSERT INTO suppliers (store_id, id, name, contact_name, phone, note)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET name = $3, contact_name = $4, phone = $5, note = $6
       WHERE suppliers.store_id = $1 AND suppliers.active
     RETURNING ${SUPPLIER_COLUMNS}`,
    [storeId, id, name, contactName, phone, note],
  );
}

export function deactivateSupplier(db, storeId, supplierId) {
  return executeStatement(
    db,
    'UPDATE suppliers SET active = false WHERE store_id = $1 AND id = $2',
    [storeId, supplierId],
  );
}
