import {
  inBatches,
  knownBatches,
  selectHeld,
  shownInBin,
  tallyHeld,
  type BinFilter,
} from '../../database/bin';
import type { BinItem, HeldFile } from '../../domain/bin/items';
import { daysLeft, timeLeftMs } from '../../domain/bin/terms';
import { explain } from '../../domain/problem';
import type { ServiceContext } from '../context';
import { followAndroidBin } from './androidBin';
import { readBinClock } from './clock';
import { createDeleteFiles } from './deleteFiles';
import { acceptLeaps, purgeExpired } from './expiry';
import { endUndoHold, purgeHeld, restoreHeld } from './held';
import type { BinJob } from './job';
import { reconcileOwnBin } from './reconcile';
import { createBinRunner } from './runner';
import { createUndoOffers, type Deletion } from './undoOffers';

export function createBinService(context: ServiceContext) {
  const {
    database: { read },
    device,
    events,
  } = context;
  /** Batches that this run of the app has offered to undo. Any other undo hold is stranded. */
  const offeredBatches = new Set<string | null>();

  /** Catches up with the disk, and puts back what was only waiting for an undo that never came. */
  async function recover(job: BinJob) {
    await reconcileOwnBin(job);
    const stranded = (await knownBatches(read)).filter(
      ({ hold, batch }) => hold === 'undo' && !offeredBatches.has(batch),
    );
    const restored = await endUndoHold(
      job,
      await selectHeld(read, inBatches(stranded)),
      restoreHeld,
    );
    await followAndroidBin(job);
    return restored;
  }

  const runner = createBinRunner(context, recover);

  function settle<Done extends HeldFile>(
    action: 'restore' | 'purge',
    { files, heldBy }: Deletion,
    act: (job: BinJob, files: HeldFile[]) => Promise<Done[]>,
  ) {
    const batches = new Set(files.map(({ batch }) => batch));
    const release = () => batches.forEach((batch) => offeredBatches.delete(batch));
    const outcome = runner.run({ action, total: files.length }, async (job) => {
      release();
      const done = await (heldBy === 'nobody' ? endUndoHold(job, files, act) : act(job, files));
      offers.drop(done);
      if (job.failures.some(({ fault }) => fault === 'missing'))
        await reconcileOwnBin(job, batches);
      return done;
    });
    // Also if the job could not even begin, or its files would stay out of sight.
    return outcome.finally(release);
  }

  const offers = createUndoOffers(events, (deletion) => {
    if (deletion.heldBy !== 'nobody') return;
    settle('purge', deletion, purgeHeld).catch((error: unknown) =>
      events.emit('problem', explain(error)),
    );
  });

  return {
    recover: () => runner.run(null, recover),
    deleteFiles: createDeleteFiles(context, runner, (deletion) => {
      for (const { batch } of deletion.files) offeredBatches.add(batch);
      offers.make(deletion);
    }),
    undo: (offerId: number) =>
      settle('restore', offers.take(offerId) ?? { files: [], heldBy: 'bin' }, restoreHeld),
    /** The files of a delete whose undo is still on offer. */
    offeredFiles: offers.filesOf,
    restore: (files: HeldFile[]) => settle('restore', { files, heldBy: 'bin' }, restoreHeld),
    purge: (files: HeldFile[]) => settle('purge', { files, heldBy: 'bin' }, purgeHeld),
    stop: runner.stop,

    purgeExpired: (signal?: AbortSignal) =>
      runner.run(
        null,
        async (job) => {
          const purged = await purgeExpired(job);
          offers.drop(purged);
          return purged;
        },
        signal,
      ),

    /** The owner has opened the bin. */
    async visit() {
      await runner.run(null, async (job) => {
        const restored = await recover(job);
        await acceptLeaps(job);
        return restored;
      });
    },

    tally: (filter: BinFilter = {}) => tallyHeld(read, shownInBin(filter)),
    /** Newest deletion first. */
    async items(filter: BinFilter = {}, offset?: number, limit?: number): Promise<BinItem[]> {
      const { now, steady } = await readBinClock(context);
      const mounted = new Set((await device.storage.getVolumes()).map(({ root }) => root));
      return (await selectHeld(read, shownInBin(filter), offset, limit)).map((item) => {
        const leftMs = timeLeftMs(item, now, steady);
        return {
          ...item,
          expiresAt: item.expiresAt ?? (leftMs === null ? null : now.date + leftMs),
          daysLeft: leftMs === null ? null : daysLeft(leftMs),
          available: mounted.has(item.volume),
        };
      });
    },

    async close() {
      offers.withdrawAll();
      await runner.idle();
    },
  };
}
