import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Orm } from './database';
import { filePath } from './files/entries';
import { files, keeps, type KeepReason } from './schema/files';
import { eachOf, isWithinFolder } from './sql';

export const BY_OWNER = ['file', 'folder'] as const;

export interface OwnerKeep {
  path: string;
  reason: (typeof BY_OWNER)[number];
}

/** For a query that joins `files` and `folders`: true in a kept directory, or if kept for one of `reasons`. */
export function isKept(reasons: KeepReason[] = ['file']) {
  const keptDirectoryIds = sql`(
    SELECT descendant.id FROM keeps CROSS JOIN folders AS descendant
    WHERE keeps.reason = 'folder' AND ${isWithinFolder(sql`descendant.path`, sql`keeps.path`)})`;
  const keptPaths = sql`(SELECT keeps.path FROM keeps WHERE keeps.reason IN ${reasons})`;
  // EXISTS is evaluated once, and avoids building every row's path when `keptPaths` is empty.
  return sql`(
    ${files.folderId} IN ${keptDirectoryIds} OR (EXISTS ${keptPaths} AND ${filePath} IN ${keptPaths}))`;
}

export const addKeeps = (tx: Orm, paths: string[], reason: KeepReason) =>
  tx.run(
    sql`INSERT OR IGNORE INTO keeps (path, reason) SELECT value, ${reason} FROM ${eachOf(paths)}`,
  );

export const removeKeep = (tx: Orm, { path, reason }: OwnerKeep) =>
  tx.delete(keeps).where(and(eq(keeps.reason, reason), eq(keeps.path, path)));

export const listOwnerKeeps = async (orm: Orm) =>
  (await orm
    .select()
    .from(keeps)
    .where(inArray(keeps.reason, BY_OWNER))
    .orderBy(keeps.path)) as OwnerKeep[];
