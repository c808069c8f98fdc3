import { count, sql } from 'drizzle-orm';
import { canReplaceFile } from '../../domain/duplicates';
import type { Tally } from '../../domain/file';
import {
  MIN_SHARPNESS,
  SHAPELESS_HASHES,
  type GroupedPhoto,
  type PhotoGroupKind,
} from '../../domain/photos';
import type { Orm } from '../database';
import { filePath } from '../files/entries';
import { isKept } from '../keeps';
import { photoGroups } from '../schema/analysis';
import { eachOf } from '../sql';
import { joinCached, mayBeAmong, PHOTO_MEASURES, PLACED_FILES } from './caches';
import { IS_ORIGINAL, selectFindings, withFindings } from './findings';

const BLURRY_GROUP_ID = -1;

const IS_KEEPER = sql`photo.position IS keeper_position`;

const ofKind = (kind: PhotoGroupKind) =>
  sql`${kind === 'blurry' ? sql`=` : sql`<>`} ${BLURRY_GROUP_ID}`;

/**
 * Sharpest first and blurry last; among identical files, the original first. Hard links count once.
 * `sharpness` is measured at a fixed size, so without the `long_edge` factor a downscaled chat copy
 * could outrank the full-resolution photo.
 */
const rankPhotos = (tx: Orm) =>
  tx.run(sql`
    CREATE TEMP TABLE ranked AS
    SELECT files.folder_id, files.name, files.size_bytes, files.modified_at,
      photo_measures.hash, sharpness, min(twin.position) AS twin_position
    FROM ${PLACED_FILES} ${joinCached(PHOTO_MEASURES.table)}
    LEFT JOIN duplicate_files AS twin ON twin.folder_id = files.folder_id AND twin.name = files.name
    WHERE ${mayBeAmong(PHOTO_MEASURES.table)}
      AND (sharpness < ${MIN_SHARPNESS} OR (sharpness AND photo_measures.hash NOT IN ${SHAPELESS_HASHES}))
    GROUP BY files.size_bytes, photo_measures.identity
    ORDER BY sharpness < ${MIN_SHARPNESS}, sharpness * long_edge DESC,
      twin_position, files.size_bytes DESC, files.modified_at, photo_measures.path`);

/** A keeper is remembered after its cluster has gone, until a sharper photo takes its place. */
async function rememberKeepers(tx: Orm) {
  const clustered = sql`
    SELECT ${filePath} FROM ${withFindings(sql`grouped_photos`)} WHERE files.group_id ${ofKind('similar')}`;
  await tx.run(sql`DELETE FROM keepers WHERE path IN (${clustered} AND NOT ${IS_KEEPER})`);
  await tx.run(sql`INSERT OR IGNORE INTO keepers ${clustered} AND ${IS_KEEPER}`);
}

/** Lists the newest clusters first. `cluster` is `FileAnalysis.clusterPhotos`. */
export async function regroupPhotos(tx: Orm, cluster: (hashes: string) => Promise<number[][]>) {
  await rankPhotos(tx);
  const [hashes] = await tx.get<[string | null]>(
    sql`SELECT group_concat(hash, '' ORDER BY rowid) FROM ranked WHERE sharpness >= ${MIN_SHARPNESS}`,
  );
  const clusters = await cluster(hashes ?? '');

  const addMembers = sql`
    INSERT INTO grouped_photos (folder_id, name, size_bytes, modified_at, group_id)
    SELECT ranked.folder_id, ranked.name, ranked.size_bytes, ranked.modified_at`;
  await tx.run(sql`DELETE FROM grouped_photos`);
  await tx.run(sql`
    ${addMembers}, cluster.key FROM ${eachOf(clusters)} AS cluster
    CROSS JOIN ranked AS keeper ON keeper.rowid = (cluster.value ->> 0) + 1
    CROSS JOIN json_each(cluster.value) AS member
    CROSS JOIN ranked ON ranked.rowid = member.value + 1
    ORDER BY keeper.modified_at DESC, keeper.rowid, ranked.rowid`);
  await tx.run(sql`
    ${addMembers}, ${BLURRY_GROUP_ID} FROM ranked WHERE sharpness < ${MIN_SHARPNESS} ORDER BY rowid DESC`);
  await tx.run(sql`DROP TABLE temp.ranked`);

  await tx.delete(photoGroups);
  // Beside min(), SQLite takes a bare column from that same row, so `size_bytes` is the keeper's.
  await tx.run(sql`
    INSERT INTO photo_groups
    SELECT group_id, iif(group_id ${ofKind('similar')}, min(position), NULL), count(*),
      sum(size_bytes) - iif(group_id ${ofKind('similar')}, size_bytes, 0)
    FROM grouped_photos GROUP BY group_id`);
  await rememberKeepers(tx);
}

/** Every group of one kind, or the group with this id. */
export type WhichPhotos = PhotoGroupKind | number;

export async function pageOfPhotos(
  orm: Orm,
  which: WhichPhotos,
  offset: number,
  limit: number,
): Promise<GroupedPhoto[]> {
  const findings = await selectFindings<[number, number, number, GroupedPhoto['spared']]>(orm, {
    source: sql`grouped_photos`,
    extra: sql`photo_groups.id, photo_count, spare_bytes, CASE
      WHEN ${IS_KEEPER} THEN 'sharpest'
      WHEN ${IS_ORIGINAL} THEN 'original'
      WHEN ${isKept(['file', 'survivor'])} THEN 'kept' END`,
    rest: sql`
      WHERE files.position IN (
        SELECT position FROM grouped_photos
        WHERE group_id ${typeof which === 'number' ? sql`= ${which}` : ofKind(which)}
        ORDER BY position LIMIT ${limit} OFFSET ${offset})
      ORDER BY files.position`,
  });
  return findings.map(({ file, survivor, extra: [id, count, bytes, spared] }) => {
    const isMoreSecure = survivor !== null && !canReplaceFile(survivor, file);
    return {
      ...file,
      group: { id, count, bytes },
      spared: spared ?? (isMoreSecure ? 'moreSecure' : null),
    };
  });
}

/** Counts every photo, and the bytes of all but the keepers. */
export async function tallyPhotos(
  orm: Orm,
  kind: PhotoGroupKind,
): Promise<Tally & { groups: number }> {
  const [tally] = await orm
    .select({
      groups: count(),
      count: sql<number>`coalesce(sum(photo_count), 0)`,
      bytes: sql<number>`coalesce(sum(spare_bytes), 0)`,
    })
    .from(photoGroups)
    .where(sql`id ${ofKind(kind)}`);
  return tally ?? { groups: 0, count: 0, bytes: 0 };
}
