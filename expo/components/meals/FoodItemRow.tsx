import type { FoodItem } from '@miska/core/meals/food-item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/design-system/ListRow';
import { useFormatter } from '@/providers/contexts';

import { formatMacros } from './format-macros';

interface FoodItemRowProps extends Partial<ListRowProps> {
  item: FoodItem;
}

export function FoodItemRow({ item, ...rowProps }: FoodItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return (
    <ListRow
      title={item.name}
      subtitle={`${formatAmount(item.grams, 'g')} · ${formatMacros(t, item)}`}
      value={formatAmount(item.kcal, 'kcal')}
      {...rowProps}
    />
  );
}
