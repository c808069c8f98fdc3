import * as fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import { breakDown } from '../../domain/breakdown';
import { CATEGORIES } from '../../domain/category';
import { healthLabel, healthScore } from '../../domain/health';
import { GB } from '../../domain/units';

const disk = (freeGB) => ({ totalBytes: 100 * GB, freeBytes: freeGB * GB });

test.each([
  [25, null, 40],
  [25, 0, 50],
  [25, 5 * GB - 1, 50],
  [25, 5 * GB, 40],
  [25, 20 * GB, 40],
  [25, 20 * GB + 1, 30],
  [10.3, 10 * GB, 16],
  [10.4, 10 * GB, 17],
  [1, 30 * GB, 0],
  [90, 0, 100],
])('%d GB free of 100 with %p Safe bytes scores %d', (freeGB, safeBytes, score) => {
  expect(healthScore(disk(freeGB), safeBytes)).toBe(score);
});

test.each([
  [0, 'Critical'],
  [24, 'Critical'],
  [25, 'Warning'],
  [49, 'Warning'],
  [50, 'Fair'],
  [74, 'Fair'],
  [75, 'Healthy'],
  [100, 'Healthy'],
])('%d is %s', (score, label) => {
  expect(healthLabel(score)).toBe(label);
});

const usage = (usedBytes, bytes, more = {}) => ({
  usedBytes,
  categories: Object.fromEntries(
    CATEGORIES.map((category) => [category, { bytes: bytes[category] ?? 0 }]),
  ),
  scannedBytesByPackage: {},
  binBytes: 0,
  ...more,
});

test('with 10 GB used and 6 GB readable, 4 GB is system and unreadable', () => {
  expect(breakDown(usage(10 * GB, { video: 6 * GB }), null).at(-1)).toEqual({
    of: 'system',
    bytes: 4 * GB,
  });
});

test('chat media under Android/media counts once, not also as part of its app', () => {
  const shares = breakDown(
    usage(
      20 * GB,
      { video: 6 * GB },
      { scannedBytesByPackage: { chat: 2 * GB, uninstalled: GB }, binBytes: GB },
    ),
    [{ packageId: 'chat', installBytes: GB, dataBytes: 4 * GB }],
  );
  expect(Object.fromEntries(shares.map(({ of, bytes }) => [of, bytes / GB]))).toMatchObject({
    video: 6,
    apps: 3,
    bin: 1,
    system: 10,
  });
});

test('the shares add up to the used bytes, whatever Android says of apps', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(),
      fc.nat(),
      fc.option(fc.array(fc.record({ installBytes: fc.nat(), dataBytes: fc.nat() }))),
      (photo, binBytes, rest, apps) => {
        const shares = breakDown(usage(photo + binBytes + rest, { photo }, { binBytes }), apps);
        expect(sumBy(shares, ({ bytes }) => bytes)).toBe(photo + binBytes + rest);
      },
    ),
    { seed: 1 },
  );
});
