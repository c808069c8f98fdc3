import { useWindowDimensions } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { partsOf, shortSide, tilesOf, type Tile } from '../../../domain/treemap';
import { TYPE } from '../../../theme/type';
import { TILE_PADDING } from './TileLabel';

type Props = { tile: Tile; colour: string };

const NESTED = { minSide: 8, gap: 2 };

/** A tile, with what the folder holds nested under its label. */
export function TileShape({ tile: { item, ...box }, colour }: Props) {
  const { fontScale } = useWindowDimensions();
  const labelHeight =
    (TYPE.tag.lineHeight + TYPE.caption.lineHeight) * fontScale + 2 * TILE_PADDING;
  const room = {
    width: box.width - 2 * TILE_PADDING,
    height: box.height - labelHeight - TILE_PADDING,
  };
  const nests =
    item.kind === 'folder' &&
    item.folder.subfolders.length > 0 &&
    shortSide(room) >= NESTED.minSide;
  return (
    <G fill={colour}>
      <Rect {...box} rx={10} fillOpacity={0.2} />
      {nests &&
        tilesOf(partsOf(item.folder), room, NESTED).map(({ x, y, width, height }, rank) => (
          <Rect
            key={rank}
            x={box.x + TILE_PADDING + x}
            y={box.y + labelHeight + y}
            width={width}
            height={height}
            rx={5}
            fillOpacity={0.4}
          />
        ))}
    </G>
  );
}
