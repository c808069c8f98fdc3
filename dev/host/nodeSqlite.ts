import { rmSync, statfsSync } from 'node:fs';
import { dirname } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../device/device';
import { MB } from '../../domain/units';
import { takeTurn } from './takeTurn';

async function open(file?: string) {
  // This build locks with a folder, which outlives a killed process, so processes take turns instead.
  const endTurn = file ? await takeTurn(`${file}.user`) : undefined;
  if (file) rmSync(`${file}.lock`, { recursive: true, force: true });
  const database = new Database(file);
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return { database, endTurn };
}

function isFull(file: string) {
  const { bavail, bsize } = statfsSync(dirname(file));
  return bavail * bsize < MB;
}

/** Real SQLite for Node. Without a file, the database is in memory. */
export function openNodeSqlite(file?: string): SqlConnection {
  let opening: ReturnType<typeof open> | undefined;
  let hasLog = false;

  async function withDatabase<Result>(act: (database: Database) => Result) {
    try {
      return act((await (opening ??= open(file))).database);
    } catch (cause) {
      // This build calls every failed write an I/O error, where a phone's SQLite names a full disk.
      const wasFull = file && /disk I\/O error/.test(`${cause}`) && isFull(file);
      throw wasFull ? new Error('database or disk is full', { cause }) : cause;
    }
  }

  return {
    query: (sql, params) =>
      withDatabase((database) =>
        database.all(sql, params).map((row) => Object.values(row) as SqlValue[]),
      ),
    exec: (sql) =>
      withDatabase((database) => {
        // It never rolls back a killed process's journal, but does recover a write-ahead log.
        // Starting one takes space, so it waits for the first write.
        if (!hasLog) database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
        hasLog = true;
        database.exec(sql);
      }),
    async close() {
      const opened = await opening;
      opened?.database.close();
      opened?.endTurn?.();
    },
  };
}
