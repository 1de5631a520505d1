/** Transposes `rows` into one array per key of `keys`, to pass as the arguments of `unnest`. */
export function toColumns(rows, keys) {
  return keys.map((key) => rows.map((row) => row[key]));
}
