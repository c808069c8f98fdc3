import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Rise } from '../../../components/Rise';
import { shortSide, tileAt, tilesOf, type Part, type Rest } from '../../../domain/treemap';
import { readablePath } from '../../../domain/volume';
import { sizeText } from '../../../domain/wording';
import { Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useMessages } from '../../hooks/useMessages';
import { useVolumes } from '../../hooks/useVolumes';
import { lookOf, titleOf } from './looks';
import { TileLabel } from './TileLabel';
import { TileShape } from './TileShape';

type Props = { parts: Part[]; width: number; onOpen(item: Part | Rest): void };

const HEIGHT = 360;
const SPOKEN_TILES = 3;

export function TileMap({ parts, width, onOpen }: Props) {
  const { colours, space, touch } = useTheme();
  const { say } = useMessages();
  const volumes = useVolumes();
  const tiles = tilesOf(parts, { width, height: HEIGHT }, { minSide: touch, gap: space.xxs });
  const largest = parts
    .slice(0, SPOKEN_TILES)
    .map((part) => `${titleOf(part)} ${sizeText(part.bytes)}`);

  const describe = (item: Part | Rest) =>
    say({
      title: `${titleOf(item)} · ${sizeText(item.bytes)}`,
      detail: item.kind === 'rest' ? undefined : readablePath(item.folder.path, volumes),
    });
  const onTile = (act: Props['onOpen']) => (point: { x: number; y: number }) => {
    const tile = tileAt(tiles, point);
    if (tile) act(tile.item);
  };
  const gesture = Gesture.Race(
    Gesture.LongPress().runOnJS(true).onStart(onTile(describe)),
    Gesture.Tap().runOnJS(true).maxDistance(space.sm).onStart(onTile(onOpen)),
  );

  return (
    <Rise>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <View accessible role="img" aria-label={`Treemap. Largest: ${largest.join(', ')}.`}>
            <Svg width={width} height={HEIGHT}>
              {tiles.map((tile, rank) => (
                <TileShape key={rank} tile={tile} colour={colours[lookOf(tile.item, rank).tone]} />
              ))}
            </Svg>
          </View>
          {tiles
            .filter((tile) => shortSide(tile) >= touch)
            .map((tile, rank) => (
              <TileLabel key={rank} tile={tile} onOpen={onOpen} onDescribe={describe} />
            ))}
        </View>
      </GestureDetector>
    </Rise>
  );
}
