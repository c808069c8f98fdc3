import { sql, type SQL } from 'drizzle-orm';
import { EARLIEST_BELIEVABLE_DATE } from '../../domain/age';
import type { Cohort } from '../../domain/cards';
import { FILE_KINDS, type FileKind } from '../../domain/fileKind';
import { folderOf, nameOf } from '../../domain/paths';
import { OLD_DAYS, UNUSED_DAYS, type Traits } from '../../domain/rating';
import { DAY_MS } from '../../domain/units';
import type { Orm } from '../database';
import { filePath } from '../files/entries';
import { isKept } from '../keeps';
import { IS_ORIGINAL, withFindings } from './findings';

/** What a file's traits depend on, beside the index. */
export interface RatingThresholds {
  now: number;
  largeBytes: number;
}

const isOlderThan = (days: number, now: number) =>
  sql`files.modified_at BETWEEN ${EARLIEST_BELIEVABLE_DATE} AND ${now - days * DAY_MS}`;

/** Ages are rounded down to those that the rules ask about, so that files fall into few cohorts. */
const buildTraitsKey = ({ now, largeBytes }: RatingThresholds) => sql`json_array(
  folders.area, folders.source, folders.transient, files.kind,
  folders.disposable, files.caution, files.size_bytes >= ${largeBytes},
  CASE WHEN ${isOlderThan(UNUSED_DAYS, now)} THEN ${UNUSED_DAYS}
    WHEN ${isOlderThan(OLD_DAYS, now)} THEN ${OLD_DAYS} ELSE 0 END,
  CASE WHEN keeper_position THEN 'similar' WHEN photo.position THEN 'blurry' END,
  original_folder.area, original_folder.source, original_folder.transient, original.kind,
  original_folder.volume = folders.volume)`;

function parseTraitsKey(key: string): Traits {
  const [area, source, transient, kind, disposable, caution, large, ageDays, flaw, ...original] =
    JSON.parse(key);
  const [originalArea, originalSource, originalTransient, originalKind, sameVolume] = original;
  return {
    area,
    source,
    transient: Boolean(transient),
    kind: FILE_KINDS[kind] as FileKind,
    disposable: Boolean(disposable),
    caution: Boolean(caution),
    large: Boolean(large),
    ageDays,
    unopenedDays: null,
    flaw,
    original: originalArea && {
      area: originalArea,
      source: originalSource,
      transient: Boolean(originalTransient),
      kind: FILE_KINDS[originalKind] as FileKind,
      sameVolume: Boolean(sameVolume),
    },
  };
}

/**
 * Leaves out what is never recommended and, only to save work, what no rule could fit. A file that
 * joined the index outside a scan has not been checked, so it might be an original.
 */
const isCandidate = ({ now, largeBytes }: RatingThresholds) => sql`
  files.size_bytes > 0 AND +files.run_id > 0 AND files.name NOT GLOB '.trashed-*'
  AND CASE WHEN twin.position OR photo.position OR (${isOlderThan(OLD_DAYS, now)}
      AND (files.size_bytes >= ${largeBytes} OR folders.source <> 'camera'))
    THEN NOT (${IS_ORIGINAL} OR ${filePath} IN keepers OR ${isKept(['file', 'restored', 'survivor'])})
  END`;

export const buildCandidatesQuery = (thresholds: RatingThresholds) => sql`
  SELECT files.folder_id, files.name, files.size_bytes, files.modified_at, folders.volume,
    ${buildTraitsKey(thresholds)} AS traits
  FROM ${withFindings(sql`files`)} WHERE ${isCandidate(thresholds)}`;

export async function cohortsIn(orm: Orm, source: SQL): Promise<Cohort[]> {
  const rows = await orm.values<[string, string, number, number, number]>(sql`
    SELECT traits, volume, count(*), sum(size_bytes), max(modified_at) FROM ${source} GROUP BY 1, 2`);
  return rows.map(([key, volume, count, bytes, newestAt]) => ({
    key,
    traits: parseTraitsKey(key),
    volume,
    count,
    bytes,
    newestAt,
  }));
}

/** One cohort of one file, or none. */
export const cohortsAt = async (orm: Orm, thresholds: RatingThresholds, path: string) =>
  cohortsIn(
    orm,
    sql`(${buildCandidatesQuery(thresholds)} AND files.name = ${nameOf(path)}
      AND files.folder_id = (SELECT id FROM folders WHERE path = ${folderOf(path)}))`,
  );
