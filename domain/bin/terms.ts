import type { Retention } from '../preferences';
import { DAY_MS, SECOND_MS } from '../units';

export const UNDO_MS = 8 * SECOND_MS;

/** Nobody is there to undo an automatic delete, so it is always held this long. */
export const MIN_UNATTENDED_DAYS = 7;

const LEAP_MS = 365 * DAY_MS;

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
  expiresAt: number | null;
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

export const hasLeapt = (lastSeenDate: number, now: Moment) => now.date - lastSeenDate > LEAP_MS;

export function termsFor(retention: Retention, now: Moment, steady: number): Terms {
  if (retention === 'off') return openTerms('undo', now.date);
  const stayMs = retention * DAY_MS;
  // From the later date, so that putting a slow clock right does not cut the stay short.
  const expiresAt = Math.max(now.date, steady) + stayMs;
  return {
    hold: 'retention',
    deletedAt: now.date,
    expiresAt,
    stayMs,
    bootId: now.bootId,
    uptimeMs: now.uptimeMs,
  };
}

/** Null when the batch does not expire. Where the clocks disagree, the one that leaves more time wins. */
export function timeLeftMs(terms: Terms, now: Moment, steady: number): number | null {
  if (terms.expiresAt === null) return null;
  if (terms.hold === 'android') return terms.expiresAt - now.date;
  if (terms.hold !== 'retention' || terms.stayMs === null) return null;
  const held = uptimeSince(terms, now);
  if (held !== null) return terms.stayMs - held;
  return Math.min(terms.stayMs, terms.expiresAt - Math.min(now.date, steady));
}

export const daysLeft = (leftMs: number) => Math.max(0, Math.ceil(leftMs / DAY_MS));
