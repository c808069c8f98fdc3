import { and, min, sql, type SQL } from 'drizzle-orm';
import { groupBy, range } from 'es-toolkit';
import type { FileStamp } from '../../domain/file';
import { folderOf, nameOf } from '../../domain/paths';
import type { Volume } from '../../domain/volume';
import type { Orm } from '../database';
import { fileRows, runs } from '../schema/files';
import { eachOf, isOneOf } from '../sql';
import { isAtOneOf } from './entries';
import { insertRuns } from './insertRuns';

/** A run that lost a row no longer matches its digest, so the next scan must write it afresh. */
export async function dropRows(tx: Orm, paths: string[], only?: SQL) {
  if (paths.length === 0) return;
  const dropped = await tx
    .delete(fileRows)
    .where(and(isAtOneOf(paths), only))
    .returning({ runId: fileRows.runId });
  const runIds = [...new Set(dropped.map(({ runId }) => runId))];
  await tx.update(runs).set({ digest: null }).where(isOneOf(runs.id, runIds));
}

/** Adds files outside the staging, so that they show at once. Returns the ids of their runs. */
export async function showAtOnce(tx: Orm, stamps: FileStamp[], volumes: Volume[]) {
  const newRuns = Object.entries(groupBy(stamps, ({ path }) => folderOf(path))).map(
    ([folder, inside]) => ({
      folder,
      digest: null,
      names: inside.map(({ path }) => nameOf(path)),
      sizes: inside.map(({ sizeBytes }) => sizeBytes),
      modifiedAts: inside.map(({ modifiedAt }) => modifiedAt),
    }),
  );
  const [lowest] = await tx.select({ id: min(runs.id) }).from(runs);
  const firstId = Math.min(lowest?.id ?? 0, 0) - newRuns.length;
  await insertRuns(tx, newRuns, firstId, volumes);
  return range(firstId, firstId + newRuns.length);
}

/** The files have left these paths. A running scan is told, in case it saw them there. */
export async function forgetFiles(tx: Orm, paths: string[]) {
  await dropRows(tx, paths);
  await tx.run(sql`
    INSERT OR IGNORE INTO edits_during_scan SELECT value FROM ${eachOf(paths)}
    WHERE EXISTS (SELECT 1 FROM scans WHERE status = 'running')`);
}

/** The files are at these paths now, whatever the index or a running scan holds for them. */
export async function rememberFiles(tx: Orm, stamps: FileStamp[], volumes: Volume[]) {
  if (stamps.length === 0) return;
  await forgetFiles(
    tx,
    stamps.map(({ path }) => path),
  );
  await showAtOnce(tx, stamps, volumes);
}
