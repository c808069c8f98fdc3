import { sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { finishedSteps, revisions, type Step } from '../schema/analysis';

export type FinishedStep = typeof finishedSteps.$inferSelect;

export const readRevisions = async (orm: Orm) =>
  (await orm.select().from(revisions))[0] as typeof revisions.$inferSelect;

/** More is known of this step's files. The duplicates do not depend on the photos, so they can stand. */
export const outdateGroups = (tx: Orm, step: Step) =>
  tx.update(revisions).set({
    edits: sql`edits + 1`,
    duplicates: step === 'photos' ? sql`${revisions.duplicates} + 1` : undefined,
  });

export const markGrouped = (tx: Orm, step: Step) =>
  tx.update(revisions).set({ [step]: sql`edits` });

export const readFinishedSteps = async (orm: Orm): Promise<Partial<Record<Step, FinishedStep>>> =>
  Object.fromEntries((await orm.select().from(finishedSteps)).map((row) => [row.step, row]));

export const saveFinishedStep = (tx: Orm, finished: FinishedStep) =>
  tx
    .insert(finishedSteps)
    .values(finished)
    .onConflictDoUpdate({ target: finishedSteps.step, set: finished });
