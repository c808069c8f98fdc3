import { Mutex } from 'async-mutex';
import { readAutoClean } from '../../database/autoClean';
import { listWatched } from '../../database/watch';
import type { ServiceContext } from '../context';

export type Schedule = ReturnType<typeof createSchedule>;

/** Has Android wake the app only while there is something to do. */
export function createSchedule({ database: { read }, device }: ServiceContext) {
  const turn = new Mutex();
  return () =>
    turn.runExclusive(async () =>
      device.scheduler.setEnabled(
        (await readAutoClean(read)).enabled || (await listWatched(read)).length > 0,
      ),
    );
}
