import { count, eq, gt, sql, type SQL } from 'drizzle-orm';
import { getExclusionReason, type Duplicate } from '../../domain/duplicates';
import type { Tally } from '../../domain/file';
import { folderOf, nameOf } from '../../domain/paths';
import type { Orm } from '../database';
import { filePath } from '../files/entries';
import { isKept } from '../keeps';
import { duplicateGroups } from '../schema/analysis';
import { HASHES, joinCached, mayBeAmong, PLACED_FILES } from './caches';
import { IS_ORIGINAL, selectFindings, withFindings } from './findings';
import { outdateGroups } from './state';

/** Lists the largest files first. In a group, the first file stays: the owner's choice, or else the oldest. */
export async function regroupDuplicates(tx: Orm) {
  await tx.run(sql`DELETE FROM duplicate_files`);
  await tx.update(duplicateGroups).set({ fileCount: 0 });
  // A second path to one file breaks UNIQUE (hash, identity), and so is left out.
  await tx.run(sql`
    INSERT OR IGNORE INTO duplicate_files (folder_id, name, size_bytes, modified_at, kind, hash, identity)
    SELECT folder_id, name, files.size_bytes, files.modified_at, kind, hashes.hash, identity
    FROM ${PLACED_FILES} ${joinCached(HASHES.table)}
    LEFT JOIN duplicate_groups ON duplicate_groups.hash = hashes.hash
    WHERE ${mayBeAmong(HASHES.table)}
    ORDER BY files.size_bytes DESC, hashes.hash,
      hashes.path IS NOT chosen_path, files.modified_at, length(hashes.path), hashes.path`);
  await tx.run(sql`
    INSERT INTO duplicate_groups (hash, size_bytes, first_position, file_count, sample)
    SELECT hash, size_bytes, min(position), count(*), (
      SELECT sample FROM folders CROSS JOIN samples
      WHERE folders.id = file.folder_id
        AND samples.size_bytes = file.size_bytes AND samples.path = folders.path || '/' || file.name)
    FROM duplicate_files AS file
    GROUP BY hash HAVING count(*) > 1 OR hash IN (SELECT hash FROM duplicate_groups)
    ON CONFLICT DO UPDATE SET first_position = excluded.first_position, file_count = excluded.file_count`);
}

async function selectDuplicates(orm: Orm, where: SQL): Promise<Duplicate[]> {
  const findings = await selectFindings<[string, number, string | null, number]>(orm, {
    source: sql`duplicate_files`,
    extra: sql`files.hash, file_count, chosen_path, ${isKept()}`,
    rest: sql`WHERE ${where} ORDER BY files.position`,
  });
  return findings.map(({ file, survivor, extra: [contentHash, groupSize, chosenPath, kept] }) => {
    const staysAs = file.path === chosenPath ? 'chosen' : 'original';
    return {
      ...file,
      contentHash,
      groupSize,
      role: survivor ? 'copy' : staysAs,
      heldBack: survivor && getExclusionReason(file, survivor, Boolean(kept)),
    };
  });
}

/** The files of every group, one group after another. */
export const pageOfDuplicates = (orm: Orm, offset: number, limit: number) =>
  selectDuplicates(
    orm,
    sql`files.position IN (
      SELECT position FROM duplicate_files CROSS JOIN duplicate_groups USING (hash)
      WHERE file_count > 1 ORDER BY position LIMIT ${limit} OFFSET ${offset})`,
  );

/** The file at the path, and all that are identical to it. */
export const groupAt = (orm: Orm, path: string) =>
  selectDuplicates(
    orm,
    sql`files.hash = (
      SELECT hash FROM duplicate_files
      WHERE name = ${nameOf(path)} AND folder_id = (SELECT id FROM folders WHERE path = ${folderOf(path)}))`,
  );

/** Includes originals whose copies have all been deleted. */
export async function listOriginalPaths(orm: Orm) {
  const rows = await orm.values<[string]>(
    sql`SELECT ${filePath} FROM ${withFindings(sql`duplicate_files`)} WHERE ${IS_ORIGINAL}`,
  );
  return rows.map(([path]) => path);
}

/** Counts the copies, not the files that stay. */
export async function tallyDuplicates(orm: Orm): Promise<Tally & { groups: number }> {
  const [tally] = await orm
    .select({
      groups: count(),
      count: sql<number>`coalesce(sum(file_count - 1), 0)`,
      bytes: sql<number>`coalesce(sum((file_count - 1) * size_bytes), 0)`,
    })
    .from(duplicateGroups)
    .where(gt(duplicateGroups.fileCount, 1));
  return tally ?? { groups: 0, count: 0, bytes: 0 };
}

export async function chooseToStay(tx: Orm, { contentHash, path }: Duplicate) {
  await tx
    .update(duplicateGroups)
    .set({ chosenPath: path })
    .where(eq(duplicateGroups.hash, contentHash));
  await outdateGroups(tx, 'duplicates');
}
