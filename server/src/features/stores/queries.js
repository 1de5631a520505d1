import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const STORE_COLUMNS = `
  stores.id, stores.owner_id, stores.name, stores.tax_id, stores.tax_type, stores.printer_type,
  stores.printer_address, stores.low_stock_threshold, stores.cashier_can_void,
  stores.registered_name, stores.address, stores.person_in_charge, stores.telephone,
  stores.customs_clearance_mark, stores.zero_tax_rate_reason, stores.qr_key,
  stores.collects_shipping`;

export function findStore(db, storeId) {
  return queryRow(db, `SELECT ${STORE_COLUMNS} FROM stores WHERE id = $1`, [storeId]);
}

/** Returns the store and blocks changes to it until the transaction ends. Sales are not blocked. */
export function lockStore(db, storeId) {
  return queryRow(db, `SELECT ${STORE_COLUMNS} FROM stores WHERE id = $1 FOR NO KEY UPDATE`, [
    storeId,
  ]);
}

/** Serializes changes that must be checked against all stores of one owner. */
export function lockOwner(db, userId) {
  return executeStatement(db, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, [userId]);
}

/** Lists the stores of which the user is a current member, in the order of joining. */
export function listUserStores(db, userId) {
  return queryRows(
    db,
    `SELECT ${STORE_COLUMNS}, members.role,
            EXISTS (SELECT FROM number_ranges WHERE store_id = stores.id) AS is_tax_id_locked
     FROM members
     JOIN stores ON stores.id = members.store_id
     WHERE members.user_id = $1 AND members.removed_at IS NULL
     ORDER BY members.join_order`,
    [userId],
  );
}

export async function findUserStore(db, userId, storeId) {
  const stores = await listUserStores(db, userId);
  return stores.find((store) => store.id === storeId) ?? null;
}

export async function hasNumberRange(db, storeId) {
  const row = await queryRow(db, `SELECT FROM number_ranges WHERE store_id = $1 LIMIT 1`, [
    storeId,
  ]);
  return row !== null;
}

/** Returns false if `id` is taken. */
export async function insertStore(db, { id, ownerId, name, taxId, taxType, printerType }, now) {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO stores (id, owner_id, name, tax_id, tax_type, printer_type, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [id, ownerId, name, taxId, taxType, printerType, now],
  );
  return rowCount === 1;
}

export function saveStore(db, store) {
  return executeStatement(
    db,
    `UPDATE stores
     SET name = $2, tax_id = $3, tax_type = $4, printer_type = $5, printer_address = $6,
         low_stock_threshold = $7, cashier_can_void = $8, registered_name = $9, address = $10,
         person_in_charge = $11, telephone = $12, customs_clearance_mark = $13,
         zero_tax_rate_reason = $14, qr_key = $15, collects_shipping = $16
     WHERE id = $1`,
    [
      store.id,
      store.name,
      store.taxId,
      store.taxType,
      store.printerType,
      store.printerAddress,
      store.lowStockThreshold,
      store.cashierCanVoid,
      store.registeredName,
      store.address,
      store.personInCharge,
      store.telephone,
      store.customsClearanceMark,
      store.zeroTaxRateReason,
      store.qrKey,
      store.collectsShipping,
    ],
  );
}

/** Returns `{ role, removedAt }` for a current or removed member, or null. */
export function findMember(db, storeId, userId) {
  return queryRow(db, `SELECT role, removed_at FROM members WHERE store_id = $1 AND user_id = $2`, [
    storeId,
    userId,
  ]);
}

/** Adds the user to the store. An existing member keeps their role, and a removed one returns. */
export function upsertMember(db, { storeId, userId, role }) {
  return executeStatement(
    db,
    `INSERT INTO members (store_id, user_id, role, email)
     SELECT $1, id, $3, email FROM users WHERE id = $2
     ON CONFLICT (store_id, user_id) DO UPDATE SET email = excluded.email, removed_at = NULL`,
    [storeId, userId, role],
  );
}
