import { ApiError } from '../../server/src/errors/ApiError';

/** Returns the rows of the actor's store. */
export function listStoreRows(rows, { storeId }) {
  return rows.filter((row) => row.storeId === storeId);
}

/** Returns the row with `id` in the actor's store, or throws `errorCode`. */
export function getStoreRow(rows, actor, id, errorCode = 'NOT_FOUND') {
  const row = listStoreRows(rows, actor).find((candidate) => candidate.id === id);
  if (!row) throw new ApiError(errorCode);
  return row;
}

/** Adds `row`, unless a repeated request already has. Returns the stored row. */
export function insertRow(rows, row) {
  const storedRow = rows.find(({ id }) => id === row.id);
  if (!storedRow) rows.push(row);
  return storedRow ?? row;
}

export function removeRow(rows, row) {
  rows.splice(rows.indexOf(row), 1);
}
