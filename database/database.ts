import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../device/device';
import { isDiskFull } from '../domain/problem';

export type Orm = SqliteRemoteDatabase;

export interface Database {
  /** Never sees half of a write. Do not use it inside `write`, which it would wait for. */
  read: Orm;
  /** One transaction. On a full disk it gives up the reserve and runs `work` once more. */
  write<Result>(work: (tx: Orm) => Promise<Result>): Promise<Result>;
  /** One transaction for what can be made again, and so may not spend the reserve. */
  writeBulk<Result>(work: (tx: Orm) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const ormOver = (query: SqlConnection['query']): Orm =>
  drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
) {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has rolled back already.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** There is one connection, so statements and transactions take turns on it. */
export function createDatabase(
  connection: SqlConnection,
  makeRoom: () => Promise<boolean>,
): Database {
  const turn = new Mutex();
  const tx = ormOver((sql, params) => connection.query(sql, params));
  const writeBulk: Database['write'] = (work) =>
    turn.runExclusive(() => inTransaction(connection, () => work(tx)));
  return {
    read: ormOver((sql, params) => turn.runExclusive(() => connection.query(sql, params))),
    writeBulk,
    write: (work) =>
      writeBulk(work).catch(async (error: unknown) => {
        if (isDiskFull(error) && (await makeRoom())) return writeBulk(work);
        throw error;
      }),
    close: () => turn.runExclusive(() => connection.close()),
  };
}
