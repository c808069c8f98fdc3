import { eq, sql, type SQL } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import { describeFile, type FileEntry } from '../../domain/file';
import { folderOf, nameOf } from '../../domain/paths';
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

/** One pass over the files' own folders. Without the `+`, SQLite would make a pass for each name. */
export function isAtOneOf(paths: string[]) {
  const namesByFolder = mapValues(groupBy(paths, folderOf), (inside) => inside.map(nameOf));
  return sql`(
    folder_id IN (SELECT id FROM folders WHERE ${isOneOf(sql`path`, Object.keys(namesByFolder))})
    AND (+folder_id, +name) IN (
      SELECT known.id, named.value FROM ${eachOf(namesByFolder)} AS wanted
      CROSS JOIN folders AS known ON known.path = wanted.key
      CROSS JOIN json_each(wanted.value) AS named))`;
}

export const findEntries = (orm: Orm, paths: string[]) =>
  selectEntries(orm, { where: isAtOneOf(paths) });
