import {
  findTotalGramsError,
  setTotalGrams,
  sumGrams,
  TOTAL_GRAMS_RANGE,
} from '@miska/core/meals/meal-portion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNumberErrorText } from '@/components/form/number-field-schema';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useIsCompact } from '@/design-system/use-is-compact';

import { useEditor } from './editor-context';
import { EditorField } from './EditorField';

export function TotalWeightField(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const value = useEditor(({ form }) => form.totalGramsText ?? sumGrams(form.items));
  const errorCode = useEditor(({ form }) => findTotalGramsError(form));
  const updateForm = useEditor((state) => state.updateForm);
  if (value === null) {
    return null;
  }

  function restoreClearedValue(): void {
    if (value === '') {
      updateForm(() => ({ totalGramsText: null }));
    }
  }

  return (
    <Row gap="md">
      {!isCompact && (
        <Column flex={3}>
          <Text aria-hidden>{t('mealEditor.wholeMeal.totalWeight')}</Text>
        </Column>
      )}
      <Column flex={2}>
        <EditorField
          field="totalGrams"
          label={t('mealEditor.wholeMeal.totalWeight')}
          isLabelHidden={!isCompact}
          unit={t('units.g')}
          value={value}
          errorText={errorCode && getNumberErrorText(t, errorCode, TOTAL_GRAMS_RANGE)}
          onChangeText={(text) => updateForm((form) => setTotalGrams(form, text))}
          onBlur={restoreClearedValue}
        />
      </Column>
    </Row>
  );
}
