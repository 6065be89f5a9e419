import { isBlankItem } from '@miska/core/meals/item-form';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/tokens';

import { DeleteItemButton } from './DeleteItemButton';
import { useEditor } from './editor-context';
import { ItemFields } from './ItemFields';
import { ItemNotice } from './ItemNotice';
import { ItemSummary } from './ItemSummary';

/** One item at a time shows its fields. The only item of a meal always does. */
export function ItemRow({ itemId }: { itemId: string }): ReactNode {
  const item = useEditor((state) => state.form.items.find(({ id }) => id === itemId));
  const isOnlyItem = useEditor((state) => state.form.items.length === 1);
  const isExpanded = useEditor((state) => state.expandedItemId === itemId) || isOnlyItem;
  if (!item) {
    return null;
  }
  const canDelete = !isOnlyItem || !isBlankItem(item);

  return (
    <View>
      {!isOnlyItem && <ItemSummary item={item} isExpanded={isExpanded} />}
      {isExpanded && (
        <View style={[styles.fields, isOnlyItem && styles.fieldsWithoutSummary]}>
          <ItemFields item={item} />
        </View>
      )}
      <ItemNotice item={item} isExpanded={isExpanded} />
      {isExpanded && canDelete && <DeleteItemButton item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  fieldsWithoutSummary: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
});
