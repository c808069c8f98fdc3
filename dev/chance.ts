import { str as crc32 } from 'crc-32';
import { randomInt, randomLcg, randomLogNormal, randomUniform } from 'd3-random';

export type Chance = ReturnType<typeof seededChance>;

/** Choices that look random, and are the same every time for one seed. */
export function seededChance(seed: string) {
  const source = randomLcg(crc32(seed) >>> 0);
  const int = (min: number, max: number) => randomInt.source(source)(min, max + 1)();
  return {
    /** Both ends included. */
    int,
    between: (min: number, max: number) => randomUniform.source(source)(min, max)(),
    /** A whole number near the median, with a long tail above it, as file sizes have. */
    around: (median: number, spread = 0.4) =>
      Math.round(randomLogNormal.source(source)(Math.log(median), spread)()),
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)] as Item,
    oneIn: (times: number) => int(1, times) === 1,
    hex: (length: number) => Array.from({ length }, () => int(0, 15).toString(16)).join(''),
  };
}
