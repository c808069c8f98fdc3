import * as fc from 'fast-check';
import { Database } from 'node-sqlite3-wasm';
import { getAppUsage } from '../../device/expo/apps';
import { mediaStore } from '../../device/expo/mediaStore';
import { getDiskStats, getVolumes } from '../../device/expo/volumes';
import { GB, MB } from '../../domain/units';
import { android } from './nativeModules';

test('volumes are the mounted, shared ones, internal storage first', async () => {
  android.listVolumes.mockResolvedValue([
    { root: '/storage/1A2B-3C4D', description: 'SanDisk SD card', primary: false },
    { root: null, description: 'Ejected card', primary: false },
    { root: '/mnt/media_rw/9F00-11AA', description: 'USB drive', primary: false },
    { root: '/storage/emulated/0', description: 'Internal shared storage', primary: true },
  ]);
  expect(await getVolumes()).toEqual([
    { root: '/storage/emulated/0', label: 'Internal storage', removable: false },
    { root: '/storage/1A2B-3C4D', label: 'SanDisk SD card', removable: true },
  ]);
});

test('volumes with the same description get distinct labels', async () => {
  android.listVolumes.mockResolvedValue([
    { root: '/storage/1A2B-3C4D', description: 'SD card', primary: false },
    { root: '/storage/9F00-11AA', description: 'SD card', primary: false },
  ]);
  expect((await getVolumes()).map(({ label }) => label)).toEqual([
    'SD card (1A2B-3C4D)',
    'SD card (9F00-11AA)',
  ]);
});

describe('capacity', () => {
  const statsOf = (fileSystemBytes, advertisedBytes, availableBytes) => {
    android.measureDisk.mockResolvedValue({ fileSystemBytes, advertisedBytes, availableBytes });
    return getDiskStats('/storage/emulated/0');
  };

  test.each([
    ['is what the box says', 110 * GB, 128 * GB, 128 * GB],
    ['is halved on a phone that reports double', 110 * GB, 256 * GB, 128 * GB],
    ['stands on a small phone with a large system', 18 * GB, 32 * GB, 32 * GB],
    ['is the file system’s on an SD card', 63 * GB, null, 63 * GB],
  ])('%s', async (_, fileSystem, advertised, totalBytes) => {
    expect(await statsOf(fileSystem, advertised, GB)).toEqual({
      totalBytes,
      usedBytes: totalBytes - GB,
      freeBytes: GB,
    });
  });

  test('always has room for what the files take', () => {
    const bytes = fc.integer({ min: 0, max: 2000 * GB });
    return fc.assert(
      fc.asyncProperty(bytes, bytes, fc.option(bytes), async (taken, free, advertised) => {
        expect((await statsOf(taken + free, advertised, free)).usedBytes).toBeGreaterThanOrEqual(
          taken,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('apps', () => {
  const app = (packageId, more) => ({
    ...{ packageId, label: packageId, system: false, updated: false, apkBytes: 10 * MB },
    ...{ appBytes: null, dataBytes: null, cacheBytes: null, lastUsedAt: null, ...more },
  });

  test('without usage access, only the install size is known', async () => {
    android.listApps.mockResolvedValue([app('maps')]);
    expect(await getAppUsage()).toMatchObject([
      { installBytes: 10 * MB, dataBytes: null, cacheBytes: null, lastUsedAt: null },
    ]);
  });

  test('built-in parts are listed only when they take the owner’s space', async () => {
    android.listApps.mockResolvedValue([
      app('overlay', { system: true, appBytes: 0, dataBytes: 8000 }),
      app('gallery', { system: true, appBytes: 0, dataBytes: 300 * MB }),
      app('browser', { system: true, updated: true, appBytes: 5 * GB, dataBytes: 0 }),
    ]);
    expect(await getAppUsage()).toMatchObject([
      { packageId: 'gallery', installBytes: 0 },
      { packageId: 'browser', installBytes: 5 * GB },
    ]);
  });

  test('a last use near 1970 is unknown', async () => {
    const times = [0, 86_000, Date.UTC(2026, 5)];
    android.listApps.mockResolvedValue(times.map((lastUsedAt) => app('a', { lastUsedAt })));
    expect((await getAppUsage()).map(({ lastUsedAt }) => lastUsedAt)).toEqual([
      null,
      null,
      times[2],
    ]);
  });
});

describe('MediaStore', () => {
  const CAMERA = '/storage/emulated/0/DCIM/Camera';
  const IMAGES = 'content://media/external_primary/images/media';
  const table = new Database();
  const add = (id, file, name = file, trashed = 0) =>
    table.run('INSERT INTO files VALUES (?, ?, ?, ?)', [id, `${CAMERA}/${file}`, name, trashed]);

  beforeAll(() => {
    table.exec(
      'CREATE TABLE files (_id INTEGER PRIMARY KEY, _data TEXT UNIQUE COLLATE NOCASE, _display_name, is_trashed)',
    );
    add(1, "it's 50% 🐊?.jpg");
    add(2, '.trashed-1800000000-held.jpg', 'held.jpg', 1);
    for (let id = 100; id < 2100; id++) add(id, `${id}.jpg`);
    android.queryMedia.mockImplementation(async (selection, values) => {
      if (values.length > 999) throw new Error('too many SQL variables');
      return table.all(`SELECT * FROM files WHERE ${selection}`, values).map((row) => ({
        uri: `${IMAGES}/${row._id}`,
        path: row._data,
        name: row._display_name,
        sizeBytes: 5 * GB,
        trashed: row.is_trashed === 1,
        expiresAtSeconds: 1_800_000_000,
      }));
    });
  });
  afterAll(() => table.close());

  test('finds addresses in the order asked, in any letter case', async () => {
    const names = ['notes.pdf', "it's 50% 🐊?.jpg", '100.JPG'];
    expect(await mediaStore.findMediaUris(names.map((name) => `${CAMERA}/${name}`))).toEqual([
      null,
      `${IMAGES}/1`,
      `${IMAGES}/100`,
    ]);
  });

  test('finds 2,000 files and their way back', async () => {
    const paths = Array.from({ length: 2000 }, (_, index) => `${CAMERA}/${2099 - index}.jpg`);
    expect(await mediaStore.findMediaPaths(await mediaStore.findMediaUris(paths))).toEqual(paths);
  });

  test('a held item has no path, and is listed under its old one', async () => {
    expect(await mediaStore.findMediaPaths([`${IMAGES}/2`, `${IMAGES}/3`])).toEqual([null, null]);
    expect(await mediaStore.listSystemHeld()).toEqual([
      {
        uri: `${IMAGES}/2`,
        originalPath: `${CAMERA}/held.jpg`,
        sizeBytes: 5 * GB,
        expiresAt: 1_800_000_000_000,
      },
    ]);
  });

  test('only a purge asks Android to delete for good, and nothing asks about no items', async () => {
    android.askToTrash.mockResolvedValue(false);
    expect(await mediaStore.requestMediaDelete(['a'])).toBe(false);
    await mediaStore.requestMediaRestore(['b']);
    await mediaStore.requestMediaPurge(['c']);
    expect(await mediaStore.requestMediaPurge([])).toBe(true);
    expect(android.askToTrash.mock.calls).toEqual([
      [['a'], true],
      [['b'], false],
    ]);
    expect(android.askToDelete.mock.calls).toEqual([[['c']]]);
  });
});
