import { createHash } from 'node:crypto';

const statementNames = new Map();

function getStatementName(sql) {
  if (!statementNames.has(sql)) {
    statementNames.set(sql, createHash('sha256').update(sql).digest('base64url'));
  }
  return statementNames.get(sql);
}

function toCamelCase(columnName) {
  return columnName.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
}

function runStatement(db, sql, values = [], { prepare = true } = {}) {
  const name = prepare ? getStatementName(sql) : undefined;
  return db.query({ name, text: sql, values, rowMode: 'array' });
}

/**
 * Returns the rows of `sql` with camelCase keys. `db` is a pool or a transaction's client.
 * Each distinct `sql` is prepared once per connection, so it must not contain values. Pass
 * `{ prepare: false }` as `options` when the best plan depends on `values`.
 */
export async function queryRows(db, sql, values, options) {
  const result = await runStatement(db, sql, values, options);
  const keys = result.fields.map((field) => toCamelCase(field.name));
  return result.rows.map((columnValues) => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = columnValues[index];
    });
    return row;
  });
}

/** Returns the first row of `sql`, or null. */
export async function queryRow(db, sql, values, options) {
  const [row = null] = await queryRows(db, sql, values, options);
  return row;
}

/** Runs `sql` and returns the number of affected rows. */
export async function executeStatement(db, sql, values, options) {
  const result = await runStatement(db, sql, values, options);
  return result.rowCount;
}
