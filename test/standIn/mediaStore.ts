import type { SystemStorage } from '../../device/storage/system';
import { MEDIA_REQUEST_LIMIT } from '../../device/storage/system';
import { isMedia, kindOf } from '../../domain/fileKind';
import { folderOf, nameOf } from '../../domain/paths';
import { DAY_MS } from '../../domain/units';
import type { MemoryFile } from './memoryDisk';
import { canEnter, visibleFile, type MemoryPhone } from './reach';

const HELD_DAYS = 30;
const TRASHED = /\/\.trashed-(\d+)-([^/]+)$/;

/** Like a MediaStore id, it stays with the file when Android renames it. */
const uriOf = ({ path }: MemoryFile) =>
  `content://media${path.replace(TRASHED, '/$2').replace(/ \(1\)(?=\.\w+$)/, '')}`;

type MediaCalls = Omit<
  SystemStorage,
  'getVolumes' | 'getDiskStats' | 'getAppUsage' | 'getPrivateFolder'
>;

/** Android's media bin, which holds a file by renaming it to `.trashed-<expiry>-<name>` where it lies. */
export function memoryMediaStore(
  phone: MemoryPhone,
  now: () => number,
): MediaCalls & { heldAt(uri: string): MemoryFile | undefined } {
  const { disk, conditions } = phone;
  const idOf = (file: MemoryFile) => `${uriOf(file)}?${file.modifiedAt}`;
  const byUri = () =>
    new Map(
      disk
        .foldersUnder('')
        .flat()
        .filter(({ path }) => canEnter(phone, path))
        .map((file) => [idOf(file), file]),
    );

  const dialog = (act: (file: MemoryFile) => void) => async (uris: string[]) => {
    if (uris.length > MEDIA_REQUEST_LIMIT) throw new Error('Too many items for one request');
    if (!conditions.acceptsDialogs) return false;
    const files = byUri();
    uris.flatMap((uri) => files.get(uri) ?? []).forEach(act);
    return true;
  };

  return {
    heldAt: (uri) => (uri.startsWith('content:') ? byUri().get(uri) : undefined),
    announceChanges: async () => {},
    findMediaUris: async (paths) =>
      paths.map((path) => {
        const file = visibleFile(phone, path);
        return file && isMedia(kindOf(nameOf(path))) ? idOf(file) : null;
      }),
    async findMediaPaths(uris) {
      const files = byUri();
      return uris
        .map((uri) => files.get(uri)?.path)
        .map((path) => (path && !TRASHED.test(path) ? path : null));
    },
    listSystemHeld: async () =>
      [...byUri()].flatMap(([uri, { path, sizeBytes }]) => {
        const expiry = TRASHED.exec(path)?.[1];
        return expiry
          ? {
              uri,
              sizeBytes,
              originalPath: path.replace(TRASHED, '/$2'),
              expiresAt: Number(expiry),
            }
          : [];
      }),
    requestMediaDelete: dialog((file) =>
      disk.move(
        file,
        `${folderOf(file.path)}/.trashed-${now() + HELD_DAYS * DAY_MS}-${nameOf(file.path)}`,
      ),
    ),
    requestMediaRestore: dialog((file) => {
      const path = file.path.replace(TRASHED, '/$2');
      if (path !== file.path)
        disk.move(file, disk.get(path) ? path.replace(/\.\w+$/, ' (1)$&') : path);
    }),
    requestMediaPurge: dialog(({ path }) => disk.remove(path)),
  };
}
