import { eq, sql, type SQL } from 'drizzle-orm';
import { describeFile, type FileEntry } from '../../domain/file';
import { folderOf } from '../../domain/paths';
import type { Orm } from '../database';
import { files, folders } from '../schema/files';
import { eachOf, isOneOf } from '../sql';

export const filePath = sql<string>`(${folders.path} || '/' || ${files.name})`;

export const inItsFolder = eq(files.folderId, folders.id);

export interface EntryQuery {
  where?: SQL;
  orderBy?: SQL[];
  offset?: number;
  limit?: number;
}

/** `where` and `orderBy` may use the columns of `files` and `folders`. */
export async function selectEntries(
  orm: Orm,
  { where, orderBy = [], offset = 0, limit = Number.MAX_SAFE_INTEGER }: EntryQuery,
): Promise<FileEntry[]> {
  const { sizeBytes, modifiedAt } = files;
  const rows = await orm
    .select({ path: filePath, sizeBytes, modifiedAt, volume: folders.volume })
    .from(files)
    .innerJoin(folders, inItsFolder)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .offset(offset);
  return rows.map((row) => describeFile(row, row.volume));
}

/** Naming the folders first keeps the search out of every other folder's rows. */
export const isAtOneOf = (paths: string[]) => sql`(
  folder_id IN (SELECT id FROM folders WHERE ${isOneOf(sql`path`, [...new Set(paths.map(folderOf))])})
  AND (SELECT path FROM folders WHERE id = folder_id) || '/' || name IN (SELECT value FROM ${eachOf(paths)}))`;

export const findEntries = (orm: Orm, paths: string[]) =>
  selectEntries(orm, { where: isAtOneOf(paths) });
