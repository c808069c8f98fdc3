import { folderSizes } from '../../database/folderSizes';
import { folderTreeOf, type FolderRow } from '../../domain/folderTree';
import type { ServiceContext } from '../context';
import { cachedUntil } from './cachedUntil';

const ANDROID_FOLDERS = ['DCIM', 'Documents', 'Download', 'Movies', 'Music', 'Pictures'];

/** The scanned folders as a tree, each with the size of all that is beneath it. */
export function createFoldersService({ database, device: { storage }, events }: ServiceContext) {
  const scanned = cachedUntil(events, ['files', 'device'], async () => {
    const [rows, volumes] = await Promise.all([folderSizes(database.read), storage.getVolumes()]);
    return { rows, volumes, tree: folderTreeOf(rows, volumes) };
  });

  return {
    tree: async () => (await scanned()).tree,
    /** A scan lists no empty folder, but Download is worth watching right after it was cleared. */
    async watchable() {
      const { rows, volumes, tree } = await scanned();
      const unlisted = volumes.flatMap(({ root }) =>
        ANDROID_FOLDERS.map((name) => `${root}/${name}`)
          .filter((path) => !tree.has(path))
          .map(async (path): Promise<FolderRow[]> => {
            const bytes = await storage.measureFolder(path);
            return bytes === null ? [] : [[path, root, 0, bytes]];
          }),
      );
      return folderTreeOf(rows.concat(...(await Promise.all(unlisted))), volumes);
    },
  };
}
