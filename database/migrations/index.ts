import type { SqlConnection } from '../../device/device';
import { Problem } from '../../domain/problem';
import { inTransaction } from '../database';
import { ANALYSIS_TABLES } from './v1/analysis';
import { BIN_TABLES } from './v1/bin';
import { FILE_TABLES } from './v1/files';
import { UPKEEP_TABLES } from './v1/upkeep';

/** Entry n takes a database from version n to n + 1. Never edit a released entry: append. */
export const MIGRATIONS = [FILE_TABLES + BIN_TABLES + ANALYSIS_TABLES + UPKEEP_TABLES];

/** Always writes, so that a launch finds out at once whether the database can be written. */
export const migrate = (connection: SqlConnection, migrations = MIGRATIONS) =>
  inTransaction(connection, async () => {
    const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
    if (version > migrations.length) {
      throw new Problem('A newer version of Unstow saved this data. Update the app to open it.');
    }
    for (const migration of migrations.slice(version)) await connection.exec(migration);
    await connection.exec(`PRAGMA user_version = ${migrations.length}`);
  });
