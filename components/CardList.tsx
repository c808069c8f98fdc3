import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

type Props<Item> = {
  items: readonly Item[];
  keyOf: (item: NoInfer<Item>) => string;
  renderItem(item: Item, index: number): ReactNode;
  /** Rows of one type are recycled into each other. */
  typeOf?(item: Item): string;
  header?: ReactNode;
  empty?: ReactElement | null;
  onEndReached?(): void;
};

/** About two rows. Each offscreen row decodes a thumbnail, which delays the visible ones. */
const DRAW_DISTANCE_DP = 200;

/** The app's one long list. Only the rows on screen exist, so only their thumbnails are loaded. */
export function CardList<Item>({
  items,
  keyOf,
  renderItem,
  typeOf,
  header,
  empty,
  onEndReached,
}: Props<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      drawDistance={DRAW_DISTANCE_DP}
      // The offset holds by itself. Following a row instead would chase it when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  // Room for the last row to scroll clear of a snackbar.
  content: { paddingBottom: 3 * space.xl },
  header: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xxs },
  item: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.xxs },
}));
