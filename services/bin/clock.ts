import { readClockMark } from '../../database/bin';
import { steadyDate, type Moment } from '../../domain/bin/terms';
import type { ServiceContext } from '../context';

/** Time as expiry sees it. */
export async function readBinClock({ database, device: { clock } }: ServiceContext) {
  const mark = await readClockMark(database.read);
  const now: Moment = {
    date: clock.now(),
    bootId: clock.bootId(),
    uptimeMs: Math.floor(clock.uptimeMs()),
  };
  return { now, steady: steadyDate(mark, now) };
}
