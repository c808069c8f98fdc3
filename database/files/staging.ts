import { desc, eq, gte, max, ne, sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../database';
import { editsDuringScan, fileRows, runs, scans, type Scan } from '../schema/files';
import { isOneOf } from '../sql';
import { dropRows } from './edits';

export interface Staging {
  firstRunId: number;
  isFirstScan: boolean;
  knownDigests: number[];
  /** In the order of `knownDigests`. A delete during the scan clears a run's digest, but not its id. */
  knownRunIds: number[];
  /** Runs that the scan replaces whatever it finds, since they have no digest to match. */
  staleRunIds: number[];
}

export async function lastFinishedScan(orm: Orm): Promise<Scan | null> {
  const [scan] = await orm
    .select()
    .from(scans)
    .where(eq(scans.status, 'done'))
    .orderBy(desc(scans.id));
  return scan ?? null;
}

async function dropRuns(tx: Orm, which: SQL = sql`1`) {
  await tx.run(
    sql`DELETE FROM file_rows WHERE (folder_id, run_id) IN (SELECT folder_id, id FROM runs WHERE ${which})`,
  );
  await tx.run(sql`
    DELETE FROM folders WHERE id IN (SELECT folder_id FROM runs WHERE ${which})
    AND NOT EXISTS (SELECT 1 FROM file_rows WHERE folder_id = folders.id)`);
  await tx.delete(runs).where(which);
}

/** Ends the running scan, if there is one, and leaves the published results as they are. */
export async function discardStaging(tx: Orm, status: 'cancelled' | 'failed', finishedAt: number) {
  const ended = await tx
    .update(scans)
    .set({ status, finishedAt })
    .where(eq(scans.status, 'running'))
    .returning();
  for (const { firstRunId } of ended) await dropRuns(tx, gte(runs.id, firstRunId));
  await tx.delete(editsDuringScan);
}

export async function beginStaging(tx: Orm, startedAt: number): Promise<Staging> {
  await discardStaging(tx, 'failed', startedAt);
  const isFirstScan = !(await lastFinishedScan(tx));
  // An unfinished first scan leaves its large files listed, and this one will find them again.
  if (isFirstScan) await dropRuns(tx);

  // As JSON, the digests cross from SQLite as one value instead of a row each.
  const [known] = await tx
    .select({
      lastId: max(runs.id),
      digests: sql<string>`json_group_array(digest) FILTER (WHERE digest IS NOT NULL)`,
      ids: sql<string>`json_group_array(id) FILTER (WHERE digest IS NOT NULL)`,
      stale: sql<string>`json_group_array(id) FILTER (WHERE digest IS NULL)`,
    })
    .from(runs);
  const firstRunId = Math.max(known?.lastId ?? 0, 0) + 1;
  await tx.insert(scans).values({ startedAt, status: 'running', firstRunId });
  return {
    firstRunId,
    isFirstScan,
    knownDigests: JSON.parse(known?.digests ?? '[]'),
    knownRunIds: JSON.parse(known?.ids ?? '[]'),
    staleRunIds: JSON.parse(known?.stale ?? '[]'),
  };
}

/** Short, because the staged rows are in place already: ending the scan is what shows them. */
export async function publishStaging(
  tx: Orm,
  staging: Staging,
  goneDigests: number[],
  figures: Partial<Scan>,
) {
  const edited = await tx.delete(editsDuringScan).returning();
  await dropRows(
    tx,
    edited.map(({ path }) => path),
    gte(fileRows.runId, staging.firstRunId),
  );
  const gone = new Set<number | undefined>(goneDigests);
  const goneRunIds = staging.knownRunIds.filter((_, at) => gone.has(staging.knownDigests[at]));
  await dropRuns(tx, isOneOf(runs.id, [...staging.staleRunIds, ...goneRunIds]));
  await tx.delete(scans).where(ne(scans.status, 'running'));
  await tx.update(scans).set({ ...figures, status: 'done' });
}
