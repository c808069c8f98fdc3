import type { FileListing, ListingBatch } from '../storage/listing';
import type { EngineCall } from './call';

/** How far the walk may run ahead of the app: about a million files. */
const CAPACITY_CHARS = 64_000_000;

interface EngineBatch extends ListingBatch {
  skipped: number;
  stoppedBy: string | null;
  /** Set on the last batch. */
  goneDigests: number[] | null;
}

export const engineListing = (call: EngineCall, capacityChars = CAPACITY_CHARS): FileListing => ({
  async listFiles(roots, onProgress, { signal, knownDigests = [], ...options }) {
    const id = await call<number>('openListing', {
      roots,
      knownDigests,
      capacityChars,
      ...options,
    });
    try {
      while (!signal?.aborted) {
        const batch = await call<EngineBatch>('nextBatch', { id });
        const { stoppedBy, goneDigests, fileCount, skipped } = batch;
        if (stoppedBy === 'unreadableRoot' || stoppedBy === 'tooDeep') return { status: stoppedBy };
        if (stoppedBy) throw new Error(stoppedBy);
        await onProgress(batch);
        if (goneDigests && !signal?.aborted) {
          return { status: 'done', fileCount, skipped, goneDigests };
        }
      }
      return { status: 'cancelled' };
    } finally {
      await call('closeListing', { id });
    }
  },
  measureFolder: (path) => call('measureFolder', { path }),
  statFiles: (paths) => call('statFiles', { paths }),
});
