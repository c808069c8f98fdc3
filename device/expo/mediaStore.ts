import { chunk } from 'es-toolkit';
import { folderOf, nameOf } from '../../domain/paths';
import { SECOND_MS } from '../../domain/units';
import type { SystemStorage } from '../storage/system';
import { native, type NativeMediaItem } from './nativeModule';

/** Android 11's SQLite takes 999 values in one statement. */
const VALUES_PER_QUERY = 500;

async function itemsWhere(column: '_data' | '_id', values: string[]): Promise<NativeMediaItem[]> {
  const items: NativeMediaItem[] = [];
  for (const some of chunk(values, VALUES_PER_QUERY)) {
    items.push(...(await native.queryMedia(`${column} IN (${some.map(() => '?').join()})`, some)));
  }
  return items.filter(({ trashed }) => !trashed);
}

/** Android throws at a dialog about nothing. */
const unlessEmpty = (ask: (uris: string[]) => Promise<boolean>) => async (uris: string[]) =>
  uris.length === 0 || ask(uris);

export const mediaStore = {
  announceChanges: (paths) => native.rescanMedia(paths),

  async findMediaUris(paths) {
    // Shared storage ignores letter case, so MediaStore may spell a path otherwise than a scan does.
    const items = await itemsWhere('_data', paths);
    const uris = new Map(items.map(({ path, uri }) => [path.toLowerCase(), uri]));
    return paths.map((path) => uris.get(path.toLowerCase()) ?? null);
  },

  async findMediaPaths(uris) {
    const items = await itemsWhere('_id', uris.map(nameOf));
    const paths = new Map(items.map(({ uri, path }) => [uri, path]));
    return uris.map((uri) => paths.get(uri) ?? null);
  },

  async listSystemHeld() {
    return (await native.queryMedia('is_trashed = 1', [])).map((item) => ({
      uri: item.uri,
      originalPath: `${folderOf(item.path)}/${item.name}`,
      sizeBytes: item.sizeBytes,
      expiresAt: item.expiresAtSeconds * SECOND_MS,
    }));
  },

  requestMediaDelete: unlessEmpty((uris) => native.askToTrash(uris, true)),
  requestMediaRestore: unlessEmpty((uris) => native.askToTrash(uris, false)),
  requestMediaPurge: unlessEmpty((uris) => native.askToDelete(uris)),
} satisfies Partial<SystemStorage>;
