import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../device/device';

/** Real SQLite for Node. Without a file, the database is in memory. */
export function openNodeSqlite(file?: string): SqlConnection {
  // This build locks with a folder, which outlives a killed process.
  if (file) rmSync(`${file}.lock`, { recursive: true, force: true });
  const database = new Database(file);
  // It also never rolls back a killed process's journal, but does recover a write-ahead log.
  let setUp =
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL';
  return {
    query: async (sql, params) =>
      database.all(sql, params).map((row) => Object.values(row) as SqlValue[]),
    async exec(sql) {
      // Set up on first use, so that a full disk fails where the app is ready for it.
      if (setUp) database.exec(setUp);
      setUp = '';
      database.exec(sql);
    },
    close: async () => database.close(),
  };
}
