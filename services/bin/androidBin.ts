import { chunk, groupBy } from 'es-toolkit';
import {
  addBatch,
  addHeld,
  amendTerms,
  inBatches,
  knownBatches,
  removeHeld,
  selectHeld,
} from '../../database/bin';
import { MEDIA_REQUEST_LIMIT } from '../../device/storage/system';
import type { HeldFile } from '../../domain/bin/items';
import { openTerms } from '../../domain/bin/terms';
import { isUnchanged } from '../../domain/file';
import type { BinJob } from './job';
import { recordRestored, type RestoredFile } from './restored';
import type { Deletable } from './screening';
import { verifySurvivors } from './survivors';

const urisOf = (files: HeldFile[]) => files.map(({ heldAs }) => heldAs);

/** Makes the app's list agree with Android's media bin. Returns the addresses that Android holds. */
export async function followAndroidBin(job: BinJob): Promise<Set<string>> {
  const { read } = job.context.database;
  const batches = (await knownBatches(read)).filter(
    ({ hold, volume }) => hold === 'android' && job.isMounted(volume),
  );
  if (batches.length === 0 || job.access === 'none') return new Set();

  const expiries = new Map(
    (await job.storage.listSystemHeld()).map(({ uri, expiresAt }) => [uri, expiresAt]),
  );
  const lost = await job.lostReach();
  for (const batch of batches.filter(({ volume }) => !lost(volume))) {
    const files = await selectHeld(read, inBatches([batch]));
    const left = files.filter(({ heldAs }) => !expiries.has(heldAs));
    // Android names the expiry once it has the files, so a batch without one has only just arrived.
    const arrived = batch.expiresAt === null;
    if (!arrived && left.length === 0) continue;
    const expiresAt =
      urisOf(files)
        .map((uri) => expiries.get(uri))
        .find(Boolean) ?? null;
    await job.refreshIndex((arrived ? files : left).map(({ originalPath }) => originalPath));
    await job.record(async (tx) => {
      await amendTerms(tx, inBatches([batch]), { expiresAt });
      await removeHeld(tx, left);
    });
  }
  return new Set(expiries.keys());
}

/** One dialog for each slice of the files, until the owner declines one. */
async function inRequests<File, Done>(
  job: BinJob,
  files: File[],
  request: (slice: File[]) => Promise<Done[]>,
) {
  const done: Done[][] = [];
  for (const slice of chunk(files, MEDIA_REQUEST_LIMIT)) {
    if (job.stopped) break;
    done.push(await request(slice));
    job.advance(slice.length);
  }
  return done.flat();
}

async function findInMediaStore(job: BinJob, files: Deletable[]): Promise<HeldFile[]> {
  const paths = files.map(({ path }) => path);
  const found = await job.storage.statFiles(paths);
  const uris = await job.storage.findMediaUris(paths);
  const media = files.map(({ volume, path, sizeBytes, modifiedAt }, at) => ({
    volume,
    batch: null,
    heldAs: uris[at] ?? '',
    path,
    originalPath: path,
    sizeBytes,
    modifiedAt,
  }));
  return job.sift(media, (file, at) => {
    if (!isUnchanged(file, found[at])) return found[at] ? 'changed' : 'missing';
    return file.heldAs ? null : 'notMedia';
  });
}

export const moveToAndroidBin = (job: BinJob, files: Deletable[]) =>
  inRequests(job, files, async (slice) => {
    const { database, device } = job.context;
    const media = await findInMediaStore(job, await verifySurvivors(job, slice));
    if (media.length === 0) return [];
    // Saved first, because Android may end the app while its dialog is up.
    await database.write(async (tx) => {
      for (const [volume, onVolume] of Object.entries(groupBy(media, (file) => file.volume))) {
        await removeHeld(tx, onVolume);
        await addHeld(
          tx,
          await addBatch(tx, { volume, batch: null }, openTerms('android', device.clock.now())),
          onVolume,
        );
      }
    });
    job.declined = !(await job.storage.requestMediaDelete(urisOf(media)));
    const held = await followAndroidBin(job);
    return job.declined
      ? []
      : job.sift(media, ({ heldAs }) => (held.has(heldAs) ? null : 'failed'));
  });

/** A gallery may have restored or deleted an item since it was listed, and its address would still act on it. */
async function stillHeld(job: BinJob, files: HeldFile[]) {
  const held = await followAndroidBin(job);
  return job.sift(files, ({ heldAs }) => (held.has(heldAs) ? null : 'notInBin'));
}

export const restoreFromAndroidBin = (job: BinJob, files: HeldFile[]) =>
  inRequests(job, files, async (slice): Promise<RestoredFile[]> => {
    const binned = await stillHeld(job, slice);
    if (binned.length === 0) return [];
    job.declined = !(await job.storage.requestMediaRestore(urisOf(binned)));
    if (job.declined) return [];
    const paths = await job.storage.findMediaPaths(urisOf(binned));
    const restored = job.sift(
      binned.map((file, at) => ({ ...file, path: paths[at] ?? '' })),
      ({ path }) => (path ? null : 'failed'),
    );
    await recordRestored(job, restored);
    return restored;
  });

export const purgeFromAndroidBin = (job: BinJob, files: HeldFile[]) =>
  inRequests(job, files, async (slice) => {
    const binned = await stillHeld(job, slice);
    if (binned.length === 0) return [];
    job.declined = !(await job.storage.requestMediaPurge(urisOf(binned)));
    const held = await followAndroidBin(job);
    return job.declined
      ? []
      : job.sift(binned, ({ heldAs }) => (held.has(heldAs) ? 'failed' : null));
  });
