import { chunk, groupBy } from 'es-toolkit';
import { addBatch, addHeld, groupByBatch, removeHeld } from '../../database/bin';
import { forgetFiles } from '../../database/files/edits';
import type { BatchAddress, Faults } from '../../device/storage/moving';
import { locationOf, type HeldFile } from '../../domain/bin/items';
import {
  heldNameFor,
  MAX_RESTORE_ATTEMPTS,
  permittedPath,
  restorePath,
} from '../../domain/bin/names';
import { writeRecord } from '../../domain/bin/record';
import type { Terms } from '../../domain/bin/terms';
import { relativeTo } from '../../domain/paths';
import { releaseReserve } from '../reserve';
import type { BinJob } from './job';
import { recordRestored, type RestoredFile } from './restored';
import type { Deletable } from './screening';
import { verifySurvivors } from './survivors';

/** Keeps a record small enough to fit in the reserve and to read in one go. */
const MAX_BATCH_FILES = 5000;

/** A clash is harmless: the engine refuses a folder that exists. */
const newBatchName = (date: number) =>
  `${date.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

export const addressOf = ({ volume, batch }: Pick<HeldFile, 'volume' | 'batch'>): BatchAddress => ({
  volume,
  batch: batch ?? '',
});

/** Even a rename can need space. Tries again for as long as the reserve, on internal storage, has some. */
async function drawingOnReserve<Item>(
  job: BinJob,
  volume: string,
  items: Item[],
  act: (items: Item[]) => Promise<Faults>,
): Promise<Faults> {
  const faults = await act(items);
  const cramped = items.filter((_, at) => faults[at] === 'noSpace');
  const canHelp = cramped.length > 0 && job.isInternal(volume);
  if (!canHelp || !(await releaseReserve(job.storage))) return faults;
  const retried = await drawingOnReserve(job, volume, cramped, act);
  return faults.flatMap((fault) => (fault === 'noSpace' ? retried.splice(0, 1) : fault));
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
  const [unrecorded = null] = await drawingOnReserve(job, volume, [record], async () => {
    const fault = await job.storage.createBatch(address, record);
    if (fault) await job.storage.tidyBatch(address);
    return [fault];
  });

  const held: HeldFile[] = [];
  await job.inSteps(
    job.sift(files, () => unrecorded),
    async (step) => {
      const cleared = await verifySurvivors(job, step);
      const faults = await drawingOnReserve(job, volume, cleared, (some) =>
        job.storage.moveToTrash(address, some),
      );
      for (const { path, heldName, sizeBytes, modifiedAt } of job.sift(cleared, faults)) {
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
  await job.announce([...paths, ...held.map(locationOf)]);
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

async function moveOut(job: BinJob, address: BatchAddress, files: HeldFile[]) {
  const restored: RestoredFile[] = [];
  let tries = files.map((file) => ({ file, home: file.originalPath, attempt: 0 }));
  while (tries.length > 0) {
    const faults = await drawingOnReserve(job, address.volume, tries, (some) =>
      job.storage.restore(
        address,
        some.map(({ file, home, attempt }) => ({
          heldName: file.heldAs,
          path: restorePath(home, attempt),
        })),
      ),
    );
    tries = tries.flatMap(({ file, home, attempt }, at) => {
      const fault = faults[at];
      if (fault === 'taken' && attempt < MAX_RESTORE_ATTEMPTS)
        return { file, home, attempt: attempt + 1 };
      const nextHome = fault === 'forbidden' ? permittedPath(home, address.volume) : home;
      if (nextHome !== home) return { file, home: nextHome, attempt: 0 };

      if (fault) job.failures.push({ path: file.originalPath, fault });
      else restored.push({ ...file, path: restorePath(home, attempt) });
      return [];
    });
  }
  return restored;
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
  await job.announce(restored.flatMap((file) => [file.path, locationOf(file)]));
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
  await job.announce(purged.map(locationOf));
  return purged;
}
