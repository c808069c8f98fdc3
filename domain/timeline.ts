import dayjs from 'dayjs';

export const SNAPSHOT_DAYS = 400;

export const PERIOD_DAYS = { week: 7, month: 30, year: 365 };

export type Period = keyof typeof PERIOD_DAYS;

/** Internal storage on one day. An SD card comes and goes, which would look like growth. */
export interface Snapshot {
  /** In the owner's time zone: "2026-12-31". */
  day: string;
  usedBytes: number;
  totalBytes: number;
}

export const dayOf = (date: number, daysEarlier = 0) =>
  dayjs(date).subtract(daysEarlier, 'day').format('YYYY-MM-DD');

export const startOfDay = (day: string) => dayjs(day).valueOf();

export function snapshotsIn(period: Period, snapshots: Snapshot[], now: number) {
  const [first, last] = [dayOf(now, PERIOD_DAYS[period]), dayOf(now)];
  return snapshots.filter(({ day }) => day >= first && day <= last);
}
