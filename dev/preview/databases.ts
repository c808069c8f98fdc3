import { uniq } from 'es-toolkit';
import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Device } from '../../device/device';
import { openExpoSqlite } from '../../device/expo/sqlite';
import { savedState } from './savedState';

/** In a browser, expo-sqlite has room for six files, journals included. */
const MAX_DATABASES = 4;

const fileOf = (phoneId: string) => `${phoneId}.db`;

/** Each phone has its own database. The one longest unused makes way for a new one. */
export async function databaseOf(phoneId: string, empty: boolean): Promise<Device['openDatabase']> {
  const saved = savedState('databases');
  const lastUsed = uniq([phoneId, ...(saved.read<string[]>('lastUsed') ?? [])]);
  for (const unwanted of [...lastUsed.splice(MAX_DATABASES), ...(empty ? [phoneId] : [])])
    await deleteDatabaseAsync(fileOf(unwanted));
  saved.write('lastUsed', lastUsed);
  return (where) => openExpoSqlite(where, fileOf(phoneId));
}
