import { knownBatches, readClockMark, saveClockMark } from '../../database/bin';
import { hasLeapt, steadyDate, timeLeftMs, type Terms } from '../../domain/bin/terms';
import type { ServiceContext } from '../context';

/** Time as expiry sees it. */
export async function readBinClock({ database, device: { clock } }: ServiceContext) {
  const now = { date: clock.now(), bootId: clock.bootId(), uptimeMs: Math.floor(clock.uptimeMs()) };
  const mark = await readClockMark(database.read);
  const steady = steadyDate(mark, now);
  return {
    now,
    steady,
    timeLeftMs: (terms: Terms) => timeLeftMs(terms, now, steady),
    async hasLeapt() {
      if (mark) return hasLeapt(mark.date, now);
      // The app's data was wiped, so the newest record is the last date that it is known to have seen.
      const batches = await knownBatches(database.read);
      return batches.length > 0 && batches.every(({ deletedAt }) => hasLeapt(deletedAt, now));
    },
    /** If this cannot be saved, the old mark stands, which only delays expiry. */
    accept: () =>
      database.write((tx) => saveClockMark(tx, { ...now, date: steady })).catch(() => {}),
  };
}
