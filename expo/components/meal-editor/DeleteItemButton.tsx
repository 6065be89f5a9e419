import { isBlankItem, type ItemForm, toMealItem } from '@miska/core/meals/item-form';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { showToast } from '@/design-system/Toast';

import { getDefaultItemName } from './edited-meal';
import { useEditorStore } from './editor-context';

export function DeleteItemButton({ item }: { item: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const store = useEditorStore();

  function deleteItem(): void {
    const { form, removeItem, insertItem } = store.getState();
    const index = form.items.findIndex(({ id }) => id === item.id);
    removeItem(item.id);
    if (!isBlankItem(item)) {
      const { name } = toMealItem(item, getDefaultItemName(t, form));
      showToast({
        text: t('meal.deleted', { name }),
        action: { label: t('common.undo'), onPress: () => insertItem(item, index) },
      });
    }
  }

  return (
    <Button
      label={t('mealEditor.item.delete')}
      icon={Trash}
      variant="plainDanger"
      onPress={deleteItem}
    />
  );
}
