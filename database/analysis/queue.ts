import { sql } from 'drizzle-orm';
import type { FileStamp, Tally } from '../../domain/file';
import type { Orm } from '../database';
import { eachOf } from '../sql';
import type { Cache } from './caches';

export const dropQueue = (tx: Orm) => tx.run(sql`DROP TABLE IF EXISTS temp.unread`);

/** Lines up the files that the cache lacks, largest first, so that no huge one is left to run alone. */
export async function queueUnread(tx: Orm, { table, wanted }: Cache): Promise<Tally> {
  await dropQueue(tx);
  await tx.run(sql`
    CREATE TEMP TABLE unread AS SELECT size_bytes, path, modified_at FROM (${wanted}) AS file
    WHERE NOT EXISTS (
      SELECT 1 FROM ${table}
      WHERE size_bytes = file.size_bytes AND path = file.path AND modified_at = file.modified_at)
    ORDER BY size_bytes DESC`);
  const [count, bytes] = await tx.get<[number, number]>(
    sql`SELECT count(*), coalesce(sum(size_bytes), 0) FROM unread`,
  );
  return { count, bytes };
}

export async function queued(orm: Orm, offset: number, limit: number): Promise<FileStamp[]> {
  // As JSON, a page crosses from SQLite as one value instead of a row each.
  const [json] = await orm.get<[string]>(sql`
    SELECT json_array(json_group_array(path), json_group_array(size_bytes), json_group_array(modified_at))
    FROM unread WHERE rowid > ${offset} AND rowid <= ${offset + limit}`);
  const [paths, sizes, modifiedAts] = JSON.parse(json);
  return paths.map((path: string, at: number) => ({
    path,
    sizeBytes: sizes[at],
    modifiedAt: modifiedAts[at],
  }));
}

/** The readings are those of the queued files from `offset` on. A null one is not saved. */
export const saveReadings = (
  tx: Orm,
  { table, columns }: Cache,
  offset: number,
  readings: unknown[],
) =>
  tx.run(sql`
    INSERT OR REPLACE INTO ${table}
    SELECT unread.*, ${columns} FROM ${eachOf(readings)} AS reading
    CROSS JOIN unread ON unread.rowid = ${offset + 1} + reading.key
    WHERE value IS NOT NULL`);
