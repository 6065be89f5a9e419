import { createLocalTimestamp, getTimeOfDay } from '@miska/core/calendar/local-timestamp';
import { MAX_MEAL_TEXT_LENGTH, type Meal } from '@miska/core/meals/meal';
import { inferMealType } from '@miska/core/meals/meal-type';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiActionsLeft } from '@/components/ai/AiActionsLeft';
import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { getEstimateErrorText } from '@/components/ai/estimate-error-text';
import { useAiAction } from '@/components/ai/use-ai-action';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MealTypeChips } from '@/components/meals/MealTypeChips';
import { Button } from '@/design-system/Button';
import { TextField } from '@/design-system/TextField';
import { showToast } from '@/design-system/Toast';
import { useCalendar } from '@/hooks/calendar';
import { useActiveProfile, useSession } from '@/providers/contexts';
import { createDraft } from '@/use-cases/create-draft';
import { estimateDraft } from '@/use-cases/estimate-draft';

function openEditor(draft: Meal): void {
  router.replace(`/meals/${draft.id}/edit`);
}

export function LogMealScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const profile = useActiveProfile();
  const { selectedDate } = useCalendar();
  const [text, setText] = useState('');
  const [type, setType] = useState(() =>
    inferMealType(getTimeOfDay(createLocalTimestamp(new Date()))),
  );
  const { runAction, isPending, consentSheetProps } = useAiAction({
    perform: (draft: Meal) => estimateDraft(session, draft),
    onSuccess: openEditor,
    onRefusal: openEditor,
    onError: (error) => showToast({ text: getEstimateErrorText(t, error) }),
  });

  function estimateMeal(): void {
    runAction(
      createDraft(session, {
        profileId: profile.id,
        date: selectedDate,
        type,
        source: 'text',
        text,
      }),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('logMeal.title')} />}
      footer={<Button label={t('ai.estimate')} isLoading={isPending} onPress={estimateMeal} />}
    >
      <TextField
        label={t('logMeal.description')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        multiline
        autoFocus
      />
      <MealTypeChips value={type} onChange={setType} />
      <AiActionsLeft />
      <ConsentSheet {...consentSheetProps} />
    </Screen>
  );
}
