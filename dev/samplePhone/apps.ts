import { snakeCase } from 'es-toolkit';
import type { AppUsage } from '../../domain/apps';
import { DAY_MS, MB } from '../../domain/units';

/** Label; install, data (with cache) and cache in MB; days since it was last used. */
const APPS: [string, number, number, number, number | null][] = [
  ['Racing Game', 2650, 1240, 180, 212],
  ['Short Videos', 410, 2380, 1620, 0.1],
  ['Music', 160, 2240, 940, 0.3],
  ['Films & Series', 190, 1830, 260, 26],
  ['Photo Feed', 320, 1210, 870, 0.2],
  ['Browser', 280, 960, 640, 0.05],
  ['Maps', 240, 820, 310, 2],
  ['Farm Game', 720, 290, 64, 430],
  ['Chat', 170, 690, 120, 0.01],
  ['Video Editor', 480, 350, 290, 185],
  ['Podcasts', 62, 610, 48, 3],
  ['Mail', 150, 380, 92, 0.4],
  ['Office', 470, 56, 18, 64],
  ['Gallery', 110, 390, 330, 1],
  ['Puzzle Game', 260, 88, 41, 11],
  ['Shopping', 140, 210, 170, 8],
  ['Translator', 84, 250, 12, 150],
  ['Language Lessons', 130, 160, 74, 96],
  ['Ride Share', 210, 66, 38, 41],
  ['Bank', 190, 42, 9, 1],
  ['Cloud Drive', 120, 104, 80, 19],
  ['News', 58, 160, 140, 5],
  ['Food Delivery', 125, 74, 58, 14],
  ['Fitness', 115, 68, 15, 2],
  ['Camera', 140, 22, 6, 1],
  ['Flights', 112, 31, 20, 335],
  ['Book Reader', 54, 77, 8, 58],
  ['Messages', 72, 49, 7, 0.6],
  ['Document Scanner', 96, 18, 11, 270],
  ['Transit', 44, 36, 14, 4],
  ['Weather', 38, 24, 19, 0.5],
  ['Guitar Tuner', 52, 0.1, 0, null],
  ['Calendar', 34, 12, 2, 1],
  ['Notes', 21, 16, 1, 7],
];

export const sampleApps = (madeAt: number): AppUsage[] =>
  APPS.map(([label, install, data, cache, unusedDays]) => ({
    packageId: `app.sample.${snakeCase(label)}`,
    label,
    installBytes: install * MB,
    dataBytes: data * MB,
    cacheBytes: cache * MB,
    lastUsedAt: unusedDays === null ? null : Math.round(madeAt - unusedDays * DAY_MS),
  }));
