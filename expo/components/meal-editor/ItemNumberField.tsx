import { ITEM_RANGES } from '@miska/core/meals/food-item';
import type { ItemForm, NumberField } from '@miska/core/meals/item-form';
import { setItemGrams, setItemNutrient } from '@miska/core/meals/item-scaling';
import { findAmountError } from '@miska/core/meals/item-validation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNumberErrorText } from '@/components/form/number-field-schema';
import type { TextFieldProps } from '@/design-system/TextField';

import { useEditor } from './editor-context';
import { EditorField } from './EditorField';

interface ItemNumberFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'onBlur'> {
  item: ItemForm;
  field: NumberField;
}

export function ItemNumberField({ item, field, ...props }: ItemNumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const updateItem = useEditor((state) => state.updateItem);
  const hasFailedValidation = useEditor((state) => state.hasFailedValidation);
  const errorCode = findAmountError(item, field);
  const isErrorVisible = errorCode && (errorCode !== 'required' || hasFailedValidation);

  function handleChange(text: string): void {
    updateItem(item.id, (currentItem) =>
      field === 'grams'
        ? setItemGrams(currentItem, text)
        : setItemNutrient(currentItem, field, text),
    );
  }

  return (
    <EditorField
      {...props}
      itemId={item.id}
      field={field}
      value={item[field]}
      unit={t(field === 'kcal' ? 'units.kcal' : 'units.g')}
      errorText={isErrorVisible ? getNumberErrorText(t, errorCode, ITEM_RANGES[field]) : undefined}
      onChangeText={handleChange}
    />
  );
}
