import { MAX_ITEM_NAME_LENGTH } from '@miska/core/meals/food-item';
import type { ItemForm } from '@miska/core/meals/item-form';
import { isItemNameTooLong } from '@miska/core/meals/item-validation';
import { MACROS } from '@miska/core/meals/nutrients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { Column, Row } from '@/design-system/Layout';

import { AmountControl } from './AmountControl';
import { getDefaultItemName } from './edited-meal';
import { useEditor } from './editor-context';
import { EditorField } from './EditorField';
import { ItemNumberField } from './ItemNumberField';

/** At font scale 1. A field that does not fit wraps to the next line. */
const MIN_FIELD_WIDTHS = { name: 160, kcal: 120, macro: 88 };

export function ItemFields({ item }: { item: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const defaultName = useEditor(({ form }) => getDefaultItemName(t, form));
  const updateItem = useEditor((state) => state.updateItem);
  const nameErrorText = t('mealEditor.errors.nameTooLong', { max: MAX_ITEM_NAME_LENGTH });

  function getFieldStyle(minWidth: number): ViewStyle {
    return { flexBasis: minWidth * fontScale, flexGrow: minWidth, flexShrink: 1 };
  }

  return (
    <Column gap="md">
      <Row gap="sm" align="flex-start" canWrap>
        <Column style={getFieldStyle(MIN_FIELD_WIDTHS.name)}>
          <EditorField
            itemId={item.id}
            field="name"
            label={t('mealEditor.item.name')}
            value={item.name}
            placeholder={defaultName}
            errorText={isItemNameTooLong(item) ? nameErrorText : undefined}
            onChangeText={(name) =>
              updateItem(item.id, (currentItem) => ({ ...currentItem, name }))
            }
          />
        </Column>
        <Column style={getFieldStyle(MIN_FIELD_WIDTHS.kcal)}>
          <ItemNumberField item={item} field="kcal" label={t('meal.calories')} />
        </Column>
      </Row>
      <AmountControl item={item} />
      <Row gap="sm" align="flex-start" canWrap>
        {MACROS.map((macro) => (
          <Column key={macro} style={getFieldStyle(MIN_FIELD_WIDTHS.macro)}>
            <ItemNumberField
              item={item}
              field={macro}
              label={t(`meal.macros.${macro}`)}
              placeholder="0"
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
