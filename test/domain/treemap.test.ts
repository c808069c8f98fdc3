import { range, sum, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { ALL_STORAGE, folderTreeOf, trailTo } from '../../domain/folderTree';
import { isWithin } from '../../domain/paths';
import { partsOf, shortSide, tilesOf } from '../../domain/treemap';

const PHONE = { root: '/phone', label: 'Internal storage' };
const CARD = { root: '/card', label: 'SD card' };
const SIZE = { width: 320, height: 360 };

const partsSized = (sizes) =>
  partsOf(
    folderTreeOf(
      sizes.map((bytes, at) => [`/phone/${at}`, '/phone', 1, bytes]),
      [PHONE],
    ).nearest(ALL_STORAGE),
  );

test('every folder’s size is that of all the files beneath it', () => {
  const path = fc
    .array(fc.constantFrom('a', 'a b', 'ab', '猫'), { maxLength: 4 })
    .map((names) => ['/phone', ...names].join('/'));
  fc.assert(
    fc.property(fc.dictionary(path, fc.nat()), (sizes) => {
      const rows = Object.entries(sizes).map(([folder, bytes]) => [folder, '/phone', 1, bytes]);
      const tree = folderTreeOf(rows, [PHONE]);
      for (const folder of rows.flatMap(([inner]) => trailTo(tree.nearest(inner)))) {
        const beneath = rows.filter(([inner]) => isWithin(inner, folder.path));
        expect([folder.count, folder.bytes]).toEqual([
          beneath.length,
          sumBy(beneath, (row) => row[3]),
        ]);
      }
    }),
    { seed: 1 },
  );
});

test('the top holds the mounted volumes, and a folder that has gone gives way to its parent', () => {
  const rows = [
    ['/phone/DCIM/Camera', '/phone', 2, 30],
    ['/card/Films', '/card', 1, 70],
  ];
  const both = folderTreeOf(rows, [PHONE, CARD]);
  expect(both.nearest(ALL_STORAGE).bytes).toBe(100);
  expect(trailTo(both.nearest('/phone/DCIM/Gone')).map(({ name }) => name)).toEqual([
    'All storage',
    'Internal storage',
    'DCIM',
  ]);
  const { name, bytes } = folderTreeOf(rows, [PHONE]).nearest('/card/Films');
  expect([name, bytes]).toEqual(['Internal storage', 30]);
});

test('tiles account for every byte, in proportion, and only the merged one may be small', () => {
  const size = fc.integer({ min: 0, max: 2000 }).map((root) => root ** 3);
  fc.assert(
    fc.property(fc.array(size, { maxLength: 60, size: 'max' }), (sizes) => {
      const tiles = tilesOf(partsSized(sizes), SIZE, { minSide: 48, gap: 0 });
      expect(sumBy(tiles, ({ item }) => item.bytes)).toBe(sum(sizes));
      for (const tile of tiles) {
        const area = (tile.width * tile.height) / (SIZE.width * SIZE.height);
        expect(area).toBeCloseTo(tile.item.bytes / sum(sizes), 2);
        expect(tile.item.kind === 'rest' || shortSide(tile) >= 48).toBe(true);
      }
    }),
    { seed: 1 },
  );
});

test('tiny folders merge into one tile', () => {
  const tiles = tilesOf(partsSized([5000, 3000, ...range(1000).fill(2)]), SIZE, {
    minSide: 48,
    gap: 4,
  });
  expect(tiles.map(({ item }) => item.kind)).toEqual(['folder', 'folder', 'rest']);
  expect(tiles[2].item).toEqual({ kind: 'rest', from: 2, partCount: 1000, bytes: 2000 });
});
