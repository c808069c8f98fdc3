import { differenceBy } from 'es-toolkit';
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
import type { BatchAddress, BatchSummary } from '../../device/storage/moving';
import type { HeldFile } from '../../domain/bin/items';
import { MAX_RESTORE_ATTEMPTS, recoveredPath, restorePath } from '../../domain/bin/names';
import { readRecord } from '../../domain/bin/record';
import { openTerms } from '../../domain/bin/terms';
import { nameOf } from '../../domain/paths';
import { MINUTE_MS } from '../../domain/units';
import type { BinJob } from './job';

const originalPathsOf = (files: HeldFile[]) => files.map(({ originalPath }) => originalPath);

/** A restore that was cut off can leave the empty file with which it had reserved its name. */
async function clearReservedName(
  job: BinJob,
  volume: string,
  stillHeld: HeldFile[],
  since: number,
) {
  let paths = originalPathsOf(stillHeld);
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
  await job.storage.announceChanges(back);
  await job.context.database.write(async (tx) => {
    await addKeeps(tx, back, 'restored');
    await removeHeld(tx, departed);
  });
}

async function reconcileBatch(
  job: BinJob,
  address: BatchAddress,
  { restoringSince }: BatchSummary,
  known?: KnownBatch,
) {
  const { database, device } = job.context;
  const { volume } = address;
  const contents = await job.storage.readBatch(address);
  const { terms, paths } = readRecord(contents.record);
  const onDisk = contents.files.map(({ path, sizeBytes, modifiedAt }): HeldFile => {
    const heldAs = nameOf(path);
    const from = paths.get(heldAs);
    return {
      ...address,
      heldAs,
      sizeBytes,
      modifiedAt,
      originalPath: from ? `${volume}/${from}` : recoveredPath(volume, heldAs),
    };
  });
  if (restoringSince !== null) await clearReservedName(job, volume, onDisk, restoringSince);

  const listed = known ? await selectHeld(database.read, inBatches([known])) : [];
  const arrived = differenceBy(onDisk, listed, ({ heldAs }) => heldAs);
  if (arrived.length > 0) {
    await job.refreshIndex(originalPathsOf(arrived));
    await job.storage.announceChanges(originalPathsOf(arrived));
    await database.write(async (tx) => {
      const batchId =
        known?.id ??
        (await addBatch(tx, address, terms ?? openTerms('indefinite', device.clock.now())));
      await addHeld(tx, batchId, arrived);
      if (arrived.some(({ heldAs }) => !paths.has(heldAs))) await holdIndefinitely(tx, address);
    });
  }
  await forgetDeparted(
    job,
    differenceBy(listed, onDisk, ({ heldAs }) => heldAs),
  );
  await job.storage.tidyBatch(address);
}

/** Makes the database agree with each mounted volume's bin, which is the truth. */
export async function reconcileOwnBin(job: BinJob) {
  if (job.access !== 'all') return;
  const { read } = job.context.database;
  const everyKnown = await knownBatches(read);

  for (const { root: volume } of job.volumes) {
    const summaries = await job.storage.listBatches(volume);
    if (!summaries || (await job.lostReach())(volume)) continue;
    const unmatched = new Map(
      everyKnown
        .filter((known) => known.volume === volume && known.batch !== null)
        .map((known) => [known.batch, known]),
    );
    for (const summary of summaries) {
      const known = unmatched.get(summary.id);
      unmatched.delete(summary.id);
      if (known?.fileCount === summary.fileCount && summary.restoringSince === null) continue;
      await reconcileBatch(job, { volume, batch: summary.id }, summary, known);
    }
    await forgetDeparted(job, await selectHeld(read, inBatches([...unmatched.values()])));
  }
}
