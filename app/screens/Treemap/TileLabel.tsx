import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Tile } from '../../../domain/treemap';
import { sizeText } from '../../../domain/wording';
import { TYPE } from '../../../theme/type';
import { titleOf } from './looks';

type Props = { tile: Tile; onOpen(item: Tile['item']): void; onDescribe(item: Tile['item']): void };

export const TILE_PADDING = 6;

const ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Say where it is' }];

/** A tile's words, and its place for the screen reader. Touches go to the map's gestures. */
export function TileLabel({ tile: { item, x, y, width, height }, onOpen, onDescribe }: Props) {
  const [title, size] = [titleOf(item), sizeText(item.bytes)];
  // A tile cannot grow with the text. The list under the map shows the same words at any size.
  const maxFontSizeMultiplier = (height - 2 * TILE_PADDING) / (2 * TYPE.tag.lineHeight);
  const line = { numberOfLines: 1, maxFontSizeMultiplier };
  return (
    <View
      accessible
      role="button"
      aria-label={`${title}, ${size}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        (nativeEvent.actionName === 'activate' ? onOpen : onDescribe)(item)
      }
      style={[styles.label, { left: x, top: y, width, height }]}
    >
      <Text variant="tag" {...line}>
        {title}
      </Text>
      <Text variant="caption" {...line}>
        {size}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', padding: TILE_PADDING, overflow: 'hidden' },
});
