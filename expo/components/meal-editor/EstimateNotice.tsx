import type { Meal } from '@miska/core/meals/meal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MealInputText } from '@/components/meals/MealInputText';
import { MealPhotoBanner } from '@/components/meals/MealPhotoBanner';
import { Callout } from '@/design-system/Callout';

export function EstimateNotice({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Callout icon={Sparkles} tone="ai" text={t('mealEditor.aiWarning')} />
      <MealPhotoBanner photoUri={meal.photoUri} aspectRatio={2} />
      <MealInputText text={meal.inputText} />
    </>
  );
}
