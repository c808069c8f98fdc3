import type { Device, SqlConnection } from '../device/device';
import { isDiskFull } from '../domain/problem';
import { createDatabase, type Database } from './database';
import { copyKeeps } from './keeps';
import { migrate } from './migrations';

type Connect = Device['openDatabase'];

async function prepare(connection: SqlConnection) {
  // Sorting must not need disk space, which is what the owner has run out of.
  await connection.exec('PRAGMA temp_store = MEMORY; PRAGMA busy_timeout = 10000');
  await migrate(connection);
}

async function canPrepare(connection: SqlConnection) {
  try {
    await prepare(connection);
    return true;
  } catch (error) {
    if (isDiskFull(error)) return false;
    throw error;
  }
}

/** On a disk too full to write to, the app works in memory, and `saved` is false. */
export async function openDatabase(
  connect: Connect,
  makeRoom: () => Promise<boolean>,
): Promise<{ database: Database; saved: boolean }> {
  const disk = await connect('disk');
  const onDisk = createDatabase(disk, makeRoom);
  let saved = false;
  try {
    saved = (await canPrepare(disk)) || ((await makeRoom()) && (await canPrepare(disk)));
    if (saved) return { database: onDisk, saved };

    const memory = await connect('memory');
    await prepare(memory);
    const database = createDatabase(memory, makeRoom);
    const tables = await disk.query(`SELECT 1 FROM sqlite_master WHERE name = 'keeps'`, []);
    if (tables.length > 0) await database.write((tx) => copyKeeps(onDisk.read, tx));
    return { database, saved };
  } finally {
    if (!saved) await onDisk.close();
  }
}
