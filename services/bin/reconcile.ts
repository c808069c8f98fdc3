import { differenceBy, uniq } from 'es-toolkit';
import {
  addBatch,
  addHeld,
  holdIndefinitely,
  inBatches,
  knownBatches,
  removeHeld,
  selectHeld,
  type KnownBatch,
} from '../../database/bin';
import { addKeeps } from '../../database/keeps';
import type { BatchAddress } from '../../device/storage/moving';
import type { HeldFile } from '../../domain/bin/items';
import {
  MAX_RESTORE_ATTEMPTS,
  permittedPath,
  recoveredPath,
  restorePath,
} from '../../domain/bin/names';
import { readRecord } from '../../domain/bin/record';
import { openTerms } from '../../domain/bin/terms';
import { nameOf } from '../../domain/paths';
import { MINUTE_MS } from '../../domain/units';
import type { BinJob } from './job';

const originalPathsOf = (files: HeldFile[]) => files.map(({ originalPath }) => originalPath);

/** A restore that was cut off can leave the empty files with which it had reserved names. */
async function clearReservedNames(
  job: BinJob,
  volume: string,
  stillHeld: HeldFile[],
  since: number,
) {
  let paths = uniq(
    originalPathsOf(stillHeld).flatMap((path) => [path, permittedPath(path, volume)]),
  );
  for (let attempt = 0; paths.length > 0 && attempt <= MAX_RESTORE_ATTEMPTS; attempt++) {
    const found = await job.storage.statFiles(paths.map((path) => restorePath(path, attempt)));
    const reserved = found
      .filter((file) => file !== null)
      .filter(
        ({ sizeBytes, modifiedAt }) =>
          sizeBytes === 0 && modifiedAt >= since && modifiedAt <= since + MINUTE_MS,
      );
    await job.storage.deleteNow(volume, reserved);
    paths = paths.filter((_, at) => found[at]);
  }
}

/** They left the bin without the database hearing of it: restored or purged just before the app died. */
async function forgetDeparted(job: BinJob, departed: HeldFile[]) {
  if (departed.length === 0) return;
  const back = (await job.refreshIndex(originalPathsOf(departed))).map(({ path }) => path);
  await job.announce(back);
  await job.context.database.write(async (tx) => {
    await addKeeps(tx, back, 'restored');
    await removeHeld(tx, departed);
  });
}

/**
 * Reads one batch and makes the database agree with it. Unless its record vouches for every file,
 * it stays until the owner decides. False if it could not be read.
 */
export async function reconcileBatch(
  job: BinJob,
  address: BatchAddress,
  known: KnownBatch | undefined,
  restoringSince: number | null = null,
) {
  const { database, device } = job.context;
  const { volume } = address;
  const contents = await job.storage.readBatch(address);
  if (!contents || (await job.lostReach())(volume)) return false;

  const { terms, paths } = readRecord(contents.record);
  const listed = known ? await selectHeld(database.read, inBatches([known])) : [];
  const listedAs = new Map(listed.map((file) => [file.heldAs, file]));
  const onDisk = contents.files.map(({ path, sizeBytes, modifiedAt }): HeldFile => {
    const heldAs = nameOf(path);
    const recorded = paths.get(heldAs);
    const originalPath =
      listedAs.get(heldAs)?.originalPath ??
      (recorded ? `${volume}/${recorded}` : recoveredPath(volume, heldAs));
    return { ...address, heldAs, sizeBytes, modifiedAt, originalPath };
  });
  if (restoringSince !== null) await clearReservedNames(job, volume, onDisk, restoringSince);

  // Times prove nothing here: an SD card's can shift with the time zone.
  const arrived = onDisk.filter((file) => file.sizeBytes !== listedAs.get(file.heldAs)?.sizeBytes);
  const isVouchedFor =
    terms !== null &&
    terms.deletedAt === (known ?? terms).deletedAt &&
    onDisk.every(({ heldAs }) => paths.has(heldAs)) &&
    !arrived.some(({ heldAs }) => listedAs.has(heldAs));

  if (arrived.length > 0 || (known && !isVouchedFor)) {
    await job.refreshIndex(originalPathsOf(arrived));
    await job.announce(originalPathsOf(arrived));
    await database.write(async (tx) => {
      const batchId =
        known?.id ??
        (await addBatch(tx, address, terms ?? openTerms('indefinite', device.clock.now())));
      await addHeld(tx, batchId, arrived);
      if (!isVouchedFor) await holdIndefinitely(tx, address);
    });
  }
  await forgetDeparted(
    job,
    differenceBy(listed, onDisk, ({ heldAs }) => heldAs),
  );
  await job.storage.tidyBatch(address);
  return true;
}

/**
 * Makes the database agree with each mounted volume's bin, which is the truth. A batch with the
 * expected number of files is read only if it is among the `doubted`.
 */
export async function reconcileOwnBin(job: BinJob, doubted = new Set<string | null>()) {
  if (job.access !== 'all') return;
  const { database } = job.context;
  const everyKnown = (await knownBatches(database.read)).filter(({ batch }) => batch !== null);
  const heldIn = (batches: KnownBatch[]) => selectHeld(database.read, inBatches(batches));

  for (const { root: volume } of job.volumes) {
    const summaries = await job.storage.listBatches(volume);
    if (!summaries || (await job.lostReach())(volume)) continue;
    const unmatched = new Map(
      everyKnown.filter((known) => known.volume === volume).map((known) => [known.batch, known]),
    );
    for (const { id: batch, fileCount, restoringSince } of summaries) {
      const known = unmatched.get(batch);
      unmatched.delete(batch);
      if (known?.fileCount === fileCount && restoringSince === null && !doubted.has(batch))
        continue;
      await reconcileBatch(job, { volume, batch }, known, restoringSince);
    }
    if (unmatched.size > 0) await forgetDeparted(job, await heldIn([...unmatched.values()]));

    // A card that has come back under another path must not be listed twice.
    const here = new Set<string | null>(summaries.map(({ id }) => id));
    const moved = everyKnown.filter(
      (known) => here.has(known.batch) && !job.isMounted(known.volume),
    );
    if (moved.length === 0) continue;
    const listedTwice = await heldIn(moved);
    await database.write((tx) => removeHeld(tx, listedTwice));
  }
}
