import { MAX_MEAL_TEXT_LENGTH } from '@miska/core/meals/meal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { TextField, type TextFieldProps } from '@/design-system/TextField';

import type { MealInput } from './use-meal-input';

interface MealTextFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'autoFocus' | 'readOnly'
> {
  input: MealInput;
  hint?: string;
}

export function MealTextField({ input, hint, ...fieldProps }: MealTextFieldProps): ReactNode {
  const { t } = useTranslation();
  // In UTF-16 units, which is how the field counts `maxLength`.
  const { length } = input.text;
  const isFull = length >= MAX_MEAL_TEXT_LENGTH;
  const color = isFull ? 'danger' : 'textSecondary';
  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        value={input.text}
        onChangeText={input.setText}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        multiline
        style={styles.input}
      />
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <Text variant="caption" color={color}>
            {isFull ? t('logMeal.lengthLimit') : hint}
          </Text>
        </Column>
        <Text variant="caption" color={color}>
          {`${length} / ${MAX_MEAL_TEXT_LENGTH}`}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, textAlignVertical: 'top' },
});
