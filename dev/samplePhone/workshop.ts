import dayjs from 'dayjs';
import { DAY_MS, MB, SECOND_MS } from '../../domain/units';
import { seededChance } from '../chance';
import type { FileDescription } from '../preview/description';

export type SampleFile = FileDescription & { path: string };
export type Workshop = ReturnType<typeof workshop>;

export const FORMATS = {
  uhd: { width: 3840, height: 2160, bytesPerSecond: 6 * MB },
  fullHd: { width: 1920, height: 1080, bytesPerSecond: 1.8 * MB },
  hd: { width: 1280, height: 720, bytesPerSecond: 0.5 * MB },
  chat: { width: 848, height: 480, bytesPerSecond: 0.2 * MB },
  screen: { width: 1080, height: 2400, bytesPerSecond: 1.5 * MB },
};

/** Makes one part of the sample phone. Each part has its own seed, so editing one leaves the rest. */
export function workshop(part: string, madeAt: number) {
  const chance = seededChance(part);
  const scene = () => chance.int(1, 1_000_000);
  return {
    ...chance,
    /** A waking hour of a day that long ago, and a way to write it into a name. */
    moment(minDays: number, maxDays = minDays) {
      const date = dayjs(madeAt)
        .subtract(chance.int(minDays, maxDays), 'day')
        .startOf('day')
        .add(chance.int(7 * 3600, 22 * 3600), 'second');
      return { daysOld: (madeAt - date.valueOf()) / DAY_MS, date };
    },
    picture: (width: number, height: number) => ({
      scene: scene(),
      width,
      height,
      hash: chance.hex(16),
      sharpness: chance.int(140, 900),
    }),
    video: (size: number, { bytesPerSecond, ...frame }: (typeof FORMATS)['hd']) => ({
      size,
      picture: { scene: scene(), ...frame },
      durationMs: Math.round((size / bytesPerSecond) * SECOND_MS),
    }),
    sound: (size: number, bytesPerSecond = 32_000) => ({
      size,
      durationMs: Math.round((size / bytesPerSecond) * SECOND_MS),
    }),
  };
}

export const many = (count: number, make: (index: number) => SampleFile | SampleFile[]) =>
  Array.from({ length: count }, (_, index) => make(index)).flat();

export const padded = (number: number, digits: number) => String(number).padStart(digits, '0');

/** The same bytes at another path, saved some time after the original. */
export const copyOf = (original: SampleFile, path: string): SampleFile => ({
  ...original,
  path,
  content: original.path,
  daysOld: (original.daysOld ?? 1) * 0.8,
});
