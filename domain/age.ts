import { DAY_MS } from './units';

/** Android is younger than this, so an earlier date comes from a clock that was not set. */
export const EARLIEST_BELIEVABLE_DATE = Date.UTC(2008, 0, 1);

/** Null for a date that proves no age: one before 2008 or in the future. */
export const ageInDays = (date: number, now: number) =>
  date < EARLIEST_BELIEVABLE_DATE || date > now ? null : Math.floor((now - date) / DAY_MS);
