import { readClockMark } from '../../database/bin';
import { hasLeapt, steadyDate, type Moment } from '../../domain/bin/terms';
import type { ServiceContext } from '../context';

/** Time as expiry sees it. */
export async function readBinClock({ database, device: { clock } }: ServiceContext) {
  const mark = await readClockMark(database.read);
  const now: Moment = {
    date: clock.now(),
    bootId: clock.bootId(),
    uptimeMs: Math.floor(clock.uptimeMs()),
  };
  const steady = steadyDate(mark, now);
  return {
    now,
    steady,
    /** True from a leap of over a year until the owner has seen the bin. */
    hasLeapt: () => mark !== null && hasLeapt(mark.date, steady),
  };
}
