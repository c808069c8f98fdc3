import { uniq } from 'es-toolkit';
import { regroupDuplicates } from '../../database/analysis/duplicates';
import { regroupPhotos } from '../../database/analysis/photos';
import { markGrouped, readFinishedSteps, readRevisions } from '../../database/analysis/state';
import type { Orm } from '../../database/database';
import { lastFinishedScan } from '../../database/files/staging';
import type { Step } from '../../database/schema/analysis';
import { MAX_SIMILAR_DISTANCE } from '../../domain/photos';
import { isDiskFull } from '../../domain/problem';
import type { ServiceContext } from '../context';

export interface StepStatus {
  /** It has covered every file that the last scan found. */
  finished: boolean;
  /** Files that could not be read or made no sense. */
  skipped: number;
}

export type Groups = ReturnType<typeof createGroups>;

/** Groups are made again, from the caches alone, when they are next read after the index has changed. */
export function createGroups({ database, device }: ServiceContext) {
  const regroup: Record<Step, (tx: Orm) => Promise<void>> = {
    duplicates: regroupDuplicates,
    photos: (tx) =>
      regroupPhotos(tx, (hashes) => device.storage.clusterPhotos(hashes, MAX_SIMILAR_DISTANCE)),
  };

  /** True if the step's groups were up to date already. Keepers depend on originals, so those come first. */
  async function regroupIfOutdated(tx: Orm, step: Step) {
    const revisions = await readRevisions(tx);
    const outdated = uniq<Step>(['duplicates', step]).filter(
      (each) => revisions[each] !== revisions.edits,
    );
    for (const each of outdated) {
      await regroup[each](tx);
      await markGrouped(tx, each);
    }
    return outdated.length === 0;
  }

  /** The check and the query share a transaction, so no delete can come between them. */
  async function read<Result>(step: Step, query: (tx: Orm) => Promise<Result>): Promise<Result> {
    const answer = await database.write(async (tx) =>
      (await regroupIfOutdated(tx, step)) ? { result: await query(tx) } : null,
    );
    return answer ? answer.result : read(step, query);
  }

  async function status(step: Step): Promise<StepStatus> {
    const last = (await readFinishedSteps(database.read))[step];
    if (!last) return { finished: false, skipped: 0 };
    const finished =
      last.scanId === (await lastFinishedScan(database.read))?.id ||
      last.arrivals === (await readRevisions(database.read)).arrivals;
    return { finished, skipped: last.unread + last.unusable };
  }

  return {
    read,
    status,
    /** Null until `requiredStep` has covered the last scan, or if the disk is too full to regroup. */
    async readIfFinished<Result>(
      requiredStep: Step,
      query: (tx: Orm) => Promise<Result>,
      queriedStep = requiredStep,
    ) {
      if (!(await status(requiredStep)).finished) return null;
      return read(queriedStep, query).catch((error: unknown) => {
        if (isDiskFull(error)) return null;
        throw error;
      });
    },
  };
}
