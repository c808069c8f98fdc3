import { str as crc32 } from 'crc-32';
import { chunk, delay, pick, sumBy } from 'es-toolkit';
import type { FileListing, FileRun } from '../../device/storage/listing';
import { BIN_FOLDER } from '../../domain/bin/names';
import { folderOf, isWithin, nameOf, relativeTo } from '../../domain/paths';
import type { MemoryFile } from './memoryDisk';
import { canEnter, canSee, isUnderAny, visibleFile, type MemoryPhone } from './reach';

const RUN_FILES = 250;
const BATCH_FILES = 1000;

const stampOf = (file: MemoryFile) => pick(file, ['path', 'sizeBytes', 'modifiedAt']);

function runOf(folder: string, files: MemoryFile[]): FileRun {
  const run = {
    folder,
    names: files.map(({ path }) => nameOf(path)),
    sizes: files.map(({ sizeBytes }) => sizeBytes),
    modifiedAts: files.map(({ modifiedAt }) => modifiedAt),
  };
  return { ...run, digest: (crc32(folder) >>> 12) * 2 ** 32 + (crc32(JSON.stringify(run)) >>> 0) };
}

function* slicesUnder(phone: MemoryPhone, root: string) {
  for (const inFolder of phone.disk.foldersUnder(root)) {
    const folder = folderOf(inFolder[0].path);
    if (isWithin(folder, `${root}/${BIN_FOLDER}`)) continue;
    for (const slice of chunk(inFolder, RUN_FILES)) {
      const files = slice.filter(({ path }) => canSee(phone, path));
      if (files.length > 0) yield { folder, files };
    }
  }
}

export const memoryListing = (phone: MemoryPhone): FileListing => ({
  async listFiles(roots, onProgress, { maxDepth, knownDigests, largeBytes = Infinity, signal }) {
    if (!roots.every((root) => canEnter(phone, root))) return { status: 'unreadableRoot' };
    const unseen = new Set(knownDigests);
    let fileCount = 0;
    let pending: { folder: string; files: MemoryFile[] }[] = [];
    let handedOver = 0;

    async function handOver(walked: boolean) {
      const slices = pending;
      pending = [];
      handedOver = fileCount;
      await delay(phone.conditions.listingDelayMs);
      await onProgress({
        fileCount,
        walked,
        currentFolder: slices.at(-1)?.folder ?? '',
        large: slices.flatMap(({ files }) =>
          files.filter(({ sizeBytes }) => sizeBytes >= largeBytes).map(stampOf),
        ),
        runs: slices
          .map(({ folder, files }) => runOf(folder, files))
          .filter(({ digest }) => !unseen.delete(digest)),
      });
    }

    for (const root of roots) {
      for (const slice of slicesUnder(phone, root)) {
        if (relativeTo(slice.folder, root).split('/').length > maxDepth)
          return { status: 'tooDeep' };
        pending.push(slice);
        fileCount += slice.files.length;
        if (fileCount - handedOver >= BATCH_FILES) await handOver(false);
        if (signal?.aborted) return { status: 'cancelled' };
      }
    }
    await handOver(true);
    if (signal?.aborted) return { status: 'cancelled' };
    const skipped = phone.conditions.unreadableFolders.filter((folder) =>
      isUnderAny(folder, roots),
    ).length;
    return { status: 'done', fileCount, skipped, goneDigests: [...unseen] };
  },

  measureFolder: async (folder) =>
    canEnter(phone, folder)
      ? sumBy(
          [...slicesUnder(phone, folder)].flatMap(({ files }) => files),
          ({ sizeBytes }) => sizeBytes,
        )
      : null,

  statFiles: async (paths) =>
    paths.map((path) => {
      const file = visibleFile(phone, path);
      return file ? { ...stampOf(file), path } : null;
    }),
});
