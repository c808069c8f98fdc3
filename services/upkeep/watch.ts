import type { Orm } from '../../database/database';
import {
  dropWatched,
  listWatched,
  readWatchCheck,
  saveWatchCheck,
  saveWatched,
} from '../../database/watch';
import { nameOf } from '../../domain/paths';
import { Problem } from '../../domain/problem';
import { readablePath, volumeOf } from '../../domain/volume';
import { afterMeasuring, isWatchDue, watchStateOf, type WatchFolder } from '../../domain/watch';
import { sizeText } from '../../domain/wording';
import type { ServiceContext } from '../context';
import type { LockService } from './lock';
import type { Schedule } from './schedule';

/** A notification shows outside the app lock, so with the lock on it names nothing. */
const DISCREET_ALERT = {
  title: 'A watched folder is over its limit',
  body: 'Open Unstow to see which.',
};

const findWatched = async (orm: Orm, path: string) =>
  (await listWatched(orm)).find((folder) => folder.path === path);

export function createWatchService(
  { database, device, events }: ServiceContext,
  lock: LockService,
  schedule: Schedule,
) {
  const { clock, permissions, storage } = device;
  const list = () => listWatched(database.read);

  /** Without access or its card, a folder only looks empty. That must not pass for "under its limit". */
  async function measure(path: string) {
    const bytes = await storage.measureFolder(path).catch(() => null);
    const mounted = volumeOf(path, await storage.getVolumes());
    return mounted && (await permissions.read()).storage !== 'none' ? bytes : null;
  }

  async function alertOf({ path, lastBytes, limitBytes }: WatchFolder) {
    if (await lock.isEnabled().catch(() => true)) return DISCREET_ALERT;
    const place = readablePath(path, await storage.getVolumes());
    return {
      title: `${nameOf(place)} is over its limit`,
      body: `${place} holds ${sizeText(lastBytes)}. Your limit is ${sizeText(limitBytes)}.`,
    };
  }

  async function checkFolder(path: string) {
    const bytes = await measure(path);
    // Read again in the transaction: an edit or another check may have come first.
    const checked = await database.write(async (tx) => {
      const before = await findWatched(tx, path);
      const after = before && afterMeasuring(before, bytes, clock.now());
      if (after) await saveWatched(tx, after.folder);
      return after;
    });
    events.emit('changed', 'watch');
    if (checked?.crossed && (await permissions.read()).notifications)
      await device.notifications.show(await alertOf(checked.folder));
  }

  async function check(signal?: AbortSignal) {
    for (const { path } of await list()) {
      if (!signal?.aborted) await checkFolder(path);
    }
  }

  return {
    list,
    /** Measures every folder, and alerts for each that has crossed its limit. */
    check,
    async checkIfDue(signal: AbortSignal) {
      const now = clock.now();
      if ((await list()).length === 0 || !isWatchDue(await readWatchCheck(database.read), now))
        return;
      await check(signal);
      await database.write((tx) => saveWatchCheck(tx, now));
    },
    /** Adds the folder or changes its limit. The owner sees the state at once, so there is no alert. */
    async save(path: string, limitBytes: number) {
      const isFirst = (await list()).length === 0;
      const bytes = await measure(path);
      await database.write(async (tx) => {
        const before = await findWatched(tx, path);
        const reading = bytes === null ? before : { lastBytes: bytes, measuredAt: clock.now() };
        if (!reading)
          throw new Problem(
            'That folder cannot be read. Check storage access, and that it is still there.',
          );
        await saveWatched(tx, {
          ...reading,
          path,
          limitBytes,
          state: watchStateOf(reading.lastBytes, limitBytes),
          readable: bytes !== null,
          lastAlertAt: before?.lastAlertAt ?? null,
        });
      });
      events.emit('changed', 'watch');
      await schedule();
      if (isFirst && !(await permissions.read()).notifications) {
        await permissions.requestNotifications();
        events.emit('changed', 'device');
      }
    },
    async remove(path: string) {
      await database.write((tx) => dropWatched(tx, path));
      events.emit('changed', 'watch');
      await schedule();
    },
  };
}
