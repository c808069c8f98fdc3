import dayjs from 'dayjs';

export const FREQUENCIES = ['daily', 'weekly'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

/** What the owner can choose. That only Safe items go is not a choice. */
export interface AutoCleanChoices {
  enabled: boolean;
  frequency: Frequency;
  hour: number;
  purgeExpired: boolean;
}

export interface AutoCleanConfig extends AutoCleanChoices {
  /** Null while it is off. */
  dueAt: number | null;
}

export interface AutoCleanRun {
  lastRunAt: number;
  /** How long after its time Android let it run. */
  delayMs: number;
  /** What it moved to the bin. The space comes back when that expires. */
  lastFreedBytes: number;
  movedCount: number;
  /** Safe files that had changed, or could not be moved. */
  leftCount: number;
  purgedBytes: number;
  /** Why it did not finish, written for the owner. */
  problem: string | null;
}

export const DEFAULT_AUTO_CLEAN: AutoCleanConfig = {
  enabled: false,
  frequency: 'weekly',
  hour: 3,
  purgeExpired: true,
  dueAt: null,
};

/** The first time on the schedule after `now`, so that missed runs never pile up. */
export function nextRunAfter({ frequency, hour, dueAt }: AutoCleanConfig, now: number): number {
  const keepsWeekday = frequency === 'weekly' && dueAt !== null;
  const day = keepsWeekday ? dayjs(now).day(dayjs(dueAt).day()) : dayjs(now);
  const timeOn = (date: dayjs.Dayjs) => date.hour(hour).startOf('hour').valueOf();
  return timeOn(day) > now ? timeOn(day) : timeOn(day.add(keepsWeekday ? 7 : 1, 'day'));
}

/** A new schedule starts the next time that its hour comes round, never at once. */
export function withChoices(
  config: AutoCleanConfig,
  choices: Partial<AutoCleanChoices>,
  now: number,
): AutoCleanConfig {
  const chosen = { ...config, ...choices, dueAt: null };
  if (!chosen.enabled) return chosen;
  const sameSchedule = chosen.frequency === config.frequency && chosen.hour === config.hour;
  return { ...chosen, dueAt: (sameSchedule ? config.dueAt : null) ?? nextRunAfter(chosen, now) };
}
