import { BIN_FOLDER } from '../../domain/bin/names';
import { nameOf } from '../../domain/paths';
import type { Services } from '../../services';
import type { Conditions } from '../../test/standIn/conditions';
import { databaseIdleMs } from './databases';
import { absolute, CARD, describedFile, INTERNAL, type FileDescription } from './description';
import type { Hardware } from './hardware';
import { announceChange } from './lastingConditions';

export type PhoneControls = ReturnType<typeof phoneControls>;

/** What happens to a phone outside the app, for the panel and the tests. Plain data in and out. */
export function phoneControls(hardware: Hardware, services: () => Promise<Services>) {
  const { device, conditions, happenings } = hardware;
  let inForeground = true;

  const set = (changes: Partial<Conditions>) => void Object.assign(conditions, changes);

  function setForeground(isBack: boolean) {
    inForeground = isBack;
    happenings.emit('foreground', isBack);
    announceChange();
  }

  /** As in Android's settings: the owner leaves the app, makes the change, and comes back. */
  function setWhileAway(changes: Partial<Conditions>) {
    if (!inForeground) return set(changes);
    setForeground(false);
    set(changes);
    setForeground(true);
  }

  function disk() {
    if (!hardware.disk) throw new Error('This phone is a real folder: use the files themselves.');
    return hardware.disk;
  }
  const file = (path: string) => disk().get(absolute(path)) ?? null;
  const stampsUnder = (folder = INTERNAL) =>
    disk()
      .foldersUnder(absolute(folder))
      .flat()
      .map(({ path, sizeBytes, modifiedAt }) => ({ path, sizeBytes, modifiedAt }));
  const filesUnder = (folder: string) => stampsUnder(folder).map(({ path }) => path);

  return {
    conditions: (): Conditions => ({ ...conditions }),
    set,
    grant: (changes: Partial<Conditions['grants']>) =>
      setWhileAway({ grants: { ...conditions.grants, ...changes } }),
    insertCard: (inserted: boolean) => setWhileAway({ ejectedVolumes: inserted ? [] : [CARD] }),

    file,
    filesUnder,
    stampsUnder,
    exists: (path: string) => file(path) !== null,
    /** The files that the bin holds, without its records. */
    heldOnDisk: (volume = INTERNAL) =>
      filesUnder(`${volume}/${BIN_FOLDER}`).filter((path) => !nameOf(path).startsWith('.')),
    diskStats: (volume = INTERNAL) => disk().statsOf(volume),
    write: (path: string, description: FileDescription = {}) =>
      disk().put(describedFile(path, description, device.clock.now())),
    /** Takes a file or a whole folder. */
    remove: (path: string) =>
      [absolute(path), ...filesUnder(path)].forEach((found) => disk().remove(found)),

    now: () => device.clock.now(),
    /** Moves the date and the uptime on. It fires no timer. */
    passTime: (ms: number) => void (conditions.passedMs += ms),
    setForeground,
    isInForeground: () => inForeground,
    openNotification(index = 0) {
      conditions.notifications = conditions.notifications.filter((_, at) => at !== index);
      if (!inForeground) setForeground(true);
      happenings.emit('notificationOpened');
    },
    async runBackgroundJob() {
      const { startup, background } = await services();
      await background.run(startup);
    },
    /** Scans and analyses, as the Scan button does. */
    scan: async () => (await services()).checkup.run(),
    async scanWithoutPhotos() {
      const { checkup, analysis } = await services();
      await checkup.rescan();
      await analysis.run({ photos: false });
    },
    databaseIdleMs,
  };
}
