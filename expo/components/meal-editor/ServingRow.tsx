import { listItemAmounts } from '@miska/core/meals/meal-form';
import { sumNutrients } from '@miska/core/meals/nutrients';
import {
  findUnscalableItem,
  replaceServing,
  type Serving,
  SERVING_PORTIONS,
} from '@miska/core/meals/serving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useFormatter } from '@/providers/contexts';

import { getEditedMeal } from './edited-meal';
import { useEditor } from './editor-context';
import { PortionControl } from './PortionControl';

function ServingKcal({ portion }: { portion: number }): ReactNode {
  const { formatAmount } = useFormatter();
  const kcal = useEditor(({ form }) => sumNutrients(listItemAmounts(form)).kcal);
  return (
    <Text variant="caption" color="textSecondary">
      {formatAmount(kcal * portion, 'kcal')}
    </Text>
  );
}

export function ServingRow({ name, serving }: { name: string; serving: Serving }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const updateForm = useEditor((state) => state.updateForm);
  const unscalableItemName = useEditor(
    (state) => findUnscalableItem(getEditedMeal(t, state).items, serving.portion)?.name,
  );
  const Container = isCompact ? Column : Row;

  function setPortion(portion: number): void {
    updateForm((form) => ({ servings: replaceServing(form.servings, { ...serving, portion }) }));
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Container gap="sm">
        <Column flex={isCompact ? undefined : 1}>
          <Text>{name}</Text>
          <ServingKcal portion={serving.portion} />
        </Column>
        <PortionControl
          label={t('mealEditor.servings.portion', { name })}
          portions={SERVING_PORTIONS}
          value={serving.portion}
          onChange={setPortion}
        />
      </Container>
      {unscalableItemName !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {t('mealEditor.errors.unscalableItem', { name: unscalableItemName })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
