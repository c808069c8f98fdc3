import { uniq } from 'es-toolkit';
import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Device } from '../../device/device';
import { openExpoSqlite } from '../../device/expo/sqlite';
import { savedState } from './savedState';

/** In a browser, expo-sqlite has room for six files, journals included. */
const MAX_DATABASES = 4;

const fileOf = (phoneId: string) => `${phoneId}.db`;

let statementsRunning = 0;
let lastEndedAt = 0;

/** Lets the benchmark tell a screen that is finished from one that waits for a slow query. */
export const databaseIdleMs = () => (statementsRunning > 0 ? 0 : performance.now() - lastEndedAt);

function noted<Result>(statement: Promise<Result>) {
  statementsRunning++;
  return statement.finally(() => {
    statementsRunning--;
    lastEndedAt = performance.now();
  });
}

/** Each phone has its own database. The one longest unused makes way for a new one. */
export async function databaseOf(phoneId: string, empty: boolean): Promise<Device['openDatabase']> {
  const saved = savedState('databases');
  const lastUsed = uniq([phoneId, ...(saved.read<string[]>('lastUsed') ?? [])]);
  for (const unwanted of [...lastUsed.splice(MAX_DATABASES), ...(empty ? [phoneId] : [])])
    await deleteDatabaseAsync(fileOf(unwanted));
  saved.write('lastUsed', lastUsed);
  return async (where) => {
    const connection = await openExpoSqlite(where, fileOf(phoneId));
    return {
      ...connection,
      query: (...args) => noted(connection.query(...args)),
      exec: (sql) => noted(connection.exec(sql)),
    };
  };
}
