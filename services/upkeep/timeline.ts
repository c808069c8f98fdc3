import { readClockMark } from '../../database/bin';
import {
  dropAllSnapshots,
  dropSnapshotsBefore,
  listSnapshots,
  saveSnapshot,
} from '../../database/snapshots';
import { hasLeapt } from '../../domain/bin/terms';
import { dayOf, SNAPSHOT_DAYS } from '../../domain/timeline';
import { readBinClock } from '../bin/clock';
import type { ServiceContext } from '../context';

export type TimelineService = ReturnType<typeof createTimelineService>;

export function createTimelineService(context: ServiceContext) {
  const { database, device, events } = context;
  return {
    /** Oldest first. */
    list: () => listSnapshots(database.read),
    /** A later snapshot replaces an earlier one of the same day. */
    async record() {
      const [internal] = await device.storage.getVolumes();
      if (!internal) return;
      const { usedBytes, totalBytes } = await device.storage.getDiskStats(internal.root);
      // History ages by the bin's clock, so that a wrongly set date does not wipe it.
      const { now, steady } = await readBinClock(context);
      const lastSeen = await readClockMark(database.read);
      const oldestKept =
        lastSeen && hasLeapt(lastSeen.date, now)
          ? null
          : dayOf(Math.min(now.date, steady), SNAPSHOT_DAYS);
      await database.write(async (tx) => {
        await saveSnapshot(tx, { day: dayOf(now.date), usedBytes, totalBytes });
        if (oldestKept) await dropSnapshotsBefore(tx, oldestKept);
      });
      events.emit('changed', 'timeline');
    },
    async purge() {
      await database.write(dropAllSnapshots);
      events.emit('changed', 'timeline');
    },
  };
}
