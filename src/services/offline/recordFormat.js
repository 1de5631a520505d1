// To change the shape of stored data, append `(key, data) => data`, which converts it from the
// previous format version. A record is converted when it is read.
const MIGRATIONS = [];

/** Serializes `data` together with the current format version. */
export function serializeRecord(data) {
  return JSON.stringify({ version: MIGRATIONS.length + 1, data });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Returns the record's data in the current format, or null if `text` is missing or damaged. Throws
 * for a newer format version, because skipping such a record could reuse its invoice number.
 */
export function parseRecord(key, text, migrations = MIGRATIONS) {
  const { version, data } = parseJson(text) ?? {};
  if (!Number.isInteger(version) || !data) return null;
  if (version > migrations.length + 1) {
    throw new Error(`Key "${key}" has format version ${version}, which requires a newer app`);
  }
  return migrations.slice(version - 1).reduce((result, migrate) => migrate(key, result), data);
}
