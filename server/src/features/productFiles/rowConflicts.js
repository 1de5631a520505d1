import { getQualifiedNameKey, IDENTIFIER_GETTERS } from '../products/matchProducts.js';
import {
  CODE_FIELDS,
  CODE_IN_USE_ERRORS,
  getCodeKey,
  indexByCode,
} from '../products/productCodes.js';

/** Returns `{ field, key }` for each identifier of a row, or for its name if it has none. */
function listRowKeys(identity) {
  const identifiers = Object.entries(IDENTIFIER_GETTERS)
    .filter(([field]) => identity[field])
    .map(([field, getKey]) => ({ field, key: `${field} ${getKey(identity)}` }));
  if (identifiers.length > 0) return identifiers;
  return [{ field: 'name', key: `name ${getQualifiedNameKey(identity)}` }];
}

/** Adds an `error` to each row that describes the same product as an earlier one. */
export function refuseRepeatedRows(rows) {
  const rowNumberByKey = new Map();
  return rows.map((row) => {
    if (row.error) return row;
    const keys = listRowKeys(row.identity);
    const repeatedKey = keys.find(({ key }) => rowNumberByKey.has(key));
    if (!repeatedKey) {
      keys.forEach(({ key }) => rowNumberByKey.set(key, row.rowNumber));
      return row;
    }
    const { field, key } = repeatedKey;
    const details = { rowNumber: rowNumberByKey.get(key) };
    const text = row.identity[field];
    return { ...row, error: { code: 'IMPORT_ROW_REPEATED', field, text, details } };
  });
}

export function changesField(row, field) {
  return Boolean(row?.changes?.some((change) => change.field === field));
}

/** Lists `{ row, field, holder }` for each code that a row takes from another product. */
function listCodeTransfers(rows, products) {
  const productsByCode = indexByCode(products);
  return rows.flatMap((row) =>
    CODE_FIELDS.filter((field) => !row.product || changesField(row, field))
      .map((field) => {
        const holder = productsByCode[field].get(getCodeKey(row.values, field));
        return { row, field, holder };
      })
      .filter(({ holder }) => holder),
  );
}

/**
 * Adds an `error` to each row whose barcode or SKU another product still has after the import.
 * The product of a refused row keeps its own codes, which can refuse further rows in turn.
 */
export function refuseCodeConflicts(rows, products) {
  const acceptedRows = rows.filter((row) => !row.error);
  const rowByProduct = new Map(acceptedRows.map((row) => [row.product, row]));
  const transfers = listCodeTransfers(acceptedRows, products);
  const transfersByHolder = new Map(transfers.map(({ holder }) => [holder, []]));
  transfers.forEach((transfer) => transfersByHolder.get(transfer.holder).push(transfer));

  const errorByRow = new Map();
  const conflicts = transfers.filter(
    ({ field, holder }) => !changesField(rowByProduct.get(holder), field),
  );
  for (const { row, field, holder } of conflicts) {
    if (errorByRow.has(row)) continue;
    const code = CODE_IN_USE_ERRORS[field];
    errorByRow.set(row, { code, field, text: row.values[field], details: { name: holder.name } });
    conflicts.push(...(transfersByHolder.get(row.product) ?? []));
  }
  return rows.map((row) => (errorByRow.has(row) ? { ...row, error: errorByRow.get(row) } : row));
}
