import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from './tokens';
import { useColors } from './use-colors';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  header: ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualised list that fills a screen and looks like a `ListSection`. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  emptyState,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const colors = useColors();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      // The default would scroll a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View
          // A recycled cell would otherwise show another item's row as swiped open.
          key={item.id}
          style={[
            styles.row,
            { backgroundColor: colors.card },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          <View style={[styles.divider, index > 0 && { backgroundColor: colors.track }]} />
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginLeft: spacing.lg },
});
