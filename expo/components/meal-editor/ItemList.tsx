import { MAX_MEAL_ITEM_COUNT } from '@miska/core/meals/meal';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/design-system/Icon';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';

import { useEditor } from './editor-context';
import { ItemRow } from './ItemRow';

export function ItemList({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const itemIds = useEditor(useShallow((state) => state.form.items.map((item) => item.id)));
  const isManualEntry = useEditor(({ meal }) => meal.status !== 'saved' && !meal.aiEstimated);
  const appendBlankItem = useEditor((state) => state.appendBlankItem);
  const focusField = useEditor((state) => state.focusField);

  return (
    <ListSection
      title={title}
      footnote={isManualEntry ? t('mealEditor.item.onlyKcalNeeded') : undefined}
    >
      {itemIds.map((itemId) => (
        <ItemRow key={itemId} itemId={itemId} />
      ))}
      {itemIds.length < MAX_MEAL_ITEM_COUNT && (
        <ListRow
          leading={<Icon icon={Plus} color="action" />}
          title={t('mealEditor.item.add')}
          titleColor="action"
          trailing={null}
          onPress={() => focusField({ itemId: appendBlankItem(), field: 'name' })}
        />
      )}
    </ListSection>
  );
}
