import dayjs from 'dayjs';
import * as fc from 'fast-check';
import { DEFAULT_AUTO_CLEAN, FREQUENCIES, nextRunAfter, withChoices } from '../../domain/autoClean';

const at = (text) => dayjs(text).valueOf();

test('the next run is the first one ahead at the chosen hour, however many were missed', () => {
  const date = fc.integer({ min: at('2026-01-01'), max: at('2029-01-01') });
  const config = fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    hour: fc.nat(23),
    dueAt: date,
  });
  fc.assert(
    fc.property(config, date, ({ frequency, hour, dueAt }, now) => {
      const next = dayjs(nextRunAfter({ frequency, hour, dueAt }, now));
      expect([next.hour(), next.minute()]).toEqual([hour, 0]);
      expect(next.isAfter(now)).toBe(true);
      expect(next.subtract(frequency === 'daily' ? 1 : 7, 'day').isAfter(now)).toBe(false);
      expect(frequency === 'daily' || next.day() === dayjs(dueAt).day()).toBe(true);
    }),
    { seed: 1 },
  );
});

test('only a change to the schedule moves the next run', () => {
  const on = withChoices(DEFAULT_AUTO_CLEAN, { enabled: true }, at('2027-01-07 20:00'));
  expect(on.dueAt).toBe(at('2027-01-08 03:00'));
  const later = at('2027-01-08 09:00');
  expect(withChoices(on, { purgeExpired: false }, later).dueAt).toBe(on.dueAt);
  expect(withChoices(on, { hour: 22 }, later).dueAt).toBe(at('2027-01-08 22:00'));
  expect(withChoices(on, { enabled: false }, later).dueAt).toBeNull();
});
