import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { tallyOf } from '../../domain/file';
import { fewestToReach } from '../../domain/spaceGoal';

test('no smaller set of files reaches the goal, and all are taken when they fall short', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 50 }), { maxLength: 8 }),
      fc.integer({ min: 1, max: 200 }),
      (sizes, goal) => {
        const files = sizes.sort((a, b) => b - a).map((sizeBytes) => ({ sizeBytes }));
        const subsets = range(2 ** files.length).map((mask) =>
          tallyOf(files.filter((_, at) => mask & (1 << at))),
        );
        const enough = subsets.filter(({ bytes }) => bytes >= goal).map(({ count }) => count);

        const picked = tallyOf(fewestToReach(files, goal));

        expect(picked.count).toBe(Math.min(files.length, ...enough));
        expect(picked.bytes >= goal).toBe(enough.length > 0);
      },
    ),
    { seed: 1 },
  );
});
