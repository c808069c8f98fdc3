import { firstFork } from '../../../domain/folderTree';
import { partsOf, shortSide, tilesOf, type Tile } from '../../../domain/treemap';

export const TILE_PADDING = 6;

const NESTED = { minSide: 8, gap: 2 };

/** What a folder's tile holds, laid out under its label. */
export function tilesInside({ item, x, y, width, height }: Tile, labelHeight: number): Tile[] {
  const room = { width: width - 2 * TILE_PADDING, height: height - labelHeight - TILE_PADDING };
  const folder = item.kind === 'folder' ? firstFork(item.folder) : null;
  if (!folder?.subfolders.length || shortSide(room) < NESTED.minSide) return [];
  return tilesOf(partsOf(folder), room, NESTED).map((inner) => ({
    ...inner,
    x: x + TILE_PADDING + inner.x,
    y: y + labelHeight + inner.y,
  }));
}
