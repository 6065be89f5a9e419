import type { ItemField } from './item-form';
import { findInvalidField } from './item-validation';
import { MAX_MEAL_ITEM_COUNT } from './meal';
import { listFilledItems, listItemAmounts, type MealForm } from './meal-form';
import { findTotalGramsError } from './meal-portion';
import { findUnscalableItem } from './serving';

export interface FieldPath {
  field: ItemField | 'totalGrams';
  /** Absent for `totalGrams`. */
  itemId?: string;
}

export type MealFormError =
  | { code: 'invalidField'; path: FieldPath }
  | { code: 'noItems' | 'tooManyItems' | 'invalidServing' };

/** Returns the first error in the order of the screen. Blank items are ignored. */
export function findMealFormError(form: MealForm): MealFormError | undefined {
  const items = listFilledItems(form);
  if (items.length === 0) {
    return { code: 'noItems' };
  }
  if (items.length > MAX_MEAL_ITEM_COUNT) {
    return { code: 'tooManyItems' };
  }
  for (const item of items) {
    const field = findInvalidField(item);
    if (field) {
      return { code: 'invalidField', path: { itemId: item.id, field } };
    }
  }
  if (findTotalGramsError(form)) {
    return { code: 'invalidField', path: { field: 'totalGrams' } };
  }
  const amounts = listItemAmounts(form);
  if (form.servings.some(({ portion }) => findUnscalableItem(amounts, portion))) {
    return { code: 'invalidServing' };
  }
  return undefined;
}
