import { isEqual, sumBy } from 'es-toolkit';
import { showAtOnce } from '../../database/files/edits';
import { insertRuns } from '../../database/files/insertRuns';
import { beginStaging, publishStaging } from '../../database/files/staging';
import type { Device } from '../../device/device';
import type { ListingBatch } from '../../device/storage/listing';
import { MAX_FOLDER_DEPTH, MAX_SCANNED_FILES } from '../../domain/limits';
import { MIN_THRESHOLD_MB } from '../../domain/preferences';
import { isDiskFull, Problem } from '../../domain/problem';
import { MB } from '../../domain/units';
import { readablePath } from '../../domain/volume';
import { numberText } from '../../domain/wording';
import type { ServiceContext } from '../context';

const REFUSALS = {
  noAccess: 'Unstow needs storage access to scan.',
  unreadableRoot:
    'Storage could not be read. Check storage access and the SD card, then scan again.',
  tooDeep: `Some folders are nested more than ${numberText(MAX_FOLDER_DEPTH)} deep, which is past what Unstow scans.`,
  tooMany: `There are more than ${numberText(MAX_SCANNED_FILES)} files, which is past what Unstow scans.`,
  full: 'There is no space to save the whole scan. Free some from Large files, then scan again.',
};

const whatIsVisible = async ({ permissions, storage }: Device) => ({
  access: (await permissions.read()).storage,
  volumes: await storage.getVolumes(),
});

/** Stages what changed on every volume and publishes it. False if it was cancelled first. */
export async function scanVolumes(
  { device, database, events }: ServiceContext,
  signal: AbortSignal,
) {
  const { storage, clock } = device;
  const visible = await whatIsVisible(device);
  const { volumes } = visible;
  if (visible.access === 'none') throw new Problem(REFUSALS.noAccess);

  const staging = await database.write((tx) => beginStaging(tx, clock.now()));
  let nextRunId = staging.firstRunId;
  let outOfSpace = false;

  async function stage({ large, runs, fileCount, currentFolder, walked }: ListingBatch) {
    if (fileCount > MAX_SCANNED_FILES) throw new Problem(REFUSALS.tooMany);
    if (large.length > 0) {
      const shown = await database.write((tx) => showAtOnce(tx, large, volumes));
      staging.staleRunIds = staging.staleRunIds.concat(shown);
      events.emit('changed', 'files');
    }
    events.emit('scan', {
      status: 'running',
      fileCount,
      currentFolder: readablePath(currentFolder, volumes),
      allLargeFound: walked && staging.isFirstScan,
    });
    // Out of space, the walk still goes on: the large files are what the owner needs most.
    if (runs.length === 0 || outOfSpace) return;
    await database
      .writeBulk((tx) => insertRuns(tx, runs, nextRunId, volumes))
      .catch((error: unknown) => {
        if (!isDiskFull(error)) throw error;
        outOfSpace = true;
      });
    nextRunId += runs.length;
  }

  const roots = volumes.map(({ root }) => root);
  const end = await storage.listFiles(roots, stage, {
    signal,
    maxDepth: MAX_FOLDER_DEPTH,
    knownDigests: staging.knownDigests,
    largeBytes: staging.isFirstScan ? MIN_THRESHOLD_MB * MB : undefined,
  });
  if (end.status !== 'done') {
    if (end.status === 'cancelled') return false;
    throw new Problem(REFUSALS[end.status]);
  }
  if (outOfSpace) throw new Problem(REFUSALS.full);
  // Without access or its card, a folder only looks empty. That must not pass for "the files are gone".
  if (!isEqual(visible, await whatIsVisible(device))) throw new Problem(REFUSALS.unreadableRoot);

  const disks = await Promise.all(roots.map((root) => storage.getDiskStats(root)));
  await database.write((tx) =>
    publishStaging(tx, staging, end.goneDigests, {
      finishedAt: clock.now(),
      fileCount: end.fileCount,
      skipped: end.skipped,
      totalBytes: sumBy(disks, (disk) => disk.totalBytes),
      usedBytes: sumBy(disks, (disk) => disk.usedBytes),
      freeBytes: sumBy(disks, (disk) => disk.freeBytes),
    }),
  );
  return true;
}
