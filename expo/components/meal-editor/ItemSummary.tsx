import { isBlankItem, type ItemForm, toMealItem } from '@miska/core/meals/item-form';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodItemRow } from '@/components/meals/FoodItemRow';
import { Icon } from '@/design-system/Icon';
import { ListRow } from '@/design-system/ListRow';

import { getDefaultItemName } from './edited-meal';
import { useEditor } from './editor-context';

interface ItemSummaryProps {
  item: ItemForm;
  isExpanded: boolean;
}

/** The line that expands and collapses an item's fields. */
export function ItemSummary({ item, isExpanded }: ItemSummaryProps): ReactNode {
  const { t } = useTranslation();
  const toggleItem = useEditor((state) => state.toggleItem);
  const defaultName = useEditor(({ form }) => getDefaultItemName(t, form));
  const rowProps = {
    'aria-expanded': isExpanded,
    trailing: <Icon icon={isExpanded ? ChevronUp : ChevronDown} />,
    onPress: () => toggleItem(item.id),
  };
  if (isBlankItem(item)) {
    return (
      <ListRow
        {...rowProps}
        title={t('mealEditor.item.new')}
        subtitle={t('mealEditor.item.onlyKcalNeeded')}
      />
    );
  }
  return <FoodItemRow {...rowProps} item={toMealItem(item, defaultName)} />;
}
