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

/** For a query that joins `files` and `folders`: in a kept folder, or itself kept for one of the reasons. */
export const isKept = (reasons: KeepReason[] = ['file']) => sql`(
  ${files.folderId} IN (
    SELECT inside.id FROM keeps CROSS JOIN folders AS inside
    WHERE keeps.reason = 'folder' AND ${isWithinFolder(sql`inside.path`, sql`keeps.path`)})
  OR ${filePath} IN (SELECT keeps.path FROM keeps WHERE keeps.reason IN ${reasons}))`;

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
