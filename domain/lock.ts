import * as z from 'zod/mini';
import type { Moment } from './bin/terms';
import { SECOND_MS } from './units';

export const MIN_PIN_DIGITS = 4;
export const MAX_PIN_DIGITS = 8;
export const PIN_TRIES = 5;
const BLOCK_MS = 30 * SECOND_MS;
export const RELOCK_MS = 60 * SECOND_MS;

/** As the secure store holds it. */
export const lockRecordSchema = z.object({
  version: z.literal(1),
  pinHash: z.string(),
  pinSalt: z.string(),
  biometric: z.boolean(),
  failedAttempts: z.number(),
  blockedAt: z.nullable(z.object({ date: z.number(), bootId: z.string(), uptimeMs: z.number() })),
});

export type LockRecord = z.infer<typeof lockRecordSchema>;

export const NO_FAILURES = { failedAttempts: 0, blockedAt: null };

export const isPin = (pin: string) =>
  /^\d+$/.test(pin) && pin.length >= MIN_PIN_DIGITS && pin.length <= MAX_PIN_DIGITS;

export const afterWrongPin = (record: LockRecord, now: Moment): LockRecord =>
  record.failedAttempts + 1 < PIN_TRIES
    ? { ...record, failedAttempts: record.failedAttempts + 1, blockedAt: null }
    : { ...record, failedAttempts: 0, blockedAt: now };

/** Counted in uptime, which nobody can set. After a restart, the date counts for no more than that. */
export function blockLeftMs({ blockedAt }: LockRecord, now: Moment): number {
  if (!blockedAt) return 0;
  const waitedMs =
    blockedAt.bootId === now.bootId && blockedAt.uptimeMs <= now.uptimeMs
      ? now.uptimeMs - blockedAt.uptimeMs
      : Math.min(now.uptimeMs, Math.abs(now.date - blockedAt.date));
  return Math.max(0, BLOCK_MS - waitedMs);
}
