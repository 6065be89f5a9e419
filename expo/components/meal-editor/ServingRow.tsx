import { toMealItem } from '@miska/core/meals/item-form';
import { sumFormNutrients } from '@miska/core/meals/meal-form';
import {
  findUnscalableItem,
  replaceServing,
  type Serving,
  SERVING_PORTIONS,
} from '@miska/core/meals/serving';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useFormatter } from '@/providers/contexts';

import { getDefaultItemName } from './edited-meal';
import { useEditor } from './editor-context';
import { PortionControl } from './PortionControl';

function ServingKcal({ portion }: { portion: number }): ReactNode {
  const { formatAmount } = useFormatter();
  const kcal = useEditor(({ form }) => sumFormNutrients(form).kcal);
  return (
    <Text variant="caption" color="textSecondary">
      {formatAmount(kcal * portion, 'kcal')}
    </Text>
  );
}

function usePortionErrorText(portion: number): string | undefined {
  const { t } = useTranslation();
  return useEditor(({ form }) => {
    const item = findUnscalableItem(form.items, portion);
    if (!item) {
      return undefined;
    }
    const { name } = toMealItem(item, getDefaultItemName(t, form));
    return t('mealEditor.errors.unscalableItem', { name });
  });
}

interface ServingRowProps {
  name: string;
  serving: Serving;
  scrollToView: (view: View) => void;
}

export function ServingRow({ name, serving, scrollToView }: ServingRowProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const updateForm = useEditor((state) => state.updateForm);
  const errorText = usePortionErrorText(serving.portion);
  const rowRef = useRef<View>(null);
  const ownFocusRequest = useEditor(({ focusRequest }) =>
    focusRequest?.profileId === serving.profileId ? focusRequest : null,
  );
  const Container = isCompact ? Column : Row;

  const revealError = useEffectEvent(() => {
    if (rowRef.current && errorText) {
      scrollToView(rowRef.current);
      AccessibilityInfo.announceForAccessibility(errorText);
    }
  });

  useEffect(() => {
    if (ownFocusRequest) {
      revealError();
    }
  }, [ownFocusRequest]);

  function setPortion(portion: number): void {
    updateForm((form) => ({ servings: replaceServing(form.servings, { ...serving, portion }) }));
  }

  return (
    <View ref={rowRef} style={styles.row}>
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
      {errorText !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {errorText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
