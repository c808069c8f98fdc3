import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';
import { orderBy, sumBy } from 'es-toolkit';
import type { Tally } from './file';
import type { FolderNode } from './folderTree';

/** A subfolder, or the files that lie in `folder` itself. */
export interface Part extends Tally {
  kind: 'folder' | 'files';
  folder: FolderNode;
}

/** The parts from `from` on, which are too small for a tile each. */
export interface Rest {
  kind: 'rest';
  from: number;
  partCount: number;
  bytes: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Tile<Item = Part | Rest> extends Point, Size {
  item: Item;
}

const MAX_TILES = 24;

/** Largest first. */
export function partsOf(folder: FolderNode): Part[] {
  const parts = folder.subfolders.map((sub): Part => ({
    kind: 'folder',
    folder: sub,
    count: sub.count,
    bytes: sub.bytes,
  }));
  if (folder.ownFiles.count > 0) parts.push({ kind: 'files', folder, ...folder.ownFiles });
  return orderBy(parts, ['bytes'], ['desc']);
}

function layOut<Item extends { bytes: number }>(
  items: Item[],
  { width, height }: Size,
  gap: number,
) {
  const root = hierarchy<Item | null>(null, (item) => (item ? null : items)).sum(
    (item) => item?.bytes ?? 0,
  );
  const layout = treemap<Item | null>().tile(treemapSquarify.ratio(1)).size([width, height]);
  const { children = [] } = layout.paddingInner(gap).round(true)(root);
  return children.map(({ data, x0, y0, x1, y1 }): Tile<Item> => ({
    item: data as Item,
    x: x0,
    y: y0,
    width: x1 - x0,
    height: y1 - y0,
  }));
}

export const shortSide = ({ width, height }: Size) => Math.min(width, height);

/** Areas follow bytes. Parts whose tile would be under `minSide` across merge into a last tile. */
export function tilesOf(
  parts: Part[],
  size: Size,
  { minSide, gap }: { minSide: number; gap: number },
): Tile[] {
  const totalBytes = sumBy(parts, ({ bytes }) => bytes);
  if (totalBytes === 0) return [];
  for (let from = Math.min(parts.length, MAX_TILES); ; from--) {
    const own = parts.slice(0, from);
    const bytes = totalBytes - sumBy(own, (part) => part.bytes);
    const rest: Rest[] =
      bytes > 0 ? [{ kind: 'rest', from, partCount: parts.length - from, bytes }] : [];
    const tiles = layOut([...own, ...rest], size, gap);
    if (tiles.slice(0, from).every((tile) => shortSide(tile) >= minSide)) return tiles;
  }
}

export const tileAt = (tiles: Tile[], point: Point) =>
  tiles.find(
    ({ x, y, width, height }) =>
      point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height,
  );
