import { sqliteIn } from '../../dev/host/desktopDevice';
import { DAY_MS, GB } from '../../domain/units';
import { standInDevice } from '../standIn';
import { defaultConditions } from '../standIn/conditions';
import { MemoryDisk } from '../standIn/memoryDisk';
import { temporaryFolder } from './realPhone';
import { withApp } from './withApp';

/** The in-memory stand-in with real SQLite, driven like `realPhone`. */
export function memoryPhone({ totalBytes = 64 * GB, unreadableBytes = 4 * GB } = {}) {
  const [internal, card] = ['/storage/emulated/0', '/storage/1A2B-3C4D'];
  const disk = new MemoryDisk([
    { root: internal, label: 'Internal storage', removable: false, totalBytes, unreadableBytes },
    { root: card, label: 'SD card', removable: true, totalBytes: 32 * GB, unreadableBytes: 0 },
  ]);
  const conditions = defaultConditions();
  const state = temporaryFolder();
  const { device, happenings } = standInDevice({ disk, conditions }, sqliteIn(state));
  const at = (path) => (path.startsWith('/') ? path : `${internal}/${path}`);
  const filesUnder = (folder) =>
    disk
      .foldersUnder(at(folder))
      .flat()
      .map(({ path }) => path);

  return withApp({
    internal,
    card,
    state,
    device,
    conditions,
    happenings,
    disk,
    at,
    filesUnder,
    write(path, { content = path, size = content.length, daysOld = 1, ...media } = {}) {
      const stamp = {
        path: at(path),
        sizeBytes: size,
        modifiedAt: Math.floor(Date.now() - daysOld * DAY_MS),
      };
      disk.put({ ...stamp, content, ...media });
      return stamp;
    },
    read: (path) => disk.get(at(path)).content,
    exists: (path) => Boolean(disk.get(at(path))),
    remove: (path) => [at(path), ...filesUnder(path)].forEach((file) => disk.remove(file)),
    makeReadOnly: (folder) => conditions.readOnlyFolders.push(at(folder)),
    makeUnreadable: (folder) => conditions.unreadableFolders.push(at(folder)),
  });
}
