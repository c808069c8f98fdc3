import { takeWhile } from 'es-toolkit';
import type { Cache } from '../../database/analysis/caches';
import { dropQueue, queued, queueUnread, saveReadings } from '../../database/analysis/queue';
import type { Database } from '../../database/database';
import type { Readings } from '../../device/storage/analysis';
import { tallyOf, type FileStamp, type Tally } from '../../domain/file';

/** While one batch is saved or waits on a huge file, the engine has others to read. */
const BATCHES_IN_FLIGHT = 4;

export interface Pass {
  cache: Cache;
  /** The most that goes to the engine at once. */
  batch: Tally;
  read(files: FileStamp[], signal: AbortSignal): Readings<unknown>;
  onProgress(done: Tally, total: Tally): void;
}

function upToBytes(files: FileStamp[], limit: number) {
  let bytes = 0;
  return takeWhile(files, ({ sizeBytes }) => (bytes += sizeBytes) - sizeBytes < limit);
}

/**
 * Reads the files that a cache lacks. Each batch is saved as it comes, so a pass that is cut short
 * resumes where it was. Returns how many files could not be read.
 */
export async function fillCache(database: Database, pass: Pass, signal: AbortSignal) {
  if (signal.aborted) return 0;
  const total = await database.writeBulk((tx) => queueUnread(tx, pass.cache));
  const done = { count: 0, bytes: 0 };
  const inFlight = new Set<Promise<void>>();
  const errors: unknown[] = [];
  let unread = 0;

  async function readBatch(files: FileStamp[], offset: number) {
    const readings = await pass.read(files, signal);
    await database.writeBulk((tx) => saveReadings(tx, pass.cache, offset, readings));
    unread += readings.filter((reading) => reading === null).length;
    done.count += files.length;
    done.bytes += tallyOf(files).bytes;
    if (!signal.aborted) pass.onProgress(done, total);
  }

  try {
    if (total.count > 0) pass.onProgress(done, total);
    for (let offset = 0; offset < total.count && !signal.aborted && errors.length === 0;) {
      const files = upToBytes(
        await queued(database.read, offset, pass.batch.count),
        pass.batch.bytes,
      );
      const batch: Promise<void> = readBatch(files, offset)
        .catch((error: unknown) => void errors.push(error))
        .finally(() => inFlight.delete(batch));
      inFlight.add(batch);
      offset += files.length;
      if (inFlight.size >= BATCHES_IN_FLIGHT) await Promise.race(inFlight);
    }
  } finally {
    await Promise.all(inFlight);
    await database.writeBulk(dropQueue);
  }
  if (errors.length > 0) throw errors[0];
  return unread;
}
