import { groupBy, partition } from 'es-toolkit';
import { addKeeps } from '../../database/keeps';
import type { DeleteRequest } from '../../domain/bin/items';
import { MIN_UNATTENDED_DAYS, termsFor } from '../../domain/bin/terms';
import type { Failure } from '../../domain/fault';
import type { FileEntry, FileStamp } from '../../domain/file';
import type { ServiceContext } from '../context';
import { moveToAndroidBin } from './androidBin';
import { readBinClock } from './clock';
import type { BinJob } from './job';
import { moveToOwnBin } from './ownBin';
import type { BinRunner, Outcome } from './runner';
import { screenRequests, type Deletable } from './screening';
import { verifySurvivors } from './survivors';
import type { Deletion } from './undoOffers';

/** The questions that a delete may have to ask. */
export interface Owner {
  /** False calls off the whole delete. */
  confirmCaution(files: FileEntry[]): Promise<boolean>;
  /** The disk is too full even for the bin's record: may these go for good? */
  confirmPermanent(files: FileEntry[]): Promise<boolean>;
}

export interface DeleteOptions {
  /** Null when nobody is there. Then nothing that needs a question is deleted, and the bin is always used. */
  owner: Owner | null;
  signal?: AbortSignal;
}

export interface DeleteOutcome extends Outcome<FileStamp> {
  /** Those of `done` that went for good. */
  erased: FileStamp[];
}

async function moveToBin(job: BinJob, files: Deletable[], attended: boolean): Promise<Deletion> {
  if (job.access === 'media' && attended)
    return { files: await moveToAndroidBin(job, files), heldBy: 'android' };
  const { retentionDays } = job.context.preferences();
  const retention = retentionDays === 'off' && !attended ? MIN_UNATTENDED_DAYS : retentionDays;
  const { now, steady } = await readBinClock(job.context);
  const allowed = job.sift(files, () => (job.access === 'all' ? null : 'noAccess'));
  const held = await moveToOwnBin(job, allowed, termsFor(retention, now, steady));
  return { files: held, heldBy: retention === 'off' ? 'nobody' : 'bin' };
}

async function erase(job: BinJob, files: Deletable[]) {
  const erased: FileStamp[][] = [];
  for (const [volume, onVolume] of Object.entries(groupBy(files, (file) => file.volume))) {
    await job.inSteps(onVolume, async (step) => {
      const cleared = await verifySurvivors(job, step);
      erased.push(job.sift(cleared, await job.storage.deleteNow(volume, cleared)));
    });
  }
  const paths = files.map(({ path }) => path);
  await job.announce(paths);
  await job.refreshIndex(paths);
  await job.reclaimRoom();
  return erased.flat();
}

const pathsWith = (failures: Failure[], ...faults: Failure['fault'][]) =>
  failures.filter(({ fault }) => faults.includes(fault)).map(({ path }) => path);

/** The one way in which Unstow deletes a file. */
export const createDeleteFiles =
  (context: ServiceContext, runner: BinRunner, offerUndo: (deletion: Deletion) => void) =>
  async (requests: DeleteRequest[], { owner, signal }: DeleteOptions): Promise<DeleteOutcome> => {
    const { deletable, refused } = screenRequests(
      requests,
      await context.device.storage.getVolumes(),
    );
    const cautioned = deletable.filter(({ caution }) => caution);
    if (owner && cautioned.length > 0 && !(await owner.confirmCaution(cautioned))) {
      return { done: [], erased: [], failed: [], stopped: true };
    }

    const binned = await runner.run(
      { action: 'delete', total: deletable.length },
      async (job) => {
        const files = job.sift(deletable, ({ caution }) => (caution && !owner ? 'caution' : null));
        // Saved first: once its copies are gone, nothing else shows that a file was an original.
        const survivors = files.flatMap(({ survivor }) => survivor?.path ?? []);
        if (survivors.length > 0)
          await context.database.write((tx) => addKeeps(tx, survivors, 'survivor'));

        const deletion = await moveToBin(job, files, owner !== null);
        if (owner && deletion.files.length > 0) offerUndo(deletion);
        await job.explainFailures();
        await job.refreshIndex(pathsWith(job.failures, 'missing', 'changed'));
        return deletion.files.map(({ originalPath, sizeBytes, modifiedAt }) => ({
          path: originalPath,
          sizeBytes,
          modifiedAt,
        }));
      },
      signal,
    );

    const [cramped, otherFailures] = partition(binned.failed, ({ fault }) => fault === 'noSpace');
    const crampedPaths = new Set(cramped.map(({ path }) => path));
    const unbinnable = deletable.filter(({ path }) => crampedPaths.has(path));
    if (unbinnable.length === 0 || !(await owner?.confirmPermanent(unbinnable))) {
      return { ...binned, erased: [], failed: [...refused, ...binned.failed] };
    }
    const {
      done: erased,
      failed,
      stopped,
    } = await runner.run({ action: 'purge', total: unbinnable.length }, (job) =>
      erase(job, unbinnable),
    );
    return {
      done: [...binned.done, ...erased],
      erased,
      failed: [...refused, ...otherFailures, ...failed],
      stopped,
    };
  };
