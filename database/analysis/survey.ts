import { sql } from 'drizzle-orm';
import type { Cohort } from '../../domain/cards';
import { HOUR_MS } from '../../domain/units';
import type { Orm } from '../database';
import { isOneOf } from '../sql';
import { buildCandidatesQuery, cohortsIn, type RatingThresholds } from './cohorts';
import { selectFindings } from './findings';
import { readRevisions } from './state';

/** The score, the cards and their pages share one pass over the index, until something changes. */
export async function surveyCohorts(tx: Orm, thresholds: RatingThresholds): Promise<Cohort[]> {
  const { edits, choices } = await readRevisions(tx);
  const version = [
    edits,
    choices,
    Math.floor(thresholds.now / HOUR_MS),
    thresholds.largeBytes,
  ].join();
  await tx.run(sql`CREATE TEMP TABLE IF NOT EXISTS survey (version TEXT, cohorts TEXT)`);
  const [saved] = await tx.values<[string]>(
    sql`SELECT cohorts FROM survey WHERE version = ${version}`,
  );
  if (saved) return JSON.parse(saved[0]);

  await tx.run(sql`DROP TABLE IF EXISTS temp.surveyed`);
  await tx.run(sql`
    CREATE TEMP TABLE surveyed AS ${buildCandidatesQuery(thresholds)}
    ORDER BY files.size_bytes DESC, files.folder_id, files.name`);
  const cohorts = await cohortsIn(tx, sql`surveyed`);
  await tx.run(sql`
    INSERT OR REPLACE INTO survey (rowid, version, cohorts) VALUES (1, ${version}, ${JSON.stringify(cohorts)})`);
  return cohorts;
}

/** From the last survey, largest first. */
export async function filesOfCohorts(orm: Orm, cohorts: Cohort[], offset: number, limit: number) {
  const keys = cohorts.map(({ key }) => key);
  const findings = await selectFindings(orm, {
    source: sql`(
      SELECT rowid AS position, * FROM surveyed WHERE ${isOneOf(sql`traits`, keys)}
      ORDER BY rowid LIMIT ${limit} OFFSET ${offset})`,
    rest: sql`ORDER BY files.position`,
  });
  return findings.map(({ file }) => file);
}
