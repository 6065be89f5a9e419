import { MAX_MEAL_ITEM_COUNT } from '@miska/core/meals/meal';
import { findMealFormError, type MealFormError } from '@miska/core/meals/meal-validation';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system/Toast';
import { useSaveServings } from '@/hooks/meals';

import { getEditedMeal } from './edited-meal';
import { useEditorStore } from './editor-context';

/** Returns the handler of Save: it stores a valid form, or brings the first error into view. */
export function useSubmitMeal(): () => void {
  const { t } = useTranslation();
  const store = useEditorStore();
  const { mutate: saveServings } = useSaveServings();

  function showError(error: MealFormError): void {
    const { focusField, focusFirstKcalField } = store.getState();
    if (error.code === 'invalidField') {
      focusField(error.path);
    } else if (error.code === 'noItems') {
      focusFirstKcalField();
    } else {
      showToast({ text: t('mealEditor.errors.tooManyItems', { max: MAX_MEAL_ITEM_COUNT }) });
    }
    store.setState({ hasFailedValidation: true });
  }

  return () => {
    const state = store.getState();
    if (state.submitStatus !== 'idle') {
      return;
    }
    // Rewriting an untouched meal would override a change that another phone made meanwhile.
    if (state.meal.status === 'saved' && state.form === store.getInitialState().form) {
      store.setState({ submitStatus: 'success' });
      return;
    }
    const error = findMealFormError(state.form);
    if (error) {
      showError(error);
      return;
    }
    store.setState({ submitStatus: 'pending' });
    saveServings(
      { meal: getEditedMeal(t, state), servings: state.form.servings },
      {
        onSuccess: () => store.setState({ submitStatus: 'success' }),
        onError: () => store.setState({ submitStatus: 'idle' }),
      },
    );
  };
}
