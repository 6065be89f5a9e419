import type { ItemForm } from './item-form';
import { scaleItemForm } from './item-scaling';
import { findInvalidField } from './item-validation';
import { isFieldDefaulted, type MealItem } from './meal';

export const SERVING_PORTIONS = [0.5, 0.75, 1, 1.5] as const;

/** One person's meal, as a multiple of the listed items. */
export interface Serving {
  profileId: string;
  portion: number;
}

/** A defaulted weight is unknown, so it keeps its default. */
export function scaleMealItem(item: MealItem, portion: number): MealItem {
  return {
    ...item,
    grams: isFieldDefaulted(item, 'grams') ? item.grams : item.grams * portion,
    kcal: item.kcal * portion,
    proteinG: item.proteinG * portion,
    carbsG: item.carbsG * portion,
    fatG: item.fatG * portion,
  };
}

/** Returns the first item that is valid as listed and invalid at `portion`. */
export function findUnscalableItem(
  items: readonly ItemForm[],
  portion: number,
): ItemForm | undefined {
  return items.find(
    (item) => !findInvalidField(item) && findInvalidField(scaleItemForm(item, portion)),
  );
}

/** Adds or removes a profile. The last serving stays, and a single one has portion 1. */
export function toggleServing(servings: Serving[], profileId: string): Serving[] {
  const otherServings = servings.filter((serving) => serving.profileId !== profileId);
  if (otherServings.length === servings.length) {
    return [...servings, { profileId, portion: 1 }];
  }
  if (otherServings.length === 1) {
    return otherServings.map((serving) => ({ ...serving, portion: 1 }));
  }
  return otherServings.length === 0 ? servings : otherServings;
}

export function replaceServing(servings: readonly Serving[], replacement: Serving): Serving[] {
  return servings.map((serving) =>
    serving.profileId === replacement.profileId ? replacement : serving,
  );
}

/** Drops the servings of profiles that are not in `profileIds`. */
export function restrictServings(
  servings: Serving[],
  profileIds: readonly string[],
  fallbackProfileId: string,
): Serving[] {
  const remainingServings = servings.filter(({ profileId }) => profileIds.includes(profileId));
  if (remainingServings.length === servings.length) {
    return servings;
  }
  if (remainingServings.length > 1) {
    return remainingServings;
  }
  return [{ profileId: remainingServings[0]?.profileId ?? fallbackProfileId, portion: 1 }];
}
