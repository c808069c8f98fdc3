import {
  amendTerms,
  inBatches,
  knownBatches,
  markSeen,
  saveClockMark,
  selectHeld,
  type KnownBatch,
} from '../../database/bin';
import { hasLeapt, recountedStay, timeLeftMs, type Moment } from '../../domain/bin/terms';
import { readBinClock } from './clock';
import { purgeHeld } from './held';
import type { BinJob } from './job';
import { addressOf } from './ownBin';
import { reconcileBatch } from './reconcile';

const awaitsOwner = ({ hold, seenAt, deletedAt }: KnownBatch, now: Moment) =>
  hold === 'retention' && hasLeapt(seenAt ?? deletedAt, now.date);

/** The owner is looking at the bin, so a leap in the date may count from now on. */
export async function acceptLeaps(job: BinJob) {
  const clock = await readBinClock(job.context);
  const { now, steady } = clock;
  const batches = await knownBatches(job.context.database.read);
  const waiting = batches.filter((batch) => awaitsOwner(batch, now));
  if (waiting.length === 0 && !clock.hasLeapt()) return;
  await job.record(async (tx) => {
    await markSeen(tx, waiting, now.date);
    await saveClockMark(tx, { ...now, date: steady });
  });
}

export async function purgeExpired(job: BinJob) {
  const { read } = job.context.database;
  const clock = await readBinClock(job.context);
  const { now, steady } = clock;
  const batches = await knownBatches(read);
  await job.record(async (tx) => {
    if (!clock.hasLeapt()) await saveClockMark(tx, { ...now, date: steady });
    for (const batch of batches) {
      const stay = recountedStay(batch, now, steady);
      if (stay) await amendTerms(tx, inBatches([batch]), stay);
    }
  });
  if (job.access !== 'all') return [];

  const checked: KnownBatch[] = [];
  for (const batch of batches) {
    const isDue = (timeLeftMs(batch, now, steady) ?? 1) <= 0 && !awaitsOwner(batch, now);
    if (!isDue || batch.hold !== 'retention' || !job.isMounted(batch.volume)) continue;
    // Nobody confirms an expiry, so the database's word is not enough: the disk must still agree.
    if (await reconcileBatch(job, addressOf(batch), batch)) checked.push(batch);
  }
  const held = await selectHeld(read, inBatches(checked));
  return purgeHeld(
    job,
    held.filter(({ hold }) => hold === 'retention'),
  );
}
