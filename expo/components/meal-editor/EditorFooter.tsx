import { sumFormNutrients } from '@miska/core/meals/meal-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatMacros } from '@/components/meals/format-macros';
import { Button } from '@/design-system/Button';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

import { useEditor } from './editor-context';
import { useSubmitMeal } from './use-submit-meal';

/** Wider than a typical total, so that Save does not move while the user types. */
const MIN_TOTALS_WIDTH = 140;

/** On a small screen, a taller footer and the keyboard would leave no room for the focused field. */
const MAX_TOTALS_FONT_SCALE = 1.25;

function Totals(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const totals = useEditor(useShallow(({ form }) => sumFormNutrients(form)));
  const kcalText = formatAmount(totals.kcal, 'kcal');
  const spokenText = t('mealEditor.totals', {
    kcal: kcalText,
    protein: formatAmount(totals.proteinG, 'g'),
    carbs: formatAmount(totals.carbsG, 'g'),
    fat: formatAmount(totals.fatG, 'g'),
  });
  return (
    <Column accessible aria-label={spokenText} style={styles.totals}>
      <Text variant="metric" maxFontSizeMultiplier={MAX_TOTALS_FONT_SCALE}>
        {kcalText}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TOTALS_FONT_SCALE}>
        {formatMacros(t, totals)}
      </Text>
    </Column>
  );
}

export function EditorFooter(): ReactNode {
  const { t } = useTranslation();
  const submitMeal = useSubmitMeal();
  return (
    <Row gap="sm" canWrap>
      <Totals />
      <Button label={t('common.save')} onPress={submitMeal} style={styles.saveButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { minWidth: MIN_TOTALS_WIDTH },
  saveButton: { flexGrow: 1 },
});
