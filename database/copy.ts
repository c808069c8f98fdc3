import type { SqlConnection } from '../device/device';
import { inTransaction } from './database';

const ROWS_AT_ONCE = 20_000;

const schemaOf = async (connection: SqlConnection) =>
  (await connection.query(
    `SELECT type, name, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite%' ORDER BY type <> 'table', rowid`,
    [],
  )) as [type: string, name: string, sql: string][];

/** Rows cross as JSON text that only SQLite reads, so 64-bit numbers stay exact. */
async function copyRows(from: SqlConnection, to: SqlConnection, table: string) {
  const columns = await from.query('SELECT name FROM pragma_table_info(?)', [table]);
  const read = `SELECT json_group_array(json_array(${columns.map(([name]) => `"${name}"`).join()}))
    FROM (SELECT * FROM "${table}" LIMIT ${ROWS_AT_ONCE} OFFSET ?)`;
  const write = `INSERT INTO "${table}" SELECT ${columns.map((_, at) => `value ->> ${at}`).join()} FROM json_each(?)`;
  for (let offset = 0; ; offset += ROWS_AT_ONCE) {
    const rows = (await from.query(read, [offset]))[0]?.[0] ?? '[]';
    if (rows === '[]') return;
    await to.query(write, [rows]);
  }
}

/** Replaces all that `to` holds with all that `from` holds, or else changes nothing. */
export const copyDatabase = (from: SqlConnection, to: SqlConnection) =>
  inTransaction(to, async () => {
    for (const [type, name] of await schemaOf(to))
      await to.exec(`DROP ${type} IF EXISTS "${name}"`);
    for (const [type, name, sql] of await schemaOf(from)) {
      await to.exec(sql);
      if (type === 'table') await copyRows(from, to, name);
    }
    const [version] = await from.query('PRAGMA user_version', []);
    await to.exec(`PRAGMA user_version = ${Number(version?.[0])}`);
  });
