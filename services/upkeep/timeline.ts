import {
  dropAllSnapshots,
  dropSnapshotsBefore,
  listSnapshots,
  saveSnapshot,
} from '../../database/snapshots';
import { dayOf, SNAPSHOT_DAYS, snapshotsIn } from '../../domain/timeline';
import type { ServiceContext } from '../context';

export type TimelineService = ReturnType<typeof createTimelineService>;

export function createTimelineService({ database, device, events }: ServiceContext) {
  return {
    /** Oldest first. */
    list: () => listSnapshots(database.read),
    /** A later snapshot replaces an earlier one of the same day. */
    async record() {
      const [internal] = await device.storage.getVolumes();
      if (!internal) return;
      const { usedBytes, totalBytes } = await device.storage.getDiskStats(internal.root);
      const now = device.clock.now();
      await database.write(async (tx) => {
        await saveSnapshot(tx, { day: dayOf(now), usedBytes, totalBytes });
        // With no other scan for a year, the date may be set wrongly. That must not wipe the history.
        if (snapshotsIn('year', await listSnapshots(tx), now).length > 1)
          await dropSnapshotsBefore(tx, dayOf(now, SNAPSHOT_DAYS));
      });
      events.emit('changed', 'timeline');
    },
    async purge() {
      await database.write(dropAllSnapshots);
      events.emit('changed', 'timeline');
    },
  };
}
