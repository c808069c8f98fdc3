import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../device/device';
import type { Home } from './home';

export type Orm = SqliteRemoteDatabase;

export interface Database {
  /** Never sees half of a write. Do not use it inside `write`, which it would wait for. */
  read: Orm;
  /** One transaction. On a full disk `work` runs again, with the reserve or else in memory. */
  write<Result>(work: (tx: Orm) => Promise<Result>): Promise<Result>;
  /** One transaction for what can be made again, and so may not spend the reserve. */
  writeBulk<Result>(work: (tx: Orm) => Promise<Result>): Promise<Result>;
  /** If a full disk drove the database into memory, saves it again, provided that it fits now. */
  returnToDisk(): Promise<void>;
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
  try {
    await connection.exec('BEGIN IMMEDIATE');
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
export function createDatabase(home: Home): Database {
  const turn = new Mutex();
  const query: SqlConnection['query'] = (sql, params) => home.connection.query(sql, params);
  const tx = ormOver(query);
  const transact: Database['write'] = (work) => inTransaction(home.connection, () => work(tx));
  return {
    read: ormOver((sql, params) => turn.runExclusive(() => query(sql, params))),
    write: (work) => turn.runExclusive(() => home.findingRoom(() => transact(work))),
    writeBulk: (work) => turn.runExclusive(() => transact(work)),
    returnToDisk: () => turn.runExclusive(() => home.returnToDisk()),
    close: () => turn.runExclusive(() => home.connection.close()),
  };
}
