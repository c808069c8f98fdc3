import { eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { SCREENSHOT_PHRASES } from '../../domain/photos';
import type { Orm } from '../database';
import { filePath, inItsFolder } from '../files/entries';
import { files } from '../schema/files';
import { matchesSearch } from '../sql';

/** What has been read from files, by path, size and modified time. */
export interface Cache {
  table: SQL;
  /** Selects `path`, `size_bytes` and `modified_at` of the files that it should hold. */
  wanted: SQL;
  /** The table's own columns, picked from one reading's JSON `value`. */
  columns: SQL;
}

/** CROSS JOIN fixes the order, so that a condition on size rules a file out before its path is built. */
export const PLACED_FILES = sql`files CROSS JOIN folders ON ${inItsFolder}`;

export const joinCached = (table: SQL) => sql`
  CROSS JOIN ${table} ON ${table}.size_bytes = files.size_bytes AND ${table}.path = ${filePath}
    AND ${table}.modified_at = files.modified_at`;

/** Rules out nearly every file that is not among the rows, for far less than looking up its path. */
export const mayBeAmong = (rows: SQL) =>
  sql`files.size_bytes + files.modified_at IN (SELECT size_bytes + modified_at FROM ${rows})`;

const STAMP = sql`${filePath} AS path, files.size_bytes, files.modified_at`;

const CAN_JOIN_A_GROUP = sql`files.size_bytes > 0 AND NOT folders.hidden AND files.name NOT GLOB '.*'`;

const namesAScreenshot = (text: SQLWrapper) =>
  or(...SCREENSHOT_PHRASES.map((phrase) => matchesSearch(phrase, [text])));

/** Of files that share their size with another, or with content that was once duplicated. */
export const SAMPLES: Cache = {
  table: sql`samples`,
  wanted: sql`
    SELECT ${STAMP} FROM ${PLACED_FILES}
    WHERE ${CAN_JOIN_A_GROUP} AND files.size_bytes IN (
      SELECT size_bytes FROM files GROUP BY size_bytes HAVING count(*) > 1
      UNION ALL SELECT size_bytes FROM duplicate_groups)`,
  columns: sql`value`,
};

/** The `+` stops SQLite from searching by size, which is quadratic when many files have one size. */
const withSharedSample = (rows: SQL) => sql`(
  SELECT * FROM ${rows} WHERE (+size_bytes, sample) IN (
    SELECT size_bytes, sample FROM ${rows} GROUP BY size_bytes, sample HAVING count(*) > 1
    UNION ALL SELECT size_bytes, sample FROM duplicate_groups))`;

/** Of those that share their sample too, with a file that is still there. */
export const HASHES: Cache = {
  table: sql`hashes`,
  wanted: sql`
    WITH sampled AS MATERIALIZED (
      SELECT ${STAMP}, sample FROM ${PLACED_FILES} ${joinCached(SAMPLES.table)}
      WHERE ${mayBeAmong(withSharedSample(SAMPLES.table))})
    SELECT * FROM ${withSharedSample(sql`sampled`)}`,
  columns: sql`value ->> 'identity', value ->> 'hash'`,
};

export const PHOTO_MEASURES: Cache = {
  table: sql`photo_measures`,
  wanted: sql`
    SELECT ${STAMP} FROM folders CROSS JOIN files ON ${inItsFolder}
    WHERE ${eq(files.kind, 'photo')} AND ${CAN_JOIN_A_GROUP}
      AND NOT ${namesAScreenshot(sql`folders.search_key`)}
      AND NOT ${namesAScreenshot(sql`coalesce(files.search_key, files.name)`)}`,
  columns: sql`value ->> 'identity', value ->> 'hash', value ->> 'sharpness', value ->> 'longEdge'`,
};

/** What the bin holds is remembered, so that a restored file need not be read again. */
export const forgetGoneFiles = (tx: Orm, { table }: Cache) =>
  tx.run(sql`
    DELETE FROM ${table} WHERE size_bytes || path NOT IN (
      SELECT files.size_bytes || ${filePath} FROM ${PLACED_FILES}
      WHERE files.size_bytes IN (SELECT size_bytes FROM ${table})
      UNION ALL SELECT size_bytes || original_path FROM bin_items)`);

export const countUnusablePhotos = async (orm: Orm) =>
  (await orm.get<[number]>(sql`SELECT count(*) FROM photo_measures WHERE hash IS NULL`))[0];
