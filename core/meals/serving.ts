import { type ItemAmounts, NUMBER_FIELDS } from './item-form';
import { isWithinItemRange } from './item-validation';

export const SERVING_PORTIONS = [0.5, 0.75, 1, 1.5] as const;

/** One person's meal, as a multiple of the listed items. */
export interface Serving {
  profileId: string;
  portion: number;
}

export function scaleAmounts<Item extends ItemAmounts>(item: Item, portion: number): Item {
  return {
    ...item,
    grams: item.grams * portion,
    kcal: item.kcal * portion,
    proteinG: item.proteinG * portion,
    carbsG: item.carbsG * portion,
    fatG: item.fatG * portion,
  };
}

function isWithinLimits(item: ItemAmounts): boolean {
  return NUMBER_FIELDS.every((field) => isWithinItemRange(field, item[field]));
}

/** Returns the first item that is valid as listed and invalid at `portion`. */
export function findUnscalableItem<Item extends ItemAmounts>(
  items: readonly Item[],
  portion: number,
): Item | undefined {
  return items.find((item) => isWithinLimits(item) && !isWithinLimits(scaleAmounts(item, portion)));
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
