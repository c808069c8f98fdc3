import { omit } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { G, Rect, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Rise } from '../../../components/Rise';
import { Text } from '../../../components/Text';
import {
  shortSide,
  tileAt,
  tilesOf,
  type Part,
  type Point,
  type Rest,
  type Tile,
} from '../../../domain/treemap';
import { sizeText } from '../../../domain/wording';
import { TYPE } from '../../../theme/type';
import { useMessages } from '../../hooks/useMessages';
import { lookOf, titleOf } from './looks';
import { TILE_PADDING, tilesInside } from './nesting';
import { TileLabel } from './TileLabel';

type Props = { parts: Part[]; width: number; onOpen(item: Part | Rest): void };

const HEIGHT = 360;
const SPOKEN_PARTS = 3;
const ACTIONS = [{ name: 'activate' }];

const described = (item: Part | Rest) => `${titleOf(item)}, ${sizeText(item.bytes)}`;

export function TileMap({ parts, width, onOpen }: Props) {
  const { colours, space, touch } = useTheme();
  const { say } = useMessages();
  const [lineHeight, setLineHeight] = useState(TYPE.tag.lineHeight);
  const labelHeight = 2 * (lineHeight + TILE_PADDING);
  const minSide = Math.max(touch, labelHeight);
  const tiles = tilesOf(parts, { width, height: HEIGHT }, { minSide, gap: space.xxs });
  const nested = tiles.map((tile) => tilesInside(tile, labelHeight));
  const hasRoom = (tile: Tile) => shortSide(tile) >= minSide;

  function open(point: Point) {
    const tile = tileAt(tiles, point);
    if (tile) onOpen(tile.item);
  }

  function describe(point: Point) {
    const [outer, inner] = [tileAt(tiles, point), tileAt(nested.flat(), point)];
    if (outer)
      say({ title: described(outer.item), detail: inner && `Inside it: ${described(inner.item)}` });
  }

  const gesture = Gesture.Race(
    Gesture.LongPress().runOnJS(true).onStart(describe),
    Gesture.Tap().runOnJS(true).maxDistance(space.sm).onStart(open),
  );

  return (
    <Rise>
      {/* A blank line, to learn how tall the owner's text is. */}
      <Text
        aria-hidden
        variant="tag"
        style={styles.gauge}
        onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height)}
      >
        {'\u00a0'}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <View
            accessible
            role="img"
            aria-label={`Treemap. Largest: ${parts.slice(0, SPOKEN_PARTS).map(described).join('; ')}.`}
          >
            <Svg width={width} height={HEIGHT}>
              {tiles.map(({ item, ...box }, rank) => (
                <G key={rank} fill={colours[lookOf(item, rank).tone]} fillOpacity={0.2}>
                  <Rect {...box} rx={10} />
                  {nested[rank]?.map((inner, at) => (
                    <Rect key={at} {...omit(inner, ['item'])} rx={5} />
                  ))}
                </G>
              ))}
            </Svg>
            {nested
              .flat()
              .filter(hasRoom)
              .map((tile, at) => (
                <TileLabel key={at} aria-hidden tile={tile} />
              ))}
          </View>
          {/* Stops for a screen reader. Touches go to the gestures, and keys to the list below. */}
          {tiles.filter(hasRoom).map((tile, rank) => (
            <TileLabel
              key={rank}
              tile={tile}
              accessible
              tabIndex={-1}
              role="button"
              aria-label={described(tile.item)}
              accessibilityActions={ACTIONS}
              onAccessibilityAction={() => onOpen(tile.item)}
            />
          ))}
        </View>
      </GestureDetector>
    </Rise>
  );
}

const styles = StyleSheet.create({ gauge: { position: 'absolute' } });
