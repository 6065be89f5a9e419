import type { ItemField } from './item-form';
import { findInvalidField } from './item-validation';
import { MAX_MEAL_ITEM_COUNT } from './meal';
import { listFilledItems, type MealForm } from './meal-form';
import { findTotalGramsError } from './meal-portion';
import { findUnscalableItem } from './serving';

export interface FieldPath {
  field: ItemField | 'totalGrams' | 'portion';
  /** Set for an `ItemField`. */
  itemId?: string;
  /** Set for the `portion` of a serving. */
  profileId?: string;
}

export type MealFormError =
  { code: 'invalidField'; path: FieldPath } | { code: 'noItems' | 'tooManyItems' };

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
  const invalidServing = form.servings.find(({ portion }) => findUnscalableItem(items, portion));
  if (invalidServing) {
    return {
      code: 'invalidField',
      path: { profileId: invalidServing.profileId, field: 'portion' },
    };
  }
  return undefined;
}
