import { queryRows } from '../../src/db/query.js';
import { clearDatabase, combineStatements } from '../support/database.js';

function listTables(pool) {
  return queryRows(
    pool,
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS column_list
     FROM information_schema.columns
     JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
       AND table_name <> 'migrations'
     GROUP BY table_name`,
  );
}

/** Returns functions that read and restore the whole database, as `[{ tableName, text }]`. */
export async function createSnapshotTool(pool) {
  const tables = await listTables(pool);
  const selectSql = tables
    .map(
      ({ name }) => `SELECT '${name}' AS table_name, record::text AS text FROM ${name} AS record`,
    )
    .join(' UNION ALL ');
  const insertSql = combineStatements(
    tables.map(
      ({ name, columnList }, index) =>
        `INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE
         SELECT ${columnList} FROM unnest($${index + 1}::${name}[])`,
    ),
  );

  return {
    takeSnapshot: () => queryRows(pool, `${selectSql} ORDER BY table_name, text`),

    async restoreSnapshot(rows) {
      const rowTexts = tables.map(({ name }) =>
        rows.filter((row) => row.tableName === name).map((row) => row.text),
      );
      await clearDatabase(pool);
      await queryRows(pool, insertSql, rowTexts);
    },
  };
}

/** Lists the rows that only one of two snapshots has. */
export function listChangedRows(rowsBefore, rowsAfter) {
  const textsBefore = new Set(rowsBefore.map((row) => row.text));
  const textsAfter = new Set(rowsAfter.map((row) => row.text));
  return [
    ...rowsBefore.filter((row) => !textsAfter.has(row.text)),
    ...rowsAfter.filter((row) => !textsBefore.has(row.text)),
  ];
}
