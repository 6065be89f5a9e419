import { MEAL_PORTIONS, setMealPortion } from '@miska/core/meals/meal-portion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { ListSection } from '@/design-system/ListSection';

import { useEditor } from './editor-context';
import { PortionControl } from './PortionControl';
import { TotalWeightField } from './TotalWeightField';

/** Scales every item at once. A single item has its own amount control. */
export function WholeMealSection(): ReactNode {
  const { t } = useTranslation();
  const hasSeveralItems = useEditor((state) => state.form.items.length > 1);
  const portion = useEditor((state) => state.form.portion);
  const updateForm = useEditor((state) => state.updateForm);
  if (!hasSeveralItems) {
    return null;
  }
  return (
    <ListSection title={t('mealEditor.wholeMeal.title')}>
      <Card>
        <PortionControl
          label={t('mealEditor.wholeMeal.title')}
          portions={MEAL_PORTIONS}
          value={portion}
          onChange={(newPortion) => updateForm((form) => setMealPortion(form, newPortion))}
        />
        <TotalWeightField />
      </Card>
    </ListSection>
  );
}
