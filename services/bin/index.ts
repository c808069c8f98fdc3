import {
  inBatches,
  knownBatches,
  selectHeld,
  shownInBin,
  tallyHeld,
  type BinFilter,
  type KnownBatch,
} from '../../database/bin';
import type { BinItem, HeldFile } from '../../domain/bin/items';
import { daysLeft } from '../../domain/bin/terms';
import { explain } from '../../domain/problem';
import type { ServiceContext } from '../context';
import { readBinClock } from './clock';
import { createDeleteFiles } from './deleteFiles';
import { endUndoHold, purgeHeld, restoreHeld } from './held';
import type { BinJob } from './job';
import { createBinRunner, reconcile } from './runner';
import { createUndoOffers, type Deletion } from './undoOffers';

export type BinService = ReturnType<typeof createBinService>;

export function createBinService(context: ServiceContext) {
  const {
    database: { read },
    device,
    events,
  } = context;
  const runner = createBinRunner(context);
  /** Batches that this run of the app has offered to undo. Any other undo hold is from a run that died. */
  const offeredBatches = new Set<string | null>();

  const settle = <Done extends HeldFile>(
    action: 'restore' | 'purge',
    { files, heldBy }: Deletion,
    act: (job: BinJob, files: HeldFile[]) => Promise<Done[]>,
  ) =>
    runner.run({ action, total: files.length }, async (job) => {
      for (const { batch } of files) offeredBatches.delete(batch);
      const done = await (heldBy === 'nobody' ? endUndoHold(job, files, act) : act(job, files));
      offers.drop(done);
      return done;
    });

  const offers = createUndoOffers(events, (deletion) => {
    if (deletion.heldBy !== 'nobody') return;
    settle('purge', deletion, purgeHeld).catch((error: unknown) =>
      events.emit('problem', explain(error)),
    );
  });

  const heldWhere = async (which: (batch: KnownBatch) => boolean) =>
    selectHeld(read, inBatches((await knownBatches(read)).filter(which)));

  /** Catches up with the disk, and puts back what was only waiting for an undo when the app died. */
  const recover = () =>
    runner.run(null, async (job) => {
      await reconcile(job);
      const stranded = await heldWhere(
        ({ hold, batch }) => hold === 'undo' && !offeredBatches.has(batch),
      );
      return endUndoHold(job, stranded, restoreHeld);
    });

  return {
    recover,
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
          const clock = await readBinClock(context);
          if (await clock.hasLeapt()) return [];
          await clock.accept();
          return purgeHeld(
            job,
            await heldWhere(
              (batch) => batch.hold === 'retention' && (clock.timeLeftMs(batch) ?? 1) <= 0,
            ),
          );
        },
        signal,
      ),

    /** The owner is looking at the bin, so a leap in the date may count from now on. */
    async visit() {
      await recover();
      const clock = await readBinClock(context);
      if (await clock.hasLeapt()) await clock.accept();
    },

    tally: (filter: BinFilter = {}) => tallyHeld(read, shownInBin(filter)),
    /** Newest deletion first. */
    async items(filter: BinFilter = {}, offset?: number, limit?: number): Promise<BinItem[]> {
      const clock = await readBinClock(context);
      const mounted = new Set((await device.storage.getVolumes()).map(({ root }) => root));
      return (await selectHeld(read, shownInBin(filter), offset, limit)).map((item) => {
        const leftMs = clock.timeLeftMs(item);
        return {
          ...item,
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
