import { differenceBy, partition } from 'es-toolkit';
import { groupByBatch, holdIndefinitely } from '../../database/bin';
import { locationOf, type HeldFile } from '../../domain/bin/items';
import { purgeFromAndroidBin, restoreFromAndroidBin } from './androidBin';
import type { BinJob } from './job';
import { purgeFromOwnBin, restoreFromOwnBin } from './ownBin';
import { reconcileOwnBin } from './reconcile';

/** The files that can be reached now: those in the app's bin, and those in Android's. */
function reachable(job: BinJob, files: HeldFile[]) {
  const inReach = job.sift(files, ({ volume, batch }) => {
    if (job.access === 'none' || (job.access === 'media' && batch !== null)) return 'noAccess';
    return job.isMounted(volume) ? null : 'unavailable';
  });
  return partition(inReach, ({ batch }) => batch !== null);
}

export async function restoreHeld(job: BinJob, files: HeldFile[]) {
  const [own, androids] = reachable(job, files);
  // A card pulled out during an earlier restore may still have names reserved on it.
  if (own.some(({ volume }) => !job.isInternal(volume))) await reconcileOwnBin(job).catch(() => {});
  return [...(await restoreFromOwnBin(job, own)), ...(await restoreFromAndroidBin(job, androids))];
}

export async function purgeHeld(job: BinJob, files: HeldFile[]) {
  const [own, androids] = reachable(job, files);
  const purged = [
    ...(await purgeFromOwnBin(job, own)),
    ...(await purgeFromAndroidBin(job, androids)),
  ];
  if (purged.length > 0) await job.reclaimRoom();
  return purged;
}

/** Files held only for an undo are not listed in the bin, so any that `act` leaves behind must come into view. */
export async function endUndoHold<Done extends HeldFile>(
  job: BinJob,
  files: HeldFile[],
  act: (job: BinJob, files: HeldFile[]) => Promise<Done[]>,
) {
  const done = await act(job, files);
  for (const [left] of groupByBatch(differenceBy(files, done, locationOf))) {
    await job.record((tx) => holdIndefinitely(tx, left));
  }
  return done;
}
