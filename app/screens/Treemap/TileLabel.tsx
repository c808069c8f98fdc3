import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../../components/Text';
import type { Tile } from '../../../domain/treemap';
import { sizeText } from '../../../domain/wording';
import { titleOf } from './looks';
import { TILE_PADDING } from './nesting';

type Props = ViewProps & { tile: Tile };

export function TileLabel({ tile: { item, x, y, width, height }, ...view }: Props) {
  return (
    <View {...view} style={[styles.label, { left: x, top: y, width, height }]}>
      <Text variant="tag" numberOfLines={1}>
        {titleOf(item)}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {sizeText(item.bytes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', padding: TILE_PADDING, overflow: 'hidden' },
});
