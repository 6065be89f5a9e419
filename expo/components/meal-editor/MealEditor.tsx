import type { Meal } from '@miska/core/meals/meal';
import { hasMealInput } from '@miska/core/meals/meal-input';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { spacing } from '@/design-system/tokens';

import { DiscardButton } from './DiscardButton';
import { DraftInput } from './DraftInput';
import { EditorContext } from './editor-context';
import { EditorFooter } from './EditorFooter';
import { EditorGuard } from './EditorGuard';
import { EstimateNotice } from './EstimateNotice';
import { ItemList } from './ItemList';
import { ServingsSection } from './ServingsSection';
import { TimeSection } from './TimeSection';
import { useDraftAutosave } from './use-draft-autosave';
import { useMealEditorStore } from './use-meal-editor-store';
import { WholeMealSection } from './WholeMealSection';

function getEditorMode({ status, aiEstimated }: Meal): 'edit' | 'review' | 'manual' {
  if (status === 'saved') {
    return 'edit';
  }
  return aiEstimated ? 'review' : 'manual';
}

export function MealEditor({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const store = useMealEditorStore(meal);
  useDraftAutosave(store);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const initialMeal = store.getState().meal;
  const mode = getEditorMode(initialMeal);
  const canEstimate =
    mode === 'manual' && (hasMealInput(initialMeal) || initialMeal.source !== 'manual');

  function scrollToView(view: View): void {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }

  return (
    <EditorContext value={store}>
      <Screen
        header={
          <ScreenHeader
            title={t(`mealEditor.${mode}Title`)}
            trailing={mode !== 'edit' && <DiscardButton />}
          />
        }
        footer={<EditorFooter />}
        scrollRef={scrollRef}
      >
        <View ref={contentRef} style={styles.content}>
          {mode === 'review' && <EstimateNotice meal={initialMeal} />}
          {canEstimate && <DraftInput />}
          <ItemList title={canEstimate ? t('mealEditor.input.orManually') : undefined} />
          <WholeMealSection />
          <ServingsSection scrollToView={scrollToView} />
          <TimeSection />
        </View>
      </Screen>
      <EditorGuard />
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
