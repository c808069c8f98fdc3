import { chunk, groupBy } from 'es-toolkit';
import { addBatch, addHeld, groupByBatch, removeHeld } from '../../database/bin';
import { forgetFiles } from '../../database/files/edits';
import type { BatchAddress } from '../../device/storage/moving';
import { locationOf, type HeldFile } from '../../domain/bin/items';
import { heldNameFor, MAX_RESTORE_ATTEMPTS, restorePath } from '../../domain/bin/names';
import { writeRecord } from '../../domain/bin/record';
import type { Terms } from '../../domain/bin/terms';
import { relativeTo } from '../../domain/paths';
import { releaseReserve } from '../reserve';
import type { BinJob } from './job';
import { recordRestored, type RestoredFile } from './restored';
import type { Deletable } from './screening';
import { withSurvivorsIntact } from './survivors';

/** Keeps a record small enough to fit in the reserve and to read in one go. */
const MAX_BATCH_FILES = 5000;

/** A clash is harmless: the engine refuses a folder that exists. */
const newBatchName = (date: number) =>
  `${date.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

const addressOf = ({ volume, batch }: HeldFile): BatchAddress => ({ volume, batch: batch ?? '' });

async function createBatch({ storage }: BinJob, address: BatchAddress, record: string) {
  const attempt = async () => {
    const fault = await storage.createBatch(address, record);
    if (fault) await storage.tidyBatch(address);
    return fault;
  };
  const fault = await attempt();
  return fault === 'noSpace' && (await releaseReserve(storage)) ? attempt() : fault;
}

async function moveBatchIn(job: BinJob, volume: string, requests: Deletable[], terms: Terms) {
  const address = { volume, batch: newBatchName(terms.deletedAt) };
  const files = requests.map(({ path, sizeBytes, modifiedAt, survivor }, at) => ({
    path,
    sizeBytes,
    modifiedAt,
    survivor,
    heldName: heldNameFor(path, at + 1),
  }));
  const record = writeRecord(
    terms,
    files.map(({ heldName, path }) => [heldName, relativeTo(path, volume)]),
  );
  const unrecorded = await createBatch(job, address, record);

  const held: HeldFile[] = [];
  await job.inSteps(
    job.sift(files, () => unrecorded),
    async (step) => {
      const cleared = await withSurvivorsIntact(job, step);
      const moved = job.sift(cleared, await job.storage.moveToTrash(address, cleared));
      for (const { path, heldName, sizeBytes, modifiedAt } of moved) {
        held.push({
          volume,
          batch: address.batch,
          heldAs: heldName,
          originalPath: path,
          sizeBytes,
          modifiedAt,
        });
      }
    },
  );
  if (held.length === 0) {
    await job.storage.tidyBatch(address);
    return held;
  }

  const paths = held.map(({ originalPath }) => originalPath);
  await job.record(async (tx) => {
    await addHeld(tx, await addBatch(tx, address, terms), held);
    await forgetFiles(tx, paths);
  });
  await job.storage.announceChanges([...paths, ...held.map(locationOf)]);
  return held;
}

export async function moveToOwnBin(
  job: BinJob,
  files: Deletable[],
  terms: Terms,
): Promise<HeldFile[]> {
  const held: HeldFile[][] = [];
  for (const [volume, onVolume] of Object.entries(groupBy(files, (file) => file.volume))) {
    for (const batch of chunk(onVolume, MAX_BATCH_FILES)) {
      if (!job.stopped) held.push(await moveBatchIn(job, volume, batch, terms));
    }
  }
  return held.flat();
}

async function moveOut(
  job: BinJob,
  address: BatchAddress,
  files: HeldFile[],
  attempt = 0,
): Promise<RestoredFile[]> {
  const targets = files.map((file) => ({ ...file, path: restorePath(file.originalPath, attempt) }));
  const faults = await job.storage.restore(
    address,
    targets.map(({ heldAs, path }) => ({ heldName: heldAs, path })),
  );
  const isRetried = (at: number) => faults[at] === 'taken' && attempt < MAX_RESTORE_ATTEMPTS;
  const retried = files.filter((_, at) => isRetried(at));
  const restored = job.sift(
    targets.filter((_, at) => !isRetried(at)),
    faults.filter((_, at) => !isRetried(at)),
  );
  return retried.length > 0
    ? [...restored, ...(await moveOut(job, address, retried, attempt + 1))]
    : restored;
}

/** Runs `act` over each batch's files in steps, and tidies the batch afterwards. */
async function emptyBatches<Done>(
  job: BinJob,
  files: HeldFile[],
  act: (address: BatchAddress, step: HeldFile[]) => Promise<Done[]>,
) {
  const done: Done[][] = [];
  for (const group of groupByBatch(files)) {
    const address = addressOf(group[0]);
    await job.inSteps(group, async (step) => {
      done.push(await act(address, step));
    });
    await job.storage.tidyBatch(address);
  }
  return done.flat();
}

export async function restoreFromOwnBin(job: BinJob, files: HeldFile[]): Promise<RestoredFile[]> {
  const restored = await emptyBatches(job, files, (address, step) => moveOut(job, address, step));
  if (restored.length === 0) return restored;
  await recordRestored(job, restored);
  await job.storage.announceChanges(restored.flatMap((file) => [file.path, locationOf(file)]));
  return restored;
}

export async function purgeFromOwnBin(job: BinJob, files: HeldFile[]): Promise<HeldFile[]> {
  const purged = await emptyBatches(job, files, async (address, step) =>
    job.sift(
      step,
      await job.storage.purge(
        address,
        step.map(({ heldAs }) => heldAs),
      ),
    ),
  );
  if (purged.length === 0) return purged;
  await job.record((tx) => removeHeld(tx, purged));
  await job.storage.announceChanges(purged.map(locationOf));
  return purged;
}
