import { parseAmount, type Amount } from './amount';
import { HOUR_MS, MB } from './units';
import { numberText } from './wording';

export const WATCH_INTERVAL_HOURS = 6;

const MAX_LIMIT_MB = 10_000_000;

export type WatchState = 'ok' | 'over';

export interface WatchFolder {
  path: string;
  limitBytes: number;
  lastBytes: number;
  state: WatchState;
  /** False when the last try failed. The size and state are then those from `measuredAt`. */
  readable: boolean;
  measuredAt: number;
  lastAlertAt: number | null;
}

/** Takes MB as typed and gives bytes. */
export function parseLimit(typed: string): Amount {
  const amount = parseAmount(typed);
  if ('error' in amount) return amount;
  return amount.value > MAX_LIMIT_MB
    ? { error: `The limit can be at most ${numberText(MAX_LIMIT_MB)} MB.` }
    : { value: Math.max(1, Math.round(amount.value * MB)) };
}

/** For editing. Three decimals would be refused as ambiguous, so they get a fourth. */
export const limitAsTyped = (bytes: number) => String(bytes / MB).replace(/\.\d{3}$/, '$&0');

/** A folder exactly at its limit has neither passed it nor dropped under it. */
export function watchStateOf(bytes: number, limitBytes: number, before: WatchState = 'ok') {
  if (bytes === limitBytes) return before;
  return bytes > limitBytes ? 'over' : 'ok';
}

/** `bytes` is null when the folder could not be read. */
export function afterMeasuring(folder: WatchFolder, bytes: number | null, now: number) {
  if (bytes === null) return { folder: { ...folder, readable: false }, crossed: false };
  const state = watchStateOf(bytes, folder.limitBytes, folder.state);
  const crossed = folder.state === 'ok' && state === 'over';
  const lastAlertAt = crossed ? now : folder.lastAlertAt;
  return {
    folder: { ...folder, state, lastAlertAt, lastBytes: bytes, readable: true, measuredAt: now },
    crossed,
  };
}

/** A check dated far in the future comes from a wrong clock, and must not hold up the next. */
export const isWatchDue = (lastCheckAt: number | null, now: number) =>
  lastCheckAt === null || Math.abs(now - lastCheckAt) >= WATCH_INTERVAL_HOURS * HOUR_MS;
