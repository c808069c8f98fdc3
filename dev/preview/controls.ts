import { BIN_FOLDER } from '../../domain/bin/names';
import { nameOf } from '../../domain/paths';
import type { Services } from '../../services';
import type { Conditions } from '../../test/standIn/conditions';
import { absolute, describedFile, INTERNAL, type FileDescription } from './description';
import type { Hardware } from './hardware';

export type PhoneControls = ReturnType<typeof phoneControls>;

/** What happens to a phone outside the app, for the panel and the tests. Plain data in and out. */
export function phoneControls(hardware: Hardware, services: () => Promise<Services>) {
  const { device, conditions, happenings } = hardware;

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
    set: (changes: Partial<Conditions>) => void Object.assign(conditions, changes),
    /** As in Android's settings: the owner leaves the app, changes these, and comes back. */
    grant(changes: Partial<Conditions['grants']>) {
      happenings.emit('foreground', false);
      conditions.grants = { ...conditions.grants, ...changes };
      happenings.emit('foreground', true);
    },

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
    setForeground: (inForeground: boolean) => happenings.emit('foreground', inForeground),
    openNotification(index = 0) {
      conditions.notifications = conditions.notifications.filter((_, at) => at !== index);
      happenings.emit('notificationOpened');
    },
    runBackgroundJob: async () => void (await (await services()).background.run()),
    /** Scans and analyses, as the Scan button does. */
    scan: async () => (await services()).checkup.run(),
  };
}
