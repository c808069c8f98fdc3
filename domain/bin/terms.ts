import type { Retention } from '../preferences';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../units';

export const UNDO_MS = 8 * SECOND_MS;

/** Nobody is there to undo an automatic delete, so it is always held this long. */
export const MIN_UNATTENDED_DAYS = 7;

const LEAP_MS = 365 * DAY_MS;

/** Clocks drift, and the network nudges the date. Less than this is no disagreement. */
const DRIFT_MS = HOUR_MS;

/**
 * `retention` lasts until expiry, `undo` only as long as the undo offer, and `android` as long as
 * Android says. `indefinite` is for whatever the app is unsure of: only the owner ends it.
 */
export type Hold = 'retention' | 'undo' | 'android' | 'indefinite';

/** One reading of both clocks. */
export interface Moment {
  date: number;
  bootId: string;
  uptimeMs: number;
}

/** How long a batch of deleted files is held. */
export interface Terms {
  hold: Hold;
  deletedAt: number;
  /** Null when there is no end, or the date was too wrong to name one. */
  expiresAt: number | null;
  /** Counted from `uptimeMs` in the boot `bootId`. */
  stayMs: number | null;
  bootId: string | null;
  uptimeMs: number | null;
}

export const openTerms = (hold: Hold, deletedAt: number): Terms => ({
  hold,
  deletedAt,
  expiresAt: null,
  stayMs: null,
  bootId: null,
  uptimeMs: null,
});

/** Null across a restart. */
const uptimeSince = (then: Pick<Terms, 'bootId' | 'uptimeMs'>, now: Moment) =>
  then.bootId === now.bootId && then.uptimeMs !== null && then.uptimeMs <= now.uptimeMs
    ? now.uptimeMs - then.uptimeMs
    : null;

/** A date that follows the uptime clock within a boot and never goes back. `mark` is its last reading. */
export function steadyDate(mark: Moment | null, now: Moment): number {
  if (!mark) return now.date;
  const elapsed = uptimeSince(mark, now);
  return elapsed === null ? Math.max(mark.date, now.date) : mark.date + elapsed;
}

export const hasLeapt = (lastSeenDate: number, date: number) => date - lastSeenDate > LEAP_MS;

/** A date that has gone backwards names no expiry, since putting it right would cut the stay short. */
const stayFrom = (stayMs: number, { date, bootId, uptimeMs }: Moment, steady: number) => ({
  expiresAt: steady - date > DRIFT_MS ? null : Math.max(date, steady) + stayMs,
  stayMs,
  bootId,
  uptimeMs,
});

export const termsFor = (retention: Retention, now: Moment, steady: number): Terms =>
  retention === 'off'
    ? openTerms('undo', now.date)
    : { hold: 'retention', deletedAt: now.date, ...stayFrom(retention * DAY_MS, now, steady) };

/** Null when the batch does not expire. The date counts only where the uptime clock cannot. */
export function timeLeftMs(terms: Terms, now: Moment, steady: number): number | null {
  const { hold, expiresAt, stayMs } = terms;
  if (hold === 'android' && expiresAt !== null) return expiresAt - now.date;
  if (hold !== 'retention' || stayMs === null) return null;
  const held = uptimeSince(terms, now);
  if (held !== null) return stayMs - held;
  return Math.min(stayMs, (expiresAt ?? Infinity) - Math.min(now.date, steady));
}

/**
 * After a change of date, counts what is left of the stay afresh, so that a restart does not leave
 * only the wrong date to go by. Null while the terms still fit the date.
 */
export function recountedStay(terms: Terms, now: Moment, steady: number): Partial<Terms> | null {
  // `now` is inconsistent: uptime cannot decrease within one boot.
  if (terms.bootId === now.bootId && uptimeSince(terms, now) === null) return null;
  const leftMs = terms.hold === 'retention' ? (timeLeftMs(terms, now, steady) ?? 0) : 0;
  const error = Math.abs((terms.expiresAt ?? Infinity) - leftMs - now.date);
  return leftMs > 0 && error > DRIFT_MS ? stayFrom(leftMs, now, steady) : null;
}

export const daysLeft = (leftMs: number) => Math.max(0, Math.ceil(leftMs / DAY_MS));
