import dayjs, { extend } from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';
import { ageInDays } from './age';
import { HOUR_MS, MINUTE_MS } from './units';
import { countText } from './wording';

extend(durationPlugin);

/** "8 Aug 2026". */
export const dateText = (date: number) => dayjs(date).format('D MMM YYYY');

/** "8 Aug 2026, 21:14". */
export const dateTimeText = (date: number) => dayjs(date).format('D MMM YYYY, HH:mm');

const AGE_UNITS = ['year', 'month', 'day', 'hour'] as const;

/** "2 years ago". Rounds down, so that it agrees with the "Older than" filter. */
export function agoText(date: number, now: number): string {
  if (Math.abs(now - date) < MINUTE_MS) return 'just now';
  if (ageInDays(date, now) === null) return 'age unknown';
  const unit = AGE_UNITS.find((each) => dayjs(now).diff(date, each) > 0) ?? 'minute';
  return `${countText(dayjs(now).diff(date, unit), unit)} ago`;
}

/** "Today", "Yesterday", "10 December". */
export function dayText(date: number, now: number): string {
  const daysAgo = dayjs(now).startOf('day').diff(dayjs(date).startOf('day'), 'day');
  return ['Today', 'Yesterday'][daysAgo] ?? dayjs(date).format('D MMMM');
}

/** "6:31", "1:02:10". */
export const durationText = (ms: number) =>
  dayjs.duration(ms).format(ms >= HOUR_MS ? 'H:mm:ss' : 'm:ss');
