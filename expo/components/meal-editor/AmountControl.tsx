import { decrementGrams, incrementGrams, listQuickGrams } from '@miska/core/meals/gram-steps';
import { getDefaultGrams, type ItemForm, readAmount } from '@miska/core/meals/item-form';
import { commitItemGrams, selectItemGrams } from '@miska/core/meals/item-scaling';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/design-system/Chip';
import { IconButton } from '@/design-system/IconButton';
import { Column, Row } from '@/design-system/Layout';
import { spacing, typography } from '@/design-system/tokens';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useFormatter } from '@/providers/contexts';

import { useEditor } from './editor-context';
import { ItemNumberField } from './ItemNumberField';

export function AmountControl({ item }: { item: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const updateItem = useEditor((state) => state.updateItem);
  const grams = readAmount(item, 'grams');
  const defaultGrams = getDefaultGrams(item);
  const fieldLabelHeight = typography.captionStrong.lineHeight * fontScale + spacing.xs;

  function setGrams(newGrams: number): void {
    updateItem(item.id, (currentItem) => selectItemGrams(currentItem, newGrams));
  }

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <ItemNumberField
            item={item}
            field="grams"
            label={t('mealEditor.item.amount')}
            placeholder={formatDecimal(defaultGrams)}
            onBlur={() => updateItem(item.id, commitItemGrams)}
          />
        </Column>
        <Row gap="sm" style={{ marginTop: fieldLabelHeight }}>
          <IconButton
            icon={Minus}
            color="action"
            background="actionSurface"
            label={t('mealEditor.item.decrease')}
            onPress={() => setGrams(decrementGrams(grams ?? defaultGrams))}
          />
          <IconButton
            icon={Plus}
            color="action"
            background="actionSurface"
            label={t('mealEditor.item.increase')}
            onPress={() => setGrams(incrementGrams(grams ?? defaultGrams))}
          />
        </Row>
      </Row>
      <Row role="radiogroup" aria-label={t('mealEditor.item.quickAmounts')} gap="xs" canWrap>
        {listQuickGrams(defaultGrams).map((quickGrams) => {
          const labelWithUnit = `${formatDecimal(quickGrams)} ${t('units.g')}`;
          return (
            <Chip
              key={quickGrams}
              label={isCompact ? formatDecimal(quickGrams) : labelWithUnit}
              accessibilityLabel={labelWithUnit}
              isSelected={quickGrams === grams}
              onPress={() => setGrams(quickGrams)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
